import type {Block} from '@inkleaf/model/blocks';
import {removeContainerMarkers} from '@inkleaf/model/conversion/markdown/syntax';
import {convertMarkdownNoteToHtml} from '@inkleaf/model/conversion/markdownToHtml';
import {getPlainText} from '@inkleaf/model/richText';

export const EMBED_TAG_NAME = 'note-embed';
export const ASIDE_TAG_NAME = 'note-aside';

/** Unicode noncharacters around a block index. The lookahead detects a position inside a tag. */
const ASIDE_MARKER = / ?\ufdd0(\d+)\ufdd1(?=[^<>]*(>)?)/g;
/** A line whose meaning a suffix would change: a fence, a link definition, or only punctuation. */
const STRUCTURAL_LINE = /^\s*(?:```|~~~|\[[^\]]+\]:)|^[\s|:=*_-]*$/;

function createBlockElement(tagName: string, {id}: Block): string {
  return `<${tagName} data-block-id="${encodeURIComponent(id)}"></${tagName}>`;
}

export function getBlockId(attributes: Record<string, string>): string {
  return decodeURIComponent(attributes['data-block-id'] ?? '');
}

function renderEmbed(block: Block): string | undefined {
  const isLinkedImage = block.type === 'image' && !block.fields.attachmentId;
  return isLinkedImage ? undefined : createBlockElement(EMBED_TAG_NAME, block);
}

function appendAsideMarker(block: Block, index: number): Block {
  const line = getPlainText(block.fields.text).trimEnd();
  if (STRUCTURAL_LINE.test(removeContainerMarkers(line))) {
    return block;
  }
  // A table drops text after the last cell's closing pipe.
  const text = line.replace(/\|?$/, ` \ufdd0${index}\ufdd1$&`);
  return {...block, fields: {...block.fields, text}};
}

/** Returns sanitized HTML with an element for each embed, and one after each annotated line. */
export function createPreviewHtml(
  blocks: readonly Block[],
  annotatedBlockIds: ReadonlySet<string>,
): string {
  const markedBlocks = blocks.map((block, index) =>
    annotatedBlockIds.has(block.id) ? appendAsideMarker(block, index) : block,
  );
  return convertMarkdownNoteToHtml(markedBlocks, {renderEmbed}).replace(
    ASIDE_MARKER,
    (_marker, index: string, tagEnd: string | undefined) => {
      const block = blocks[Number(index)];
      return block && !tagEnd ? createBlockElement(ASIDE_TAG_NAME, block) : '';
    },
  );
}
