import {createId} from '@inkleaf/model/ids';
import {describe, expect, it} from 'vitest';
import {
  createTestFolder,
  createTestGroup,
  createTestNote,
  createTextOp,
  getIds,
  postOps,
  pullPage,
  requestBody,
  runTransaction,
  setTestRole,
  shareTestNote,
} from '../notes/testing/fixtures';
import {revokeMembership} from '../spaces/memberships';
import {revokeShare} from '../spaces/noteShares';
import {deleteSpace, restoreSpace} from '../spaces/spaces';
import {createTestUser, useTestServer} from '../testing/testServer';
import {createEmptyCollections} from './collections';
import {encodeCursor} from './cursor';

const server = useTestServer();
const EMPTY_PAGE = {...createEmptyCollections(), removals: [], hasMore: false};

describe('GET /sync', () => {
  it('starts a new account with one empty personal space, and then sends nothing', async () => {
    const account = await createTestUser(server);
    const {user} = account;
    const page = await pullPage(account, '0');
    expect(page).toMatchObject({
      ...EMPTY_PAGE,
      user,
      profiles: [{id: user.id}],
      spaces: [
        {
          id: user.personalSpaceId,
          type: 'personal',
          ownerId: user.id,
          inboxAddress: user.inboxAddress,
        },
      ],
      memberships: [{userId: user.id, role: 'owner'}],
    });
    expect(await pullPage(account, page.version)).toMatchObject(EMPTY_PAGE);
  });

  it('has an acknowledged op and its to-dos at once, and does not repeat it after the snapshot', async () => {
    const {noteId, owner, reader} = await createTestGroup(server);
    const {version} = await pullPage(reader);
    const block = {
      id: 'task',
      type: 'todo',
      fields: {text: 'Book room', done: true},
    };
    await postOps(owner, noteId, [
      {type: 'setTitle', title: 'Offsite'},
      {type: 'insertBlock', afterBlockId: 'second', block},
    ]);

    const page = await pullPage(reader, version);
    expect(page.notes).toMatchObject([
      {title: 'Offsite', version: 2, bodyText: 'one\ntwo\nBook room'},
    ]);
    expect(page.todos).toMatchObject([
      {noteId, text: 'Book room', state: 'done'},
    ]);
    const compactPage = await requestBody(
      reader,
      'GET',
      `/sync?since=${version}&projections=false`,
    );
    expect(compactPage.notes[0]).not.toHaveProperty('body');
    await server.runJob('resumeSnapshots');
    expect(await pullPage(reader, page.version)).toMatchObject({
      notes: [],
      todos: [],
    });
  });

  it('sends a change whose transaction commits after a later one', async () => {
    const {spaceId, noteId, owner} = await createTestGroup(server);
    const {version} = await runTransaction(server, async transaction => {
      await transaction
        .updateTable('notes')
        .set({pinned: true})
        .where('id', '=', noteId)
        .execute();
      await createTestNote(owner, {spaceId});
      return pullPage(owner);
    });
    expect((await pullPage(owner, version)).notes).toMatchObject([
      {id: noteId, pinned: true},
    ]);
  });

  it('sends a whole space to a new member, and removes it from a former one', async () => {
    const {spaceId, noteId, owner} = await createTestGroup(server);
    const folder = await createTestFolder(owner, 'Specs', {spaceId});
    const member = await createTestUser(server);
    const {version} = await pullPage(member);
    const membership = await setTestRole(server, spaceId, member, 'reader');

    const page = await pullPage(member, version);
    expect(page).toMatchObject({
      spaces: [{id: spaceId}],
      folders: [folder],
      notes: [{id: noteId}],
    });
    expect([page.memberships.length, page.profiles.length]).toEqual([4, 4]);
    expect(await pullPage(owner, version)).toMatchObject({
      memberships: [membership],
      profiles: [{id: member.user.id}],
      notes: [],
    });

    await runTransaction(server, transaction =>
      revokeMembership(transaction, membership),
    );
    await postOps(owner, noteId, [createTextOp('secret')]);
    expect(await pullPage(member, page.version)).toMatchObject({
      ...EMPTY_PAGE,
      removals: [{collection: 'spaces', id: spaceId}],
    });
    expect((await pullPage(owner, page.version)).removals).toEqual([
      {collection: 'memberships', id: membership.id},
    ]);

    await requestBody(owner, 'DELETE', `/folders/${folder.id}`);
    await setTestRole(server, spaceId, member, 'reader');
    expect(
      getIds((await pullPage(member, page.version)).removals).sort(),
    ).toEqual([folder.id, membership.id].sort());
  });

  it('sends an invitee the note and only their own share', async () => {
    const {spaceId, noteId, owner} = await createTestGroup(server);
    await createTestNote(owner, {spaceId});
    await shareTestNote(server, noteId, await createTestUser(server));
    const invitee = await createTestUser(server);
    const {version} = await pullPage(invitee);
    const share = await shareTestNote(server, noteId, invitee);

    const page = await pullPage(invitee, version);
    expect(page).toMatchObject({
      spaces: [],
      memberships: [],
      notes: [{id: noteId}],
      noteShares: [share],
    });
    expect(getIds(page.profiles)).toContain(owner.user.id);
    expect(await pullPage(owner, version)).toMatchObject({
      notes: [],
      noteShares: [share],
      profiles: [{id: invitee.user.id}],
    });

    await runTransaction(server, transaction =>
      revokeShare(transaction, share),
    );
    expect((await pullPage(invitee, page.version)).removals).toEqual([
      {collection: 'notes', id: noteId},
    ]);
    expect((await pullPage(owner, page.version)).removals).toEqual([
      {collection: 'noteShares', id: share.id},
    ]);
  });

  it('P1: returns nothing of a note that was shared, moved and revoked', async () => {
    const {noteId, owner} = await createTestGroup(server);
    const invitee = await createTestUser(server);
    const share = await shareTestNote(server, noteId, invitee);
    await requestBody(owner, 'PATCH', `/notes/${noteId}`, {
      spaceId: owner.user.personalSpaceId,
    });
    await runTransaction(server, transaction =>
      revokeShare(transaction, share),
    );
    expect(JSON.stringify(await pullPage(invitee))).not.toContain(noteId);
  });

  it('brings the rows of a moved note along, and removes it only where no access remains', async () => {
    const source = await createTestGroup(server);
    const destination = await createTestGroup(server);
    await setTestRole(server, destination.spaceId, source.owner, 'editor');
    const share = await shareTestNote(server, source.noteId, source.reader);
    const {version} = await pullPage(source.owner);
    await requestBody(source.owner, 'PATCH', `/notes/${source.noteId}`, {
      spaceId: destination.spaceId,
    });

    for (const user of [source.owner, source.reader, destination.reader]) {
      expect(await pullPage(user, version)).toMatchObject({
        notes: [{spaceId: destination.spaceId}],
        noteShares: [share],
        removals: [],
      });
    }
    expect(await pullPage(source.editor, version)).toMatchObject({
      notes: [],
      removals: [{collection: 'notes', id: source.noteId}],
    });
  });

  it('withdraws a deleted group from members and invitees until it is restored', async () => {
    const {spaceId, noteId, reader} = await createTestGroup(server);
    const invitee = await createTestUser(server);
    await shareTestNote(server, noteId, invitee);
    const {version} = await pullPage(reader);
    await runTransaction(server, transaction =>
      deleteSpace(server.context, transaction, spaceId),
    );
    const page = await pullPage(reader, version);
    expect(getIds(page.removals)).toEqual([spaceId]);
    expect(getIds((await pullPage(invitee, version)).removals)).toEqual([
      noteId,
    ]);

    await runTransaction(server, transaction =>
      restoreSpace(transaction, spaceId),
    );
    for (const user of [reader, invitee]) {
      expect(getIds((await pullPage(user, page.version)).notes)).toEqual([
        noteId,
      ]);
    }
  });

  it('refuses a malformed cursor, and restarts for one of another epoch', async () => {
    const user = await createTestUser(server);
    const {epoch} = await pullPage(user);
    for (const since of ['garbage', encodeCursor({epoch, since: '9:3:'})]) {
      expect((await user.request('GET', `/sync?since=${since}`)).status).toBe(
        400,
      );
    }
    const page = await pullPage(
      user,
      encodeCursor({epoch: createId(), since: '99999999999:99999999999:'}),
    );
    expect(page.spaces).toHaveLength(1);
  });
});

it('lists the components of a note with its other projections', async () => {
  const user = await createTestUser(server);
  const url = 'https://example.test/film.mp4';
  const {id: noteId} = await createTestNote(user, {
    blocks: [{id: 'film', type: 'video_link', fields: {url}}],
  });
  expect((await pullPage(user)).components).toEqual([
    {id: 'film', noteId, type: 'video_link', data: {url}, url},
  ]);
});
