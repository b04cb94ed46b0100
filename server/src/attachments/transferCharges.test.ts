import {expect, it} from 'vitest';
import {
  createTestGroup,
  requestBody,
  shareTestNote,
} from '../notes/testing/fixtures';
import {TEST_PASSWORD, useTestServer} from '../testing/testServer';
import {getStorageUsedBytes, uploadTestFile} from './testing/fixtures';

const CONTENT = 'twelve bytes';
const server = useTestServer();

async function createGroupWithFile() {
  const group = await createTestGroup(server);
  const {id: attachmentId} = await uploadTestFile(group.editor, {
    noteId: group.noteId,
    content: CONTENT,
  });
  return {...group, attachmentId};
}

async function readUsage(...users) {
  await server.runJobs();
  return Promise.all(users.map(getStorageUsedBytes));
}

it('charges a file to the owner once its uploader has no access path', async () => {
  const {spaceId, noteId, attachmentId, owner, editor} =
    await createGroupWithFile();
  const userId = editor.user.id;
  await shareTestNote(server, noteId, editor);
  await requestBody(editor, 'DELETE', `/notes/${noteId}/shares/${userId}`);
  expect(await readUsage(editor, owner)).toEqual([CONTENT.length, 0]);

  await requestBody(editor, 'DELETE', `/spaces/${spaceId}/members/${userId}`);
  expect(await readUsage(editor, owner)).toEqual([0, CONTENT.length]);
  expect((await requestBody(owner, 'GET', '/plan/files')).files).toMatchObject([
    {attachment: {id: attachmentId, uploadedBy: userId}, canDelete: true},
  ]);

  await requestBody(owner, 'DELETE', `/attachments/${attachmentId}`);
  expect(await readUsage(editor, owner)).toEqual([0, 0]);
});

it('transfers the charge when the note moves out of the group', async () => {
  const {noteId, owner, editor} = await createGroupWithFile();
  await requestBody(owner, 'PATCH', `/notes/${noteId}`, {
    spaceId: owner.user.personalSpaceId,
  });
  expect(await readUsage(editor, owner)).toEqual([0, CONTENT.length]);
});

it("transfers the charge when the uploader's account is deleted", async () => {
  const {owner, editor} = await createGroupWithFile();
  await requestBody(editor, 'DELETE', '/account', {password: TEST_PASSWORD});
  expect(await readUsage(owner)).toEqual([CONTENT.length]);
});
