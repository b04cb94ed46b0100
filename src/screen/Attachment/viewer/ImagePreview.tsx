import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {useState} from 'react';
import {Image, Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ErrorState} from '../../../components/ErrorState';
import {IconButton} from '../../../components/IconButton';
import {MODAL_PROPS} from '../../../components/overlay/modalProps';
import {PageList} from '../../../components/pages/PageList';
import {useBrowserBack} from '../../../hooks/useBrowserBack';
import {useContentQuery} from '../useContentQuery';
import {PendingPreview} from './PreviewMessage';
import {ZoomFrame} from './ZoomFrame';

interface ImagePreviewProps {
  attachment: DeviceAttachment;
}

export function ImagePreview({attachment}: ImagePreviewProps) {
  const {
    data: uri,
    error,
    refetch,
  } = useContentQuery(attachment, 'image', content =>
    content.loadImage(attachment, 'large'),
  );
  const [isFullScreen, setIsFullScreen] = useState(false);
  const {bottom} = useSafeAreaInsets();
  useBrowserBack(() => setIsFullScreen(false), isFullScreen);
  if (!uri) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <PendingPreview label="Loading image" />
    );
  }
  const toggleFullScreen = () => setIsFullScreen(!isFullScreen);
  const image = (
    <ZoomFrame
      actions={
        <IconButton
          icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
          label={isFullScreen ? 'Exit full screen' : 'Full screen'}
          onPress={toggleFullScreen}
        />
      }>
      {({zoom, onZoomChange}) => (
        <PageList
          zoom={zoom}
          onZoomChange={onZoomChange}
          pageCount={1}
          renderPage={() => (
            <Image
              source={{uri}}
              accessible
              aria-label={attachment.fileName}
              resizeMode="contain"
              style={styles.image}
            />
          )}
        />
      )}
    </ZoomFrame>
  );
  return isFullScreen ? (
    <Modal
      aria-label={attachment.fileName}
      {...MODAL_PROPS}
      onRequestClose={toggleFullScreen}>
      <View style={[styles.fullScreen, {paddingBottom: bottom}]}>{image}</View>
    </Modal>
  ) : (
    image
  );
}

const styles = StyleSheet.create({
  image: {flex: 1},
  fullScreen: {flex: 1, backgroundColor: 'black'},
});
