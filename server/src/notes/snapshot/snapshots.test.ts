import {range} from 'es-toolkit';
import {beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';
import {DAY_MS} from '../../core/clock';
import {
  createTestUser,
  startTestServer,
  useTestServer,
  type TestUser,
} from '../../testing/testServer';
import {OpWriter} from '../commit/OpWriter';
import {RETAINED_OP_COUNT} from '../opLog';
import {
  createTestNote,
  createTextOp,
  postOps,
  readNote,
  requestBody,
  waitUntil,
} from '../testing/fixtures';

const server = useTestServer();
let user: TestUser;
beforeAll(async () => {
  user = await createTestUser(server);
});

function selectRows(
  table: 'todos' | 'noteOps' | 'noteSnapshots',
  noteId: string,
) {
  return server.context.db
    .selectFrom(table)
    .selectAll()
    .where('noteId', '=', noteId)
    .execute();
}

/** Commits like a process that exits before its snapshot: this writer has no scheduler. */
function commitWithoutSnapshot(noteId: string, title: string) {
  const ops = [
    {id: 'op', baseVersion: 0, op: {type: 'setTitle' as const, title}},
  ];
  return new OpWriter(server.context).commitOps({
    noteId,
    userId: user.user.id,
    clientId: 'A',
    ops,
  });
}

describe('snapshots', () => {
  it('project to-dos at creation and after edits, ignoring invalid assignees and dates', async () => {
    const {id, blocks} = await createTestNote(user, {
      format: 'markdown',
      body: '- [ ] tea\n- [ ] rice',
    });
    expect(await selectRows('todos', id)).toHaveLength(2);
    await postOps(user, id, [
      {type: 'deleteBlock', blockId: blocks[0].id},
      {
        type: 'updateBlock',
        blockId: blocks[1].id,
        fields: {
          text: '- [x] rice',
          assigneeId: 'nobody',
          dueDate: '2027-02-30',
        },
      },
    ]);
    await waitUntil(async () =>
      expect(await selectRows('todos', id)).toMatchObject([
        {text: 'rice', done: true, assigneeId: null, dueDate: null},
      ]),
    );
  });

  it('resume when a server starts after a crash', async () => {
    const {id} = await createTestNote(user);
    await commitWithoutSnapshot(id, 'Recovered');
    expect(await selectRows('noteSnapshots', id)).toMatchObject([
      {title: 'Plan'},
    ]);
    expect((await readNote(user, id)).title).toBe('Recovered');

    const restartedServer = await startTestServer({
      databaseUrl: server.databaseUrl,
    });
    onTestFinished(() => restartedServer.close());
    await waitUntil(async () =>
      expect(await selectRows('noteSnapshots', id)).toMatchObject([
        {title: 'Recovered'},
      ]),
    );
  });

  it('of other notes are written when the projection of one fails', async () => {
    const [failingNote, otherNote] = [
      await createTestNote(user),
      await createTestNote(user),
    ];
    let isFailing = true;
    server.context.hooks.addHandler(
      'snapshotsWritten',
      async (_transaction, {loadedNotes}) => {
        if (
          isFailing &&
          loadedNotes.some(({note}) => note.id === failingNote.id)
        ) {
          throw new Error('projection failed');
        }
      },
    );
    const logError = vi
      .spyOn(server.context.logger, 'error')
      .mockReturnValueOnce();
    await Promise.all(
      [failingNote, otherNote].map(({id}) =>
        commitWithoutSnapshot(id, 'Edited'),
      ),
    );
    await server.runJob('resumeSnapshots');
    expect(logError).toHaveBeenCalledOnce();
    expect(await selectRows('noteSnapshots', otherNote.id)).toMatchObject([
      {title: 'Edited'},
    ]);

    isFailing = false;
    await server.runJob('resumeSnapshots');
    expect(await selectRows('noteSnapshots', failingNote.id)).toMatchObject([
      {title: 'Edited'},
    ]);
  });
});

describe('log compaction', () => {
  it('keeps retry de-duplication and conflict detection', async () => {
    const {id} = await createTestNote(user);
    const retriedRequest = {
      clientId: 'A',
      ops: [
        {id: 'by-id', baseVersion: 0, op: createTextOp('draft')},
        {
          id: 'by-sequence',
          sequence: 1,
          baseVersion: 0,
          op: createTextOp('red'),
        },
      ],
    };
    await requestBody(user, 'POST', `/notes/${id}/ops`, retriedRequest);
    await postOps(
      user,
      id,
      range(498).map(index => createTextOp(String(index), 'second')),
    );
    await server.runJob('resumeSnapshots');
    expect(await selectRows('noteOps', id)).toHaveLength(RETAINED_OP_COUNT);
    server.clock.advanceBy(2 * DAY_MS);
    await server.runJob('compactIdleLogs');
    expect(await selectRows('noteOps', id)).toEqual([]);

    expect(
      (await requestBody(user, 'POST', `/notes/${id}/ops`, retriedRequest))
        .version,
    ).toBe(500);
    const {body} = await postOps(user, id, [createTextOp('blue')], {
      clientId: 'offline',
      knownVersion: 499,
    });
    expect(body).toMatchObject({conflictCount: 1, state: {version: 501}});
  });
});
