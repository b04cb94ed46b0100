import type {FeedNoteDelta, SyncResponse} from '@inkleaf/model/protocol';
import type {DatabaseTransaction} from '../core/database';
import {getNoteDelta} from '../notes/opLog';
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

/** Moves each note that the log can bring up to date from its version in `known` to `noteDeltas`. */
export async function extractNoteDeltas(
  transaction: DatabaseTransaction,
  page: SyncResponse,
  known: string,
): Promise<SyncResponse> {
  const knownVersions = parseKnownVersions(known);
  const noteDeltas: FeedNoteDelta[] = [];
  for (const {state, ...note} of page.notes.filter(
    ({id, encrypted}) => knownVersions.has(id) && !encrypted,
  )) {
    const {historyFloor} = await authorizeNote(
      transaction,
      page.user.id,
      note.id,
      'read',
    );
    const {ops} = await getNoteDelta(transaction, {
      noteId: note.id,
      state,
      knownVersion: knownVersions.get(note.id),
      historyFloor,
      recentOps: [],
    });
    if (ops) {
      noteDeltas.push({...note, ops});
    }
  }
  const deltaIds = new Set(noteDeltas.map(delta => delta.id));
  const notes = page.notes.filter(note => !deltaIds.has(note.id));
  return {...page, notes, noteDeltas};
}
