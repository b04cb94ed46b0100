import type {SyncedNote} from '@inkleaf/model/entities';
import type {CollectionName, SyncResponse} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';
import {
  getBodyKey,
  projectNoteState,
  type NoteBody,
} from '../replica/noteRecord';
import {findLostAttachments} from '../restore/lostAttachments';
import {hasOpsMissingFrom} from '../restore/rebuildLostOps';
import {requeueLostOps} from '../restore/requeueLostOps';
import {uploadLostEntities} from '../restore/uploadLostEntities';
import {applyRemovals, removeHiddenShares} from './applyRemovals';
import {advanceResync, getResyncRemovals, type Resync} from './resync';

/** The collections that are stored as the feed delivers them. To-dos derive from the notes. */
const PLAIN_COLLECTIONS = Object.keys({
  profiles: true,
  spaces: true,
  memberships: true,
  noteShares: true,
  folders: true,
  attachments: true,
  comments: true,
  notifications: true,
  inboxImports: true,
} satisfies Record<PlainCollectionName, true>) as PlainCollectionName[];

type PlainCollectionName = Exclude<CollectionName, 'notes' | 'todos'>;

function storeNote(
  {replica, store}: SyncContext,
  {state, cipher, ...metadata}: SyncedNote,
  epoch: string,
): void {
  const {id, encrypted} = metadata;
  const record = replica.getEntities('notes').get(id);
  const isStoredBodyCurrent =
    record?.epoch === epoch &&
    record.version >= state.version &&
    !record.encrypted &&
    !encrypted;
  if (isStoredBodyCurrent) {
    const {title, tags, format, version, updatedAt, updatedBy} = record;
    const newerFields = {title, tags, format, version, updatedAt, updatedBy};
    replica.putEntity('notes', {
      ...record,
      ...metadata,
      ...(version > state.version && newerFields),
    });
    return;
  }
  store.writeValue(getBodyKey(id), {epoch, state, cipher});
  replica.putEntity('notes', {
    ...metadata,
    ...projectNoteState(id, state),
    version: state.version,
    epoch,
  });
  if (encrypted && record?.encrypted === false) {
    store.requestCompaction();
  }
}

/** Keeps a cipher that the restored server lacks, for the encryption service to upload or merge. */
function keepLostCipher(
  {sealedEdits}: SyncContext,
  {cipher, state}: NoteBody,
  restoredNote: SyncedNote,
): void {
  const type = restoredNote.encrypted ? 'lostCipher' : 'lostEncryption';
  if (
    cipher !== null &&
    cipher !== restoredNote.cipher &&
    !sealedEdits.edits.some(
      edit => edit.type === type && edit.payload === cipher,
    )
  ) {
    sealedEdits.addEdit({
      noteId: restoredNote.id,
      type,
      payload: cipher,
      isRefused: false,
      ...(!hasOpsMissingFrom(restoredNote.state, state) && {
        includedVersion: restoredNote.version,
      }),
    });
  }
}

function applyNote(
  context: SyncContext,
  note: SyncedNote,
  epoch: string,
): void {
  const {id, state, cipher, encrypted} = note;
  const document = context.documents.getDocument(id);
  if (document?.body.epoch !== undefined && document.body.epoch !== epoch) {
    keepLostCipher(context, document.body, note);
    if (document.isEncrypted() && !encrypted) {
      // A restore never reverts an encrypted note to plaintext.
      return;
    }
    requeueLostOps(context.queue, document, {epoch, state, cipher});
  }
  storeNote(context, note, epoch);
  document?.adoptBody({epoch, state, cipher});
  if (document && encrypted) {
    document.deleteCommittedOps();
  }
}

/** Erases the previous text of edited and deleted comments from the storage file. */
function compactReplacedComments(
  {replica, store}: SyncContext,
  {comments}: SyncResponse,
): void {
  const storedComments = replica.getEntities('comments');
  if (
    comments.some(
      ({id, text}) => (storedComments.get(id)?.text ?? text) !== text,
    )
  ) {
    store.requestCompaction();
  }
}

function completeResync(
  context: SyncContext,
  page: SyncResponse,
  resync: Resync,
): void {
  const removals = getResyncRemovals(resync);
  if (resync.isRestore) {
    uploadLostEntities(context, resync);
    removals.forEach(({collection, id}) =>
      context.replica.removeEntity(collection, id),
    );
  } else {
    applyRemovals(context, {...page, removals});
  }
}

function applyEntities(context: SyncContext, page: SyncResponse): void {
  applyRemovals(context, page);
  compactReplacedComments(context, page);
  for (const name of PLAIN_COLLECTIONS) {
    page[name].forEach(entity => context.replica.putEntity(name, entity));
  }
  page.notes.forEach(note => applyNote(context, note, page.epoch));
  if (page.notes.length + page.removals.length > 0) {
    removeHiddenShares(context.replica, page.user.id);
  }
}

/** Applies `page` within a replica transaction. */
export async function applyFeedPage(
  context: SyncContext,
  page: SyncResponse,
): Promise<void> {
  const {replica, documents, queue} = context;
  const {epoch, hasMore, user} = page;
  const resync = advanceResync(context, page);
  const restoredNoteIds = page.notes
    .map(note => note.id)
    .filter(
      id => (replica.getEntities('notes').get(id)?.epoch ?? epoch) !== epoch,
    );
  const lostNoteIds =
    resync?.isRestore && !hasMore ? resync.unconfirmedIds.notes : [];
  const lostAttachments = [
    ...(replica.feedState.lostAttachments ?? []),
    ...(resync?.isRestore ? findLostAttachments(replica, page, resync) : []),
  ];

  await documents.runWithDocuments(
    [...restoredNoteIds, ...lostNoteIds, ...queue.opsByNoteId.keys()],
    () => {
      applyEntities(context, page);
      if (resync && !hasMore) {
        completeResync(context, page, resync);
      }
      documents.projectSummaries();
      replica.setFeedState({
        user,
        epoch,
        hasMore,
        cursor: page.version,
        lostAttachments,
        ...(resync && hasMore && {resync}),
      });
    },
  );
}
