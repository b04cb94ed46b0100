import {lazy, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {IconButton} from '../../components/IconButton';
import type {NoteExtension} from '../Note/extensions';
import {
  useBlockAnnotations,
  useEditorEvent,
  useNote,
} from '../Note/NoteContext';
import {isThreadOpen, type Thread} from './threads';
import {useThreads} from './useThreads';

function getAnchorAnnotations(threads: readonly Thread[]) {
  const annotations = new Map<string, {commentCount: number}>();
  for (const {root, comments} of threads.filter(isThreadOpen)) {
    if (root.blockId) {
      const {commentCount = 0} = annotations.get(root.blockId) ?? {};
      annotations.set(root.blockId, {
        commentCount: commentCount + comments.length,
      });
    }
  }
  return Object.fromEntries(annotations);
}

function CommentAnchors() {
  const {note, route} = useNote();
  const threads = useThreads(note.id);
  useBlockAnnotations(useMemo(() => getAnchorAnnotations(threads), [threads]));
  useEditorEvent('blockAction', ({action, blockId}) => {
    if (action === 'comments') {
      const thread = threads
        .filter(isThreadOpen)
        .find(({root}) => root.blockId === blockId);
      route.setParams({panel: 'comments', itemId: thread?.root.id});
    }
  });
  return null;
}

function CommentsButton() {
  const {note, route} = useNote();
  const openCount = useThreads(note.id).filter(isThreadOpen).length;
  const isPanelOpen = route.params.panel === 'comments';
  return (
    <View>
      <IconButton
        icon="comment-outline"
        size={22}
        label={openCount > 0 ? `Comments, ${openCount} open` : 'Comments'}
        isActive={isPanelOpen}
        onPress={() =>
          route.setParams({
            panel: isPanelOpen ? undefined : 'comments',
            itemId: undefined,
          })
        }
      />
      <Badge count={openCount} style={styles.badge} />
    </View>
  );
}

const commentsExtension: NoteExtension = {
  order: 10,
  Background: CommentAnchors,
  HeaderActions: CommentsButton,
  getMenuActions({editor, route}) {
    const {blockId} = editor.toolbarState;
    return blockId
      ? [
          {
            label: 'Comment on this block',
            icon: 'comment-plus-outline',
            onPress: () =>
              route.setParams({panel: 'comments', itemId: blockId}),
          },
        ]
      : [];
  },
  panels: {
    comments: {
      title: 'Comments',
      Component: lazy(() => import('./CommentsPanel')),
    },
  },
};

export default commentsExtension;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    end: 0,
    pointerEvents: 'none',
    transform: [{scale: 0.85}],
  },
});
