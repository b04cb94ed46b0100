import {
  EditorState,
  type Extension,
  type Line,
  type Transaction,
} from '@codemirror/state';
import type {LineModel} from './LineModel';

/** Returns the embed lines next to a change, or undefined when a change covers only part of one. */
function findAdjacentEmbedLines(
  {changes, startState: {doc}}: Transaction,
  model: LineModel,
): Line[] | undefined {
  const lines: Line[] = [];
  let splitsEmbed = false;
  changes.iterChangedRanges((from, to) => {
    for (const line of [doc.lineAt(from), doc.lineAt(to)]) {
      if (
        model.isEmbedLine(line.number) &&
        (from > line.from || to < line.to)
      ) {
        splitsEmbed ||= from < line.to && to > line.from;
        lines.push(line);
      }
    }
  });
  return splitsEmbed ? undefined : lines;
}

/** Keeps each embed's reference whole and alone on its line: text typed beside it gets its own line. */
export function createEmbedFilter(model: LineModel): Extension {
  return EditorState.transactionFilter.of(transaction => {
    const lines = findAdjacentEmbedLines(transaction, model);
    if (!lines) {
      return [];
    }
    const lineBreakPositions = new Set<number>();
    for (const line of lines) {
      const from = transaction.changes.mapPos(line.from, 1);
      const newLine = transaction.newDoc.lineAt(from);
      if (newLine.from < from) {
        lineBreakPositions.add(from);
      }
      if (newLine.to > from + line.length) {
        lineBreakPositions.add(from + line.length);
      }
    }
    const changes = [...lineBreakPositions].map(from => ({from, insert: '\n'}));
    return changes.length > 0
      ? [transaction, {changes, sequential: true}]
      : transaction;
  });
}
