import {expect, it} from 'vitest';
import {createNotes} from '../notes/createNote';
import {
  createTestGroup,
  createTextOp,
  postOps,
  requestBody,
  runTransaction,
} from '../notes/testing/fixtures';
import {useTestServer} from '../testing/testServer';

const server = useTestServer();

it('refuses a repeated creation after a purge, and continues the versions of an imported id', async () => {
  const {noteId: id, spaceId, owner} = await createTestGroup(server);
  await postOps(owner, id, [createTextOp('purged')]);
  await requestBody(owner, 'DELETE', `/notes/${id}`);
  await requestBody(owner, 'DELETE', `/trash/${id}`);
  const note = {
    id,
    spaceId,
    folderId: null,
    title: '',
    format: 'rich',
    blocks: [],
  };
  expect((await owner.request('POST', '/notes', note)).status).toBe(404);

  await runTransaction(server, transaction =>
    createNotes(server.context, transaction, owner.user.id, [note]),
  );
  const {body} = await postOps(owner, id, [{type: 'setTitle', title: 'New'}], {
    knownVersion: 1,
  });
  expect(body).toMatchObject({version: 3, state: {entries: []}});
});
