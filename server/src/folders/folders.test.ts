import {createId} from '@inkleaf/model/ids';
import {range} from 'es-toolkit';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  createTestFolder,
  createTestNote,
  getIds,
  pullPage,
  requestBody,
} from '../notes/testing/fixtures';
import {
  createTestUser,
  useTestServer,
  type TestUser,
} from '../testing/testServer';

const server = useTestServer();
let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(server);
});

async function createChain(name: string, length: number) {
  const folders: any[] = [];
  while (folders.length < length) {
    folders.push(
      await createTestFolder(user, name, {
        parentId: folders.at(-1)?.id ?? null,
      }),
    );
  }
  return folders;
}

async function getCreationErrorCode(request: object) {
  return (
    await user.request('POST', '/folders', {
      spaceId: user.user.personalSpaceId,
      name: 'New',
      ...request,
    })
  ).body.code;
}

describe('folders', () => {
  it('are at most 10 levels deep, including a moved subtree', async () => {
    const chain = await createChain('Chain', 10);
    const [subtreeRoot, , leaf] = await createChain('Subtree', 3);
    expect(await getCreationErrorCode({parentId: chain[9].id})).toBe(
      'folder_too_deep',
    );
    const path = `/folders/${subtreeRoot.id}`;
    expect(
      (await user.request('PATCH', path, {parentId: chain[7].id})).body.code,
    ).toBe('folder_too_deep');

    const {version} = await pullPage(user);
    expect(
      (await requestBody(user, 'PATCH', path, {parentId: chain[6].id})).depth,
    ).toBe(8);
    expect((await pullPage(user, version)).folders).toContainEqual({
      ...leaf,
      depth: 10,
    });
  });

  it('refuse an empty, long or taken name, and accept a repeated id', async () => {
    const folder = await createTestFolder(user, ' Café ');
    expect(await getCreationErrorCode({name: 'CAFE\u0301'})).toBe(
      'folder_name_taken',
    );
    expect(await getCreationErrorCode({name: ' \0'})).toBe(
      'folder_name_invalid',
    );
    expect(await getCreationErrorCode({name: 'x'.repeat(101)})).toBe(
      'folder_name_invalid',
    );
    expect(await createTestFolder(user, 'Café', {id: folder.id})).toEqual({
      ...folder,
      name: 'Café',
    });
  });

  it('get distinct names when devices create the same name at once', async () => {
    const folders = await Promise.all(
      range(3).map(() =>
        createTestFolder(user, 'Ideas', {onNameConflict: 'rename'}),
      ),
    );
    expect(folders.map(({name}) => name).sort()).toEqual([
      'Ideas',
      'Ideas (2)',
      'Ideas (3)',
    ]);
  });

  it('form no cycle when two are moved into each other at once', async () => {
    const [first, second] = [
      await createTestFolder(user, 'A'),
      await createTestFolder(user, 'B'),
    ];
    const responses = await Promise.all([
      user.request('PATCH', `/folders/${first.id}`, {parentId: second.id}),
      user.request('PATCH', `/folders/${second.id}`, {parentId: first.id}),
    ]);
    expect(responses.map(({body}) => body.code).sort()).toEqual([
      'folder_cycle',
      undefined,
    ]);
  });

  it('go to the root when created offline in a parent that has been deleted', async () => {
    const folder = await createTestFolder(user, 'Orphan', {
      parentId: createId(),
      onNameConflict: 'rename',
    });
    expect(folder).toMatchObject({parentId: null, depth: 1});
  });

  it('cannot use a folder of another space as parent or id', async () => {
    const {id} = await createTestFolder(
      await createTestUser(server),
      'Private',
    );
    expect(await getCreationErrorCode({parentId: id})).toBe('not_found');
    expect(await getCreationErrorCode({id})).toBe('id_taken');
  });

  it('move the notes of their subtree to Trash when deleted', async () => {
    const chain = await createChain('Chain', 3);
    const note = await createTestNote(user, {folderId: chain[2].id});
    await createTestNote(user, {folderId: chain[0].id});
    const {version} = await pullPage(user);
    await requestBody(user, 'DELETE', `/folders/${chain[1].id}`);
    await requestBody(user, 'DELETE', `/folders/${chain[1].id}`);

    const page = await pullPage(user, version);
    expect(getIds(page.removals).sort()).toEqual(getIds(chain.slice(1)).sort());
    expect(page.notes).toMatchObject([
      {id: note.id, folderId: null, deletedAt: expect.any(String)},
    ]);
  });
});
