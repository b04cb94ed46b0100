import type {LocalOp, NoteState} from '@inkleaf/model/ops';
import type {NoteDocument} from '../notes/NoteDocument';
import type {Queue} from '../queue/Queue';
import {getOrInsert} from '../util/getOrInsert';
import {getStamps} from './findLostWrites';
import {rebuildLostOps} from './rebuildLostOps';

type Sequences = Record<string, number>;

/** Returns, by client, the last sequence that left a stamp in `state` at or before `version`. */
function getSequencesAtVersion(state: NoteState, version: number): Sequences {
  const sequences: Sequences = {};
  for (const [stampVersion, clientId, sequence] of getStamps(state)) {
    if (stampVersion <= version && sequence !== undefined) {
      sequences[clientId] = Math.max(sequence, sequences[clientId] ?? 0);
    }
  }
  return sequences;
}

/**
 * Puts the committed ops that the restored server lacks ahead of the note's queued ops. Versions of
 * the old epoch mean nothing in the new one, so each op states what it had seen as sequences.
 */
export function requeueLostOps(
  queue: Queue,
  document: NoteDocument,
  serverState: NoteState,
): void {
  const {noteId} = document;
  const {state} = document.body;
  const createdAt = new Date().toISOString();
  const lostOps = rebuildLostOps(state, serverState).map((op): LocalOp => ({
    ...op,
    noteId,
    createdAt,
    baseVersion: state.version,
  }));
  const queuedEntries = [...queue.getOpEntries(noteId)];
  const sequencesByVersion = new Map([[state.version, state.sequences]]);
  for (const op of [...lostOps, ...queuedEntries.map(entry => entry.op)]) {
    const sequences = getOrInsert(sequencesByVersion, op.baseVersion, () =>
      getSequencesAtVersion(state, op.baseVersion),
    );
    const observedSequences = {...sequences, ...op.observedSequences};
    queue.appendOp({...op, baseVersion: 0, observedSequences});
  }
  queue.deleteEntries(queuedEntries);
  document.deleteCommittedOps();
}
