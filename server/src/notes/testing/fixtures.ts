import type {Role, ShareRole} from '@inkleaf/model/entities';
import {createId, createShortId} from '@inkleaf/model/ids';
import type {Op} from '@inkleaf/model/ops';
import {expect, vi} from 'vitest';
import type {DatabaseTransaction} from '../../core/database';
import {setMemberRole} from '../../spaces/memberships';
import {setShareRole} from '../../spaces/noteShares';
import {createSpace} from '../../spaces/spaces';
import {
  createTestUser,
  type TestServer,
  type TestUser,
} from '../../testing/testServer';

export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, {timeout: 30_000, interval: 20});
}

export function runTransaction<Result>(
  {context}: TestServer,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
) {
  return context.db.transaction().execute(callback);
}

/** Sends a request that must succeed, and returns its body. */
export async function requestBody(
  user: TestUser,
  method: string,
  path: string,
  body?: unknown,
) {
  const response = await user.request(method, path, body);
  expect(response.status, `${method} ${path}: ${response.body.message}`).toBe(
    200,
  );
  return response.body;
}

export function createParagraph(id: string, text: string) {
  return {id, type: 'paragraph' as const, fields: {text}};
}

export function createTextOp(text: string, blockId = 'first'): Op {
  return {type: 'updateBlock', blockId, fields: {text}};
}

/** By default a personal note with the paragraphs `first` and `second`. */
export function createTestNote(user: TestUser, request = {}) {
  return requestBody(user, 'POST', '/notes', {
    id: createId(),
    spaceId: user.user.personalSpaceId,
    folderId: null,
    title: 'Plan',
    format: 'rich',
    ...('body' in request
      ? {}
      : {
          blocks: [
            createParagraph('first', 'one'),
            createParagraph('second', 'two'),
          ],
        }),
    ...request,
  });
}

export function createTestFolder(user: TestUser, name: string, request = {}) {
  return requestBody(user, 'POST', '/folders', {
    id: createId(),
    spaceId: user.user.personalSpaceId,
    parentId: null,
    name,
    ...request,
  });
}

/** By default each user is one client, whose ops are based on version 0. */
export function postOps(
  user: TestUser,
  noteId: string,
  ops: unknown[],
  {baseVersion = 0, ...request}: Record<string, unknown> = {},
) {
  return user.request('POST', `/notes/${noteId}/ops`, {
    clientId: user.user.id,
    ops: ops.map(op => ({id: createShortId(), baseVersion, op})),
    ...request,
  });
}

export function readNote(user: TestUser, noteId: string) {
  return requestBody(user, 'GET', `/notes/${noteId}`);
}

export function pullPage(user: TestUser, since = '') {
  return requestBody(user, 'GET', `/sync?since=${since}`);
}

export function getIds(entities: {id: string}[]) {
  return entities.map(entity => entity.id);
}

export function setTestRole(
  server: TestServer,
  spaceId: string,
  {user}: TestUser,
  role: Role,
) {
  return runTransaction(server, transaction =>
    setMemberRole(server.context, transaction, {
      spaceId,
      userId: user.id,
      role,
    }),
  );
}

export function shareTestNote(
  server: TestServer,
  noteId: string,
  {user}: TestUser,
  role: ShareRole = 'reader',
) {
  return runTransaction(server, transaction =>
    setShareRole(server.context, transaction, {noteId, userId: user.id, role}),
  );
}

/** A group with one member in each role and one note by the owner. */
export async function createTestGroup(server: TestServer) {
  const owner = await createTestUser(server, {displayName: 'Olivia'});
  const editor = await createTestUser(server, {displayName: 'Edgar'});
  const reader = await createTestUser(server, {displayName: 'Rita'});
  const {id: spaceId} = await runTransaction(server, transaction =>
    createSpace(server.context, transaction, {
      id: createId(),
      type: 'group',
      name: 'Team',
      ownerId: owner.user.id,
    }),
  );
  await setTestRole(server, spaceId, editor, 'editor');
  await setTestRole(server, spaceId, reader, 'reader');
  const {id: noteId} = await createTestNote(owner, {spaceId});
  return {spaceId, noteId, owner, editor, reader};
}
