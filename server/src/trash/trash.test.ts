import {describe, expect, it, vi} from 'vitest';
import {DAY_MS} from '../core/clock';
import {
  createTestFolder,
  createTestGroup,
  createTestNote,
  createTextOp,
  getIds,
  postOps,
  pullPage,
  requestBody,
  runTransaction,
  shareTestNote,
} from '../notes/testing/fixtures';
import {deleteSpace} from '../spaces/spaces';
import {createTestUser, useTestServer} from '../testing/testServer';

const server = useTestServer();

describe('Trash', () => {
  it('S6: keeps an edit to a trashed note, reports the deletion and restores the note', async () => {
    const {noteId, owner, editor} = await createTestGroup(server);
    await postOps(editor, noteId, [createTextOp('result')]);
    await requestBody(owner, 'DELETE', `/notes/${noteId}`);
    expect(
      (await postOps(editor, noteId, [createTextOp('result 42')])).body
        .deletedAt,
    ).toEqual(expect.any(String));
    expect(
      await requestBody(editor, 'POST', `/notes/${noteId}/restore`),
    ).toMatchObject({deletedAt: null, bodyText: 'result 42\ntwo'});
  });

  it('lets an editor purge only an own note that never had content', async () => {
    const {spaceId, owner, editor} = await createTestGroup(server);
    for (const [author, fields, expectedStatus] of [
      [editor, {}, 200],
      [editor, {title: 'Plan'}, 403],
      [
        editor,
        {blocks: [{id: 'a', type: 'paragraph', fields: {text: 'x'}}]},
        403,
      ],
      [owner, {}, 403],
    ]) {
      const {id} = await requestBody(author, 'POST', '/notes', {
        spaceId,
        ...fields,
      });
      await requestBody(editor, 'DELETE', `/notes/${id}`);
      expect((await editor.request('DELETE', `/trash/${id}`)).status).toBe(
        expectedStatus,
      );
    }
  });

  it('purges only a trashed note, runs the hook once and informs members and invitees', async () => {
    const {noteId, owner, reader} = await createTestGroup(server);
    const invitee = await createTestUser(server);
    await shareTestNote(server, noteId, invitee);
    await postOps(owner, noteId, [createTextOp('cached')]);
    const handlePurge = vi.fn();
    server.context.hooks.addHandler(
      'notesPurging',
      async (_transaction, payload) => handlePurge(payload),
    );
    const {version} = await pullPage(reader);

    expect((await owner.request('DELETE', `/trash/${noteId}`)).body.code).toBe(
      'note_not_trashed',
    );
    for (const path of ['notes', 'trash', 'notes', 'trash']) {
      await requestBody(owner, 'DELETE', `/${path}/${noteId}`);
    }
    expect(handlePurge.mock.calls).toEqual([[{noteIds: [noteId]}]]);
    expect((await postOps(owner, noteId, [createTextOp('late')])).status).toBe(
      404,
    );
    for (const user of [reader, invitee]) {
      expect((await pullPage(user, version)).removals).toEqual([
        {collection: 'notes', id: noteId},
      ]);
    }
  });

  it('is emptied of the listed notes, or of all, in one space only', async () => {
    const {spaceId, noteId, owner} = await createTestGroup(server);
    const notes = [
      await createTestNote(owner, {spaceId}),
      await createTestNote(owner, {spaceId}),
      await createTestNote(owner),
    ];
    const [listedId, unlistedId, personalId] = getIds(notes);
    await Promise.all(
      notes.map(({id}) => requestBody(owner, 'DELETE', `/notes/${id}`)),
    );

    await requestBody(owner, 'DELETE', `/spaces/${spaceId}/trash`, {
      noteIds: [listedId, noteId, personalId],
    });
    expect(getIds((await pullPage(owner)).notes).sort()).toEqual(
      [noteId, unlistedId, personalId].sort(),
    );
    await requestBody(owner, 'DELETE', `/spaces/${spaceId}/trash`);
    expect(getIds((await pullPage(owner)).notes).sort()).toEqual(
      [noteId, personalId].sort(),
    );
  });

  it('purges notes and groups 30 days after their first deletion', async () => {
    const {spaceId, noteId: groupNoteId, owner} = await createTestGroup(server);
    const parent = await createTestFolder(owner, 'Parent', {spaceId});
    await createTestFolder(owner, 'Child', {spaceId, parentId: parent.id});
    const {id} = await createTestNote(owner);
    await runTransaction(server, transaction =>
      deleteSpace(server.context, transaction, spaceId),
    );

    for (const [elapsedDays, expectedStatuses] of [
      [29, [200, 403]],
      [2, [404, 404]],
    ] as const) {
      await requestBody(owner, 'DELETE', `/notes/${id}`);
      server.clock.advanceBy(elapsedDays * DAY_MS);
      await server.runJob('purgeTrash');
      const responses = await Promise.all(
        [id, groupNoteId].map(noteId =>
          owner.request('GET', `/notes/${noteId}`),
        ),
      );
      expect(responses.map(({status}) => status)).toEqual(expectedStatuses);
    }
  });
});
