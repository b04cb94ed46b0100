import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {afterAll, expect, it, vi} from 'vitest';
import {
  getStorageUsedBytes,
  listBlobKeys,
  postUpload,
  uploadTestFile,
} from '../../../../server/src/attachments/testing/fixtures';
import {
  createArticle,
  startTestSite,
} from '../../../../server/src/clips/testing/testSite';
import {useInboxServer} from '../../../../server/src/inbox/testing/inboxServer';
import {
  createTestNote,
  postOps,
  pullPage,
  readNote,
  requestBody,
} from '../../../../server/src/notes/testing/fixtures';
import {createPdf} from '../../../../server/src/previews/testing/documents';
import {dumpDatabase} from '../../../../server/src/testing/dumpDatabase';
import {createTestUser} from '../../../../server/src/testing/testServer';
import {NetworkError} from '../errors';
import {createTextFile} from '../files/testing/FileDevice';
import {createTextOp, getTexts, waitFor} from '../testing/TestDevice';
import {
  startLockedDevice,
  startUnlockedDevice,
} from './testing/EncryptionDevice';

const MARKER = 'zanzibarquokka';
const site = await startTestSite();
afterAll(site.close);
const {server, sendMail} = await useInboxServer({
  CLIP_ALLOWED_HOSTS: site.host,
});

/** Returns the database, the stored files and the log, after the queued jobs have run. */
async function dumpServer() {
  await server.runJobs();
  const blobs = await Promise.all(
    (await listBlobKeys(server)).map(key =>
      readFile(
        path.join(server.context.config.storageDirectory, key),
        'latin1',
      ),
    ),
  );
  return [await dumpDatabase(server), ...blobs, ...server.logLines].join('\n');
}

function findMarkerLines(dump) {
  return dump.split('\n').filter(line => line.includes(MARKER));
}

/** Calls `interceptRequest` before each request whose path ends in `pathSuffix`. */
function interceptRequests(device, pathSuffix, interceptRequest) {
  const {sendRequest} = device.server.createTransport();
  device.sendRequest.mockImplementation(async request => {
    if (request.path.endsWith(pathSuffix)) {
      await interceptRequest();
    }
    return sendRequest(request);
  });
}

it('K1, K2: leaves no plaintext in any table, stored file, log or device', async () => {
  const account = await createTestUser(server);
  const {id: noteId} = await createTestNote(account);
  const todo = {
    id: 'todo',
    type: 'todo',
    fields: {text: [{text: MARKER, link: `https://example.com/${MARKER}`}]},
  };
  await postOps(account, noteId, [
    createTextOp('first', `${MARKER} 1`),
    {type: 'insertBlock', afterBlockId: 'second', block: todo},
  ]);
  await postOps(
    account,
    noteId,
    [{type: 'startVersion'}, createTextOp('first', `${MARKER} 2`)],
    {clientId: 'other'},
  );
  await requestBody(account, 'POST', `/notes/${noteId}/comments`, {
    text: MARKER,
  });
  await requestBody(account, 'PUT', `/notes/${noteId}/public-link`);
  const pdf = {noteId, fileName: `${MARKER}.pdf`, content: createPdf([MARKER])};
  const {id: pdfId} = await uploadTestFile(account, pdf);
  await uploadTestFile(account, pdf, `/attachments/${pdfId}/replace`);
  const url = site.addResource(
    `/${MARKER}`,
    createArticle('Clipped page', `<p>${MARKER}</p>`),
  );
  const clip = await requestBody(account, 'POST', '/clips', {url});
  await sendMail({
    from: account.user.email,
    to: account.user.inboxAddress,
    subject: 'Mail',
    text: MARKER,
    attachments: [{filename: `${MARKER}.txt`, content: MARKER}],
  });

  const markedTables = [
    'attachment_texts',
    'attachment_versions',
    'comments',
    'conflict_copies',
    'edit_sessions',
    'note_ops',
    'note_snapshots',
    'notes',
    'search_documents',
    'todos',
  ];
  await waitFor(async () =>
    expect(
      findMarkerLines(await dumpServer()).map(
        line => /^public\.(\w+)/.exec(line)?.[1],
      ),
    ).toEqual(expect.arrayContaining(markedTables)),
  );
  const {pageUrls} = await requestBody(
    account,
    'GET',
    `/attachments/${pdfId}/previews`,
  );
  const device = await startUnlockedDevice(server.url, account);
  const lockedDevice = await startLockedDevice(server.url, account);
  await lockedDevice.service.content.loadFile(
    lockedDevice.service.getAttachments().get(pdfId),
  );
  expect(lockedDevice.dumpStorage()).toContain(MARKER);

  const {notes} = await pullPage(account);
  expect(notes).toHaveLength(3);
  for (const {id} of notes) {
    await device.encryptNote(id);
  }

  const refusals = await Promise.all([
    postOps(account, noteId, [createTextOp('first', MARKER)]),
    postUpload(account, pdf),
    account.request('POST', `/notes/${noteId}/comments`, {text: MARKER}),
  ]);
  expect(refusals.map(({body}) => body.code)).toEqual(
    Array(3).fill('note_encrypted'),
  );
  expect(findMarkerLines(await dumpServer())).toEqual([]);
  expect((await listBlobKeys(server)).map(key => path.basename(key))).toEqual([
    'original',
    'original',
  ]);
  await waitFor(() =>
    expect(
      findMarkerLines(device.dumpStorage() + lockedDevice.dumpStorage()),
    ).toEqual([]),
  );
  for (const oldPath of [
    pageUrls[0],
    `/attachments/${pdfId}?version=1`,
    `/attachments/${pdfId}?version=2`,
  ]) {
    expect((await account.request('GET', oldPath)).status).toBe(404);
  }
  expect(
    await requestBody(account, 'GET', `/attachments/${pdfId}`),
  ).not.toContain('%PDF');
  expect((await readNote(account, noteId)).publicLink).toBeNull();
  await device.waitForTexts(noteId, [`${MARKER} 2`, 'two', MARKER]);

  await device.encryption.removeEncryption(clip.id);
  expect((await readNote(account, clip.id)).sourceUrl).toBe(url);
});

