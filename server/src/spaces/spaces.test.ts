import {describe, expect, it} from 'vitest';
import {
  createTestGroup,
  createTestNote,
  pullPage,
  readNote,
  requestBody,
  runTransaction,
  setTestRole,
  shareTestNote,
} from '../notes/testing/fixtures';
import {
  createTestUser,
  useTestServer,
  type TestUser,
} from '../testing/testServer';
import {revokeMembership} from './memberships';

const server = useTestServer();

function runUserHook(
  name: 'credentialsRevoked' | 'userDeleting',
  {user}: TestUser,
) {
  return runTransaction(server, transaction =>
    server.context.hooks.runHandlers(transaction, name, {userId: user.id}),
  );
}

async function getOwnerId(user: TestUser, spaceId: string) {
  return (await pullPage(user)).spaces.find(({id}: any) => id === spaceId)
    .ownerId;
}

describe('a group', () => {
  it('keeps an owner when two owners step down at once', async () => {
    const {spaceId, owner, editor, reader} = await createTestGroup(server);
    await setTestRole(server, spaceId, editor, 'owner');
    const outcomes = await Promise.allSettled([
      runTransaction(server, transaction =>
        revokeMembership(transaction, {spaceId, userId: owner.user.id}),
      ),
      setTestRole(server, spaceId, editor, 'reader'),
    ]);
    expect(outcomes.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: {code: 'last_owner'}},
    ]);
    const expectedOwner = outcomes[0].status === 'rejected' ? owner : editor;
    expect(await getOwnerId(reader, spaceId)).toBe(expectedOwner.user.id);
  });
});

describe('revoked credentials', () => {
  it('end every grant to and from the account', async () => {
    const {
      spaceId,
      noteId,
      owner: account,
      editor,
    } = await createTestGroup(server);
    const outsider = await createTestUser(server);
    const [ownNote, foreignNote] = [
      await createTestNote(account),
      await createTestNote(outsider),
    ];
    await shareTestNote(server, ownNote.id, outsider);
    await shareTestNote(server, foreignNote.id, account);
    await server.context.db
      .updateTable('notes')
      .set({publicLink: 'link'})
      .where('id', '=', ownNote.id)
      .execute();
    await runUserHook('credentialsRevoked', account);

    const page = await pullPage(account);
    expect(page).toMatchObject({
      spaces: [{type: 'personal'}],
      notes: [{id: ownNote.id, publicLink: null}],
      noteShares: [],
    });
    expect(page.user.inboxAddress).not.toBe(account.user.inboxAddress);
    expect(await getOwnerId(editor, spaceId)).toBe(editor.user.id);
    expect((await readNote(editor, noteId)).id).toBe(noteId);
  });

  it('leave the account a group that has no other member, without its shares and links', async () => {
    const [account, outsider] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    const group = await requestBody(account, 'POST', '/spaces', {
      name: 'Thesis',
    });
    const {id} = await createTestNote(account, {spaceId: group.id});
    await shareTestNote(server, id, outsider);
    await requestBody(account, 'PUT', `/notes/${id}/public-link`);
    await runUserHook('credentialsRevoked', account);

    const {notes, noteShares, spaces} = await pullPage(account);
    expect(notes).toMatchObject([{id, publicLink: null}]);
    expect(noteShares).toEqual([]);
    expect(spaces.map(space => space.inboxAddress)).not.toContain(
      group.inboxAddress,
    );

    await runUserHook('userDeleting', account);
    expect((await outsider.request('GET', `/notes/${id}`)).status).toBe(404);
  });
});

describe('account deletion', () => {
  it('purges a group that its only owner had deleted', async () => {
    const {spaceId, noteId, owner, editor} = await createTestGroup(server);
    await requestBody(owner, 'DELETE', `/spaces/${spaceId}`);
    await runUserHook('userDeleting', owner);

    expect(
      (await editor.request('POST', `/spaces/${spaceId}/restore`)).status,
    ).toBe(403);
    expect((await editor.request('GET', `/notes/${noteId}`)).status).toBe(404);
  });

  it('is refused for a sole owner, and otherwise purges only the personal space', async () => {
    const {spaceId, noteId, owner, editor, reader} =
      await createTestGroup(server);
    const personalNote = await createTestNote(owner);
    await shareTestNote(server, personalNote.id, editor);
    const {version} = await pullPage(editor);
    await runUserHook('userDeleting', reader);
    await expect(runUserHook('userDeleting', owner)).rejects.toMatchObject({
      code: 'sole_owner',
    });

    await setTestRole(server, spaceId, editor, 'owner');
    await runUserHook('userDeleting', owner);
    expect((await pullPage(editor, version)).removals).toContainEqual({
      collection: 'notes',
      id: personalNote.id,
    });
    expect(
      (await editor.request('GET', `/notes/${personalNote.id}`)).status,
    ).toBe(404);
    expect((await readNote(editor, noteId)).id).toBe(noteId);
  });
});
