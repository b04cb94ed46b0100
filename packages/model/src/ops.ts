import type {
  Block,
  BlockFields,
  BlockType,
  NoteFormat,
  TextBlockType,
} from './blocks';
import type {RichText} from './richText';

/** `afterBlockId: null` is the start of the note. A `null` value in `fields` removes the field. */
export type BlockOp =
  | {type: 'insertBlock'; afterBlockId: string | null; block: Block}
  | {
      type: 'updateBlock';
      blockId: string;
      fields: BlockFields;
      blockType?: TextBlockType;
    }
  | {type: 'moveBlock'; blockId: string; afterBlockId: string | null}
  | {type: 'deleteBlock'; blockId: string};

export type UpdateOp = Extract<BlockOp, {type: 'updateBlock'}>;

/** An `updateBlock` of the field `text`, shortened to the range that changes, for the socket and the log. */
export interface SpliceOp {
  type: 'spliceText';
  blockId: string;
  /** Identifies the value that the range refers to. */
  baseHash: number;
  /** Present when the value is an array of spans. */
  spanIndex?: number;
  /** In UTF-16 code units. `end` is exclusive. */
  start: number;
  end: number;
  text: string;
}

/** A `group`, such as a split or a join, is applied atomically as one version. */
export type Op =
  | BlockOp
  | SpliceOp
  | {type: 'group'; ops: BlockOp[]}
  | {type: 'setTitle'; title: string}
  | {type: 'addTag'; tag: string}
  | {type: 'removeTag'; tag: string}
  | {type: 'setFormat'; format: NoteFormat}
  /** Changes nothing, but keeps the content before it as a version in history. */
  | {type: 'startVersion'};

export type WriteId = Pick<LocalOp, 'clientId' | 'sequence'>;

/** What the author's editor showed when an op was written. */
export interface EditBase {
  baseVersion: number;
  baseFormat?: NoteFormat;
  /** By `clientId`: the last `sequence` of the device's other uncommitted ops that were shown. */
  observedSequences?: Record<string, number>;
  /** The device's uncommitted writes that a concurrent one had hidden. The server may order them last. */
  displacedWrites?: WriteId[];
  /** The epoch of `baseVersion`. Stays on the device. */
  epoch?: string;
}

export interface SubmittedOp extends EditBase {
  id: string;
  op: Op;
  /** Increases with each op of one client. De-duplicates retries after the log is compacted. */
  sequence?: number;
  /** Repeats a write that a restore has removed, under its original `clientId` and `sequence`. */
  isReplay?: boolean;
}

export interface ClientOp extends SubmittedOp {
  clientId: string;
  /** The authenticated sender. Set by the server. */
  userId?: string;
}

/** An op in the device's queue. */
export interface LocalOp extends ClientOp {
  noteId: string;
  sequence: number;
  createdAt: string;
}

/** An op in the server's log. Applying it to the state at `version - 1` gives the state at `version`. */
export interface CommittedOp extends ClientOp {
  version: number;
  userId: string;
  createdAt: string;
}

/** Identifies the op that last wrote a value. */
export type WriteStamp = readonly [
  version: number,
  clientId: string,
  sequence?: number,
];

export interface BlockEntry {
  readonly block: Block;
  /** The insertion, which also stamps the fields absent from `fieldStamps`. Absent at version 0. */
  readonly insertStamp?: WriteStamp;
  readonly fieldStamps?: Readonly<Record<string, WriteStamp>>;
  /** Present on a deleted block, which stays as an anchor without its content. */
  readonly deleteStamp?: WriteStamp;
}

/** Everything that the merge needs. Immutable and JSON-serializable. */
export interface NoteState {
  readonly version: number;
  readonly title: string;
  readonly tags: readonly string[];
  readonly format: NoteFormat;
  readonly entries: readonly BlockEntry[];
  /** The size and number of the blocks that are not deleted, as limits.ts measures them. */
  readonly size: number;
  readonly blockCount: number;
  readonly titleStamp?: WriteStamp;
  readonly formatStamp?: WriteStamp;
  /** By `clientId`: the last applied `sequence`. */
  readonly sequences: Readonly<Record<string, number>>;
  /** Like `sequences`, for replays. Any editor can raise these, so they de-duplicate only replays. */
  readonly replayedSequences?: Readonly<Record<string, number>>;
}

/** Text that a concurrent op displaced from the note. */
export interface ConflictCopy {
  /** The version that the displacing op produced. */
  version: number;
  /** Null for the title. */
  blockId: string | null;
  blockType: BlockType | null;
  fieldName: string;
  value: RichText;
  /** `value` without marks. */
  text: string;
  /** The version and client of the op that wrote `value`. */
  sourceVersion: number;
  sourceClientId: string;
}
