import {diffBlocks} from '@inkleaf/model/blockDiff';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import type {Op} from '@inkleaf/model/ops';
import type {NoteSession, NoteView} from '@inkleaf/sync/types';

export type RestorableContent = Pick<NoteView, 'title' | 'format' | 'blocks'>;

/** Submits the ops that turn `view` into `content`. Edits made since `view` merge with them. */
function submitDifference(
  session: NoteSession,
  view: NoteView,
  {title, format, blocks}: RestorableContent,
): void {
  session.submitOps([{type: 'startVersion'}], view.base);
  let baseBlocks = view.blocks;
  if (format !== view.format) {
    session.submitOps([{type: 'setFormat', format}], view.base);
    baseBlocks = convertBlocks(baseBlocks, format);
  }
  const ops: Op[] = [{type: 'group', ops: diffBlocks(baseBlocks, blocks)}];
  if (title !== view.title) {
    ops.push({type: 'setTitle', title});
  }
  session.submitOps(ops, {...view.base, baseFormat: format});
}

/** Gives the note `content`, and keeps what it replaces as a version. Returns the function that undoes it. */
export function restoreContent(
  session: NoteSession,
  content: RestorableContent,
): () => void {
  const previousView = session.getView();
  submitDifference(session, previousView, content);
  const restoredView = session.getView();
  return () => submitDifference(session, restoredView, previousView);
}
