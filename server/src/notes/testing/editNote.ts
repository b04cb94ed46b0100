import {expect} from 'vitest';
import type {TestServer, TestUser} from '../../testing/testServer';
import {writeSnapshots} from '../snapshot/writeSnapshots';
import {postOps, runTransaction} from './fixtures';
import {connectUser} from './serverPair';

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
