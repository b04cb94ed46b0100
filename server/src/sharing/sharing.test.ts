import {expect, it} from 'vitest';
import {
  createTestFolder,
  createTestNote,
  createTextOp,
  postOps,
  pullPage,
  requestBody,
} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';

const server = useTestServer();

async function createAuthorAndGuest() {
  const author = await createTestUser(server);
  const guest = await createTestUser(server);
  const {id: noteId} = await createTestNote(author);
  return {
    author,
    guest,
    noteId,
    sharePath: `/notes/${noteId}/shares/${guest.user.id}`,
    shareNote: (role = 'reader', email = guest.user.email) =>
      author.request('POST', `/notes/${noteId}/shares`, {email, role}),
  };
}

it('P1: returns nothing of a shared, moved and revoked note to a first sync', async () => {
  const {author, guest, noteId, sharePath, shareNote} =
    await createAuthorAndGuest();
  await shareNote();
  const {id: spaceId} = await requestBody(author, 'POST', '/spaces', {
    name: 'Team',
  });
  const {id: folderId} = await createTestFolder(author, 'Plans', {spaceId});
  await requestBody(author, 'PATCH', `/notes/${noteId}`, {spaceId, folderId});
  expect(JSON.stringify(await pullPage(guest))).toContain(noteId);

  await requestBody(author, 'DELETE', sharePath);
  expect(JSON.stringify(await pullPage(guest))).not.toContain(noteId);
});

it('lets an invitee edit after a role change, and leave', async () => {
  const {author, guest, noteId, sharePath, shareNote} =
    await createAuthorAndGuest();
  await shareNote();
  expect((await postOps(guest, noteId, [createTextOp('a')])).status).toBe(403);
  expect(
    (await guest.request('PATCH', sharePath, {role: 'editor'})).status,
  ).toBe(403);
  await requestBody(author, 'PATCH', sharePath, {role: 'editor'});
  expect((await postOps(guest, noteId, [createTextOp('a')])).status).toBe(200);

  await requestBody(guest, 'DELETE', sharePath);
  expect((await guest.request('GET', `/notes/${noteId}`)).status).toBe(403);
  expect(
    (await author.request('PATCH', sharePath, {role: 'reader'})).status,
  ).toBe(404);
});

it('hides text that was deleted before the share', async () => {
  const {author, guest, noteId, shareNote} = await createAuthorAndGuest();
  await postOps(author, noteId, [createTextOp('salary 90k')]);
  await postOps(author, noteId, [createTextOp('redacted')], {
    clientId: 'other',
  });
  await shareNote();
  const paths = ['', '/history', '/history/0', '/history/1', '/history/2'].map(
    suffix => `/notes/${noteId}${suffix}`,
  );
  for (const path of ['/sync', ...paths]) {
    const {body} = await guest.request('GET', path);
    expect(JSON.stringify(body), path).not.toContain('salary');
  }
});

it('refuses the owner role, an invalid address, the sender’s address and a note in Trash', async () => {
  const {author, noteId, shareNote} = await createAuthorAndGuest();
  expect((await shareNote('owner')).status).toBe(400);
  expect((await shareNote('reader', 'a@b.test, c@d.test')).body.code).toBe(
    'invalid_email',
  );
  expect((await shareNote('reader', author.user.email)).status).toBe(400);
  await requestBody(author, 'DELETE', `/notes/${noteId}`);
  expect((await shareNote()).body.code).toBe('note_in_trash');
});
