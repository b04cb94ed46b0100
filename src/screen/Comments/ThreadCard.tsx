import {isCommentDeleted} from '@inkleaf/model/commentProtocol';
import {View, type ViewProps} from 'react-native';
import {Button} from '../../components/Button';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../core/theme';
import {useLayout} from '../../hooks/useLayout';
import {useSyncClient} from '../../hooks/useSyncClient';
import {setThreadResolved} from '../../services/comments.api';
import {radii, sizes, spacing} from '../../utils/metrics';
import {useNote} from '../Note/NoteContext';
import {AnchorQuote} from './AnchorQuote';
import {CommentItem} from './CommentItem';
import type {Thread} from './threads';

interface ThreadCardProps extends Pick<ViewProps, 'onLayout'> {
  thread: Thread;
  isSelected: boolean;
  onReply(): void;
}

function AnchorButton({blockId}: {blockId: string}) {
  const {editor, route} = useNote();
  const {isDesktop} = useLayout();

  function showBlock() {
    if (!isDesktop) {
      route.setParams({panel: undefined, itemId: undefined});
    }
    editor.runCommand({name: 'scrollToBlock', blockId});
  }

  return (
    <Touchable
      label="Show in the note"
      onPress={showBlock}
      style={useStyles().anchor}>
      <AnchorQuote blockId={blockId} />
    </Touchable>
  );
}

export function ThreadCard({
  thread: {root, comments},
  isSelected,
  onReply,
  onLayout,
}: ThreadCardProps) {
  const styles = useStyles();
  const client = useSyncClient();
  return (
    <View
      role="article"
      aria-current={isSelected}
      onLayout={onLayout}
      style={[styles.card, isSelected && styles.selected]}>
      {root.blockId && <AnchorButton blockId={root.blockId} />}
      {isCommentDeleted(root) && (
        <Text variant="small" color="textSecondary" style={styles.deleted}>
          The first comment was deleted.
        </Text>
      )}
      {comments.map(comment => (
        <CommentItem key={comment.id} comment={comment} />
      ))}
      <View style={styles.actions}>
        {!root.resolved && (
          <Button
            variant="text"
            icon="reply-outline"
            label="Reply"
            onPress={onReply}
          />
        )}
        <Button
          variant="text"
          icon={root.resolved ? 'restore' : 'check'}
          label={root.resolved ? 'Reopen' : 'Resolve'}
          onPress={() =>
            setThreadResolved(client, root, !root.resolved).catch(
              showErrorToast,
            )
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 2,
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
  selected: {borderColor: colors.primary},
  anchor: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
  deleted: {paddingTop: spacing.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
}));
