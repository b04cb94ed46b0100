import type {Comment} from './entities';

/** `text` in a plain note; `cipher`, with an empty `text`, in an encrypted one. */
export type CommentContent = Pick<Comment, 'text' | 'cipher'>;

/** A deleted comment keeps its row without content, so that its thread survives. */
export function isCommentDeleted({text, cipher}: CommentContent): boolean {
  return text === '' && cipher === null;
}
