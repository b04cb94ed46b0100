import {closeHistory} from '@tiptap/pm/history';
import type {Node} from '@tiptap/pm/model';
import type {EditorState, Transaction} from '@tiptap/pm/state';
import type {TextRange} from '../Surface';

/**
 * Replaces sorted `ranges`, each within one textblock, and keeps their marks. Uses one step per
 * textblock, because the transaction retains a copy of the block list for every step.
 */
export function createReplaceTransaction(
  state: EditorState,
  ranges: readonly TextRange[],
  replacement: string,
): Transaction {
  const {doc, schema} = state;
  const edits: (TextRange & {textblockEnd: number; content: Node[]})[] = [];
  for (const {from, to} of ranges) {
    const $from = doc.resolve(from);
    let edit = edits.at(-1);
    if (edit?.textblockEnd !== $from.end()) {
      edit = {from, to: from, textblockEnd: $from.end(), content: []};
      edits.push(edit);
    }
    edit.content.push(
      ...$from.parent.content.cut(edit.to - $from.start(), $from.parentOffset)
        .content,
    );
    if (replacement !== '') {
      edit.content.push(schema.text(replacement, $from.nodeAfter?.marks));
    }
    edit.to = to;
  }
  const transaction = closeHistory(state.tr).setMeta('preventAutolink', true);
  edits
    .reverse()
    .forEach(({from, to, content}) =>
      transaction.replaceWith(from, to, content),
    );
  return transaction;
}
