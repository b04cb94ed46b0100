import {expect, it} from 'vitest';
import {DAY_MS, HOUR_MS} from '../core/clock';
import {editNote} from '../notes/testing/editNote';
import {
  createTestGroup,
  createTestNote,
  requestBody,
} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';
import {listNotifications} from './testing/fixtures';

const server = useTestServer();

function createTodo(id, fields = {}) {
  return {id, type: 'todo', fields: {text: id, ...fields}};
}

function createAssignOp(blockId, assigneeId) {
  return {type: 'updateBlock', blockId, fields: {assigneeId}};
}

it('notifies an assignee once, and not of a format toggle or a self-assignment', async () => {
  const {spaceId, owner, editor} = await createTestGroup(server);
  const nonMember = await createTestUser(server);
  const blocks = ['a', 'b', 'c', 'd'].map(id => createTodo(id));
  const {id: noteId} = await createTestNote(owner, {spaceId, blocks});
  await editNote(server, owner, noteId, [
    createAssignOp('a', editor.user.id),
    createAssignOp('b', owner.user.id),
    createAssignOp('c', nonMember.user.id),
    createAssignOp('d', 'not a UUID'),
  ]);
  const assignments = await listNotifications(editor, 'assignment');
  expect(assignments).toMatchObject([
    {noteId, blockId: 'a', actorId: owner.user.id},
  ]);

  server.clock.advanceBy(HOUR_MS);
  await editNote(server, owner, noteId, [
    createAssignOp('a', editor.user.id),
    {type: 'setFormat', format: 'markdown'},
  ]);
  await editNote(server, editor, noteId, [{type: 'setFormat', format: 'rich'}]);
  expect(await listNotifications(editor, 'assignment')).toEqual(assignments);
  expect(await listNotifications(owner, 'assignment')).toEqual([]);
  expect(await listNotifications(nonMember)).toEqual([]);
});

it('notifies the assignees of a new note', async () => {
  const {spaceId, owner, editor} = await createTestGroup(server);
  await createTestNote(owner, {
    spaceId,
    blocks: [createTodo('a', {assigneeId: editor.user.id})],
  });
  expect(await listNotifications(editor)).toMatchObject([{kind: 'assignment'}]);
});

it("reminds once, at 09:00 on the due date in the assignee's time zone", async () => {
  const {spaceId, owner, editor} = await createTestGroup(server);
  await requestBody(editor, 'PATCH', '/notifications/settings', {
    timeZone: 'Asia/Tokyo',
  });
  const dueDate = new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10);
  const fields = {dueDate, assigneeId: editor.user.id};
  await createTestNote(owner, {
    spaceId,
    blocks: [
      createTodo('open', fields),
      createTodo('done', {...fields, done: true}),
      createTodo('unassigned', {dueDate}),
    ],
  });
  const trashedNote = await createTestNote(owner, {
    spaceId,
    blocks: [createTodo('trashed', fields)],
  });
  await requestBody(owner, 'DELETE', `/notes/${trashedNote.id}`);
  await createTestNote(owner, {blocks: [createTodo('personal', {dueDate})]});

  async function listRemindersAt(utcHour) {
    server.clock.advanceBy(
      Date.parse(dueDate) + utcHour * HOUR_MS - server.clock.now().getTime(),
    );
    await server.runJob('sendDueReminders');
    return Promise.all(
      [editor, owner].map(user => listNotifications(user, 'reminder')),
    );
  }

  expect(await listRemindersAt(-0.5)).toEqual([[], []]);
  const [tokyoReminders, utcReminders] = await listRemindersAt(0);
  expect(tokyoReminders).toMatchObject([{blockId: 'open'}]);
  expect(utcReminders).toEqual([]);
  expect(await listRemindersAt(9)).toMatchObject([
    tokyoReminders,
    [{blockId: 'personal'}],
  ]);
});

it('returns 400 for an unknown time zone', async () => {
  const user = await createTestUser(server);
  const response = await user.request('PATCH', '/notifications/settings', {
    timeZone: 'Mars/Olympus',
  });
  expect(response.status).toBe(400);
});
