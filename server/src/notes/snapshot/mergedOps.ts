import {applyOps} from '@inkleaf/model/merge/applyOps';
import type {ConflictCopy, NoteState} from '@inkleaf/model/ops';
import type {Queryable} from '../../core/database';
import {attachState, selectNotes, type LoadedNote} from '../loadNotes';
import type {LogTail} from '../opLog';

/** Consecutive ops that this process committed, with the result of their merge. */
export interface MergedOps extends LogTail {
  baseState: NoteState;
  state: NoteState;
  conflictCopies: ConflictCopy[];
}

/** Extends `earlier` in place when `later` continues it, and otherwise returns a copy of `later`. */
export function appendMergedOps(
  earlier: MergedOps | undefined,
  later: MergedOps,
): MergedOps {
  const merged: MergedOps =
    earlier?.state === later.baseState
      ? earlier
      : {...later, ops: [], conflictCopies: []};
  merged.version = later.version;
  merged.state = later.state;
  later.ops.forEach(op => merged.ops.push(op));
  later.conflictCopies.forEach(copy => merged.conflictCopies.push(copy));
  return merged;
}

/**
 * Like `loadNotes`, but takes the content from `mergedOpsByNoteId`, so that no op is read and merged
 * twice. Omits a note whose stored snapshot those ops do not continue.
 */
export async function loadMergedNotes(
  db: Queryable,
  mergedOpsByNoteId: ReadonlyMap<string, MergedOps>,
): Promise<LoadedNote[]> {
  if (mergedOpsByNoteId.size === 0) {
    return [];
  }
  const rows = await selectNotes(db, [...mergedOpsByNoteId.keys()])
    .select('snapshotVersion')
    .execute();
  return rows.flatMap(({snapshotVersion, accessStamp, epoch, ...metadata}) => {
    const merged = mergedOpsByNoteId.get(metadata.id);
    if (
      merged?.accessStamp !== accessStamp ||
      merged.baseState.version > snapshotVersion
    ) {
      return [];
    }
    const isNew = ({version}: {version: number}) => version > snapshotVersion;
    const storedOps = merged.ops.filter(op => !isNew(op));
    return {
      note: attachState(metadata, merged.state),
      snapshotState: applyOps(merged.baseState, storedOps).state,
      tailOps: merged.ops.filter(isNew),
      conflictCopies: merged.conflictCopies.filter(isNew),
      accessStamp,
      epoch,
    };
  });
}
