import {isContentOp} from '@inkleaf/model/encryptionProtocol';
import {createSyncContext, type SyncContext} from './context';
import {loadStoredState, reloadStoredKeys} from './loadStoredState';
import {createNoteSession} from './notes/createNoteSession';
import {editNote} from './notes/editing';
import {OpAuthor} from './notes/OpAuthor';
import {
  buildFolderDeletion,
  buildFolderUpdate,
  createFolder,
} from './queue/folderMutations';
import {
  buildNoteDeletion,
  buildNotePurge,
  buildNoteRestoration,
  buildNoteUpdate,
  buildTrashPurge,
  createNote,
} from './queue/noteMutations';
import {discardLostAttachments} from './restore/lostAttachments';
import {translateToEpoch} from './restore/translateToEpoch';
import {SyncScheduler} from './SyncScheduler';
import type {Mutation, NoteView, SyncClient, SyncClientOptions} from './types';

/** Loads the stored state, follows other tabs' writes and starts syncing. */
async function startSync(context: SyncContext, {network}: SyncClientOptions) {
  const {store, queue, events, documents} = context;
  const startup = loadStoredState(context).then(
    () => new SyncScheduler(context, network),
  );
  let lastReload: Promise<unknown> = startup;
  const unsubscribeFromTabs = store.subscribeToWrites(keys => {
    lastReload = lastReload
      .then(() => reloadStoredKeys(context, keys))
      .then(async () => (await startup).scheduleTakeover())
      .catch(() => store.reportFailure());
  });
  const scheduler = await startup;
  queue.on('changed', () => events.emit('status'));
  queue.on('appended', () => scheduler.requestSend());
  void scheduler.syncNow();

  async function stopSync() {
    unsubscribeFromTabs();
    scheduler.close();
    await documents.close();
    await context.sealedEdits.flushEdits();
    await store.close();
  }
  return {scheduler, stopSync};
}

/** Resolves as soon as the stored replica is loaded, without waiting for the network. */
export async function createSyncClient(
  options: SyncClientOptions,
): Promise<SyncClient> {
  const context = createSyncContext(options);
  const {
    events,
    store,
    replica,
    entities,
    queue,
    documents,
    recoveredEdits,
    sealedEdits,
  } = context;
  const {scheduler, stopSync} = await startSync(context, options);
  const author = new OpAuthor(options.user.id);

  async function writeDurably<Result>(write: () => Result): Promise<Result> {
    const result = write();
    await store.flushWrites();
    return result;
  }
  const enqueueMutation = (mutation: Mutation) =>
    writeDurably(() => queue.appendMutation(mutation));
  const getHeldEntries = (noteId: string) =>
    documents.getDocument(noteId)?.isEncrypted()
      ? queue.getOpEntries(noteId).filter(entry => isContentOp(entry.op.op))
      : [];

  return {
    getUser: () => replica.feedState.user,
    getEntities: name => entities.getEntities(name),
    getEntity: (name, id) => entities.getEntity(name, id),
    getStatus: noteId => scheduler.getStatus(noteId),
    isConnected: () => scheduler.isConnected(),
    hasSynced: () => replica.feedState.epoch !== undefined,
    getUnsentChangeCount: () =>
      queue.getUnsentCount() +
      new Set(sealedEdits.edits.map(edit => edit.noteId)).size,
    getRecoveredEdits: () => recoveredEdits.edits,
    subscribe: (topic, listener) => events.subscribe(topic, listener),
    subscribeToNotices: listener => events.subscribe('notice', listener),
    subscribeToNoteChanges: listener =>
      events.subscribe('notesChanged', listener),

    openNote: noteId =>
      documents.runWithDocuments([noteId], () => {
        const document =
          entities.getEntity('notes', noteId) && documents.getDocument(noteId);
        return document && createNoteSession(context, scheduler, document);
      }),
    readNote: noteId => documents.readView(noteId),
    async readNotes(noteIds) {
      const views = await Promise.all(
        noteIds.map(id => documents.readView(id)),
      );
      return new Map<string, NoteView>(
        noteIds.flatMap((id, index) =>
          views[index] ? [[id, views[index]]] : [],
        ),
      );
    },
    readCipher: async noteId =>
      (await documents.readBody(noteId))?.cipher ?? null,
    isNoteOnServer(noteId) {
      const record = replica.getEntities('notes').get(noteId);
      return record !== undefined && record.epoch === replica.feedState.epoch;
    },
    getLostAttachments: () => replica.feedState.lostAttachments ?? [],
    discardLostAttachments: attachments =>
      discardLostAttachments(replica, attachments),
    sealedEdits,
    getHeldOps: noteId =>
      getHeldEntries(noteId).map(({op}) =>
        translateToEpoch(op, replica.feedState.epoch),
      ),
    discardHeldOps: (noteId, opIds) =>
      writeDurably(() => {
        const discardedIds = new Set(opIds);
        queue.deleteEntries(
          getHeldEntries(noteId).filter(({op}) => discardedIds.has(op.id)),
        );
        documents.getDocument(noteId)?.rebaseOps();
        store.requestCompaction();
        scheduler.requestSend();
      }),
    submitOps: (noteId, ops, base) =>
      editNote(context, noteId, author, ops, base),

    createNote: note => writeDurably(() => createNote(context, note)),
    updateNote: (noteId, changes) =>
      enqueueMutation(buildNoteUpdate(noteId, changes)),
    trashNote: noteId => enqueueMutation(buildNoteDeletion(noteId)),
    restoreNote: noteId => enqueueMutation(buildNoteRestoration(noteId)),
    purgeNote: noteId => enqueueMutation(buildNotePurge(noteId)),
    emptyTrash: spaceId => enqueueMutation(buildTrashPurge(context, spaceId)),

    createFolder: folder => writeDurably(() => createFolder(context, folder)),
    updateFolder: async (folderId, changes) =>
      enqueueMutation(buildFolderUpdate(context, folderId, changes)),
    deleteFolder: folderId =>
      enqueueMutation(buildFolderDeletion(context, folderId)),

    enqueueMutation,
    discardRecoveredEdit: editId =>
      writeDurably(() => {
        recoveredEdits.discardEdit(editId);
        store.requestCompaction();
      }),
    syncNow: () => scheduler.syncNow(),
    close: stopSync,
  };
}
