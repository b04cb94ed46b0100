import {expect, it} from 'vitest';
import {createTestUser, useTestServer} from '../../testing/testServer';
import {OpWriter} from '../commit/OpWriter';
import {loadNotes} from '../loadNotes';
import {createTestNote, createTextOp, requestBody} from '../testing/fixtures';
import {appendMergedOps, loadMergedNotes} from './mergedOps';

const server = useTestServer();

/** Commits through writers without a scheduler, and collects what `writer` merges. */
async function createEditedNote() {
  const owner = await createTestUser(server);
  const {id: noteId} = await createTestNote(owner);
  const writer = new OpWriter(server.context);
  const merged = new Map();
  writer.on('committed', ops =>
    merged.set(noteId, appendMergedOps(merged.get(noteId), ops)),
  );
  const commitText = (text, opWriter = writer) =>
    opWriter.commitOps({
      noteId,
      userId: owner.user.id,
      clientId: text,
      ops: [{id: text, baseVersion: 0, op: createTextOp(text)}],
    });
  await commitText('red');
  const loadMerged = () => loadMergedNotes(server.context.db, merged);
  return {owner, noteId, commitText, loadMerged};
}

it('equals loadNotes, also when a snapshot already includes some of the ops', async () => {
  const {noteId, commitText, loadMerged} = await createEditedNote();
  for (const text of ['green', 'blue']) {
    await commitText(text);
    const expectedNotes = await loadNotes(server.context.db, [noteId]);
    expect(expectedNotes[0].conflictCopies).toHaveLength(1);
    expect(await loadMerged()).toEqual(expectedNotes);
    await server.runJob('resumeSnapshots');
  }
});

it("omits a note when another process's ops have no snapshot yet", async () => {
  const {commitText, loadMerged} = await createEditedNote();
  await commitText('green', new OpWriter(server.context));
  await commitText('blue');
  expect(await loadMerged()).toEqual([]);
});

it('omits a note that changed other than by ops, and leaves no ops after a purge', async () => {
  const {owner, noteId, loadMerged} = await createEditedNote();
  await requestBody(owner, 'DELETE', `/notes/${noteId}`);
  expect(await loadMerged()).toEqual([]);

  await requestBody(owner, 'DELETE', `/trash/${noteId}`);
  expect(
    await server.context.db
      .selectFrom('noteOps')
      .selectAll()
      .where('noteId', '=', noteId)
      .execute(),
  ).toEqual([]);
});
