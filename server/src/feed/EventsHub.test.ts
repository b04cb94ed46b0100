import {describe, expect, it} from 'vitest';
import {
  createTestGroup,
  createTestNote,
  createTextOp,
  postOps,
  pullPage,
  setTestRole,
  shareTestNote,
} from '../notes/testing/fixtures';
import {useServerPair} from '../notes/testing/serverPair';
import {openSocket} from '../sockets/testing/TestSocket';
import {createTestUser, type TestUser} from '../testing/testServer';

const [server, otherServer] = useServerPair();

/** Returns a function that pulls on each `changed` until a page has notes, and resolves to them. */
async function subscribeToNotes(user: TestUser) {
  const socket = await openSocket(otherServer, '/events', user);
  await socket.takeMessage('joined');
  let page = await pullPage(user);
  return async () => {
    do {
      await socket.takeMessage('changed');
      page = await pullPage(user, page.version);
    } while (page.notes.length === 0);
    return page.notes;
  };
}

describe('/events', () => {
  it('signals a new membership, and then the changes in that space', async () => {
    const {spaceId, noteId, owner} = await createTestGroup(server);
    const member = await createTestUser(server);
    const waitForNotes = await subscribeToNotes(member);

    await setTestRole(server, spaceId, member, 'reader');
    expect(await waitForNotes()).toMatchObject([{id: noteId}]);
    const {id} = await createTestNote(owner, {spaceId});
    expect(await waitForNotes()).toMatchObject([{id}]);
  });

  it('signals a new share, and then the edits to that note', async () => {
    const {noteId, owner} = await createTestGroup(server);
    const invitee = await createTestUser(server);
    const waitForNotes = await subscribeToNotes(invitee);

    await shareTestNote(server, noteId, invitee);
    expect(await waitForNotes()).toMatchObject([{version: 0}]);
    await postOps(owner, noteId, [createTextOp('edited')]);
    expect(await waitForNotes()).toMatchObject([{version: 1}]);
  });
});
