import {isCommentDeleted} from '@inkleaf/model/commentProtocol';
import type {Comment} from '@inkleaf/model/entities';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';

export interface Thread {
  /** Holds the thread's anchor and resolved state, also when it is deleted. */
  root: Comment;
  /** The comments that are not deleted, oldest first. Never empty. */
  comments: Comment[];
}

/** Where a new comment goes. */
export type CommentTarget = Pick<Comment, 'parentId' | 'blockId'>;

export const NOTE_TARGET: CommentTarget = {parentId: null, blockId: null};

const NO_THREADS: readonly Thread[] = [];

/** Lets every row of the Library share one pass over the replica's comments. */
const indexCache = new WeakMap<readonly Comment[], Map<string, Thread[]>>();

function indexThreads(comments: readonly Comment[]): Map<string, Thread[]> {
  const sortedComments = [...comments].sort(
    (first, second) =>
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const commentsByParentId = new Map<string | null, Comment[]>();
  for (const comment of sortedComments) {
    getOrInsert(commentsByParentId, comment.parentId, () => []).push(comment);
  }
  const threadsByNoteId = new Map<string, Thread[]>();
  for (const root of commentsByParentId.get(null) ?? []) {
    const replies = commentsByParentId.get(root.id) ?? [];
    const thread = {
      root,
      comments: [root, ...replies].filter(
        comment => !isCommentDeleted(comment),
      ),
    };
    if (thread.comments.length > 0) {
      getOrInsert(threadsByNoteId, root.noteId, () => []).push(thread);
    }
  }
  return threadsByNoteId;
}

/** Returns the threads of `noteId`, oldest first. The reference is stable for one `comments` array. */
export function getThreads(
  comments: readonly Comment[],
  noteId: string,
): readonly Thread[] {
  const threadsByNoteId = indexCache.get(comments) ?? indexThreads(comments);
  indexCache.set(comments, threadsByNoteId);
  return threadsByNoteId.get(noteId) ?? NO_THREADS;
}

export function isThreadOpen({root}: Thread): boolean {
  return !root.resolved;
}

export function findThread(
  threads: readonly Thread[],
  commentId: string | undefined,
): Thread | undefined {
  return threads.find(({root, comments}) =>
    [root, ...comments].some(({id}) => id === commentId),
  );
}

export function getReplyTarget({root}: Thread): CommentTarget {
  return {parentId: root.id, blockId: root.blockId};
}
