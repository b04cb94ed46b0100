import {createId} from '@inkleaf/model/ids';
import {MAX_COMMENT_LENGTH} from '@inkleaf/model/limits';
import {expect, it} from 'vitest';
import {lockNote} from '../notes/lockNotes';
import {
  createTestGroup,
  createTestNote,
  postOps,
  pullPage,
  requestBody,
  runTransaction,
  waitUntil,
} from '../notes/testing/fixtures';
import {postComment} from '../notifications/testing/fixtures';
import {dumpDatabase} from '../testing/dumpDatabase';
import {createTestUser, useTestServer} from '../testing/testServer';

const server = useTestServer();

it("delivers a reader's comment once, and keeps it when its block is deleted", async () => {
  const {noteId, owner, reader} = await createTestGroup(server);
  const {version} = await pullPage(owner);
  const request = {id: createId(), mentions: [], blockId: 'first'};
  const comment = await postComment(reader, noteId, 'Why?', request);
  expect(comment).toMatchObject({
    ...request,
    authorId: reader.user.id,
    text: 'Why?',
    resolved: false,
  });
  expect(await postComment(reader, noteId, 'Why?', request)).toEqual(comment);
  await postOps(owner, noteId, [{type: 'deleteBlock', blockId: 'first'}]);
  expect((await pullPage(owner, version)).comments).toEqual([comment]);
});

it('adds typed names to mentions and drops users without access', async () => {
  const {noteId, owner, editor, reader} = await createTestGroup(server);
  const nonMember = await createTestUser(server, {displayName: 'Otto'});
  const {mentions} = await postComment(owner, noteId, '@rita and @Otto', {
    mentions: [nonMember.user.id, editor.user.id],
  });
  expect(mentions).toEqual([editor.user.id, reader.user.id]);
});

it('keeps threads one level deep, and resolves and reopens them', async () => {
  const {noteId, owner, reader} = await createTestGroup(server);
  const root = await postComment(owner, noteId, 'a', {blockId: 'first'});
  const reply = await postComment(reader, noteId, 'b', {parentId: root.id});
  expect(
    await postComment(owner, noteId, 'c', {parentId: reply.id}),
  ).toMatchObject({parentId: root.id, blockId: 'first'});
  for (const resolved of [true, false]) {
    expect(
      await requestBody(reader, 'PUT', `/comments/${reply.id}/resolved`, {
        resolved,
      }),
    ).toMatchObject({id: root.id, resolved});
  }
});

it('reveals nothing of a comment in another note through id or parentId', async () => {
  const {noteId, owner} = await createTestGroup(server);
  const {id} = await postComment(owner, noteId, 'private', {blockId: 'first'});
  const nonMember = await createTestUser(server);
  const note = await createTestNote(nonMember);
  const response = await nonMember.request(
    'POST',
    `/notes/${note.id}/comments`,
    {id, text: 'x'},
  );
  expect(response.status).toBe(409);
  expect(
    await postComment(nonMember, note.id, 'x', {parentId: id}),
  ).toMatchObject({parentId: null, blockId: null});
});

it('lets only the author edit and delete, and leaves no old text', async () => {
  const {noteId, owner, reader} = await createTestGroup(server);
  const {id} = await postComment(reader, noteId, '@Olivia marker-one');
  await postComment(owner, noteId, 'reply', {parentId: id});
  const path = `/comments/${id}`;
  expect((await owner.request('PATCH', path, {text: 'x'})).status).toBe(403);
  expect((await owner.request('DELETE', path)).status).toBe(403);

  expect(
    await requestBody(reader, 'PATCH', path, {text: 'marker-two'}),
  ).toMatchObject({text: 'marker-two', editedAt: expect.any(String)});
  await requestBody(reader, 'DELETE', path);
  await postComment(reader, noteId, '@Olivia marker-one', {id});
  expect((await reader.request('PATCH', path, {text: 'x'})).status).toBe(404);

  const {comments} = await requestBody(
    owner,
    'GET',
    `/notes/${noteId}/comments`,
  );
  expect(comments.map(comment => comment.text)).toEqual(['', 'reply']);
  expect(await dumpDatabase(server)).not.toMatch(/marker-(one|two)/);
});

it('refuses plaintext that races with the encryption of its note', async () => {
  const {noteId, owner, reader} = await createTestGroup(server);
  const {pendingResponse} = await runTransaction(server, async transaction => {
    await lockNote(transaction, noteId);
    const pendingResponse = reader.request(
      'POST',
      `/notes/${noteId}/comments`,
      {text: 'plain'},
    );
    await waitUntil(async () => {
      const {rowCount} = await server.context.pool.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      expect(rowCount).toBeGreaterThan(0);
    });
    await transaction
      .updateTable('notes')
      .set({encrypted: true, cipher: 'body'})
      .where('id', '=', noteId)
      .execute();
    return {pendingResponse};
  });
  expect((await pendingResponse).body.code).toBe('note_encrypted');

  const content = {cipher: 'opaque', mentions: [owner.user.id]};
  const {id} = await postComment(reader, noteId, '', content);
  expect(
    (await reader.request('PATCH', `/comments/${id}`, {text: 'plain'})).status,
  ).toBe(409);
  expect((await pullPage(owner)).comments).toMatchObject([
    {...content, text: ''},
  ]);
});

it.each([
  ['blank text', {text: ' \n\0'}, 400],
  ['text over the limit', {text: 'a'.repeat(MAX_COMMENT_LENGTH + 1)}, 400],
  ['a cipher in a plain note', {cipher: 'opaque'}, 409],
])('refuses %s', async (_name, body, expectedStatus) => {
  const {noteId, owner} = await createTestGroup(server);
  const response = await owner.request(
    'POST',
    `/notes/${noteId}/comments`,
    body,
  );
  expect(response.status).toBe(expectedStatus);
});
