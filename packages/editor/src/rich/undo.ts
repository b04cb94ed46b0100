import {undo} from '@tiptap/pm/history';
import {
  Plugin,
  PluginKey,
  type Command,
  type EditorState,
  type Transaction,
} from '@tiptap/pm/state';
import {ReplaceStep, type Mappable} from '@tiptap/pm/transform';
import type {TextRange} from '../Surface';
import {isPatch} from './patch';

const remoteRangesKey = new PluginKey<TextRange[]>('remoteRanges');

function mapRanges(ranges: TextRange[], mapping: Mappable): TextRange[] {
  return ranges
    .map(({from, to}) => ({
      from: mapping.map(from, 1),
      to: mapping.map(to, -1),
    }))
    .filter(({from, to}) => from < to);
}

/** Adds `range` to sorted, disjoint `ranges`, joining it with those that it touches. */
function addRange(ranges: TextRange[], range: TextRange): TextRange[] {
  const intersectingRanges = ranges.filter(
    ({from, to}) => from <= range.to && to >= range.from,
  );
  return [
    ...ranges.filter(({to}) => to < range.from),
    {
      from: Math.min(range.from, intersectingRanges[0]?.from ?? Infinity),
      to: Math.max(range.to, intersectingRanges.at(-1)?.to ?? 0),
    },
    ...ranges.filter(({from}) => from > range.to),
  ];
}

/** Tracks the ranges that patches have inserted. */
export function createRemoteRangesPlugin(): Plugin {
  return new Plugin<TextRange[]>({
    key: remoteRangesKey,
    state: {
      init: () => [],
      apply: (transaction, previousRanges) =>
        transaction.steps.reduce((ranges, step) => {
          const mappedRanges = mapRanges(ranges, step.getMap());
          return isPatch(transaction) &&
            step instanceof ReplaceStep &&
            step.slice.size > 0
            ? addRange(mappedRanges, {
                from: step.from,
                to: step.from + step.slice.size,
              })
            : mappedRanges;
        }, previousRanges),
    },
  });
}

/** Moves the remote content that `undoTransaction` would delete to the end of the deleted range. */
function moveRemoteContent(
  state: EditorState,
  {mapping}: Transaction,
): Transaction {
  const transaction = state.tr.setMeta('addToHistory', false);
  for (const {from, to} of remoteRangesKey.getState(state) ?? []) {
    if (
      !mapping.mapResult(from, 1).deletedAfter ||
      !mapping.mapResult(to, -1).deletedBefore
    ) {
      continue;
    }
    const $from = state.doc.resolve(from);
    const isInline = $from.parent.isTextblock && to <= $from.end();
    const $deletedEnd = state.doc.resolve(
      mapping.invert().map(mapping.map(to, 1), 1),
    );
    const target =
      isInline || $deletedEnd.depth === 0
        ? $deletedEnd.pos
        : $deletedEnd.after(1);
    transaction.insert(
      transaction.mapping.map(target),
      state.doc.slice(from, to, !isInline).content,
    );
    transaction.delete(
      transaction.mapping.map(from),
      transaction.mapping.map(to, -1),
    );
  }
  return transaction;
}

/**
 * prosemirror-history undoes an insertion by deleting its whole range, including what others have
 * since written inside it. That content is first moved out of the range.
 */
export const undoOwnEdit: Command = (state, dispatch, view) => {
  if (!dispatch || !view) {
    return undo(state);
  }
  undo(state, undoTransaction => {
    const transaction = moveRemoteContent(state, undoTransaction);
    if (transaction.docChanged) {
      dispatch(transaction);
    }
  });
  return undo(view.state, dispatch);
};
