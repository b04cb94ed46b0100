import {
  BLOCK_TYPES,
  createBlock,
  isEmbedBlockType,
  type Block,
  type NoteFormat,
} from '@inkleaf/model/blocks';
import {createImageContent} from '@inkleaf/model/conversion/blockContent';
import {convertBlocksToHtml} from '@inkleaf/model/conversion/blocksToHtml';
import {convertHtmlToBlocks} from '@inkleaf/model/conversion/htmlToBlocks';
import {isSafeLink} from '@inkleaf/model/links';
import {assertValidBlock} from '@inkleaf/model/merge/validation';
import type {EditorEvent, EditorFile} from '../protocol';

const CONTENT_ATTRIBUTE = 'data-inkleaf-content';
const EMBEDDED_IMAGE_PATTERN = /^data:image\/(png|jpeg|gif|webp);base64,/;

export interface ClipboardContent {
  format: NoteFormat;
  blocks: Block[];
  /** The data of the image blocks that were embedded in the HTML. */
  files?: EditorFile[];
}

/** Parses into an inert document, which runs no script and loads no image. */
function parseHtml(html: string): Document {
  return new DOMParser().parseFromString(html, 'text/html');
}

/** Returns HTML for other apps, with the blocks themselves in an attribute for Inkleaf. */
export function createClipboardHtml(content: ClipboardContent): string {
  const wrapper = parseHtml('').createElement('div');
  wrapper.setAttribute(CONTENT_ATTRIBUTE, JSON.stringify(content));
  wrapper.innerHTML = convertBlocksToHtml(content.blocks);
  return wrapper.outerHTML;
}

/** Any page can write the attribute, so invalid content is ignored in favour of the HTML. */
function readInternalContent(html: string): ClipboardContent | undefined {
  if (!html.includes(CONTENT_ATTRIBUTE)) {
    return undefined;
  }
  const json = parseHtml(html)
    .querySelector(`[${CONTENT_ATTRIBUTE}]`)
    ?.getAttribute(CONTENT_ATTRIBUTE);
  try {
    const content = JSON.parse(json ?? '') as ClipboardContent;
    const format = content.format === 'markdown' ? 'markdown' : 'rich';
    const blocks = content.blocks.map(block =>
      createBlock(block.type, {...block.fields}),
    );
    blocks.forEach(block => assertValidBlock(block, format));
    const isValid =
      blocks.length > 0 &&
      blocks.every(block => BLOCK_TYPES.includes(block.type));
    return isValid ? {format, blocks} : undefined;
  } catch {
    return undefined;
  }
}

function convertHtml(html: string): ClipboardContent {
  const files: EditorFile[] = [];
  const blocks = convertHtmlToBlocks(html, {
    resolveImage: (url, alt) =>
      isSafeLink(url) || EMBEDDED_IMAGE_PATTERN.test(url)
        ? createImageContent(url, alt)
        : undefined,
  }).map(block => {
    const {url, ...fields} = block.fields;
    const match = typeof url === 'string' && EMBEDDED_IMAGE_PATTERN.exec(url);
    if (!match) {
      return block;
    }
    const [prefix, subtype] = match;
    const base64Length = url.replace(/={1,2}$/, '').length - prefix.length;
    files.push({
      blockId: block.id,
      fileName: `image.${subtype}`,
      mime: `image/${subtype}`,
      sizeBytes: Math.floor((base64Length * 3) / 4),
      url,
    });
    return {...block, fields};
  });
  return {format: 'rich', blocks, files};
}

/** Call this once the blocks of `content` are in the note. */
export function emitEmbeddedFiles(
  content: ClipboardContent | undefined,
  emitEvent: (event: EditorEvent) => void,
): void {
  if (content?.files?.length) {
    emitEvent({type: 'filesAdded', files: content.files});
  }
}

/** Returns the blocks of the transferred HTML, with new ids, or undefined when it has none. */
export function readClipboardContent(
  data: DataTransfer,
): ClipboardContent | undefined {
  const html = data.getData('text/html');
  // The HTML of a code editor is only its syntax highlighting.
  if (html === '' || data.types.includes('vscode-editor-data')) {
    return undefined;
  }
  const content = readInternalContent(html) ?? convertHtml(html);
  return content.blocks.length > 0 ? content : undefined;
}

export function readClipboardText(data: DataTransfer): string {
  return (data.getData('text/plain') || data.getData('text/uri-list')).replace(
    /\r\n?/g,
    '\n',
  );
}

/** Returns the transferred text when it is exactly one URL. */
export function readClipboardUrl(data: DataTransfer): string | undefined {
  const text = readClipboardText(data).trim();
  return isSafeLink(text) && !/\s/.test(text) ? text : undefined;
}

/** Office apps add a picture of the copied text, so files count only when the HTML has no text. */
export function readClipboardFiles(data: DataTransfer): File[] {
  const hasText =
    data.files.length > 0 &&
    readClipboardContent(data)?.blocks.some(
      block => !isEmbedBlockType(block.type),
    );
  return hasText ? [] : [...data.files];
}
