import type {Notification} from '@inkleaf/model/entities';
import type {NotificationKind} from '@inkleaf/model/notificationProtocol';
import {View} from 'react-native';
import {Avatar, type AvatarUser} from '../../components/Avatar';
import {Icon, type IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {useEntity} from '../../hooks/useEntity';
import {useSyncClient} from '../../hooks/useSyncClient';
import {markNotificationsRead} from '../../services/notifications.api';
import {formatRelativeTime} from '../../utils/dateFormats';
import {radii, spacing} from '../../utils/metrics';
import {isolateDirection} from '../../utils/textFormats';
import {getHeadline} from './notificationLabels';
import {useOpenNotification} from './useOpenNotification';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  update: 'pencil',
  mention: 'at',
  comment: 'comment',
  share: 'share-variant',
  conflict: 'call-split',
  assignment: 'check-bold',
  reminder: 'alarm',
};

const AVATAR_SIZE = 38;

function KindAvatar({
  kind,
  actor,
}: {
  kind: NotificationKind;
  actor?: AvatarUser;
}) {
  const styles = useStyles();
  return (
    <View style={styles.avatar}>
      {actor && <Avatar user={actor} size={AVATAR_SIZE} />}
      <View style={[styles.kindCircle, actor && styles.kindBadge]}>
        <Icon name={KIND_ICONS[kind]} size={actor ? 12 : 22} color="primary" />
      </View>
    </View>
  );
}

export function NotificationRow({notification}: {notification: Notification}) {
  const {kind, noteId, actorId, commentId, blockId, read, createdAt} =
    notification;
  const styles = useStyles();
  const client = useSyncClient();
  const openNotification = useOpenNotification();
  const note = useEntity('notes', noteId);
  const actor = useEntity('profiles', actorId);
  const comment = useEntity('comments', commentId);
  const todo = useEntity('todos', `${noteId}:${blockId}`);
  const excerpt = (comment ?? todo)?.text;
  const time = formatRelativeTime(createdAt);
  return (
    <View role="listitem" style={[styles.item, !read && styles.unread]}>
      <ListRow
        title={getHeadline(kind, actor?.displayName)}
        subtitle={
          note ? `${isolateDirection(getNoteTitle(note))} · ${time}` : time
        }
        leading={<KindAvatar kind={kind} actor={actor} />}
        trailing={
          !read && (
            <IconButton
              icon="circle"
              size={12}
              color="primary"
              label="Mark as read"
              onPress={() =>
                markNotificationsRead(client, [notification]).catch(
                  showErrorToast,
                )
              }
              style={styles.readButton}
            />
          )
        }
        onPress={() => openNotification(notification)}>
        {excerpt ? (
          <Text variant="small" numberOfLines={2}>
            {excerpt}
          </Text>
        ) : null}
      </ListRow>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  item: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.inset,
  },
  unread: {backgroundColor: colors.tint},
  avatar: {alignSelf: 'flex-start'},
  kindCircle: {
    width: AVATAR_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  kindBadge: {position: 'absolute', end: -5, bottom: -5, width: 20},
  readButton: {marginEnd: -spacing.sm},
}));
