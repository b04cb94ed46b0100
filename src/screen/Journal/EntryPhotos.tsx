import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {useMemo} from 'react';
import {Image, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {useAttachments} from '../../hooks/useAttachments';
import {radii, spacing} from '../../utils/metrics';
import {useContentQuery} from '../Attachment/useContentQuery';

const MAX_PHOTO_COUNT = 3;
const PHOTO_SIZE = 62;

function Photo({attachment}: {attachment: DeviceAttachment}) {
  const styles = useStyles();
  const {data: uri} = useContentQuery(attachment, 'thumbnail', content =>
    content.loadImage(attachment, 'small'),
  );
  return uri ? (
    <Image
      aria-label={attachment.fileName}
      source={{uri}}
      style={styles.photo}
    />
  ) : (
    <View style={[styles.photo, styles.placeholder]}>
      <Icon name="image-outline" color="textSecondary" />
    </View>
  );
}

export function EntryPhotos({noteId}: {noteId: string}) {
  const styles = useStyles();
  const attachments = useAttachments();
  const photos = useMemo(
    () =>
      [...attachments.values()].filter(
        file =>
          file.noteId === noteId && file.kind === 'image' && !file.removedAt,
      ),
    [attachments, noteId],
  );
  return (
    photos.length > 0 && (
      <View style={styles.row}>
        {photos.slice(0, MAX_PHOTO_COUNT).map(photo => (
          <Photo key={photo.id} attachment={photo} />
        ))}
        {photos.length > MAX_PHOTO_COUNT && (
          <Text variant="captionLabel" color="textSecondary">
            +{photos.length - MAX_PHOTO_COUNT}
          </Text>
        )}
      </View>
    )
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.sm,
  },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  placeholder: {alignItems: 'center', justifyContent: 'center'},
}));
