import {createId} from '@inkleaf/model/ids';
import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../core/clock';
import {editNote} from '../notes/testing/editNote';
import {
  createTestGroup,
  createTestNote,
  getIds,
  postOps,
  pullPage,
  requestBody,
  shareTestNote,
} from '../notes/testing/fixtures';
import {TEST_PASSWORD, useTestServer} from '../testing/testServer';
import {
  createUserWithNote,
  getStorageUsedBytes,
  listBlobKeys,
  uploadTestFile,
} from './testing/fixtures';

const server = useTestServer();

function createInsertOp(attachmentId, blockId = 'file') {
  return {
    type: 'insertBlock',
    afterBlockId: null,
    block: {id: blockId, type: 'file', fields: {attachmentId, fileName: 'a'}},
  };
}
const DELETE_OP = {type: 'deleteBlock', blockId: 'file'};

async function hasBlobs({storageKey}) {
  await server.runJobs();
  return (await listBlobKeys(server)).some(key => key.startsWith(storageKey));
}

async function purgeAfterDays(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await server.runJob('purgeRemovedAttachments');
}

it('keeps each version of concurrent and repeated Replace calls once, until it is deleted', async () => {
  const {owner, editor, noteId} = await createTestGroup(server);
  const original = await uploadTestFile(owner, {noteId, content: 'first'});
  const path = `/attachments/${original.id}`;
  const repeatedUpload = {id: createId(), content: 'ab'};
  await Promise.all(
    [repeatedUpload, repeatedUpload, {content: 'c'}].map(upload =>
      uploadTestFile(editor, upload, `${path}/replace`),
    ),
  );
  expect(
    (await requestBody(owner, 'GET', `${path}/versions`)).versions.map(
      ({version}) => version,
    ),
  ).toEqual([3, 2, 1]);
  expect(await requestBody(owner, 'GET', `${path}?version=1`)).toBe('first');
  expect([
    await getStorageUsedBytes(owner),
    await getStorageUsedBytes(editor),
  ]).toEqual([5, 3]);

  expect((await editor.request('DELETE', `${path}/versions/3`)).status).toBe(
    409,
  );
  await requestBody(editor, 'DELETE', `${path}/versions/1`);
  expect(await hasBlobs(original)).toBe(false);
  expect(await getStorageUsedBytes(owner)).toBe(0);

  const {version} = await pullPage(editor);
  await Promise.all([
    owner.request('DELETE', path),
    editor.request('DELETE', path),
  ]);
  await requestBody(owner, 'DELETE', path);
  expect(await pullPage(editor, version)).toMatchObject({
    removals: [{collection: 'attachments', id: original.id}],
    user: {storageUsedBytes: 0},
  });
});

it('makes a copy that outlives the purge of its source', async () => {
  const {owner, reader, noteId} = await createTestGroup(server);
  const source = await uploadTestFile(owner, {noteId, content: 'shared'});
  const request = {id: createId(), noteId: (await createTestNote(reader)).id};
  const copy = await requestBody(
    reader,
    'POST',
    `/attachments/${source.id}/copy`,
    request,
  );
  expect(
    await requestBody(
      reader,
      'POST',
      `/attachments/${source.id}/copy`,
      request,
    ),
  ).toEqual(copy);

  await requestBody(owner, 'DELETE', `/notes/${noteId}`);
  expect(await hasBlobs(source)).toBe(true);
  await requestBody(owner, 'DELETE', `/trash/${noteId}`);
  expect(await hasBlobs(source)).toBe(false);
  expect(await requestBody(reader, 'GET', `/attachments/${copy.id}`)).toBe(
    'shared',
  );
  expect([
    await getStorageUsedBytes(owner),
    await getStorageUsedBytes(reader),
  ]).toEqual([0, 6]);
});

it("deletes the personal files of a deleted account, and leaves the group's", async () => {
  const {owner, editor, noteId} = await createTestGroup(server);
  const personalFile = await uploadTestFile(editor, {
    noteId: (await createTestNote(editor)).id,
  });
  const groupFile = await uploadTestFile(editor, {noteId});
  await requestBody(editor, 'DELETE', '/account', {
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
  });
  expect([await hasBlobs(personalFile), await hasBlobs(groupFile)]).toEqual([
    false,
    true,
  ]);
  await requestBody(owner, 'DELETE', `/attachments/${groupFile.id}`);
  expect(await hasBlobs(groupFile)).toBe(false);
});

describe('an attachment whose block was removed', () => {
  it('is deleted after 30 days, unlike one that never had a block', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const removedFile = await uploadTestFile(user, {noteId});
    const fileWithoutBlock = await uploadTestFile(user, {noteId});
    await editNote(server, user, noteId, [
      createInsertOp(removedFile.id),
      DELETE_OP,
    ]);
    await purgeAfterDays(29);
    expect(
      (await user.request('GET', `/attachments/${removedFile.id}`)).status,
    ).toBe(200);
    await purgeAfterDays(1);
    expect([
      await hasBlobs(removedFile),
      await hasBlobs(fileWithoutBlock),
    ]).toEqual([false, true]);
    expect(await getStorageUsedBytes(user)).toBe(fileWithoutBlock.sizeBytes);
  });

  it('is marked when its upload ends later, and kept when the block is restored', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const id = createId();
    await editNote(server, user, noteId, [createInsertOp(id), DELETE_OP]);
    expect((await uploadTestFile(user, {id, noteId})).removedAt).not.toBeNull();
    await purgeAfterDays(29);
    await postOps(user, noteId, [
      createInsertOp(id, 'restored'),
      {type: 'setFormat', format: 'markdown'},
    ]);
    await purgeAfterDays(2);
    expect((await pullPage(user)).attachments).toMatchObject([
      {id, removedAt: null},
    ]);
  });

  it.each([
    [
      'an invitation',
      ({reader}, noteId) => shareTestNote(server, noteId, reader),
    ],
    [
      'a move to their group',
      ({owner, spaceId}, noteId) =>
        requestBody(owner, 'PATCH', `/notes/${noteId}`, {spaceId}),
    ],
  ])(
    'stays hidden, like a replaced version, from someone who then gains access by %s',
    async (_grant, grantAccess) => {
      const group = await createTestGroup(server);
      const {owner, reader} = group;
      const {id: noteId} = await createTestNote(owner);
      const removedFile = await uploadTestFile(owner, {noteId});
      const replacedFile = await uploadTestFile(owner, {noteId});
      await editNote(server, owner, noteId, [createInsertOp(removedFile.id)]);
      await postOps(owner, noteId, [DELETE_OP]);
      await uploadTestFile(
        owner,
        {},
        `/attachments/${replacedFile.id}/replace`,
      );
      await grantAccess(group, noteId);

      expect(getIds((await pullPage(reader)).attachments)).toEqual([
        replacedFile.id,
      ]);
      for (const path of [
        `/attachments/${removedFile.id}`,
        `/attachments/${replacedFile.id}?version=1`,
      ]) {
        expect((await reader.request('GET', path)).status).toBe(404);
        expect((await owner.request('GET', path)).status).toBe(200);
      }
      await uploadTestFile(
        owner,
        {},
        `/attachments/${replacedFile.id}/replace`,
      );
      expect(
        (
          await reader.request(
            'GET',
            `/attachments/${replacedFile.id}?version=2`,
          )
        ).status,
      ).toBe(200);
    },
  );
});
