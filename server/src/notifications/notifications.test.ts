import {describe, expect, it} from 'vitest';
import {DAY_MS, MINUTE_MS} from '../core/clock';
import {editNote} from '../notes/testing/editNote';
import {
  createTestGroup,
  createTestNote,
  createTextOp,
  getIds,
  postOps,
  pullPage,
  requestBody,
  runTransaction,
  waitUntil,
} from '../notes/testing/fixtures';
import {useServerPair} from '../notes/testing/serverPair';
import {revokeMembership} from '../spaces/memberships';
import {listNotifications, postComment} from './testing/fixtures';

const [server, otherServer] = useServerPair();

function advanceClocks(durationMs) {
  server.clock.advanceBy(durationMs);
  otherServer.clock.advanceBy(durationMs);
}

async function markAllRead(user) {
  const ids = getIds(await listNotifications(user));
  await requestBody(user, 'POST', '/notifications/read', {ids});
}

function removeMember(spaceId, {user}) {
  return runTransaction(server, transaction =>
    revokeMembership(transaction, {spaceId, userId: user.id}),
  );
}

it('notifies other members of edits once in 10 minutes, across processes', async () => {
  const {noteId, editor, reader} = await createTestGroup(server);
  await postOps(editor, noteId, [createTextOp('a')]);
  const expectedNotification = {
    kind: 'update',
    noteId,
    actorId: editor.user.id,
    read: false,
  };
  await waitUntil(async () =>
    expect(await listNotifications(reader)).toMatchObject([
      expectedNotification,
    ]),
  );
  await markAllRead(reader);

  advanceClocks(8 * MINUTE_MS);
  await editNote(otherServer, editor, noteId, [createTextOp('b')]);
  expect(await listNotifications(reader)).toMatchObject([{read: true}]);

  advanceClocks(2 * MINUTE_MS);
  await editNote(otherServer, editor, noteId, [createTextOp('c')]);
  expect(await listNotifications(reader)).toMatchObject([expectedNotification]);
  expect(await listNotifications(editor)).toEqual([]);
});

it('notifies both authors of a conflict copy', async () => {
  const {noteId, owner, editor, reader} = await createTestGroup(server);
  await editNote(server, owner, noteId, [createTextOp('red')]);
  await editNote(server, editor, noteId, [createTextOp('blue')]);
  for (const author of [owner, editor]) {
    expect(await listNotifications(author, 'conflict')).toMatchObject([
      {blockId: 'first'},
    ]);
  }
  expect(await listNotifications(reader, 'conflict')).toEqual([]);
});

it('notifies an invitee, and the members of a group that a note is shared to', async () => {
  const {spaceId, owner, editor, reader} = await createTestGroup(server);
  const {id: noteId} = await createTestNote(owner);
  const expectedNotifications = [
    {kind: 'share', noteId, actorId: owner.user.id},
  ];
  await requestBody(owner, 'POST', `/notes/${noteId}/shares`, {
    email: reader.user.email,
    role: 'reader',
  });
  expect(await listNotifications(reader)).toMatchObject(expectedNotifications);
  expect(await listNotifications(editor)).toEqual([]);

  await requestBody(owner, 'PATCH', `/notes/${noteId}`, {spaceId});
  expect(await listNotifications(editor)).toMatchObject(expectedNotifications);
  expect(await listNotifications(owner)).toEqual([]);
});

it('notifies of mentions, threads and replies, and withdraws on delete', async () => {
  const {noteId, owner, editor, reader} = await createTestGroup(server);
  const {id: commentId} = await postComment(owner, noteId, '@Rita @Olivia');
  expect(await listNotifications(reader)).toMatchObject([
    {kind: 'mention', commentId},
  ]);
  expect(await listNotifications(owner)).toEqual([]);

  const reply = await postComment(reader, noteId, 'Yes', {parentId: commentId});
  expect(await listNotifications(owner)).toMatchObject([
    {kind: 'comment', commentId: reply.id},
  ]);
  expect(await listNotifications(editor)).toMatchObject([
    {kind: 'comment', commentId},
  ]);

  await requestBody(reader, 'PATCH', `/comments/${reply.id}`, {text: '@edgar'});
  const [mention] = await listNotifications(editor, 'mention');
  const {version} = await pullPage(editor);
  await requestBody(reader, 'DELETE', `/comments/${reply.id}`);
  expect((await pullPage(editor, version)).removals).toEqual([
    {collection: 'notifications', id: mention.id},
  ]);
});

