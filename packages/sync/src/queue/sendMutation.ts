import {createBlock} from '@inkleaf/model/blocks';
import type {SyncedNote} from '@inkleaf/model/entities';
import type {SyncContext} from '../context';
import {ApiError, isRefusal} from '../errors';
import {removeNoteBody} from '../notes/editing';
import {getBodyKey} from '../replica/noteRecord';
import {isNoteCreation} from './noteMutations';
import type {MutationEntry} from './Queue';
import {getRecoveryReason} from './RecoveredEdits';

/** Gives a new note's body the server's state and epoch, which lets its ops be sent. */
function adoptCreatedNote(
  {replica, documents, store}: SyncContext,
  {id, state, cipher}: SyncedNote,
): Promise<void> {
  return replica.runTransaction(() =>
    documents.runWithDocuments([id], () => {
      const document = documents.getDocument(id);
      if (
        document &&
        !document.body.epoch &&
        !replica.getEntities('notes').has(id)
      ) {
        document.adoptBody({epoch: replica.feedState.epoch, state, cipher});
        store.writeValue(getBodyKey(id), document.body);
      }
    }),
  );
}

/** Moves the whole of a note that the server did not create to a recovered edit. */
function recoverRefusedNote(
  context: SyncContext,
  noteId: string,
  error: ApiError,
): Promise<void> {
  const {replica, documents, recoveredEdits, sealedEdits, queue} = context;
  return replica.runTransaction(() =>
    documents.runWithDocuments([noteId], () => {
      const document = documents.getDocument(noteId);
      if (document?.body.cipher && document.body.epoch) {
        const payload = document.body.cipher;
        sealedEdits.addEdit({
          noteId,
          type: 'lostCipher',
          payload,
          isRefused: true,
        });
      } else if (document) {
        const {title, format, blocks} = document.getView();
        const reason = getRecoveryReason(error);
        recoveredEdits.saveEdit({
          noteId,
          title,
          isTitleUnsent: true,
          format,
          blocks,
          reason,
        });
      }
      queue.deleteEntries([
        ...queue.getOpEntries(noteId),
        ...queue.mutations.filter(
          ({mutation}) =>
            mutation.noteId === noteId &&
            !mutation.recoverableText &&
            !mutation.sealedText,
        ),
      ]);
      removeNoteBody(context, noteId);
      replica.removeEntity('notes', noteId);
    }),
  );
}

async function handleRefusal(
  context: SyncContext,
  entry: MutationEntry,
  error: ApiError,
): Promise<void> {
  const {entities, recoveredEdits, queue, events} = context;
  const {noteId, recoverableText, sealedText, request, isReplay} =
    entry.mutation;
  if (noteId && isNoteCreation(entry.mutation)) {
    await recoverRefusedNote(context, noteId, error);
  } else if (noteId && sealedText) {
    context.sealedEdits.addEdit({
      noteId,
      type: 'text',
      payload: sealedText,
      isRefused: true,
    });
  } else if (noteId && isReplay && error.code === 'note_not_encrypted') {
    context.sealedEdits.addEdit({
      noteId,
      type: 'lostComment',
      payload: JSON.stringify(request),
      isRefused: false,
    });
  } else if (recoverableText) {
    recoveredEdits.saveEdit({
      noteId: noteId ?? null,
      title: (noteId && entities.getEntity('notes', noteId)?.title) ?? '',
      format: 'rich',
      blocks: [createBlock('paragraph', {text: recoverableText})],
      reason: getRecoveryReason(error),
    });
  }
  queue.deleteEntries([entry]);
  if (!isReplay && (request.method !== 'DELETE' || error.status !== 404)) {
    events.emit('notice', {type: 'mutationRefused', message: error.message});
  }
}

/** Refuses, without sending it, text that was queued before its note became encrypted. */
function assertNoPlaintextLeak(
  {entities}: SyncContext,
  {mutation: {noteId, recoverableText}}: MutationEntry,
): void {
  if (
    noteId &&
    recoverableText &&
    entities.getEntity('notes', noteId)?.encrypted
  ) {
    throw new ApiError(409, {
      code: 'note_encrypted',
      message: 'This note was encrypted before your text was sent.',
    });
  }
}

/** Sends `entry` unless another tab has. Rejects when the mutation must stay queued. */
export function sendMutation(
  context: SyncContext,
  entry: MutationEntry,
): Promise<void> {
  const {store, queue, transport} = context;
  return store.runExclusive('mutations', async () => {
    const storedEntry = await store
      .readValue<MutationEntry>(entry.key)
      .catch(() => entry);
    if (!storedEntry || storedEntry.isAcknowledged) {
      queue.loadEntries(new Map([[entry.key, storedEntry]]));
      return;
    }
    try {
      assertNoPlaintextLeak(context, entry);
      const response = await transport.sendRequest(entry.mutation.request);
      if (isNoteCreation(entry.mutation)) {
        await adoptCreatedNote(context, response as SyncedNote);
      }
      queue.acknowledgeMutation(entry);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await handleRefusal(context, entry, error);
    }
  });
}
