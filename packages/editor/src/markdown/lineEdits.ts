import type {TextBlockType} from '@inkleaf/model/blocks';
import type {EditorState, Line, TransactionSpec} from '@codemirror/state';
import {findSyntaxNode, parseLinePrefix} from './syntax';

const CODE_FENCE = '```';

function getMarker(
  blockType: TextBlockType,
  level: number,
  itemIndex: number,
): string {
  const markers: Partial<Record<TextBlockType, string>> = {
    heading: `${'#'.repeat(level)} `,
    bulletItem: '- ',
    orderedItem: `${itemIndex + 1}. `,
    todo: '- [ ] ',
    quote: '> ',
  };
  return markers[blockType] ?? '';
}

function toggleCodeFence(state: EditorState): TransactionSpec {
  const {doc} = state;
  const [open, close] =
    findSyntaxNode(state, 'FencedCode')?.getChildren('CodeMark') ?? [];
  if (open) {
    const contentStart = Math.min(doc.lineAt(open.from).to + 1, doc.length);
    return {
      changes: [
        {from: open.from, to: contentStart},
        close
          ? {
              from: Math.max(contentStart, doc.lineAt(close.from).from - 1),
              to: close.to,
            }
          : [],
      ],
    };
  }
  const {from, to} = state.selection.main;
  const opening = `${CODE_FENCE}\n`;
  return {
    changes: [
      {from: doc.lineAt(from).from, insert: opening},
      {from: doc.lineAt(to).to, insert: `\n${CODE_FENCE}`},
    ],
    selection: {anchor: from + opening.length, head: to + opening.length},
  };
}

export function toggleBlockType(
  state: EditorState,
  lines: Line[],
  blockType: TextBlockType,
  level = 1,
): TransactionSpec {
  if (blockType === 'code') {
    return toggleCodeFence(state);
  }
  const prefixes = lines
    .filter(line => lines.length === 1 || line.text.trim() !== '')
    .map(line => ({lineStart: line.from, ...parseLinePrefix(line.text)}));
  const hasType = prefixes.every(
    prefix =>
      prefix.blockType === blockType &&
      (blockType !== 'heading' || prefix.marker.trim().length === level),
  );
  const changes = state.changes(
    prefixes.map(({lineStart, indentLength, marker}, index) => ({
      from: lineStart + indentLength,
      to: lineStart + indentLength + marker.length,
      insert: hasType ? '' : getMarker(blockType, level, index),
    })),
  );
  return {changes, selection: state.selection.map(changes, 1)};
}

/**
 * Inserts `source` after the current line, between blank lines, since Markdown would otherwise
 * join it with its neighbours. The cursor goes to `cursorOffset` in `source`, or else after it.
 */
export function insertLines(
  state: EditorState,
  source: string,
  cursorOffset?: number,
): TransactionSpec {
  const line = state.doc.lineAt(state.selection.main.to);
  const followsText =
    line.number > 1 && state.doc.line(line.number - 1).length > 0;
  const separator = '\n'.repeat(line.length > 0 ? 2 : Number(followsText));
  const insert = `${separator}${source}\n`;
  return {
    changes: {from: line.to, insert},
    selection: {
      anchor:
        line.to +
        (cursorOffset === undefined
          ? insert.length
          : separator.length + cursorOffset),
    },
  };
}
