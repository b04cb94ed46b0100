import type {CommentContent} from '@inkleaf/model/commentProtocol';
import type {Comment} from '@inkleaf/model/entities';
import type {ApiRequest} from '@inkleaf/sync/ports';
import type {SyncClient} from '@inkleaf/sync/types';

// These calls go through the device's queue, so they work offline.

export interface EncodedComment extends CommentContent {
  /** In an encrypted note: a copy that stays on the device, and is readable when the note's key is gone. */
  sealedText?: string;
}

export type CommentBody = EncodedComment & Pick<Comment, 'mentions'>;

export function createComment(
  client: SyncClient,
  noteId: string,
  {
    sealedText,
    ...body
  }: CommentBody & Pick<Comment, 'id' | 'parentId' | 'blockId'>,
): Promise<void> {
  const entity: Comment = {
    ...body,
    noteId,
    authorId: client.getUser().id,
    resolved: false,
    createdAt: new Date().toISOString(),
    editedAt: null,
  };
  return client.enqueueMutation({
    noteId,
    request: {method: 'POST', path: `/notes/${noteId}/comments`, body},
    changes: [{type: 'put', collection: 'comments', entity}],
    recoverableText: body.text,
    sealedText,
  });
}

function enqueueChange(
  client: SyncClient,
  {id, noteId}: Comment,
  request: ApiRequest,
  changes: Partial<Comment>,
  sealedText?: string,
): Promise<void> {
  return client.enqueueMutation({
    noteId,
    request,
    changes: [{type: 'patch', collection: 'comments', id, changes}],
    recoverableText: changes.text,
    sealedText,
  });
}

export function editComment(
  client: SyncClient,
  comment: Comment,
  {sealedText, ...body}: CommentBody,
): Promise<void> {
  return enqueueChange(
    client,
    comment,
    {method: 'PATCH', path: `/comments/${comment.id}`, body},
    {...body, editedAt: new Date().toISOString()},
    sealedText,
  );
}

export function deleteComment(
  client: SyncClient,
  comment: Comment,
): Promise<void> {
  return enqueueChange(
    client,
    comment,
    {method: 'DELETE', path: `/comments/${comment.id}`},
    {text: '', cipher: null, mentions: []},
  );
}

export function setThreadResolved(
  client: SyncClient,
  root: Comment,
  resolved: boolean,
): Promise<void> {
  return enqueueChange(
    client,
    root,
    {method: 'PUT', path: `/comments/${root.id}/resolved`, body: {resolved}},
    {resolved},
  );
}
