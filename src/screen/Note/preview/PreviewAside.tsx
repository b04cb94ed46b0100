import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {spacing} from '../../../utils/metrics';
import {formatCount} from '../../../utils/textFormats';
import {useNote} from '../NoteContext';
import {BODY_LINE_HEIGHT} from './htmlStyles';
import {useBlockAnnotation} from './useBlockAnnotation';

interface PreviewAsideProps {
  blockId: string;
}

/** A block's due date, assignee and comment count. Each chip wraps with the text around it. */
export function PreviewAside({blockId}: PreviewAsideProps) {
  const {dispatchEvent} = useNote().editor;
  const {assignee, dueDate, commentCount = 0} = useBlockAnnotation(blockId);
  return (
    <>
      {dueDate && (
        <View style={styles.item}>
          <Chip
            icon="calendar-outline"
            label={dueDate.label}
            tone={dueDate.isOverdue ? 'destructive' : 'primary'}
          />
        </View>
      )}
      {assignee && (
        <View style={styles.item}>
          <Chip
            icon="account-outline"
            label={assignee.displayName}
            tone="neutral"
          />
        </View>
      )}
      {commentCount > 0 && (
        <View style={styles.item}>
          <Chip
            icon="comment-outline"
            label={String(commentCount)}
            actionLabel={formatCount(commentCount, 'comment')}
            onPress={() =>
              dispatchEvent({type: 'blockAction', blockId, action: 'comments'})
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A touch target overflows the item, so that it does not increase the line's height.
  item: {
    height: BODY_LINE_HEIGHT,
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    verticalAlign: 'top',
    paddingStart: spacing.sm,
  },
});
