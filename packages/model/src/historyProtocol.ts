import type {Block, BlockType, NoteFormat} from './blocks';
import type {Profile} from './entities';
import type {ConflictCopy, Op} from './ops';

/** An editing session: consecutive ops that ended at `version`. Version 0 is the note's creation. */
export interface HistoryVersion {
  version: number;
  authorIds: string[];
  startedAt: string;
  endedAt: string;
}

export interface SavedConflictCopy extends Pick<
  ConflictCopy,
  'version' | 'fieldName' | 'value' | 'text'
> {
  /** The user who wrote the text. */
  authorId: string;
  /** The user whose op displaced the text. */
  displacedBy: string;
  createdAt: string;
}

/** A burst of conflict copies on one block, or on the title when `blockId` is null. */
export interface ConflictEntry {
  id: string;
  blockId: string | null;
  blockType: BlockType | null;
  /** Newest first. Omits a copy whose text is part of a newer copy by the same author. */
  copies: [SavedConflictCopy, ...SavedConflictCopy[]];
}

/** `GET /notes/:id/history?before=`. Both lists are newest first. */
export interface HistoryResponse {
  versions: HistoryVersion[];
  conflictCopies: ConflictEntry[];
  authors: Pick<Profile, 'id' | 'displayName'>[];
  /** The `before` parameter of the next page; null on the last page. */
  nextBefore: number | null;
}

/** `GET /notes/:id/history/:version`. If that session has continued since it was listed, this is its new end. */
export interface VersionContent {
  version: number;
  title: string;
  format: NoteFormat;
  blocks: readonly Block[];
  /** In an encrypted note, whose `blocks` are empty: its `cipher` at that version. */
  cipher?: string;
}

const BULK_DELETE_BLOCK_COUNT = 3;

/** True when history must keep the content before `op` as a version. */
export function isVersionBoundary(op: Op): boolean {
  return op.type === 'group'
    ? op.ops.filter(({type}) => type === 'deleteBlock').length >=
        BULK_DELETE_BLOCK_COUNT
    : op.type === 'startVersion';
}
