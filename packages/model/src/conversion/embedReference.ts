import {
  getStringField,
  isEmbedBlockType,
  type Block,
  type BlockType,
  type EmbedBlockType,
} from '../blocks';
import {parseAttachmentLink} from '../links';
import {getPlainText} from '../richText';
import {
  createContent,
  getEmbedUrl,
  type BlockContent,
  type OptionalFields,
} from './blockContent';
import {formatDestination, formatLabel} from './markdown/escape';
import {markdownParser} from './markdown/parser';

type FindBlock = (blockId: string) => Block | undefined;

const BLOCK_LINK_PREFIX = 'inkleaf://block/';

const REFERENCE_LINE =
  /^([ >]*)!?\[((?:[^\\\]]|\\.){0,10000})\]\((?:<(.*)>|([^ ]+))(?: "(\w+)")?\)$/;

const COMPONENT_LABELS: Partial<Record<BlockType, string>> = {
  flowchart: 'Flowchart',
  mindmap: 'Mind map',
  video_link: 'Video',
  prototype_link: 'Prototype',
};

export function getEmbedLabel({type, fields}: Block): string {
  return (
    COMPONENT_LABELS[type] ??
    getPlainText(type === 'image' ? fields.alt : fields.fileName)
  );
}

/**
 * Returns the line that stands for an embed block in Markdown: an image, or a link whose title is
 * the block's type. The `linePrefix` field nests the line in a quote or a list item.
 */
export function formatEmbedReference(block: Block): string {
  const linePrefix =
    getStringField(block, 'linePrefix')?.replace(/[^ >]/g, '') ?? '';
  const label = formatLabel(getEmbedLabel(block));
  const destination = formatDestination(
    getEmbedUrl(block) ?? BLOCK_LINK_PREFIX + block.id,
  );
  return block.type === 'image'
    ? `${linePrefix}![${label}](${destination})`
    : `${linePrefix}[${label}](${destination} "${block.type}")`;
}

function getReferencedFields(
  type: EmbedBlockType,
  label: string | undefined,
  url: string,
): OptionalFields | undefined {
  const attachmentId = parseAttachmentLink(url);
  switch (type) {
    case 'flowchart':
    case 'mindmap':
      return undefined;
    case 'video_link':
    case 'prototype_link':
      return /^https?:\/\//i.test(url) ? {url} : undefined;
    default:
      return attachmentId
        ? {attachmentId, [type === 'image' ? 'alt' : 'fileName']: label}
        : undefined;
  }
}

/**
 * The inverse of `formatEmbedReference`; returns undefined for a line that it would not write.
 * A diagram's line holds only a block id, which `findBlock` resolves.
 */
export function parseEmbedReference(
  line: string,
  findBlock?: FindBlock,
): BlockContent | undefined {
  const [
    match,
    linePrefix,
    label = '',
    enclosedUrl,
    bareUrl = '',
    type = 'image',
  ] = REFERENCE_LINE.exec(line) ?? [];
  if (!match || !isEmbedBlockType(type)) {
    return undefined;
  }
  const {unescapeAll} = markdownParser.utils;
  const url = unescapeAll(enclosedUrl ?? bareUrl);
  const id = url.startsWith(BLOCK_LINK_PREFIX)
    ? url.slice(BLOCK_LINK_PREFIX.length)
    : '';
  const referencedBlock = id ? findBlock?.(id) : undefined;
  const fields =
    referencedBlock?.type === type
      ? referencedBlock.fields
      : getReferencedFields(type, unescapeAll(label) || undefined, url);
  if (!fields) {
    return undefined;
  }
  const content = createContent(type, {
    ...fields,
    linePrefix: linePrefix || undefined,
  });
  return formatEmbedReference({id, ...content}) === line ? content : undefined;
}
