import type {Block} from '@inkleaf/model/blocks';
import {convertMarkdownNoteToHtml} from '@inkleaf/model/conversion/markdownToHtml';
import {useCallback, useDeferredValue, useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {sizes, spacing} from '../../../utils/metrics';
import {useNote, useNoteView} from '../NoteContext';
import {NOTE_PADDING} from '../NoteFrame';
import {createEmbedElement, NoteHtml} from './NoteHtml';
import {PreviewEmbed} from './PreviewEmbed';

function renderEmbedElement(block: Block): string | undefined {
  const isLinkedImage = block.type === 'image' && !block.fields.attachmentId;
  return isLinkedImage ? undefined : createEmbedElement(block.id);
}

export default function MarkdownPreview() {
  const {editor} = useNote();
  const blocks = useDeferredValue(useNoteView('blocks'));
  const html = useMemo(
    () => convertMarkdownNoteToHtml(blocks, {renderEmbed: renderEmbedElement}),
    [blocks],
  );
  const openLink = useCallback(
    (url: string) => editor.dispatchEvent({type: 'openLink', url}),
    [editor],
  );
  return (
    <ScrollView
      role="region"
      aria-label="Markdown preview"
      tabIndex={0}
      contentContainerStyle={styles.content}>
      {html.trim() ? (
        <NoteHtml html={html} Embed={PreviewEmbed} onOpenLink={openLink} />
      ) : (
        <EmptyState message="Nothing to preview yet" />
      )}
    </ScrollView>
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
