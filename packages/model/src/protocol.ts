import type {Block, NoteFormat} from './blocks';
import type {
  Attachment,
  Comment,
  Folder,
  InboxImport,
  Membership,
  NoteMetadata,
  NoteShare,
  Notification,
  Profile,
  Space,
  SyncedNote,
  Todo,
  User,
} from './entities';
import type {CommittedOp, NoteState, SubmittedOp} from './ops';

/** The body of every error response. `message` is worded for the app's users. */
export interface ErrorBody {
  code: string;
  message: string;
}

export interface AuthResponse {
  token: string;
  user: User;
}

/** The entity type of each collection in the change feed. */
export interface FeedEntities {
  profiles: Profile;
  spaces: Space;
  memberships: Membership;
  noteShares: NoteShare;
  folders: Folder;
  notes: SyncedNote;
  attachments: Attachment;
  todos: Todo;
  comments: Comment;
  notifications: Notification;
  inboxImports: InboxImport;
}

export type CollectionName = keyof FeedEntities;

/**
 * Removing a note also removes every entity with its `noteId`, except inbox imports. Removing a
 * space also removes every entity with its `spaceId`, except notes that the user has a share of.
 */
export interface Removal {
  collection: CollectionName;
  id: string;
}

/** `GET /sync?since=`. Apply `removals` before the collections. */
export type SyncResponse = {[Name in CollectionName]: FeedEntities[Name][]} & {
  /** The opaque cursor for the next call. A cursor of another epoch restarts the feed. */
  version: string;
  /** Changes when the database is restored. Note versions are comparable only within an epoch. */
  epoch: string;
  hasMore: boolean;
  /** The cursor predates the retained removals, so the feed restarts. What it does not deliver by its end is removed. */
  isCursorExpired: boolean;
  user: User;
  removals: Removal[];
  /** Replaces entries of `notes`, in answer to the parameter `known`. */
  noteDeltas?: FeedNoteDelta[];
};

/** A changed note with, in place of its state, the ops after the version that the device has. */
export type FeedNoteDelta = Omit<
  SyncedNote,
  'state' | 'title' | 'format' | 'tags'
> & {ops: CommittedOp[]};

export const MAX_KNOWN_NOTE_COUNT = 20;

/** On a clash with a sibling's name, `reject` (the default) answers 409; `rename` appends a number. */
export type NameConflictPolicy = 'reject' | 'rename';

/** `POST /folders`. Repeating an `id` returns the existing folder. */
export type CreateFolderRequest = Pick<
  Folder,
  'id' | 'spaceId' | 'parentId' | 'name'
> & {
  onNameConflict?: NameConflictPolicy;
};

/** `PATCH /folders/:id` */
export type UpdateFolderRequest = Partial<
  Pick<Folder, 'parentId' | 'name' | 'sort'>
> & {
  onNameConflict?: NameConflictPolicy;
};

/**
 * `POST /notes` creates the note at version 0, from `blocks` or else from `body`. Repeating an `id`
 * returns the existing note. A `folderId` that no longer exists means the root of the space.
 */
export interface CreateNoteRequest {
  id: string;
  spaceId: string;
  folderId: string | null;
  title: string;
  format: NoteFormat;
  body?: string;
  blocks?: readonly Block[];
  /** Makes the note encrypted, and replaces `body` and `blocks`. */
  cipher?: string;
  tags?: readonly string[];
  journalDate?: string | null;
}

/** `PATCH /notes/:id` */
export type UpdateNoteRequest = Partial<
  Pick<NoteMetadata, 'spaceId' | 'folderId' | 'pinned' | 'isTemplate'>
>;

/** `PUT /notes/:id/properties` repeats changes that a restore has removed, unless the note has later ones. */
export type ReplayNoteRequest = Required<UpdateNoteRequest> & {
  isTrashed: boolean;
  changedAt: string;
};

/** `PUT /folders/:id/properties`, the same for a folder. */
export type ReplayFolderRequest = Pick<Folder, 'parentId' | 'name' | 'sort'> & {
  changedAt: string;
};

/**
 * `POST /notes/:id/ops` commits all ops or none. Error codes: 403 `forbidden`, 404 `not_found`,
 * 409 `epoch_mismatch`, 409 `note_encrypted`, 413 `limit_exceeded`, 400 `invalid_op`.
 */
export interface SubmitOpsRequest {
  clientId: string;
  epoch?: string;
  /** The version of the device's committed state; the response brings that state up to date. */
  knownVersion?: number;
  ops: SubmittedOp[];
}

/** The ops after the device's `knownVersion`, or the whole `state` when the log cannot supply them. */
export interface NoteDelta {
  version: number;
  ops?: CommittedOp[];
  state?: NoteState;
}

export interface SubmitOpsResponse extends NoteDelta {
  conflictCount: number;
  /** Set when the edited note is in Trash. */
  deletedAt: string | null;
}

/** `offset` counts UTF-16 code units in the plain text of the field (default `text`). */
export interface TextPosition {
  blockId: string;
  fieldName?: string;
  offset: number;
}

export interface TextSelection {
  anchor: TextPosition;
  head: TextPosition;
}

export interface Peer {
  clientId: string;
  userId: string;
  displayName: string;
  selection: TextSelection | null;
}

/** Messages to `/live/:noteId`. The first is `join`, so that the token never appears in a URL. */
export type LiveClientMessage =
  | {
      type: 'join';
      token: string;
      clientId: string;
      epoch?: string;
      knownVersion?: number;
    }
  | {type: 'ops'; requestId: string; clientId: string; ops: SubmittedOp[]}
  | {type: 'selection'; selection: TextSelection | null}
  | {type: 'ping'};

/** Messages from `/live/:noteId`. The sender of ops also receives their `delta`, before the `ack`. */
export type LiveServerMessage =
  | ({type: 'joined'; canEdit: boolean; peers: Peer[]} & NoteDelta)
  | ({type: 'delta'} & NoteDelta)
  | ({type: 'ack'; requestId: string} & Omit<
      SubmitOpsResponse,
      'ops' | 'state'
    >)
  | ({type: 'error'; requestId?: string; status: number} & ErrorBody)
  | {type: 'access'; canEdit: boolean}
  | {type: 'peer'; peer: Peer}
  | {type: 'peerLeft'; clientId: string}
  | {type: 'pong'};

/** Messages to the per-user socket `/events`. */
export type EventsClientMessage =
  {type: 'join'; token: string} | {type: 'ping'};

/** Messages from `/events`. `changed` means that `GET /sync` has new rows. */
export type EventsServerMessage = {type: 'joined' | 'changed' | 'pong'};

/** A socket that is refused closes with this offset plus the HTTP status, for example 4403. */
export const SOCKET_CLOSE_CODE_OFFSET = 4000;
