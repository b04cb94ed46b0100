import {
  COMPONENT_TYPES,
  getStringField,
  isTextBlockType,
  type Block,
  type NoteFormat,
} from './blocks';
import {getBlockText} from './conversion/blockText';
import {getEmbedUrl} from './conversion/blockContent';
import {convertBlocks} from './conversion/convertBlocks';
import {
  countFrontMatterLines,
  INTERNAL_LINK_DESTINATION,
  removeContainerMarkers,
  TASK_MARKER,
} from './conversion/markdown/syntax';
import {getRawItemMarker} from './conversion/nesting';
import {getMarkdownSource} from './conversion/sourceBlocks';
import type {Component, Todo} from './entities';
import {parseAttachmentLink, parseNoteLink} from './links';
import type {BlockOp} from './ops';
import {getPlainText, getSpans} from './richText';

const MAX_EXCERPT_LENGTH = 200;
const MAX_EXCERPT_BLOCK_COUNT = 60;
const MAX_EXCERPT_LINE_LENGTH = 1000;

/** Lets the projections of one immutable block list share one parse of its Markdown. */
const richBlocksCache = new WeakMap<readonly Block[], readonly Block[]>();

function getRichBlocks(blocks: readonly Block[]): readonly Block[] {
  const richBlocks =
    richBlocksCache.get(blocks) ?? convertBlocks(blocks, 'rich');
  richBlocksCache.set(blocks, richBlocks);
  return richBlocks;
}

/** Returns the Markdown source, or the blocks of a rich note as JSON. */
export function getBody(format: NoteFormat, blocks: readonly Block[]): string {
  return format === 'markdown'
    ? getMarkdownSource(blocks)
    : JSON.stringify(blocks);
}

/** Returns the searchable text of a note, one line per block. */
export function getBodyText(blocks: readonly Block[]): string {
  return getRichBlocks(blocks)
    .map(getBlockText)
    .filter(text => text !== '')
    .join('\n');
}

function truncateSourceLine(block: Block): Block {
  return block.type === 'sourceLine'
    ? {
        ...block,
        fields: {
          text: getPlainText(block.fields.text).slice(
            0,
            MAX_EXCERPT_LINE_LENGTH,
          ),
        },
      }
    : block;
}

function isFrontMatter({type, fields}: Block): boolean {
  return (
    type === 'rawMarkdown' &&
    countFrontMatterLines(getPlainText(fields.text).split('\n')) > 0
  );
}

function joinWords(first: string, second: string): string {
  return `${first} ${second}`.replace(/\s+/g, ' ').trim();
}

/** Returns the start of a note's text on one line. Reads only the first blocks. */
export function getExcerpt(blocks: readonly Block[]): string {
  const leadingBlocks = blocks
    .slice(0, MAX_EXCERPT_BLOCK_COUNT)
    .map(truncateSourceLine);
  let excerpt = '';
  // An image's text is usually its file name, so it appears only in a note without other text.
  let imageText = '';
  for (const block of convertBlocks(leadingBlocks, 'rich')) {
    if (excerpt.length < MAX_EXCERPT_LENGTH && !isFrontMatter(block)) {
      const text = getBlockText(block).slice(0, MAX_EXCERPT_LINE_LENGTH);
      if (block.type === 'image') {
        imageText = joinWords(imageText, text);
      } else {
        excerpt = joinWords(excerpt, text);
      }
    }
  }
  // The cut must not leave half of a surrogate pair.
  return (excerpt || imageText)
    .slice(0, MAX_EXCERPT_LENGTH)
    .replace(/[\ud800-\udbff](?![\udc00-\udfff])/g, '');
}

/** Returns whether a to-do is done, or undefined when the rich `block` is not a to-do. */
function getDoneState(block: Block): boolean | undefined {
  if (block.type === 'todo') {
    return block.fields.done === true;
  }
  const taskState =
    getRawItemMarker(block) &&
    TASK_MARKER.exec(
      removeContainerMarkers(getPlainText(block.fields.text)),
    )?.[1];
  return taskState ? taskState !== ' ' : undefined;
}

export function getTodos(noteId: string, blocks: readonly Block[]): Todo[] {
  return getRichBlocks(blocks).flatMap(block => {
    const done = getDoneState(block);
    if (done === undefined) {
      return [];
    }
    return {
      id: `${noteId}:${block.id}`,
      noteId,
      blockId: block.id,
      text: getBlockText(block),
      done,
      assigneeId: getStringField(block, 'assigneeId') ?? null,
      dueDate: getStringField(block, 'dueDate') ?? null,
      state: done ? 'done' : 'open',
    };
  });
}

/** Returns the op that ticks or clears a to-do. `block` is the note's block with its `blockId`. */
export function createSetTodoDoneOp(block: Block, done: boolean): BlockOp {
  const text = getPlainText(block.fields.text).replace(
    /\[[ xX]\]/,
    done ? '[x]' : '[ ]',
  );
  return {
    type: 'updateBlock',
    blockId: block.id,
    fields: block.type === 'todo' ? {done: done || null} : {text},
  };
}

export function getComponents(
  noteId: string,
  blocks: readonly Block[],
): Component[] {
  return blocks.flatMap(block => {
    const type = COMPONENT_TYPES.find(
      componentType => componentType === block.type,
    );
    const url = getStringField(block, 'url') ?? null;
    return type ? {id: block.id, noteId, type, data: block.fields, url} : [];
  });
}

function getUrls(block: Block): (string | undefined)[] {
  if (block.type === 'rawMarkdown') {
    const matches = getPlainText(block.fields.text).matchAll(
      INTERNAL_LINK_DESTINATION,
    );
    return [...matches].map(([, , url]) => url);
  }
  const spans = Object.values(block.fields).flatMap(getSpans);
  return [getEmbedUrl(block), ...spans.map(span => span.link)];
}

function collectLinkedIds(
  blocks: readonly Block[],
  parseLink: (url: string) => string | undefined,
): string[] {
  const urls = getRichBlocks(blocks).flatMap(getUrls);
  return [...new Set(urls.flatMap(url => (url && parseLink(url)) || []))];
}

/** Returns the ids of the attachments that a note embeds or links to. They are not validated. */
export function getAttachmentIds(blocks: readonly Block[]): string[] {
  return collectLinkedIds(blocks, parseAttachmentLink);
}

/** Returns the ids of the notes that a note links to. They are not validated. */
export function getLinkedNoteIds(blocks: readonly Block[]): string[] {
  return collectLinkedIds(blocks, parseNoteLink);
}

export function isBodyEmpty(blocks: readonly Block[]): boolean {
  return blocks.every(
    ({type, fields}) =>
      isTextBlockType(type) && getPlainText(fields.text) === '',
  );
}
