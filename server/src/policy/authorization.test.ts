import {createId} from '@inkleaf/model/ids';
import {beforeAll, describe, expect, it} from 'vitest';
import {
  createTestFolder,
  createTestGroup,
  createTestNote,
  createTextOp,
  requestBody,
  runTransaction,
  setTestRole,
  shareTestNote,
} from '../notes/testing/fixtures';
import {revokeMembership} from '../spaces/memberships';
import {deleteSpace} from '../spaces/spaces';
import {
  createTestUser,
  useTestServer,
  type TestUser,
} from '../testing/testServer';
import {isNoteReadable, listNoteReaderIds} from './grants';

const server = useTestServer();
const users: Record<string, TestUser> = {};
let spaceId: string;

beforeAll(async () => {
  const {spaceId: groupId, noteId, ...members} = await createTestGroup(server);
  spaceId = groupId;
  for (const name of [
    'outsider',
    'removed',
    'invitedReader',
    'invitedEditor',
  ]) {
    users[name] = await createTestUser(server);
  }
  Object.assign(users, members);
  const membership = await setTestRole(server, spaceId, users.removed, 'owner');
  await runTransaction(server, transaction =>
    revokeMembership(transaction, membership),
  );
});

const OWNERS = ['owner'];
const EDITORS = ['editor', ...OWNERS];
const WRITERS = ['invitedEditor', ...EDITORS];
const READERS = ['invitedReader', 'reader', ...WRITERS];

async function createSharedNote() {
  const {id} = await createTestNote(users.editor, {spaceId});
  await shareTestNote(server, id, users.invitedReader, 'reader');
  await shareTestNote(server, id, users.invitedEditor, 'editor');
  return id;
}

describe('the policy', () => {
  it.each<[string, string, string[], ((user: TestUser) => object)?]>([
    ['GET', '/notes/:note', READERS],
    ['GET', '/notes/:note/history', READERS],
    ['GET', '/notes/:note/history/0', READERS],
    [
      'POST',
      '/notes/:note/ops',
      WRITERS,
      () => ({
        clientId: 'A',
        ops: [{id: createId(), baseVersion: 0, op: createTextOp('text')}],
      }),
    ],
    ['POST', '/notes', EDITORS, () => ({spaceId})],
    ['PATCH', '/notes/:note', EDITORS, () => ({folderId: null})],
    [
      'PATCH',
      '/notes/:note',
      OWNERS,
      ({user}) => ({spaceId: user.personalSpaceId}),
    ],
    [
      'PATCH',
      '/notes/:note',
      [],
      () => ({spaceId: users.outsider.user.personalSpaceId}),
    ],
    ['DELETE', '/notes/:note', EDITORS],
    ['POST', '/notes/:note/restore', EDITORS],
    ['DELETE', '/trash/:note', OWNERS],
    ['DELETE', '/spaces/:space/trash', OWNERS],
    ['POST', '/folders', EDITORS, () => ({spaceId, name: createId()})],
    ['PATCH', '/folders/:folder', OWNERS, () => ({name: createId()})],
    ['DELETE', '/folders/:folder', OWNERS],
  ])(
    'allows %s %s to %j only',
    async (
      method,
      pathTemplate,
      allowedNames,
      createBody = () => undefined as any,
    ) => {
      const noteId = await createSharedNote();
      await requestBody(users.owner, 'DELETE', `/notes/${noteId}`);
      const folder = await createTestFolder(users.owner, createId(), {spaceId});
      const path = pathTemplate
        .replace(':note', noteId)
        .replace(':folder', folder.id)
        .replace(':space', spaceId);

      expect((await server.request(method, path)).status).toBe(401);
      const refusedNames = Object.keys(users).filter(
        name => !allowedNames.includes(name),
      );
      for (const name of [...refusedNames, ...allowedNames]) {
        const {status} = await users[name].request(
          method,
          path,
          createBody(users[name]),
        );
        expect(status, name).toBe(allowedNames.includes(name) ? 200 : 403);
      }
    },
  );

  it('names the same readers in SQL, and none once the group is deleted', async () => {
    const {db} = server.context;
    const id = await createSharedNote();
    async function expectReaders(expectedNames: string[]) {
      for (const [name, {user}] of Object.entries(users)) {
        const rows = await db
          .selectFrom('notes')
          .select('id')
          .where('id', '=', id)
          .where(isNoteReadable(db, user.id))
          .execute();
        expect(rows.length > 0, name).toBe(expectedNames.includes(name));
      }
      expect((await listNoteReaderIds(db, {id, spaceId})).sort()).toEqual(
        expectedNames.map(name => users[name].user.id).sort(),
      );
    }
    await expectReaders(READERS);
    await runTransaction(server, transaction =>
      deleteSpace(server.context, transaction, spaceId),
    );
    await expectReaders([]);
  });
});
