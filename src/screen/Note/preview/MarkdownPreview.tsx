import type {Block} from '@inkleaf/model/blocks';
import {splitHtml} from '@inkleaf/model/conversion/html/splitHtml';
import {convertMarkdownNoteToHtml} from '@inkleaf/model/conversion/markdownToHtml';
import {useCallback, useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {sizes, spacing} from '../../../utils/metrics';
import {useNote} from '../NoteContext';
import {NOTE_PADDING} from '../NoteFrame';
import {createEmbedElement, NoteHtml, NoteHtmlProvider} from './NoteHtml';
import {PreviewEmbed} from './PreviewEmbed';
import {useThrottledBlocks} from './useThrottledBlocks';

function renderEmbedElement(block: Block): string | undefined {
  const isLinkedImage = block.type === 'image' && !block.fields.attachmentId;
  return isLinkedImage ? undefined : createEmbedElement(block.id);
}

/** A fragment's key derives from its content, so that an edit renders only the fragments that it changed. */
function createFragments(blocks: readonly Block[]) {
  const occurrenceCounts = new Map<string, number>();
  return splitHtml(
    convertMarkdownNoteToHtml(blocks, {renderEmbed: renderEmbedElement}),
  ).map(html => {
    const occurrenceCount = (occurrenceCounts.get(html) ?? 0) + 1;
    occurrenceCounts.set(html, occurrenceCount);
    return {html, key: `${occurrenceCount}:${html}`};
  });
}

export default function MarkdownPreview() {
  const {editor} = useNote();
  const blocks = useThrottledBlocks();
  const fragments = useMemo(() => createFragments(blocks), [blocks]);
  const [contentWidth, setContentWidth] = useState(0);
  const openLink = useCallback(
    (url: string) => editor.dispatchEvent({type: 'openLink', url}),
    [editor],
  );
  return (
    <NoteHtmlProvider Embed={PreviewEmbed} onOpenLink={openLink}>
      <FlatList
        role="region"
        aria-label="Markdown preview"
        tabIndex={0}
        data={fragments}
        renderItem={({item}) => (
          <NoteHtml html={item.html} contentWidth={contentWidth} />
        )}
        initialNumToRender={25}
        ListEmptyComponent={<EmptyState message="Nothing to preview yet" />}
        onContentSizeChange={width => setContentWidth(width - 2 * NOTE_PADDING)}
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
