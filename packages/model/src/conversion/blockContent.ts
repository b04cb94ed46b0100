import {
  createBlock,
  getNumberField,
  getStringField,
  type Block,
  type BlockFields,
  type BlockType,
  type JsonValue,
} from '../blocks';
import type {Attachment} from '../entities';
import {createAttachmentLink, parseAttachmentLink} from '../links';

/** A block that has no id yet. */
export type BlockContent = Omit<Block, 'id'>;

export type OptionalFields = Record<string, JsonValue | undefined>;

/** Creates block content from `fields`, omitting the undefined ones. */
export function createContent(
  type: BlockType,
  fields: OptionalFields = {},
): BlockContent {
  const definedFields: BlockFields = {};
  for (const [fieldName, value] of Object.entries(fields)) {
    if (value !== undefined) {
      definedFields[fieldName] = value;
    }
  }
  return {type, fields: definedFields};
}

export function createImageContent(url: string, alt: string): BlockContent {
  const attachmentId = parseAttachmentLink(url);
  return createContent('image', {
    ...(attachmentId ? {attachmentId} : {url}),
    alt: alt || undefined,
  });
}

/** Returns the block that shows an attachment. Only an image has `alt`. */
export function createFileContent(
  {id, kind, fileName}: Pick<Attachment, 'id' | 'kind' | 'fileName'>,
  alt = '',
): BlockContent {
  return kind === 'image'
    ? createContent(kind, {attachmentId: id, alt: alt || undefined})
    : createContent(kind === 'audio' || kind === 'video' ? kind : 'file', {
        attachmentId: id,
        fileName,
      });
}

export function assignBlockIds(contents: readonly BlockContent[]): Block[] {
  return contents.map(({type, fields}) => createBlock(type, fields));
}

/** Returns the attachment link or the external URL of an embed block. A diagram has neither. */
export function getEmbedUrl(block: Block): string | undefined {
  const attachmentId = getStringField(block, 'attachmentId');
  return attachmentId
    ? createAttachmentLink(attachmentId)
    : getStringField(block, 'url');
}

export function clampInteger(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.trunc(value) || 0, min), max);
}

export function getHeadingLevel(block: Block): number {
  return clampInteger(getNumberField(block, 'level') ?? 1, 1, 6);
}

export function hasSourceLines(blocks: readonly Block[]): boolean {
  return blocks.some(block => block.type === 'sourceLine');
}
