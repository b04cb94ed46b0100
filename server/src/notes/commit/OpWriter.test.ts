import {createId} from '@inkleaf/model/ids';
import {MAX_BLOCK_SIZE} from '@inkleaf/model/limits';
import {applyOps} from '@inkleaf/model/merge/applyOps';
import {range} from 'es-toolkit';
import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {createTestUser, type TestUser} from '../../testing/testServer';
import {lockNote} from '../lockNotes';
import {
  createParagraph,
  createTestNote,
  createTextOp,
  postOps,
  readNote,
  requestBody,
  runTransaction,
} from '../testing/fixtures';
import {connectUser, useServerPair} from '../testing/serverPair';

const [server, otherServer] = useServerPair();
let user: TestUser;
let note: any;
beforeAll(async () => {
  user = await createTestUser(server);
});
beforeEach(async () => {
  note = await createTestNote(user);
});

describe('POST /notes/:id/ops', () => {
  it('merges edits to different blocks and returns the ops after knownVersion', async () => {
    await postOps(user, note.id, [createTextOp('red')], {clientId: 'A'});
    const {body} = await postOps(
      user,
      note.id,
      [createTextOp('blue', 'second')],
      {clientId: 'B', knownVersion: 0},
    );
    expect(body).toMatchObject({version: 2, conflictCount: 0, deletedAt: null});
    const storedNote = await readNote(user, note.id);
    expect(storedNote.bodyText).toBe('red\nblue');
    expect(applyOps(note.state, body.ops).state).toEqual(storedNote.state);
  });

  it.each([
    ['sequence', {sequence: 1}],
    ['id', {}],
  ])(
    'S2: applies a retried op once by its %s, on any process',
    async (_key, fields) => {
      await postOps(user, note.id, [createTextOp('one two')], {clientId: 'A'});
      const op = {
        id: 'retried',
        baseVersion: 0,
        op: createTextOp('one two three'),
        ...fields,
      };
      const responses = await Promise.all(
        [server, otherServer, server].map(target =>
          requestBody(
            connectUser(target, user),
            'POST',
            `/notes/${note.id}/ops`,
            {clientId: 'A', ops: [op, op]},
          ),
        ),
      );
      responses.push(
        await requestBody(user, 'POST', `/notes/${note.id}/ops`, {
          clientId: 'A',
          ops: [op],
        }),
      );
      expect(responses).toEqual(
        Array(4).fill({version: 2, conflictCount: 0, deletedAt: null}),
      );
    },
  );

  it.each([
    ['an unknown op type', {type: 'unknown'}, 400],
    [
      'a text that is not rich text',
      {type: 'updateBlock', blockId: 'first', fields: {text: 7}},
      400,
    ],
    [
      'deeply nested JSON',
      {
        type: 'updateBlock',
        blockId: 'first',
        fields: {data: JSON.parse('['.repeat(500) + ']'.repeat(500))},
      },
      400,
    ],
    ['an oversized block', createTextOp('x'.repeat(MAX_BLOCK_SIZE)), 413],
  ])(
    'commits no op of a request with %s',
    async (_description, op, expectedStatus) => {
      const [refused, accepted] = await Promise.all([
        postOps(user, note.id, [createTextOp('refused'), op]),
        postOps(user, note.id, [createTextOp('accepted', 'second')]),
      ]);
      expect([refused.status, accepted.status]).toEqual([expectedStatus, 200]);
      expect(await readNote(user, note.id)).toMatchObject({
        version: 1,
        bodyText: 'one\naccepted',
      });
    },
  );

  it('refuses an unknown note, a future baseVersion and another epoch', async () => {
    const ops = [createTextOp('text')];
    expect((await postOps(user, createId(), ops)).body.code).toBe('not_found');
    expect(
      (await postOps(user, note.id, ops, {baseVersion: 5})).body.code,
    ).toBe('invalid_op');
    expect(
      (await postOps(user, note.id, ops, {epoch: createId()})).body.code,
    ).toBe('epoch_mismatch');
  });

  it('refuses plaintext ops to a note that was encrypted after it was cached', async () => {
    await postOps(user, note.id, [createTextOp('before')]);
    await server.context.db
      .updateTable('notes')
      .set({encrypted: true, cipher: 'AAAA'})
      .where('id', '=', note.id)
      .execute();
    expect(await postOps(user, note.id, [createTextOp('after')])).toMatchObject(
      {status: 409, body: {code: 'note_encrypted'}},
    );
    expect((await readNote(user, note.id)).version).toBe(1);
  });

  it('stores and returns the whole state at a setFormat op', async () => {
    const {body} = await postOps(
      user,
      note.id,
      [{type: 'setFormat', format: 'markdown'}],
      {knownVersion: 0},
    );
    expect(body.ops).toBeUndefined();
    expect(body.state).toMatchObject({version: 1, format: 'markdown'});
    const snapshot = await server.context.db
      .selectFrom('noteSnapshots')
      .select('state')
      .where('noteId', '=', note.id)
      .executeTakeFirstOrThrow();
    expect(JSON.parse(snapshot.state)).toEqual(body.state);
  });

  it('gives each op of writers on two processes its own version', async () => {
    const versions: number[] = [];
    await Promise.all(
      range(6).map(async clientIndex => {
        const client = connectUser(
          clientIndex % 2 ? server : otherServer,
          user,
        );
        for (const opIndex of range(10)) {
          const block = createParagraph(`${clientIndex}-${opIndex}`, 'text');
          const {body} = await postOps(
            client,
            note.id,
            [{type: 'insertBlock', afterBlockId: 'first', block}],
            {clientId: `client${clientIndex}`},
          );
          versions.push(body.version);
        }
      }),
    );
    expect(versions.sort((left, right) => left - right)).toEqual(range(1, 61));
    expect((await readNote(user, note.id)).blocks).toHaveLength(62);
  });

  it('commits to other notes while one is locked', async () => {
    const otherNote = await createTestNote(user);
    await postOps(user, note.id, [createTextOp('cached')]);
    await postOps(user, otherNote.id, [createTextOp('cached')]);
    const {blockedResponse} = await runTransaction(
      server,
      async transaction => {
        await lockNote(transaction, note.id);
        const response = postOps(user, note.id, [createTextOp('blocked')]);
        expect(
          (await postOps(user, otherNote.id, [createTextOp('free')])).body
            .version,
        ).toBe(2);
        return {blockedResponse: response};
      },
    );
    expect((await blockedResponse).body.version).toBe(2);
  });
});
