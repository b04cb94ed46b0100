import {splitHtml} from '@inkleaf/model/conversion/html/splitHtml';
import {useCallback, useMemo, useState, useSyncExternalStore} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {sizes, spacing} from '../../../utils/metrics';
import {useNote} from '../NoteContext';
import {NOTE_PADDING} from '../NoteFrame';
import {NoteHtml, NoteHtmlProvider} from './NoteHtml';
import {createPreviewHtml} from './previewHtml';
import {useScrollSync} from './useScrollSync';
import {useThrottledBlocks} from './useThrottledBlocks';

/** A fragment's key derives from its content, so that an edit renders only the fragments that it changed. */
function createFragments(noteHtml: string) {
  const occurrenceCounts = new Map<string, number>();
  return splitHtml(noteHtml).map(html => {
    const occurrenceCount = (occurrenceCounts.get(html) ?? 0) + 1;
    occurrenceCounts.set(html, occurrenceCount);
    return {html, key: `${occurrenceCount}:${html}`};
  });
}

export default function MarkdownPreview() {
  const {editor} = useNote();
  const blocks = useThrottledBlocks();
  const annotatedBlockIds = useSyncExternalStore(
    editor.blockAnnotations.subscribe,
    editor.blockAnnotations.getAnnotatedBlockIds,
  );
  const fragments = useMemo(
    () => createFragments(createPreviewHtml(blocks, annotatedBlockIds)),
    [blocks, annotatedBlockIds],
  );
  const {listProps, setContentHeight} = useScrollSync();
  const [contentWidth, setContentWidth] = useState(0);
  const openLink = useCallback(
    (url: string) => editor.dispatchEvent({type: 'openLink', url}),
    [editor],
  );
  return (
    <NoteHtmlProvider onOpenLink={openLink}>
      <FlatList
        {...listProps}
        role="region"
        aria-label="Markdown preview"
        tabIndex={0}
        data={fragments}
        renderItem={({item}) => (
          <NoteHtml html={item.html} contentWidth={contentWidth} />
        )}
        initialNumToRender={12}
        ListEmptyComponent={<EmptyState message="Nothing to preview yet" />}
        onContentSizeChange={(width, height) => {
          setContentWidth(width - 2 * NOTE_PADDING);
          setContentHeight(height);
        }}
        contentContainerStyle={styles.content}
      />
    </NoteHtmlProvider>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    maxWidth: sizes.content + 2 * NOTE_PADDING,
    paddingHorizontal: NOTE_PADDING,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
