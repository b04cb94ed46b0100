import {getIncludedSequences, getStamps} from '@inkleaf/model/merge/noteState';
import type {NoteState} from '@inkleaf/model/ops';
import type {NoteDocument} from '../notes/NoteDocument';
import type {Queue} from '../queue/Queue';
import type {NoteBody} from '../replica/noteRecord';
import {getOrInsert} from '../util/getOrInsert';
import {rebuildLostOps} from './rebuildLostOps';
import {translateToEpoch} from './translateToEpoch';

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
  {state: serverState, epoch}: NoteBody,
): void {
  const {noteId} = document;
  const {state} = document.body;
  const sequencesByVersion = new Map([
    [state.version, getIncludedSequences(state)],
  ]);
  for (const entry of queue.getOpEntries(noteId)) {
    const op = translateToEpoch(entry.op, document.body.epoch);
    const sequences = getOrInsert(sequencesByVersion, op.baseVersion, () =>
      getSequencesAtVersion(state, op.baseVersion),
    );
    const observedSequences = {...sequences, ...op.observedSequences};
    queue.replaceOp(entry, {...op, epoch, baseVersion: 0, observedSequences});
  }
  const createdAt = new Date().toISOString();
  queue.prependEntries(
    rebuildLostOps(state, serverState).map(op => ({
      op: {...op, noteId, createdAt},
    })),
  );
  document.deleteCommittedOps();
}
