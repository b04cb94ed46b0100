import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {
  createTestFolder,
  createTestGroup,
  createTestNote,
  createTextOp,
  postOps,
  requestBody,
} from '../../notes/testing/fixtures';
import {joinLive} from '../../sockets/testing/TestSocket';
import {
  createTestEmail,
  createTestUser,
  TEST_PASSWORD,
  useTestServer,
} from '../../testing/testServer';

const server = useTestServer();

/** The file precedes `fields`. */
function createForm(fields: Record<string, string>) {
  const form = new FormData();
  form.append('file', new Blob(['text']), 'note.md');
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return form;
}

it('accepts upper-case UUIDs in bodies, paths, queries, forms and sockets', async () => {
  const {spaceId, owner, editor} = await createTestGroup(server);
  const noteId = randomUUID();
  const upperNoteId = noteId.toUpperCase();
  const upperSpaceId = spaceId.toUpperCase();

  expect(
    await createTestNote(owner, {id: upperNoteId, spaceId: upperSpaceId}),
  ).toMatchObject({id: noteId, spaceId});

  const socket = await joinLive(server, editor, upperNoteId);
  await postOps(owner, upperNoteId, [createTextOp('quarterly')]);
  expect(await socket.takeMessage('delta')).toMatchObject({version: 1});

  expect(
    await requestBody(
      owner,
      'GET',
      `/search?q=quarterly&space=${upperSpaceId}`,
    ),
  ).toMatchObject({results: [{noteId}]});
  expect(
    await requestBody(owner, 'POST', `/notes/${upperNoteId}/comments`, {
      text: 'Review',
      mentions: [editor.user.id.toUpperCase()],
    }),
  ).toMatchObject({noteId, mentions: [editor.user.id]});
  expect(
    await requestBody(
      owner,
      'POST',
      '/attachments',
      createForm({noteId: upperNoteId, id: ''}),
    ),
  ).toMatchObject({noteId});
  expect(
    await requestBody(
      owner,
      'POST',
      '/imports',
      createForm({spaceId: upperSpaceId, folderId: ''}),
    ),
  ).toMatchObject({spaceId, folderId: null});
});

it('treats a null optional field as absent', async () => {
  const signUp = await server.request('POST', '/auth/signup', {
    body: {
      email: createTestEmail(),
      password: TEST_PASSWORD,
      displayName: null,
    },
  });
  expect(signUp.status).toBe(200);

  const user = await createTestUser(server);
  const note = await createTestNote(user, {
    title: null,
    body: null,
    tags: null,
    cipher: null,
  });
  expect(note).toMatchObject({title: '', tags: [], encrypted: false});

  const response = await postOps(
    user,
    note.id,
    [{type: 'setTitle', title: 'Plan'}],
    {epoch: null},
  );
  expect(response.body.version).toBe(1);
  expect(
    await requestBody(user, 'POST', `/notes/${note.id}/comments`, {
      text: 'Review',
      mentions: null,
      blockId: null,
    }),
  ).toMatchObject({mentions: []});
});

it('keeps null in a nullable field, and rejects it in a required one', async () => {
  const user = await createTestUser(server);
  const {id: folderId} = await createTestFolder(user, 'Work');
  const {id} = await createTestNote(user, {folderId});

  expect(
    await requestBody(user, 'PATCH', `/notes/${id}`, {folderId: null}),
  ).toMatchObject({folderId: null});
  expect((await user.request('POST', '/spaces', {name: null})).status).toBe(
    400,
  );
});

it('treats an empty optional query parameter as absent', async () => {
  const user = await createTestUser(server);
  const {id} = await createTestNote(user);

  expect(
    await requestBody(
      user,
      'GET',
      '/search?q=plan&space=&folder=&tag=&limit=&cursor=',
    ),
  ).toMatchObject({results: [{noteId: id}]});
  expect(
    await requestBody(user, 'GET', '/sync?since=&projections='),
  ).toMatchObject({notes: [{id, bodyText: 'one\ntwo'}]});
  expect(
    await requestBody(user, 'GET', `/notes/${id}/history?before=`),
  ).toMatchObject({versions: [{version: 0}]});
});
