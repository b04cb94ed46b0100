import type {Block, BlockFields, ComponentType, NoteFormat} from './blocks';
import type {NoteState} from './ops';

// Timestamps are ISO 8601 strings; dates are YYYY-MM-DD.

export type Plan = 'free' | 'premium';
export type Role = 'owner' | 'editor' | 'reader';
export type ShareRole = Exclude<Role, 'owner'>;
export type NoteSource = 'manual' | 'web' | 'email' | 'account';
export type AttachmentKind =
  'image' | 'audio' | 'video' | 'pdf' | 'doc' | 'xls' | 'ppt' | 'other';

export const THEME_NAMES = ['cyan', 'purple', 'navy', 'brown'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface User {
  id: string;
  email: string;
  emailConfirmed: boolean;
  displayName: string;
  plan: Plan;
  storageUsedBytes: number;
  encPublicKey: string | null;
  encPrivateKeyWrapped: string | null;
  /** True from the reset of an unconfirmed account until a device unlocks or sets the certificate. */
  certificateSuspended: boolean;
  inboxAddress: string;
  personalSpaceId: string;
}

/** What a user may know of someone who shares a space or a note with them. */
export type Profile = Pick<
  User,
  'id' | 'email' | 'displayName' | 'encPublicKey'
>;

export interface Space {
  id: string;
  type: 'personal' | 'group';
  name: string;
  ownerId: string;
  theme: ThemeName;
  inboxAddress: string;
  createdAt: string;
}

export interface Membership {
  id: string;
  spaceId: string;
  userId: string;
  role: Role;
  joinedAt: string;
}

/** Access to a single note, granted by "Invite people". */
export interface NoteShare {
  id: string;
  noteId: string;
  userId: string;
  role: ShareRole;
  createdAt: string;
}

export interface Folder {
  id: string;
  spaceId: string;
  parentId: string | null;
  name: string;
  /** 1 for a folder at the root of its space. */
  depth: number;
  sort: number;
  /** When `parentId`, `name` or `sort` last changed. Orders the copies of devices after a restore. */
  propertiesChangedAt?: string | null;
}

export interface NoteMetadata {
  id: string;
  spaceId: string;
  folderId: string | null;
  title: string;
  format: NoteFormat;
  encrypted: boolean;
  tags: readonly string[];
  version: number;
  createdAt: string;
  createdBy: string;
  updatedAt: string;
  updatedBy: string;
  deletedAt: string | null;
  publicLink: string | null;
  source: NoteSource;
  sourceUrl: string | null;
  pinned: boolean;
  isTemplate: boolean;
  /** The day of a journal entry, in its writer's time zone. */
  journalDate: string | null;
  /** When the note was last moved, pinned, marked, trashed or restored. Orders copies after a restore. */
  propertiesChangedAt?: string | null;
}

/** A note as lists show it. */
export interface NoteSummary extends NoteMetadata {
  excerpt: string;
}

/** A note in the change feed. An encrypted note has `cipher`, and a `state` without blocks. */
export interface SyncedNote extends NoteMetadata {
  state: NoteState;
  cipher: string | null;
}

/** A note with the projections of its blocks. */
export interface Note extends SyncedNote {
  blocks: readonly Block[];
  /** The Markdown source, or `blocks` as JSON. */
  body: string;
  bodyText: string;
}

export interface Attachment {
  id: string;
  noteId: string;
  kind: AttachmentKind;
  fileName: string;
  mime: string;
  sizeBytes: number;
  storageKey: string;
  version: number;
  previewKeys: string[];
  /** Null for a kind that has no preview. */
  previewStatus: 'pending' | 'ready' | 'failed' | null;
  pageCount: number | null;
  width: number | null;
  height: number | null;
  /** In an encrypted note: the encrypted name, type and kind of the file. */
  cipher: string | null;
  uploadedBy: string;
  updatedAt: string;
  /** When the last block that referred to it was removed. Null also if it never had a block. */
  removedAt: string | null;
}

export interface Component {
  id: string;
  noteId: string;
  type: ComponentType;
  data: BlockFields;
  url: string | null;
}

export interface Todo {
  /** `<noteId>:<blockId>` */
  id: string;
  noteId: string;
  blockId: string;
  text: string;
  done: boolean;
  assigneeId: string | null;
  dueDate: string | null;
  state: 'open' | 'done';
}

export interface Comment {
  id: string;
  noteId: string;
  /** The first comment of the thread; null on that comment itself. */
  parentId: string | null;
  blockId: string | null;
  authorId: string;
  /** Empty in an encrypted note, where `cipher` holds it. */
  text: string;
  cipher: string | null;
  mentions: string[];
  resolved: boolean;
  createdAt: string;
  editedAt: string | null;
}

export interface Notification {
  id: string;
  userId: string;
  noteId: string;
  kind:
    | 'update'
    | 'mention'
    | 'comment'
    | 'share'
    | 'conflict'
    | 'assignment'
    | 'reminder';
  actorId: string | null;
  commentId: string | null;
  blockId: string | null;
  read: boolean;
  createdAt: string;
}

export interface InboxImport {
  id: string;
  spaceId: string;
  fromAddress: string;
  subject: string;
  noteId: string | null;
  status: 'ok' | 'rejected';
  reason: string | null;
  createdAt: string;
}
