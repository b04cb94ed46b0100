import type {Block, NoteFormat} from '@inkleaf/model/blocks';
import type {
  Attachment,
  Folder,
  NoteSummary,
  User,
} from '@inkleaf/model/entities';
import type {EditBase, LocalOp, Op} from '@inkleaf/model/ops';
import type {
  CollectionName,
  CreateNoteRequest,
  FeedEntities,
  Peer,
  TextSelection,
  UpdateFolderRequest,
  UpdateNoteRequest,
} from '@inkleaf/model/protocol';
import type {
  ApiRequest,
  KeyValueStore,
  NetworkMonitor,
  TabCoordinator,
  Transport,
  Unsubscribe,
} from './ports';
import type {SealedEdits} from './queue/SealedEdits';

/** `saved` means that the server has committed every local change. */
export type SyncStatus = 'saved' | 'syncing' | 'offline';

/** The replica keeps note summaries in memory and reads bodies on demand. */
export type ReplicaEntities = Omit<FeedEntities, 'notes'> & {
  notes: NoteSummary;
};

export type SyncTopic =
  CollectionName | 'user' | 'status' | 'recoveredEdits' | 'sealedEdits';

/** A note with the device's uncommitted ops applied. The object is replaced on every change. */
export interface NoteView {
  title: string;
  tags: readonly string[];
  format: NoteFormat;
  blocks: readonly Block[];
  /** Pass this to `submitOps` with the ops that were written against this view. */
  base: EditBase;
}

/** One editor instance on one note, with its own `clientId`. */
export interface NoteSession {
  readonly noteId: string;
  getView(): NoteView;
  getPeers(): readonly Peer[];
  /** True for a reader, after a 403, and once the note is encrypted or removed. */
  isReadOnly(): boolean;
  subscribe(
    topic: 'view' | 'peers' | 'access',
    listener: () => void,
  ): Unsubscribe;
  /**
   * Applies `ops` to the view at once and queues them. `base` defaults to that of the current view.
   * Ops that exceed a limit or lack permission are not applied; their text becomes a recovered edit.
   */
  submitOps(ops: Op[], base?: EditBase): void;
  setSelection(selection: TextSelection | null): void;
  close(): void;
}

/** Shown in the replica until the server has answered and the feed has caught up. */
export type OptimisticChange = {
  [Name in CollectionName]:
    | {type: 'put'; collection: Name; entity: ReplicaEntities[Name]}
    | {
        type: 'patch';
        collection: Name;
        id: string;
        changes: Partial<ReplicaEntities[Name]>;
      }
    | {type: 'remove'; collection: Name; id: string};
}[CollectionName];

/** An idempotent request that is queued durably and sent in order. */
export interface Mutation {
  request: ApiRequest;
  changes: OptimisticChange[];
  /** The note that the request concerns. */
  noteId?: string;
  /** Text that becomes a recovered edit if the server refuses the request. */
  recoverableText?: string;
  /** In an encrypted note: that text, sealed. It becomes a refused sealed edit. */
  sealedText?: string;
  /** Repeats a change after a restore. The user did not ask for it, and is not told of a refusal. */
  isReplay?: boolean;
}

/** Unsent text that the server refused. It stays on the device until the user discards it. */
export interface RecoveredEdit {
  id: string;
  noteId: string | null;
  title: string;
  format: NoteFormat;
  blocks: readonly Block[];
  /** The user wrote `title`. Otherwise it only names the note. */
  isTitleUnsent?: boolean;
  reason: 'forbidden' | 'removed' | 'limitExceeded' | 'refused';
  createdAt: string;
}

/** Events that the user must be told about. */
export type SyncNotice =
  | {type: 'sessionExpired'}
  | {type: 'storageFailed'}
  | {type: 'editRecovered'; edit: RecoveredEdit}
  | {type: 'editedNoteInTrash'; noteId: string}
  | {type: 'conflictCopySaved'; noteId: string}
  | {type: 'mutationRefused'; message: string};

export type NewNote = Pick<CreateNoteRequest, 'spaceId'> &
  Partial<Omit<CreateNoteRequest, 'body'>>;

export interface SyncClientOptions {
  user: User;
  store: KeyValueStore;
  transport: Transport;
  network: NetworkMonitor;
  tabs: TabCoordinator;
}

/**
 * The device's replica and queue. Getters are synchronous, include uncommitted changes and return
 * the same reference until their topic changes. Writes resolve once they are durable on the device.
 */
export interface SyncClient {
  getUser(): User;
  getEntities<Name extends CollectionName>(
    collection: Name,
  ): readonly ReplicaEntities[Name][];
  getEntity<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): ReplicaEntities[Name] | undefined;
  /** The status of one note, or of the whole device. */
  getStatus(noteId?: string): SyncStatus;
  /** False from the start or a failure until the feed has been pulled to its end. Topic: `status`. */
  isConnected(): boolean;
  /** False until the first page of the feed has arrived on this device. Topic: `status`. */
  hasSynced(): boolean;
  getUnsentChangeCount(): number;
  getRecoveredEdits(): readonly RecoveredEdit[];
  subscribe(topic: SyncTopic, listener: () => void): Unsubscribe;
  subscribeToNotices(listener: (notice: SyncNotice) => void): Unsubscribe;

  /** Opens a session and joins the note's live channel. Undefined when the device lacks the note. */
  openNote(noteId: string): Promise<NoteSession | undefined>;
  readNote(noteId: string): Promise<NoteView | undefined>;
  /** Reads notes without keeping them in memory, and omits those that the device lacks. */
  readNotes(noteIds: readonly string[]): Promise<Map<string, NoteView>>;
  /** Reports notes that were added, edited or removed, in any tab or on any device. */
  subscribeToNoteChanges(
    listener: (noteIds: readonly string[]) => void,
  ): Unsubscribe;
  readCipher(noteId: string): Promise<string | null>;
  /** False until the feed of the current epoch has delivered the note. */
  isNoteOnServer(noteId: string): boolean;
  /** The attachment versions that a restored server lacks, until they are discarded. Topic: `attachments`. */
  getLostAttachments(): readonly Attachment[];
  discardLostAttachments(attachments: readonly Attachment[]): Promise<void>;
  readonly sealedEdits: SealedEdits;
  /** Plaintext ops that were queued when the note became encrypted. They are never sent. */
  getHeldOps(noteId: string): LocalOp[];
  discardHeldOps(noteId: string, opIds: readonly string[]): Promise<void>;
  /** Edits a note without opening it. */
  submitOps(noteId: string, ops: Op[], base?: EditBase): Promise<void>;
  createNote(note: NewNote): Promise<NoteSummary>;
  updateNote(noteId: string, changes: UpdateNoteRequest): Promise<void>;
  trashNote(noteId: string): Promise<void>;
  restoreNote(noteId: string): Promise<void>;
  purgeNote(noteId: string): Promise<void>;
  emptyTrash(spaceId: string): Promise<void>;

  /** Folder writes reject with `FolderRuleError` when the replica shows that a rule would break. */
  createFolder(
    folder: Pick<Folder, 'spaceId' | 'parentId' | 'name'>,
  ): Promise<Folder>;
  updateFolder(folderId: string, changes: UpdateFolderRequest): Promise<void>;
  deleteFolder(folderId: string): Promise<void>;

  enqueueMutation(mutation: Mutation): Promise<void>;
  discardRecoveredEdit(editId: string): Promise<void>;
  /** Pulls the feed and sends the queue now. Never rejects: the status reports a failure. */
  syncNow(): Promise<void>;
  /** Stops timers and sockets, and resolves when pending writes are durable. */
  close(): Promise<void>;
}
