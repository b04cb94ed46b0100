import type {Comment} from '@inkleaf/model/entities';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {useEntity} from '../../hooks/useEntity';
import {formatRelativeTime} from '../../utils/dateFormats';
import {sizes, spacing} from '../../utils/metrics';

export function useAuthorName({authorId}: Comment): string {
  return useEntity('profiles', authorId)?.displayName ?? 'Former member';
}

/** The author and time of a comment. `children` stand at the end of the row. */
export function CommentByline({
  comment,
  children,
}: PropsWithChildren<{comment: Comment}>) {
  const displayName = useAuthorName(comment);
  return (
    <View style={styles.row}>
      <Avatar user={{id: comment.authorId, displayName}} />
      <View style={styles.lines}>
        <Text variant="label" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(comment.createdAt)}
          {comment.editedAt && ' · edited'}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  lines: {
    flex: 1,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
