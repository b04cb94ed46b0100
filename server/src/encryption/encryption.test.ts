import {createId} from '@inkleaf/model/ids';
import {expect, it} from 'vitest';
import {
  createUploadForm,
  postUpload,
  uploadTestFile,
} from '../attachments/testing/fixtures';
import {DAY_MS} from '../core/clock';
import {createTestNote, postOps, readNote} from '../notes/testing/fixtures';
import {dumpDatabase} from '../testing/dumpDatabase';
import {createTestUser, useTestServer} from '../testing/testServer';
import {createTestCipher, getTestCertificate} from './testing/fixtures';

const server = useTestServer();

it.each([
  {encPublicKey: 'AAAA'},
  {encPrivateKeyWrapped: 'not JSON'},
  {encPrivateKeyWrapped: '{}'},
])('returns 400 for the certificate fields %j', async fields => {
  const account = await createTestUser(server);
  const body = {
    ...(await getTestCertificate('shared')),
    ...fields,
    previousPrivateKeyWrapped: null,
  };
  expect(
    (await account.request('PUT', '/account/certificate', body)).status,
  ).toBe(400);
});

it('creates an encrypted note only without readable content, and then takes title and tag ops only', async () => {
  const account = await createTestUser(server);
  const id = createId();
  const request = {
    id,
    spaceId: account.user.personalSpaceId,
    cipher: await createTestCipher(id, [account]),
  };
  expect(
    (await account.request('POST', '/notes', {...request, body: 'text'}))
      .status,
  ).toBe(400);
  expect(
    (await account.request('POST', '/notes', {...request, cipher: 'text'}))
      .status,
  ).toBe(400);
  expect((await account.request('POST', '/notes', request)).status).toBe(200);

  await postOps(account, id, [
    {type: 'setTitle', title: 'Diary'},
    {type: 'addTag', tag: 'private'},
  ]);
  const mixedOps = [
    {type: 'setTitle', title: 'Other'},
    {type: 'group', ops: [{type: 'deleteBlock', blockId: 'first'}]},
  ];
  expect((await postOps(account, id, mixedOps)).body.code).toBe(
    'note_encrypted',
  );
  expect(await readNote(account, id)).toMatchObject({
    title: 'Diary',
    tags: ['private'],
    cipher: request.cipher,
  });
});

it('refuses and then purges a file that was staged a day ago', async () => {
  const account = await createTestUser(server);
  const {id: noteId} = await createTestNote(account);
  const {id, version} = await uploadTestFile(account, {noteId});
  const {storageKey} = (
    await postUpload(account, {cipher: 'opaque'}, `/attachments/${id}/staged`)
  ).body;
  server.clock.advanceBy(DAY_MS + 1000);
  const request = {
    baseVersion: 0,
    cipher: await createTestCipher(noteId, [account]),
    comments: [],
    attachments: [{id, version, storageKey}],
  };
  expect(
    (await account.request('POST', `/notes/${noteId}/encrypt`, request)).body
      .code,
  ).toBe('note_changed');
  await server.runJob('purgeStagedFiles');
  expect(await dumpDatabase(server)).not.toContain(storageKey);
  expect((await account.request('GET', `/attachments/${id}`)).body).toBe(
    'file content',
  );
});

it('returns 400 for a staging request that is not a complete form', async () => {
  const account = await createTestUser(server);
  const {id} = await uploadTestFile(account, {
    noteId: (await createTestNote(account)).id,
  });
  const path = `/attachments/${id}/staged`;
  const form = new Response(createUploadForm({content: 'x'.repeat(1000)}));
  const responses = await Promise.all([
    account.request('POST', path, {}),
    account.request('POST', path, new FormData()),
    postUpload(account, {cipher: 'x'.repeat(10_000)}, path),
    fetch(server.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${account.token}`,
        'content-type': form.headers.get('content-type'),
      },
      body: (await form.text()).slice(0, -500),
    }),
  ]);
  expect(responses.map(({status}) => status)).toEqual([400, 400, 400, 400]);
});
