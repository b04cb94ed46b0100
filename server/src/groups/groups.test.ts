import {createId} from '@inkleaf/model/ids';
import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../core/clock';
import {
  createTestGroup,
  createTextOp,
  getIds,
  postOps,
  pullPage,
  requestBody,
} from '../notes/testing/fixtures';
import {joinLive, openSocket} from '../sockets/testing/TestSocket';
import {createTestUser, useTestServer} from '../testing/testServer';

const server = useTestServer();

function getMemberPath(spaceId, {user}) {
  return `/spaces/${spaceId}/members/${user.id}`;
}

describe('groups', () => {
  it('creates a group with its creator as owner, once per id', async () => {
    const owner = await createTestUser(server);
    const request = {id: createId(), name: '  Product   team '};
    const [group, repeatedGroup] = await Promise.all([
      requestBody(owner, 'POST', '/spaces', request),
      requestBody(owner, 'POST', '/spaces', request),
    ]);
    expect(group).toMatchObject({
      type: 'group',
      name: 'Product team',
      theme: 'purple',
      ownerId: owner.user.id,
    });
    expect(repeatedGroup).toEqual(group);
    expect((await pullPage(owner)).spaces).toContainEqual(group);

    const nonMember = await createTestUser(server);
    expect((await nonMember.request('POST', '/spaces', request)).status).toBe(
      403,
    );
  });

  it.each([
    ['', 400],
    [' \n', 400],
    ['a'.repeat(101), 400],
    ['😀'.repeat(100), 200],
  ])('validates the name (case %#)', async (name, expectedStatus) => {
    const owner = await createTestUser(server);
    expect((await owner.request('POST', '/spaces', {name})).status).toBe(
      expectedStatus,
    );
  });

  it('syncs a new name and theme to the members', async () => {
    const {spaceId, owner, reader} = await createTestGroup(server);
    const {version} = await pullPage(reader);
    await requestBody(owner, 'PATCH', `/spaces/${spaceId}`, {name: '设计组'});
    await requestBody(owner, 'PATCH', `/spaces/${spaceId}`, {theme: 'brown'});
    expect((await pullPage(reader, version)).spaces).toMatchObject([
      {name: '设计组', theme: 'brown'},
    ]);
  });

  it('refuses group operations on a personal space', async () => {
    const {owner, editor} = await createTestGroup(server);
    const path = `/spaces/${owner.user.personalSpaceId}`;
    const responses = [
      await owner.request('PATCH', path, {name: 'Mine'}),
      await owner.request('DELETE', path),
      await owner.request('POST', `${path}/members`, {
        email: editor.user.email,
        role: 'editor',
      }),
      await owner.request('DELETE', `${path}/members/${owner.user.id}`),
    ];
    expect(responses.map(({status}) => status)).toEqual([403, 403, 403, 403]);
  });

  it('removes a deleted group from devices, and recovers it within 30 days only', async () => {
    const {spaceId, noteId, owner, editor} = await createTestGroup(server);
    const listDeletedIds = async user =>
      getIds((await requestBody(user, 'GET', '/spaces/deleted')).groups);
    const {version} = await pullPage(editor);
    const socket = await joinLive(server, editor, noteId);

    await requestBody(owner, 'DELETE', `/spaces/${spaceId}`);
    expect(await socket.closeCode).toBe(4403);
    const page = await pullPage(editor, version);
    expect(page.removals).toContainEqual({collection: 'spaces', id: spaceId});
    expect(await listDeletedIds(owner)).toEqual([spaceId]);
    expect(await listDeletedIds(editor)).toEqual([]);

    server.clock.advanceBy(29 * DAY_MS);
    await requestBody(owner, 'POST', `/spaces/${spaceId}/restore`);
    expect(getIds((await pullPage(editor, page.version)).notes)).toEqual([
      noteId,
    ]);

    await requestBody(owner, 'DELETE', `/spaces/${spaceId}`);
    server.clock.advanceBy(30 * DAY_MS);
    expect(await listDeletedIds(owner)).toEqual([]);
    expect(
      (await owner.request('POST', `/spaces/${spaceId}/restore`)).status,
    ).toBe(403);
  });
});

describe('members', () => {
  it('keeps the last owner from leaving or taking another role', async () => {
    const {spaceId, owner, editor} = await createTestGroup(server);
    const ownerPath = getMemberPath(spaceId, owner);
    expect((await owner.request('DELETE', ownerPath)).body.code).toBe(
      'last_owner',
    );
    expect(
      (await owner.request('PATCH', ownerPath, {role: 'editor'})).body.code,
    ).toBe('last_owner');

    await requestBody(owner, 'PATCH', getMemberPath(spaceId, editor), {
      role: 'owner',
    });
    await requestBody(owner, 'DELETE', ownerPath);
    expect((await pullPage(editor)).spaces).toContainEqual(
      expect.objectContaining({id: spaceId, ownerId: editor.user.id}),
    );
  });

  it('keeps one owner when two owners remove each other concurrently', async () => {
    const {spaceId, owner, editor} = await createTestGroup(server);
    await requestBody(owner, 'PATCH', getMemberPath(spaceId, editor), {
      role: 'owner',
    });
    const responses = await Promise.all([
      owner.request('DELETE', getMemberPath(spaceId, editor)),
      editor.request('DELETE', getMemberPath(spaceId, owner)),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 403]);
  });

  it('does not add a user through a role change', async () => {
    const {spaceId, owner} = await createTestGroup(server);
    const path = getMemberPath(spaceId, await createTestUser(server));
    expect((await owner.request('PATCH', path, {role: 'editor'})).status).toBe(
      404,
    );
  });

  it('applies a role change to an open socket', async () => {
    const {spaceId, noteId, owner, editor} = await createTestGroup(server);
    const socket = await joinLive(server, editor, noteId);
    await requestBody(owner, 'PATCH', getMemberPath(spaceId, editor), {
      role: 'reader',
    });
    expect(await socket.submitOp(createTextOp('refused'))).toMatchObject({
      status: 403,
    });
    expect(await socket.takeMessage('access')).toMatchObject({canEdit: false});
  });

  it('P2: closes the live channel of a removed member before the next op', async () => {
    const {spaceId, noteId, owner, editor} = await createTestGroup(server);
    await requestBody(owner, 'POST', `/notes/${noteId}/shares`, {
      email: editor.user.email,
      role: 'editor',
    });
    const socket = await joinLive(server, editor, noteId);
    await requestBody(owner, 'DELETE', getMemberPath(spaceId, editor));
    await postOps(owner, noteId, [createTextOp('after removal')]);

    expect(await socket.closeCode).toBe(4403);
    expect(JSON.stringify(socket.messages)).not.toContain('after removal');
    const secondSocket = await openSocket(server, `/live/${noteId}`, editor);
    expect(await secondSocket.closeCode).toBe(4403);
  });
});
