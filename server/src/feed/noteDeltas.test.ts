import {expect, it} from 'vitest';
import {
  createTestGroup,
  createTextOp,
  postOps,
  pullPage,
  requestBody,
  shareTestNote,
} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';

/** The notes whose state the last pull loaded. */
let loadedNotes;
const server = useTestServer({
  extendServer({context}) {
    context.hooks.addHandler(
      'feedPageLoading',
      async (_transaction, {collections}) => {
        loadedNotes = collections.notes;
      },
    );
  },
});

function pullWithKnown(user, since, known) {
  return requestBody(user, 'GET', `/sync?since=${since}&known=${known}`);
}

it('sends a known note as the ops after its version, without loading its state', async () => {
  const {noteId, owner, reader} = await createTestGroup(server);
  const {version: since} = await pullPage(reader);
  await postOps(owner, noteId, [createTextOp('one'), createTextOp('two')]);

  const page = await pullWithKnown(reader, since, `${noteId}:1`);
  expect(loadedNotes).toEqual([]);
  expect(page.notes).toEqual([]);
  expect(page.noteDeltas).toMatchObject([
    {id: noteId, version: 2, ops: [{op: createTextOp('two')}]},
  ]);
  expect(page.noteDeltas[0]).not.toHaveProperty('state');
});

it('sends the whole note for a version from before the share, in the future or of another epoch', async () => {
  const {noteId, owner} = await createTestGroup(server);
  const invitee = await createTestUser(server);
  const {version: cursor} = await pullPage(invitee);
  await postOps(owner, noteId, [createTextOp('secret'), createTextOp('two')]);
  await shareTestNote(server, noteId, invitee);

  for (const [since, knownVersion] of [
    [cursor, 0],
    [cursor, 3],
    ['', 2],
  ]) {
    const page = await pullWithKnown(
      invitee,
      since,
      `${noteId}:${knownVersion}`,
    );
    expect(page.notes).toMatchObject([{id: noteId, state: {version: 2}}]);
    expect(JSON.stringify(page)).not.toContain('secret');
  }
});
