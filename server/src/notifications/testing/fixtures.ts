import {expect} from 'vitest';
import {writeSnapshots} from '../../notes/snapshot/writeSnapshots';
import {
  postOps,
  pullPage,
  requestBody,
  runTransaction,
} from '../../notes/testing/fixtures';
import {connectUser} from '../../notes/testing/serverPair';
import type {TestServer, TestUser} from '../../testing/testServer';

export function postComment(
  user: TestUser,
  noteId: string,
  text: string,
  request = {},
) {
  return requestBody(user, 'POST', `/notes/${noteId}/comments`, {
    text,
    ...request,
  });
}

export async function listNotifications(user: TestUser, kind?: string) {
  const {notifications} = await pullPage(user);
  return notifications.filter(
    notification => !kind || notification.kind === kind,
  );
}

/** Commits `ops` through `server` and writes the snapshot without waiting for its debounce. */
export async function editNote(
  server: TestServer,
  user: TestUser,
  noteId: string,
  ops: unknown[],
  request = {},
) {
  const response = await postOps(
    connectUser(server, user),
    noteId,
    ops,
    request,
  );
  expect(response.status).toBe(200);
  await runTransaction(server, transaction =>
    writeSnapshots(server.context, transaction, [noteId]),
  );
}
