import {once} from 'node:events';
import http from 'node:http';
import {createId} from '@inkleaf/model/ids';
import {MEGABYTE, PLAN_LIMITS} from '@inkleaf/model/limits';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {
  createTestGroup,
  createTestNote,
  pullPage,
  waitUntil,
} from '../notes/testing/fixtures';
import {useTestServer} from '../testing/testServer';
import {stageFile} from './stageFile';
import {
  createUserWithNote,
  getStorageUsedBytes,
  listBlobKeys,
  markNoteEncrypted,
  postUpload,
  uploadTestFile,
} from './testing/fixtures';

const server = useTestServer();

function setFreeBytes({user}, freeBytes) {
  return server.context.db
    .updateTable('users')
    .set({storageUsedBytes: PLAN_LIMITS.free.storageBytes - freeBytes})
    .where('id', '=', user.id)
    .execute();
}

/** Sends a form up to the first bytes of its file. */
function startUpload({token}, noteId, headers = {}) {
  const request = http.request(`${server.url}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=b',
      ...headers,
    },
  });
  request.on('error', () => {});
  request.write(
    `--b\r\nContent-Disposition: form-data; name="noteId"\r\n\r\n${noteId}\r\n` +
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\nfirst bytes',
  );
  return request;
}

describe('POST /attachments', () => {
  it('stores a file, charges the uploader and adds it to the feed', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const {version} = await pullPage(user);
    const attachment = await uploadTestFile(user, {
      noteId,
      content: 'hello',
      mime: 'text/plain',
    });
    expect(attachment).toMatchObject({
      noteId,
      kind: 'other',
      fileName: 'notes.txt',
      mime: 'text/plain',
      sizeBytes: 5,
      version: 1,
    });
    expect(await pullPage(user, version)).toMatchObject({
      attachments: [attachment],
      user: {storageUsedBytes: 5},
    });
    expect(
      (await user.request('GET', `/attachments/${attachment.id}`)).body,
    ).toBe('hello');
  });

  it('accepts noteId after the file', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(MEGABYTE)]), 'a.bin');
    form.append('noteId', noteId);
    expect(
      (await user.request('POST', '/attachments', form)).body,
    ).toMatchObject({noteId, sizeBytes: MEGABYTE});
  });

  it('stores a repeated id once, even when the first call filled the storage', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const upload = {id: createId(), noteId, content: 'hello'};
    const blobCount = (await listBlobKeys(server)).length;
    const [first, second] = await Promise.all([
      uploadTestFile(user, upload),
      uploadTestFile(user, upload),
    ]);
    expect(second).toEqual(first);
    expect(await getStorageUsedBytes(user)).toBe(5);
    expect(await listBlobKeys(server)).toHaveLength(blobCount + 1);

    const otherNote = await createTestNote(user);
    expect(
      (await postUpload(user, {...upload, noteId: otherNote.id})).status,
    ).toBe(409);
    await setFreeBytes(user, 0);
    expect(await uploadTestFile(user, upload)).toEqual(first);
  });

  it('returns 403 for a reader and 404 for an unknown note', async () => {
    const {reader, noteId} = await createTestGroup(server);
    expect((await postUpload(reader, {noteId})).status).toBe(403);
    expect((await postUpload(reader, {noteId: createId()})).status).toBe(404);
  });

  it('returns 400 for an incomplete or malformed form', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const blobKeys = await listBlobKeys(server);
    expect((await postUpload(user, {})).status).toBe(400);
    expect((await postUpload(user, {noteId: 'nine'})).status).toBe(400);
    expect(
      (await postUpload(user, {noteId, cipher: 'c'.repeat(100_000)})).status,
    ).toBe(400);
    expect(
      (await user.request('POST', '/attachments', new FormData())).status,
    ).toBe(400);
    expect((await user.request('POST', '/attachments', {noteId})).status).toBe(
      400,
    );
    const [response] = await once(startUpload(user, noteId).end(), 'response');
    expect(response.resume().statusCode).toBe(400);
    expect(await listBlobKeys(server)).toEqual(blobKeys);
  });

  it('keeps nothing of an aborted upload', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const blobKeys = await listBlobKeys(server);
    // Makes the spooled file appear among the blobs.
    vi.stubEnv('TMPDIR', server.context.config.storageDirectory);
    onTestFinished(() => void vi.unstubAllEnvs());
    const request = startUpload(user, noteId);
    await waitUntil(async () =>
      expect(await listBlobKeys(server)).toHaveLength(blobKeys.length + 1),
    );
    request.destroy();
    await waitUntil(async () =>
      expect(await listBlobKeys(server)).toEqual(blobKeys),
    );
    expect(await getStorageUsedBytes(user)).toBe(0);
  });

  it('returns 409 for ciphertext when the note is not encrypted', async () => {
    const {user, noteId} = await createUserWithNote(server);
    expect(await postUpload(user, {noteId, cipher: 'envelope'})).toMatchObject({
      status: 409,
      body: {code: 'note_not_encrypted'},
    });
  });

  it('accepts only opaque ciphertext for an encrypted note', async () => {
    const {user, noteId} = await createUserWithNote(server);
    await markNoteEncrypted(server, noteId);
    const blobKeys = await listBlobKeys(server);
    const upload = {noteId, fileName: 'secret.pdf', content: '%PDF-1.4'};
    expect(await postUpload(user, upload)).toMatchObject({
      status: 409,
      body: {code: 'note_encrypted'},
    });
    expect(await listBlobKeys(server)).toEqual(blobKeys);
    expect(
      await uploadTestFile(user, {...upload, cipher: 'envelope'}),
    ).toMatchObject({
      cipher: 'envelope',
      fileName: '',
      kind: 'other',
      mime: 'application/octet-stream',
      previewStatus: null,
    });
  });
});

describe('plan limits', () => {
  it('refuses 60 MB on the free plan before the content is sent', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const request = startUpload(user, noteId, {
      'content-length': 60 * MEGABYTE,
    });
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('accepts exactly 50 MB and refuses one byte more', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const content = new Uint8Array(50 * MEGABYTE + 1);
    expect(await postUpload(user, {noteId, content})).toMatchObject({
      status: 413,
      body: {code: 'file_too_large', message: expect.stringContaining('50 MB')},
    });
    await uploadTestFile(user, {noteId, content: content.subarray(1)});
    expect(await getStorageUsedBytes(user)).toBe(50 * MEGABYTE);
  });

  it('admits only the concurrent uploads that fit', async () => {
    const {user} = await createUserWithNote(server);
    const notes = await Promise.all(
      Array.from({length: 12}, () => createTestNote(user)),
    );
    await setFreeBytes(user, 35);
    const blobCount = (await listBlobKeys(server)).length;
    const responses = await Promise.all(
      notes.map(({id}) =>
        postUpload(user, {noteId: id, content: '0123456789'}),
      ),
    );
    const refusals = responses.filter(response => response.status !== 200);
    expect(refusals.map(({status, body}) => [status, body.message])).toEqual(
      Array(9).fill([413, 'Storage full']),
    );
    expect(await getStorageUsedBytes(user)).toBe(
      PLAN_LIMITS.free.storageBytes - 5,
    );
    expect(await listBlobKeys(server)).toHaveLength(blobCount + 3);
  });
});

describe('stageFile', () => {
  it('deletes a staged file that was never committed', async () => {
    const {user} = await createUserWithNote(server);
    const blobKeys = await listBlobKeys(server);
    await stageFile(server.context, {
      userId: user.user.id,
      fileName: 'a.txt',
      content: Buffer.from('a'),
    });
    await server.runJobs();
    expect(await listBlobKeys(server)).toHaveLength(blobKeys.length + 1);
    server.clock.advanceBy(25 * 3_600_000);
    await server.runJobs();
    expect(await listBlobKeys(server)).toEqual(blobKeys);
  });
});
