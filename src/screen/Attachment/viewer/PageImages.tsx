import {NetworkError} from '@inkleaf/sync/errors';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {Image, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {PageList} from '../../../components/pages/PageList';
import {createThemedStyles} from '../../../core/theme';
import {getErrorMessage} from '../../../utils/errorMessages';
import {useContentQuery} from '../useContentQuery';
import {PendingPreview} from './PreviewMessage';
import {ZoomFrame} from './ZoomFrame';

interface PageImagesProps {
  attachment: DeviceAttachment;
  /** Less than the document's page count when that is above the server's limit. */
  imageCount: number;
}

const A4_ASPECT_RATIO = Math.SQRT1_2;

function readAspectRatio(uri: string): Promise<number> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width / height), reject),
  );
}

function PageImage({
  attachment,
  pageNumber,
}: {
  attachment: DeviceAttachment;
  pageNumber: number;
}) {
  const styles = useStyles();
  const label = `Page ${pageNumber}`;
  const {
    data: uri,
    error,
    refetch,
  } = useContentQuery(attachment, `page:${pageNumber}`, content =>
    content.loadPage(attachment, pageNumber),
  );
  if (uri) {
    return (
      <Image
        source={{uri}}
        accessible
        aria-label={label}
        resizeMode="contain"
        style={styles.image}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      {error ? (
        <EmptyState
          message={
            error instanceof NetworkError
              ? 'This page isn’t on this device yet. Connect to load it.'
              : getErrorMessage(error)
          }
          action={{label: 'Try again', onPress: () => refetch()}}
        />
      ) : (
        <PendingPreview label={label} />
      )}
    </View>
  );
}

export function PageImages({attachment, imageCount}: PageImagesProps) {
  const {data: aspectRatio = A4_ASPECT_RATIO, isPending} = useContentQuery(
    attachment,
    'aspectRatio',
    async content => readAspectRatio(await content.loadPage(attachment, 1)),
  );
  if (isPending) {
    return <PendingPreview label="Preparing preview" />;
  }
  return (
    <>
      {imageCount !== attachment.pageCount && (
        <Banner
          message={`The preview has the first ${imageCount} pages. Choose “Open in…” to see the rest.`}
        />
      )}
      <ZoomFrame>
        {controls => (
          <PageList
            {...controls}
            pageCount={imageCount}
            aspectRatio={aspectRatio}
            renderPage={pageNumber => (
              <PageImage attachment={attachment} pageNumber={pageNumber} />
            )}
          />
        )}
      </ZoomFrame>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  image: {flex: 1},
  placeholder: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
}));
