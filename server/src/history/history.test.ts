import {range} from 'es-toolkit';
import {describe, expect, it, vi} from 'vitest';
import {HOUR_MS} from '../core/clock';
import {submitOps} from '../notes/submitOps';
import {
  createTestGroup,
  createTestNote,
  createTextOp,
  postOps,
  pullPage,
  readNote,
  requestBody,
  runTransaction,
  shareTestNote,
} from '../notes/testing/fixtures';
import {joinLive} from '../sockets/testing/TestSocket';
import {useTestServer, type TestUser} from '../testing/testServer';

const server = useTestServer();

function getHistory(user: TestUser, noteId: string, suffix = '') {
  return requestBody(user, 'GET', `/notes/${noteId}/history${suffix}`);
}

function getVersionNumbers({versions}: any) {
  return versions.map(({version}: any) => version);
}

describe('versions', () => {
  it('keep the content before a startVersion op', async () => {
    const {noteId, owner} = await createTestGroup(server);
    await postOps(owner, noteId, [
      createTextOp('draft'),
      {type: 'startVersion'},
      createTextOp('one'),
    ]);
    expect(getVersionNumbers(await getHistory(owner, noteId))).toEqual([
      3, 1, 0,
    ]);
    const {blocks} = await getHistory(owner, noteId, '/1');
    expect(blocks[0].fields.text).toBe('draft');
  });

  it('start at a new author, a pause or a server-side edit', async () => {
    const {noteId, owner, editor, reader} = await createTestGroup(server);
    await postOps(owner, noteId, [createTextOp('a'), createTextOp('ab')]);
    await postOps(editor, noteId, [createTextOp('x', 'second')]);
    await server.runJob('resumeSnapshots');
    await postOps(owner, noteId, [createTextOp('abc')]);
    server.clock.advanceBy(HOUR_MS);
    await postOps(owner, noteId, [createTextOp('later')]);
    await runTransaction(server, transaction =>
      submitOps(
        server.context,
        transaction,
        {noteId, userId: owner.user.id},
        () => [createTextOp('ab'), createTextOp('two', 'second')],
      ),
    );

    const {versions, authors} = await getHistory(reader, noteId);
    expect(getVersionNumbers({versions})).toEqual([7, 5, 4, 2, 0]);
    expect(versions[2].authorIds).toEqual([editor.user.id, owner.user.id]);
    expect(authors.map(({displayName}: any) => displayName).sort()).toEqual([
      'Edgar',
      'Olivia',
    ]);
    const contents = await Promise.all(
      versions.map(({version}: any) =>
        getHistory(reader, noteId, `/${version}`),
      ),
    );
    expect(contents.map(({blocks}) => blocks[0].fields.text)).toEqual([
      'ab',
      'later',
      'abc',
      'ab',
      'one',
    ]);
  });

  it('are paged, and keep the content before each bulk deletion', async () => {
    const {noteId, owner} = await createTestGroup(server);
    const bulkDeletion = {
      type: 'group',
      ops: ['a', 'b', 'c'].map(blockId => ({type: 'deleteBlock', blockId})),
    };
    await postOps(owner, noteId, Array(120).fill(bulkDeletion));
    const firstPage = await getHistory(owner, noteId);
    const lastPage = await getHistory(
      owner,
      noteId,
      `?before=${firstPage.nextBefore}`,
    );
    expect([firstPage, lastPage].flatMap(getVersionNumbers)).toEqual(
      range(121).reverse(),
    );
    expect(lastPage.nextBefore).toBeNull();
  });
});

describe('conflict copies', () => {
  it('S1: hold the earlier text, and a burst on one block is one entry and one event', async () => {
    const {noteId, owner, editor} = await createTestGroup(server);
    const handleConflict = vi.fn();
    server.context.hooks.addHandler(
      'conflictCopySaved',
      async (_transaction, {note, ...payload}) => handleConflict(payload),
    );
    await postOps(owner, noteId, [createTextOp('red')]);
    expect(
      (await postOps(editor, noteId, [createTextOp('blue')])).body
        .conflictCount,
    ).toBe(1);
    const users = {authorId: owner.user.id, displacedBy: editor.user.id};
    expect((await readNote(owner, noteId)).bodyText).toBe('blue\ntwo');
    const [entry] = (await getHistory(owner, noteId)).conflictCopies;
    expect(entry).toMatchObject({
      blockId: 'first',
      copies: [{text: 'red', ...users}],
    });

    await postOps(owner, noteId, [createTextOp('red wine')]);
    await postOps(editor, noteId, [createTextOp('blue sky')]);
    expect((await getHistory(owner, noteId)).conflictCopies).toMatchObject([
      {
        id: entry.id,
        copies: [
          {text: 'red wine', ...users},
          {text: 'blue', authorId: editor.user.id},
        ],
      },
    ]);
    expect(handleConflict.mock.calls).toEqual([[{blockId: 'first', ...users}]]);
  });
});

describe('the history floor', () => {
  /** Puts `secret` into the log, a version and a conflict copy, and deletes it from the note. */
  async function writeAndDeleteSecret(user: TestUser, noteId: string) {
    await postOps(user, noteId, [createTextOp('secret')], {clientId: 'laptop'});
    server.clock.advanceBy(HOUR_MS);
    await postOps(user, noteId, [{type: 'deleteBlock', blockId: 'first'}], {
      clientId: 'phone',
    });
  }

  async function readAllSources(user: TestUser, noteId: string) {
    return JSON.stringify([
      await pullPage(user),
      await getHistory(user, noteId),
      (await user.request('GET', `/notes/${noteId}/history/1`)).body,
      (await joinLive(server, user, noteId, {knownVersion: 0})).messages,
      (
        await postOps(user, noteId, [createTextOp('edit', 'second')], {
          knownVersion: 0,
        })
      ).body,
    ]);
  }

  it.each(['shared', 'moved', 'moved out and back'])(
    'hides text that was deleted before the note was %s',
    async action => {
      const {
        spaceId,
        noteId: groupNoteId,
        owner,
        editor,
      } = await createTestGroup(server);
      const {id} = await (action === 'moved out and back'
        ? requestBody(owner, 'PATCH', `/notes/${groupNoteId}`, {
            spaceId: owner.user.personalSpaceId,
          })
        : createTestNote(owner));
      await writeAndDeleteSecret(owner, id);
      await (action === 'shared'
        ? shareTestNote(server, id, editor, 'editor')
        : requestBody(owner, 'PATCH', `/notes/${id}`, {spaceId}));

      expect(await readAllSources(editor, id)).not.toContain('secret');
      expect(
        (await readAllSources(owner, id)).match(/"text":"secret"/g),
      ).toHaveLength(4);
    },
  );
});
