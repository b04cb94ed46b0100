import type {FeedNoteDelta} from '@inkleaf/model/protocol';
import type {DatabaseTransaction} from '../core/database';
import {selectNotes} from '../notes/loadNotes';
import {
  getReplayableOps,
  readLogTails,
  RETAINED_OP_COUNT,
} from '../notes/opLog';
import {authorizeNote} from '../policy/authorization';

/** Parses `noteId:version` pairs that are separated by commas. */
function parseKnownVersions(text: string): Map<string, number> {
  return new Map(
    text.split(',').map(pair => {
      const [noteId = '', version] = pair.split(':');
      return [noteId, Number(version)];
    }),
  );
}

/** Returns those of `noteIds` that the log can bring up to date from their version in `known`. Reads no snapshot. */
export async function listNoteDeltas(
  transaction: DatabaseTransaction,
  userId: string,
  noteIds: readonly string[],
  known: string,
): Promise<FeedNoteDelta[]> {
  const knownVersions = parseKnownVersions(known);
  const knownIds = noteIds.filter(id => knownVersions.has(id));
  if (knownIds.length === 0) {
    return [];
  }
  const rows = await selectNotes(transaction, knownIds)
    .select('head.version')
    .where('encrypted', '=', false)
    .execute();
  const noteDeltas: FeedNoteDelta[] = [];
  for (const {accessStamp, epoch, ...note} of rows) {
    const afterVersion = knownVersions.get(note.id) ?? 0;
    const {historyFloor} = await authorizeNote(
      transaction,
      userId,
      note.id,
      'read',
    );
    if (
      afterVersion >= Math.max(historyFloor, note.version - RETAINED_OP_COUNT)
    ) {
      const [tail] = await readLogTails(transaction, [
        {noteId: note.id, afterVersion},
      ]);
      const ops = tail && getReplayableOps(tail, afterVersion);
      if (ops) {
        noteDeltas.push({...note, ops});
      }
    }
  }
  return noteDeltas;
}
