import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {showErrorToast} from '../../components/overlay/toast';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useLayout} from '../../hooks/useLayout';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useIsOffline} from '../../hooks/useSyncStatus';
import {markNotificationsRead} from '../../services/notifications.api';
import {spacing} from '../../utils/metrics';
import {useNote} from '../Note/NoteContext';
import {CommentComposer} from './CommentComposer';
import {ThreadList} from './ThreadList';
import {
  findThread,
  getReplyTarget,
  isThreadOpen,
  type CommentTarget,
  type Thread,
} from './threads';
import {useThreads} from './useThreads';

const EMPTY_MESSAGES = {
  open: 'No open comments. Start a discussion below.',
  resolved: 'No resolved threads.',
};

/** Opening the panel counts as reading the note's comment and mention notifications. */
function useMarkCommentsRead(noteId: string): void {
  const client = useSyncClient();
  useEffect(() => {
    const notifications = client
      .getEntities('notifications')
      .filter(
        notification =>
          notification.noteId === noteId && notification.commentId,
      );
    markNotificationsRead(client, notifications).catch(showErrorToast);
  }, [client, noteId]);
}

function OfflineBanner() {
  return (
    useIsOffline() && (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message="Comments are sent when you’re back online."
      />
    )
  );
}

/** The route's `itemId` is the comment to show, or the block to comment on. */
export default function CommentsPanel() {
  const {note, session, route} = useNote();
  const {isDesktop, isShortLandscape} = useLayout();
  const {itemId} = route.params;
  const threads = useThreads(note.id);
  const selectedRoot = findThread(threads, itemId)?.root;
  const [filter, setFilter] = useState<keyof typeof EMPTY_MESSAGES>('open');
  const [requestedTarget, setRequestedTarget] = useState<CommentTarget>();
  const [appliedSelectionId, setAppliedSelectionId] = useState<string>();
  useMarkCommentsRead(note.id);

  const selectionId = selectedRoot?.id ?? itemId;
  if (selectionId !== appliedSelectionId) {
    setAppliedSelectionId(selectionId);
    setFilter(selectedRoot?.resolved ? 'resolved' : 'open');
    const block = session.getView().blocks.find(({id}) => id === selectionId);
    if (block) {
      setRequestedTarget({parentId: null, blockId: block.id});
    }
  }

  function startReply(thread: Thread) {
    route.setParams({itemId: thread.root.id});
    setRequestedTarget(getReplyTarget(thread));
  }

  const threadsByFilter = {
    open: threads.filter(isThreadOpen),
    resolved: threads.filter(thread => !isThreadOpen(thread)),
  };
  return (
    <View style={[styles.panel, isShortLandscape && styles.columns]}>
      <View style={styles.panel}>
        {threads.length > 0 && (
          <SegmentedControl
            label="Threads"
            options={[
              {value: 'open', label: `Open (${threadsByFilter.open.length})`},
              {
                value: 'resolved',
                label: `Resolved (${threadsByFilter.resolved.length})`,
              },
            ]}
            value={filter}
            onChange={value => setFilter(value)}
          />
        )}
        <View style={styles.threads}>
          {threadsByFilter[filter].length === 0 ? (
            <EmptyState message={EMPTY_MESSAGES[filter]} />
          ) : (
            <ThreadList
              threads={threadsByFilter[filter]}
              selectedId={selectedRoot?.id}
              onReply={startReply}
            />
          )}
        </View>
        <OfflineBanner />
      </View>
      <View style={isShortLandscape ? styles.sideComposer : styles.composer}>
        <CommentComposer
          requestedTarget={requestedTarget}
          autoFocus={isDesktop || threads.length === 0}
          onSent={commentId => route.setParams({itemId: commentId})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, gap: spacing.sm},
  columns: {flexDirection: 'row'},
  composer: {flexShrink: 1},
  sideComposer: {width: '45%', justifyContent: 'flex-end'},
  threads: {flex: 1, overflow: 'hidden'},
});
