import {startTransition, useEffect, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../utils/metrics';
import {ThreadCard} from './ThreadCard';
import type {Thread} from './threads';

interface ThreadListProps {
  threads: readonly Thread[];
  /** The root id of the thread that is outlined and scrolled to. */
  selectedId: string | undefined;
  onReply(thread: Thread): void;
}

const INITIAL_THREAD_COUNT = 10;

export function ThreadList({threads, selectedId, onReply}: ThreadListProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  // Browsers report a layout only when the size changes, so offsets derive from the heights.
  const selectedBottom = threads
    .slice(0, threads.findIndex(({root}) => root.id === selectedId) + 1)
    .reduce(
      (offset, {root}) => offset + (heightsById[root.id] ?? 0) + spacing.sm,
      0,
    );

  useEffect(() => {
    if (selectedBottom > 0) {
      scrollViewRef.current?.scrollTo({
        y: Math.max(selectedBottom - viewportHeight, 0),
        animated: false,
      });
    }
  }, [selectedBottom, viewportHeight]);

  // The threads after the first screenful render in the background.
  const [renderedCount, setRenderedCount] = useState(INITIAL_THREAD_COUNT);
  useEffect(() => startTransition(() => setRenderedCount(Infinity)), []);
  const cards = useMemo(
    () =>
      threads.slice(0, renderedCount).map(thread => (
        <ThreadCard
          key={thread.root.id}
          thread={thread}
          isSelected={thread.root.id === selectedId}
          onReply={() => onReply(thread)}
          onLayout={({nativeEvent: {layout}}) =>
            setHeightsById(heights => ({
              ...heights,
              [thread.root.id]: layout.height,
            }))
          }
        />
      )),
    [threads, renderedCount, selectedId, onReply],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({nativeEvent}) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {cards}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  content: {gap: spacing.sm},
});
