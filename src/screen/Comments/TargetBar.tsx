import type {Comment} from '@inkleaf/model/entities';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useEntity} from '../../hooks/useEntity';
import {spacing} from '../../utils/metrics';
import {useToolbarState} from '../Note/NoteContext';
import {AnchorQuote} from './AnchorQuote';
import {useAuthorName} from './CommentByline';
import {NOTE_TARGET, type CommentTarget} from './threads';
import {useBlockExcerpt} from './useBlockExcerpt';

interface TargetBarProps {
  target: CommentTarget;
  onChange(target: CommentTarget): void;
}

function ReplyLabel({parent}: {parent: Comment}) {
  return (
    <Text variant="smallLabel" color="textSecondary" numberOfLines={1}>
      Replying to {useAuthorName(parent)}
    </Text>
  );
}

/** Offers the block at the editor's cursor as the anchor. */
function AnchorChip({onChange}: Pick<TargetBarProps, 'onChange'>) {
  const {blockId} = useToolbarState();
  const excerpt = useBlockExcerpt(blockId);
  return excerpt ? (
    <View style={styles.row}>
      <Chip
        tone="neutral"
        icon="format-quote-open"
        label={`Comment on “${excerpt}”`}
        onPress={() => onChange({parentId: null, blockId})}
      />
    </View>
  ) : null;
}

/** Shows where the comment being written will go. */
export function TargetBar({
  target: {parentId, blockId},
  onChange,
}: TargetBarProps) {
  const parent = useEntity('comments', parentId);
  const description = parent ? (
    <ReplyLabel parent={parent} />
  ) : (
    blockId && <AnchorQuote blockId={blockId} />
  );
  if (!description) {
    return <AnchorChip onChange={onChange} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.description}>{description}</View>
      <IconButton
        icon="close"
        size={18}
        color="textSecondary"
        label="Comment on the whole note instead"
        onPress={() => onChange(NOTE_TARGET)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  description: {flex: 1, paddingStart: spacing.md},
});