async function startWithFullNote() {
  const account = await createTestUser(server);
  const {id: noteId} = await createTestNote(account);
  const attachment = await uploadTestFile(account, {noteId});
  await requestBody(account, 'POST', `/notes/${noteId}/comments`, {
    text: 'A comment',
  });
  return {
    account,
    noteId,
    attachment,
    device: await startUnlockedDevice(server.url, account),
  };
}

it('changes nothing when a conversion is interrupted, and can repeat it', async () => {
  const {account, noteId, attachment, device} = await startWithFullNote();
  interceptRequests(device, '/encrypt', () =>
    Promise.reject(new NetworkError('/encrypt')),
  );
  await expect(device.encryptNote(noteId)).rejects.toThrow(NetworkError);
  expect(await pullPage(account)).toMatchObject({
    notes: [{encrypted: false, bodyText: 'one\ntwo'}],
    attachments: [attachment],
    comments: [{text: 'A comment'}],
  });

  device.sendRequest.mockRestore();
  await device.encryptNote(noteId);
  await device.waitForTexts(noteId, ['one', 'two']);
});

it('includes an edit, a comment and a file that race with the conversion, and restores them all', async () => {
  const {account, noteId, device} = await startWithFullNote();
  const races = [
    () => postOps(account, noteId, [createTextOp('first', 'raced')]),
    () =>
      Promise.all([
        account.request('POST', `/notes/${noteId}/comments`, {
          text: 'Raced comment',
        }),
        uploadTestFile(account, {noteId, fileName: 'raced.txt'}),
      ]),
  ];
  interceptRequests(device, '/encrypt', () => races.shift()?.());
  await device.encryptNote(noteId);
  await device.editNote(noteId, createTextOp('second', 'secret'), {
    type: 'setFormat',
    format: 'markdown',
  });
  await device.encryption.removeEncryption(noteId);

  const {notes, comments, attachments} = await pullPage(account);
  expect(notes).toMatchObject([
    {encrypted: false, cipher: null, body: 'raced\n\nsecret'},
  ]);
  expect(getTexts(await device.client.readNote(noteId))).toEqual([
    'raced',
    '',
    'secret',
  ]);
  expect(comments.map(({text}) => text).sort()).toEqual([
    'A comment',
    'Raced comment',
  ]);
  expect(attachments.map(({fileName}) => fileName).sort()).toEqual([
    'notes.txt',
    'raced.txt',
  ]);
  await server.runJobs();
  for (const {id} of attachments) {
    expect(await requestBody(account, 'GET', `/attachments/${id}`)).toBe(
      'file content',
    );
  }
  expect(await getStorageUsedBytes(account)).toBe(2 * 'file content'.length);
});

