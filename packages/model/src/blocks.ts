import {createShortId} from './ids';

export type JsonValue =
  | string
  | number
  | boolean
  | null
  | JsonValue[]
  | {[key: string]: JsonValue | undefined};

/** Each field merges on its own. A field with its default value is absent, except `text`. */
export type BlockFields = Record<string, JsonValue>;

/**
 * Blocks whose content is `text`. Any rich block may also have `indent` (list nesting) and
 * `quoteDepth` (the number of enclosing quotes, not counting a `quote` block itself).
 *
 * - `heading`: `level` 1–6
 * - `orderedItem`: `start`, on an item that restarts the numbering
 * - `todo`: `done`, `assigneeId`, `dueDate` (YYYY-MM-DD)
 * - `code`: `language`
 * - `rawMarkdown`: Markdown source without a rich form, such as HTML or front matter
 * - `sourceLine`: one line of a Markdown note; a to-do line has `assigneeId` and `dueDate`
 */
export const TEXT_BLOCK_TYPES = [
  'paragraph',
  'heading',
  'bulletItem',
  'orderedItem',
  'todo',
  'quote',
  'code',
  'rawMarkdown',
  'sourceLine',
] as const;

/**
 * - `flowchart`, `mindmap`: `node:<id>` and `edge:<id>` objects, and a `label:<id>` string for each
 * - `video_link`, `prototype_link`: `url`
 * - `audio`, `video`: `attachmentId`, `fileName`
 */
export const COMPONENT_TYPES = [
  'flowchart',
  'mindmap',
  'video_link',
  'prototype_link',
  'audio',
  'video',
] as const;

/**
 * Blocks that stay structured in both formats; a Markdown note shows each as one reference line.
 *
 * - `image`: `attachmentId` or `url`, `alt`. An image with a `url` is an ordinary Markdown line.
 * - `file`: `attachmentId`, `fileName`
 */
export const EMBED_BLOCK_TYPES = ['image', 'file', ...COMPONENT_TYPES] as const;

/** The fields of a `table` are described in table.ts. */
export const BLOCK_TYPES = [
  ...TEXT_BLOCK_TYPES,
  'divider',
  'table',
  ...EMBED_BLOCK_TYPES,
] as const;

export type TextBlockType = (typeof TEXT_BLOCK_TYPES)[number];
export type ComponentType = (typeof COMPONENT_TYPES)[number];
export type EmbedBlockType = (typeof EMBED_BLOCK_TYPES)[number];
export type BlockType = (typeof BLOCK_TYPES)[number];

export type NoteFormat = 'rich' | 'markdown';

/** Immutable: an unchanged block keeps its identity, so `===` detects changes. */
export interface Block {
  readonly id: string;
  readonly type: BlockType;
  readonly fields: Readonly<BlockFields>;
}

export function isTextBlockType(type: string): type is TextBlockType {
  return (TEXT_BLOCK_TYPES as readonly string[]).includes(type);
}

export function isEmbedBlockType(type: string): type is EmbedBlockType {
  return (EMBED_BLOCK_TYPES as readonly string[]).includes(type);
}

/** True for fields that hold text that a person typed; overwriting one can make a conflict copy. */
export function isTextField(fieldName: string): boolean {
  return (
    fieldName === 'text' ||
    fieldName === 'alt' ||
    fieldName.startsWith('cell:') ||
    fieldName.startsWith('label:')
  );
}

export function createBlock(type: BlockType, fields: BlockFields = {}): Block {
  return {id: createShortId(), type, fields};
}

export function getStringField(
  block: Block,
  fieldName: string,
): string | undefined {
  const value = block.fields[fieldName];
  return typeof value === 'string' ? value : undefined;
}

export function getNumberField(
  block: Block,
  fieldName: string,
): number | undefined {
  const value = block.fields[fieldName];
  return typeof value === 'number' ? value : undefined;
}
