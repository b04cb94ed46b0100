import type {SyncContext} from './context';
import {recoverQueuedOps} from './notes/editing';
import {QUEUE_KEY_PREFIX, type QueueEntry} from './queue/Queue';
import {RECOVERED_EDIT_KEY_PREFIX} from './queue/RecoveredEdits';
import {SEALED_EDIT_KEY_PREFIX, type SealedEdit} from './queue/SealedEdits';
import {BODY_KEY_PREFIX, getBodyKey, type NoteBody} from './replica/noteRecord';
import {MANIFEST_KEY} from './replica/Replica';
import type {RecoveredEdit} from './types';

/** Reconciles the documents of `noteIds` with queue entries that came from the store. */
function rebaseDocuments(
  context: SyncContext,
  noteIds: Set<string>,
): Promise<void> {
  const {documents} = context;
  noteIds.forEach(noteId => documents.getDocument(noteId)?.rebaseOps());
  return documents.runWithDocuments(noteIds, () => {
    for (const noteId of noteIds) {
      const document = documents.getDocument(noteId);
      if (document?.denialReason === 'removed') {
        recoverQueuedOps(context, document, 'removed');
      }
    }
  });
}

export async function loadStoredState(context: SyncContext): Promise<void> {
  const {store, replica, queue, recoveredEdits} = context;
  const [entries, edits, sealedEdits] = await Promise.all([
    store.readPrefix<QueueEntry>(QUEUE_KEY_PREFIX),
    store.readPrefix<RecoveredEdit>(RECOVERED_EDIT_KEY_PREFIX),
    store.readPrefix<SealedEdit>(SEALED_EDIT_KEY_PREFIX),
    replica.loadEntities(),
  ]);
  context.sealedEdits.loadEdits(sealedEdits);
  recoveredEdits.loadEdits(edits);
  await rebaseDocuments(context, queue.loadEntries(entries));
  context.documents.projectSummaries();
}

/** Loads the current values of `keys`, which another tab has written. */
export async function reloadStoredKeys(
  context: SyncContext,
  keys: readonly string[],
): Promise<void> {
  const {store, replica, queue, documents, recoveredEdits} = context;
  const filterKeys = (prefix: string) =>
    keys.filter(key => key.startsWith(prefix));
  const changedDocuments = await documents.runWithDocuments([], () =>
    filterKeys(BODY_KEY_PREFIX).flatMap(
      key => documents.getDocument(key.slice(BODY_KEY_PREFIX.length)) ?? [],
    ),
  );
  const [entries, edits, sealedEdits, bodies] = await Promise.all([
    store.readKeys<QueueEntry>(filterKeys(QUEUE_KEY_PREFIX)),
    store.readKeys<RecoveredEdit>(filterKeys(RECOVERED_EDIT_KEY_PREFIX)),
    store.readKeys<SealedEdit>(filterKeys(SEALED_EDIT_KEY_PREFIX)),
    store.readKeys<NoteBody>(
      changedDocuments.map(({noteId}) => getBodyKey(noteId)),
    ),
    keys.includes(MANIFEST_KEY) && replica.reloadEntities(),
  ]);
  recoveredEdits.loadEdits(edits);
  // The tab that saw the restore has replayed only the ops that its own body included.
  changedDocuments
    .filter(
      ({noteId, body}) =>
        (bodies.get(getBodyKey(noteId)) ?? body).epoch !== body.epoch,
    )
    .forEach(document => document.requeueCommittedOps());
  const noteIds = queue.loadEntries(entries);
  for (const document of changedDocuments) {
    const body = bodies.get(getBodyKey(document.noteId));
    if (body) {
      document.adoptBody(body);
    } else {
      document.setDenialReason('removed');
      noteIds.add(document.noteId);
    }
  }
  context.sealedEdits.loadEdits(sealedEdits);
  await rebaseDocuments(context, noteIds);
}
