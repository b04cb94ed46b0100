import {highlightHtml} from '@inkleaf/editor/code/highlightHtml';
import {getStringField} from '@inkleaf/model/blocks';
import {convertBlocksToHtml} from '@inkleaf/model/conversion/blocksToHtml';
import {convertMarkdownNoteToHtml} from '@inkleaf/model/conversion/markdownToHtml';
import type {Note} from '@inkleaf/model/entities';
import {parseAttachmentLink} from '@inkleaf/model/links';
import {EMBED_RENDERERS, type PublicFile} from './embedRenderers';

/** A link to another note, or to a file outside `files`, keeps only its text. */
export default function renderBody({
  format,
  blocks,
  files,
}: Pick<Note, 'format' | 'blocks'> & {files: PublicFile[]}): string {
  const filesById = new Map<string | undefined, PublicFile>(
    files.map(file => [file.id, file]),
  );
  const convertToHtml =
    format === 'markdown' ? convertMarkdownNoteToHtml : convertBlocksToHtml;
  const html = convertToHtml(blocks, {
    resolveLink: url => filesById.get(parseAttachmentLink(url))?.url,
    renderEmbed: block =>
      EMBED_RENDERERS[block.type]?.(
        block,
        filesById.get(getStringField(block, 'attachmentId')),
      ),
  });
  return highlightHtml(html);
}
