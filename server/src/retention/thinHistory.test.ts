import {expect, it} from 'vitest';
import {
  createTestGroup,
  createTextOp,
  postOps,
  requestBody,
} from '../notes/testing/fixtures';
import {createSession} from '../auth/sessions';
import {useTestServer} from '../testing/testServer';

const server = useTestServer();

function setTime(timestamp) {
  server.clock.advanceBy(Date.parse(timestamp) - server.clock.now().getTime());
}

it('keeps the last version of each old day, then of each old month, and every conflict copy', async () => {
  setTime('2020-01-01T08:00Z');
  const {noteId, owner, editor} = await createTestGroup(server);
  for (const [timestamp, user] of [
    ['2020-01-01T09:00Z', editor],
    ['2020-01-01T10:00Z', owner],
    ['2020-01-02T09:00Z', owner],
    ['2020-02-20T09:00Z', owner],
    ['2020-02-20T10:00Z', owner],
    ['2020-02-20T11:00Z', owner],
  ]) {
    setTime(timestamp);
    await postOps(user, noteId, [createTextOp(timestamp)]);
  }
  await requestBody(owner, 'GET', `/notes/${noteId}/history`);

  async function readHistory(suffix = '') {
    const {context} = server;
    const token = await createSession(
      context,
      context.db,
      owner.user.id,
      'Test device',
    );
    return (
      await server.request('GET', `/notes/${noteId}/history${suffix}`, {token})
    ).body;
  }
  async function expectVersionsAt(timestamp, expectedVersions) {
    setTime(timestamp);
    await server.runJob('thinHistory');
    expect(await readHistory()).toMatchObject({
      versions: expectedVersions.map(version => ({version})),
      conflictCopies: [{copies: [{text: '2020-01-01T09:00Z'}]}],
    });
  }

  await expectVersionsAt('2020-03-01T00:00Z', [6, 5, 4, 3, 2, 0]);
  expect((await readHistory('/2')).blocks[0].fields.text).toBe(
    '2020-01-01T10:00Z',
  );
  await expectVersionsAt('2021-06-01T00:00Z', [6, 5, 3, 0]);
  expect((await readHistory()).versions[2].authorIds).toHaveLength(2);
});
