import type {Block} from '@inkleaf/model/blocks';
import {
  Annotation,
  Transaction,
  type ChangeSpec,
  type EditorState,
  type Text,
  type TransactionSpec,
} from '@codemirror/state';
import {diffText} from '@inkleaf/model/diffText';
import {alignSequences, type Segment} from '../shared/diff';
import {getLineText} from './LineModel';

/** On a patch: the blocks that the document shows after it. */
export const patchedBlocks = Annotation.define<readonly Block[]>();

function createSegmentChange(
  doc: Text,
  {beforeStart, beforeEnd}: Segment,
  blocks: readonly Block[],
): ChangeSpec {
  const text = blocks.map(getLineText).join('\n');
  if (beforeStart === beforeEnd) {
    return beforeStart === 0
      ? {from: 0, insert: `${text}\n`}
      : {from: doc.line(beforeStart).to, insert: `\n${text}`};
  }
  const {from} = doc.line(beforeStart + 1);
  const {to} = doc.line(beforeEnd);
  if (blocks.length === 0) {
    return from === 0 ? {from, to: to + 1} : {from: from - 1, to};
  }
  const change = diffText(doc.sliceString(from, to), text);
  return {
    from: from + change.start,
    to: from + change.beforeEnd,
    insert: text.slice(change.start, change.afterEnd),
  };
}

/** Returns the minimal transaction that turns the lines of `before` into those of `after`. */
export function createPatchTransaction(
  state: EditorState,
  before: readonly Block[],
  after: readonly Block[],
  movedIds: ReadonlySet<string>,
): TransactionSpec {
  const segments = alignSequences(
    before.map(block => block.id),
    after.map(block => block.id),
    movedIds,
  );
  const changes = state.changes(
    segments
      .filter(
        ({isMatch, beforeStart, afterStart}) =>
          !isMatch || before[beforeStart] !== after[afterStart],
      )
      .map(segment =>
        createSegmentChange(
          state.doc,
          segment,
          after.slice(segment.afterStart, segment.afterEnd),
        ),
      ),
  );
  return {
    changes,
    // A cursor at the very start stays with its line when lines are inserted above it.
    selection:
      state.selection.main.to === 0
        ? state.selection.map(changes, 1)
        : undefined,
    filter: false,
    annotations: [
      patchedBlocks.of(after),
      Transaction.addToHistory.of(false),
      Transaction.remote.of(true),
    ],
  };
}