it('seals what an offline device had queued, sends none of it in plaintext, and merges it after unlocking', async () => {
  const {account, noteId, device} = await startWithFullNote();
  const offline = await startLockedDevice(server.url, account);
  offline.network.setOnline(false);
  await offline.client.submitOps(noteId, [
    createTextOp('second', MARKER),
    {type: 'setTitle', title: 'Renamed'},
  ]);
  const text = `${MARKER} comment`;
  await offline.client.enqueueMutation({
    noteId,
    request: {method: 'POST', path: `/notes/${noteId}/comments`, body: {text}},
    changes: [],
    recoverableText: text,
  });
  await device.encryptNote(noteId);
  await device.editNote(noteId, createTextOp('first', 'edited'));

  offline.network.setOnline(true);
  await waitFor(async () =>
    expect((await readNote(account, noteId)).title).toBe('Renamed'),
  );
  await waitFor(() =>
    expect(findMarkerLines(offline.dumpStorage())).toEqual([]),
  );
  expect(offline.client.getStatus(noteId)).toBe('syncing');

  await offline.unlockNotes();
  await device.waitForTexts(noteId, ['edited', MARKER]);
  expect(await offline.readRefusedText()).toBe(text);
  expect(offline.dumpRequests()).not.toContain(MARKER);
});

it('encrypts a file that was queued before the note was', async () => {
  const {account, noteId, device} = await startWithFullNote();
  const offline = await startUnlockedDevice(server.url, account);
  offline.network.setOnline(false);
  const id = await offline.service.addFile(
    noteId,
    createTextFile(MARKER, `${MARKER}.txt`),
  );
  const earlierPage = (await account.request('GET', '/sync?projections=false'))
    .body;
  await device.encryptNote(noteId);
  // The encryption arrives on the second page of the feed.
  offline.sendRequest.mockResolvedValueOnce({...earlierPage, hasMore: true});
  // The file is encrypted while the sender reads its plaintext.
  vi.spyOn(offline.stores.uploadFiles, 'getFileUri').mockImplementationOnce(
    () => offline.service.retryUploads(id).then(() => MARKER),
  );
  offline.network.setOnline(true);
  await waitFor(() =>
    expect(device.service.getAttachments().get(id)?.fileName).toBe(
      `${MARKER}.txt`,
    ),
  );
  expect(offline.dumpRequests() + offline.dumpStorage()).not.toContain(MARKER);
});

it('never sends a sealed edit as plaintext after another device removes the encryption', async () => {
  const {account, noteId, device} = await startWithFullNote();
  await device.encryptNote(noteId);
  const offline = await startUnlockedDevice(server.url, account);
  offline.network.setOnline(false);
  await offline.editNote(noteId, createTextOp('first', MARKER));
  await device.encryption.removeEncryption(noteId);
  await offline.syncFully();
  expect(offline.dumpRequests() + offline.dumpStorage()).not.toContain(MARKER);
  expect(await offline.readRefusedText()).toBe(MARKER);
});

it.each([false, true])(
  'keeps a file readable whose key was discarded while it was queued (encrypted again: %s)',
  async isEncryptedAgain => {
    const account = await createTestUser(server);
    const {id: noteId} = await createTestNote(account);
    const device = await startUnlockedDevice(server.url, account);
    await device.encryptNote(noteId);
    const offline = await startUnlockedDevice(server.url, account);
    offline.network.setOnline(false);
    const id = await offline.service.addFile(noteId, createTextFile(MARKER));
    await device.encryption.removeEncryption(noteId);
    if (isEncryptedAgain) {
      await device.encryptNote(noteId);
    }
    offline.network.setOnline(true);
    await waitFor(() =>
      expect(offline.service.getUploads()[0]?.refusal).not.toBeNull(),
    );
    expect(offline.dumpRequests() + offline.dumpStorage()).not.toContain(
      MARKER,
    );

    await offline.service.retryUploads(id);
    await waitFor(() =>
      expect(device.service.getAttachments().has(id)).toBe(true),
    );
    expect(
      await device.service.content.loadFile(
        device.service.getAttachments().get(id),
      ),
    ).toMatchObject({uri: MARKER, fileName: 'notes.txt'});
  },
);