it("lists unread notifications and ignores another user's ids", async () => {
  const {noteId, owner, reader} = await createTestGroup(server);
  await postComment(owner, noteId, '@Rita');
  const ids = getIds(await listNotifications(reader));
  await requestBody(owner, 'POST', '/notifications/read', {ids});
  expect(
    await requestBody(reader, 'GET', '/notifications/unread'),
  ).toMatchObject({
    notifications: [{kind: 'mention', actorName: 'Olivia', noteTitle: 'Plan'}],
  });
});

it('creates no notification of a kind that is switched off', async () => {
  const {noteId, owner, reader} = await createTestGroup(server);
  await requestBody(reader, 'PATCH', '/notifications/settings', {
    comment: false,
  });
  expect(
    await requestBody(reader, 'PATCH', '/notifications/settings', {
      update: false,
    }),
  ).toMatchObject({comment: false, update: false, mention: true});
  await postComment(owner, noteId, 'Hello');
  await editNote(server, owner, noteId, [createTextOp('a')]);
  expect(await listNotifications(reader)).toEqual([]);
});

describe('mention mail', () => {
  async function listMailAfterDelay({user}) {
    advanceClocks(11 * MINUTE_MS);
    await server.runJobs();
    return server.outbox.listMails(user.email);
  }

  it('sends the current text of the unread mentions of a note once', async () => {
    const {noteId, owner, reader} = await createTestGroup(server);
    const {id} = await postComment(owner, noteId, '@Rita draft');
    await postComment(owner, noteId, '@Rita second');
    await requestBody(owner, 'PATCH', `/comments/${id}`, {text: '@Rita first'});
    const [mail] = await listMailAfterDelay(reader);
    expect(mail.subject).toBe('Olivia mentioned you in “Plan”');
    expect(mail.text).toContain('Olivia: @Rita first\n\nOlivia: @Rita second');
    expect(mail.text).toContain(
      `http://inkleaf.test/app/notes/${noteId}?panel=comments&itemId=${id}`,
    );
    await server.runJob('mailUnreadMentions', {userId: reader.user.id, noteId});
    expect(await listMailAfterDelay(reader)).toHaveLength(1);
  });

  it('is not sent once read, switched off or without access', async () => {
    const {spaceId, noteId, owner, editor, reader} =
      await createTestGroup(server);
    await postComment(owner, noteId, '@Rita @Edgar');
    await postComment(editor, noteId, '@Olivia');
    await markAllRead(owner);
    await requestBody(editor, 'PATCH', '/notifications/settings', {
      mentionMail: false,
    });
    await removeMember(spaceId, reader);
    for (const user of [owner, editor, reader]) {
      expect(await listMailAfterDelay(user)).toEqual([]);
    }
  });
});

it('hides notifications when access ends, and prunes those and old ones', async () => {
  const {spaceId, noteId, owner, editor, reader} =
    await createTestGroup(server);
  await postComment(owner, noteId, 'Hello');
  await removeMember(spaceId, reader);
  expect(await listNotifications(reader)).toEqual([]);

  await server.runJob('pruneNotifications');
  expect(
    await server.context.db
      .selectFrom('notifications')
      .select('userId')
      .where('noteId', '=', noteId)
      .execute(),
  ).toEqual([{userId: editor.user.id}]);

  const {version, notifications} = await pullPage(editor);
  advanceClocks(61 * DAY_MS);
  await server.runJob('pruneNotifications');
  advanceClocks(-61 * DAY_MS);
  expect((await pullPage(editor, version)).removals).toEqual([
    {collection: 'notifications', id: notifications[0].id},
  ]);
});
