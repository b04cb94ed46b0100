import {createId} from '@inkleaf/model/ids';
import {applyOps} from '@inkleaf/model/merge/applyOps';
import {range} from 'es-toolkit';
import {describe, expect, it, onTestFinished} from 'vitest';
import {submitOps} from '../notes/submitOps';
import {
  createParagraph,
  createTestGroup,
  createTextOp,
  postOps,
  readNote,
  requestBody,
  runTransaction,
  setTestRole,
  shareTestNote,
  waitUntil,
} from '../notes/testing/fixtures';
import {useServerPair} from '../notes/testing/serverPair';
import {joinLive, openSocket} from '../sockets/testing/TestSocket';
import {revokeMembership} from '../spaces/memberships';
import {revokeShare} from '../spaces/noteShares';
import {createTestUser, startTestServer} from '../testing/testServer';

const [server, otherServer] = useServerPair();

describe.each([
  ['the same process', server],
  ['another process', otherServer],
])('a peer on %s', (_description, peerServer) => {
  it('receives socket, HTTP and server-side ops; the sender gets its delta before the ack', async () => {
    const {noteId, owner, reader} = await createTestGroup(server);
    const writer = await joinLive(server, owner, noteId);
    const peer = await joinLive(peerServer, reader, noteId);

    expect(await writer.submitOp(createTextOp('socket'))).toMatchObject({
      type: 'ack',
      version: 1,
    });
    expect(
      writer.messages.map(({type}) => type).filter(type => type !== 'peer'),
    ).toEqual(['joined', 'delta', 'ack']);
    expect((await peer.takeMessage('delta')).ops).toMatchObject([
      {op: createTextOp('socket'), userId: owner.user.id},
    ]);
    await postOps(owner, noteId, [createTextOp('http')]);
    expect((await peer.takeMessage('delta')).ops).toMatchObject([
      {op: createTextOp('http')},
    ]);
    await runTransaction(server, transaction =>
      submitOps(
        server.context,
        transaction,
        {noteId, userId: owner.user.id},
        () => [createTextOp('server')],
      ),
    );
    expect((await peer.takeMessage('delta')).ops).toMatchObject([
      {op: createTextOp('server')},
    ]);
    await writer.submitOp({type: 'setFormat', format: 'markdown'}, 3);
    expect((await peer.takeMessage('delta')).state).toEqual(
      (await readNote(owner, noteId)).state,
    );
  });

  it('converges with a concurrent writer', async () => {
    const {noteId, owner, editor} = await createTestGroup(server);
    const sockets = [
      await joinLive(server, owner, noteId),
      await joinLive(peerServer, editor, noteId),
    ];
    for (const round of range(5)) {
      await Promise.all(
        sockets.flatMap(socket =>
          range(6).map(index =>
            socket.submitOp({
              type: 'insertBlock',
              afterBlockId: 'first',
              block: createParagraph(
                `${socket.clientId}${round}${index}`,
                'text',
              ),
            }),
          ),
        ),
      );
    }
    const {state} = await readNote(owner, noteId);
    for (const socket of sockets) {
      await socket.takeMessage(
        ({type, version}) => type === 'delta' && version === 60,
      );
      const ops = socket.messages.flatMap(message => message.ops ?? []);
      expect(ops.map(op => op.version)).toEqual(range(1, 61));
      expect(applyOps(socket.messages[0].state, ops).state).toEqual(state);
    }
  });

  it('sees who joins, selects and leaves', async () => {
    const {noteId, owner, editor} = await createTestGroup(server);
    const selection = {
      anchor: {blockId: 'first', offset: 0},
      head: {blockId: 'second', offset: 2},
    };
    const first = await joinLive(server, owner, noteId);
    const second = await joinLive(peerServer, editor, noteId);
    expect((await first.takeMessage('peer')).peer).toEqual({
      clientId: second.clientId,
      userId: editor.user.id,
      displayName: 'Edgar',
      selection: null,
    });
    await waitUntil(() =>
      expect(
        second.messages.flatMap(({peer, peers}) => peer ?? peers),
      ).toContainEqual(expect.objectContaining({displayName: 'Olivia'})),
    );

    first.sendMessage({type: 'selection', selection});
    expect(
      (await second.takeMessage(({peer}) => peer?.selection)).peer.selection,
    ).toEqual(selection);
    first.webSocket.close();
    expect((await second.takeMessage('peerLeft')).clientId).toBe(
      first.clientId,
    );
  });

  it('loses and regains write access with its role', async () => {
    const {spaceId, noteId, editor} = await createTestGroup(server);
    const socket = await joinLive(peerServer, editor, noteId);
    await socket.submitOp(createTextOp('allowed'));
    await setTestRole(server, spaceId, editor, 'reader');
    expect(await socket.submitOp(createTextOp('refused'))).toMatchObject({
      type: 'error',
      status: 403,
    });
    expect((await socket.takeMessage('access')).canEdit).toBe(false);
    await setTestRole(server, spaceId, editor, 'editor');
    expect((await socket.takeMessage('access')).canEdit).toBe(true);
    expect(await socket.submitOp(createTextOp('allowed again'))).toMatchObject({
      type: 'ack',
      version: 2,
    });
  });

  it('is closed when its share is revoked, or the note is moved away or purged', async () => {
    const {noteId, owner, editor} = await createTestGroup(server);
    const invitee = await createTestUser(server);
    await shareTestNote(server, noteId, invitee);
    const [ownerSocket, editorSocket, inviteeSocket] = await Promise.all(
      [owner, editor, invitee].map(user => joinLive(peerServer, user, noteId)),
    );

    await runTransaction(server, transaction =>
      revokeShare(transaction, {noteId, userId: invitee.user.id}),
    );
    expect(await inviteeSocket.closeCode).toBe(4403);
    await requestBody(owner, 'PATCH', `/notes/${noteId}`, {
      spaceId: owner.user.personalSpaceId,
    });
    expect(await editorSocket.closeCode).toBe(4403);
    await requestBody(owner, 'DELETE', `/notes/${noteId}`);
    await requestBody(owner, 'DELETE', `/trash/${noteId}`);
    expect(await ownerSocket.closeCode).toBe(4404);
  });
});

describe('/live/:noteId', () => {
  it('P2: closes the channel of a removed member before the next op, even without the bus message', async () => {
    const isolatedServer = await startTestServer({
      databaseUrl: server.databaseUrl,
    });
    onTestFinished(() => isolatedServer.close());
    const {spaceId, noteId, owner, editor} = await createTestGroup(server);
    const ownerSocket = await joinLive(isolatedServer, owner, noteId);
    const editorSocket = await joinLive(isolatedServer, editor, noteId);
    await ownerSocket.submitOp(createTextOp('public'));
    await isolatedServer.context.bus.stop();

    await runTransaction(server, transaction =>
      revokeMembership(transaction, {spaceId, userId: editor.user.id}),
    );
    await ownerSocket.submitOp(createTextOp('secret'));
    expect(await editorSocket.closeCode).toBe(4403);
    expect(JSON.stringify(editorSocket.messages)).not.toContain('secret');
    expect(
      await (
        await openSocket(server, `/live/${noteId}`, editor)
      ).closeCode,
    ).toBe(4403);
  });

  it('answers a join with the ops after knownVersion, or else the state', async () => {
    const {noteId, owner, reader} = await createTestGroup(server);
    await postOps(owner, noteId, [createTextOp('a'), createTextOp('b')]);
    expect(
      (await joinLive(server, owner, noteId, {knownVersion: 1})).messages[0],
    ).toMatchObject({canEdit: true, ops: [{version: 2}]});
    expect(
      (await joinLive(server, reader, noteId, {knownVersion: 9})).messages[0],
    ).toMatchObject({canEdit: false, state: {version: 2}});
  });

  it('refuses a join with the status in its close code, and sends no content', async () => {
    const {noteId, owner} = await createTestGroup(server);
    const path = `/live/${noteId}`;
    const sockets = await Promise.all([
      openSocket(server, path, owner, {clientId: ''}),
      openSocket(server, path, {token: 'invalid'}),
      openSocket(server, path, await createTestUser(server)),
      openSocket(server, `/live/${createId()}`, owner),
      openSocket(server, path, owner, {epoch: createId()}),
    ]);
    expect(await Promise.all(sockets.map(socket => socket.closeCode))).toEqual([
      4400, 4401, 4403, 4404, 4409,
    ]);
    expect(
      sockets.flatMap(socket => socket.messages).map(({type}) => type),
    ).toEqual(Array(5).fill('error'));
  });

  it('closes and refuses sockets once the note is encrypted', async () => {
    const {noteId, owner} = await createTestGroup(server);
    const socket = await joinLive(server, owner, noteId);
    await server.context.db
      .updateTable('notes')
      .set({encrypted: true})
      .where('id', '=', noteId)
      .execute();
    for (const refusedSocket of [
      socket,
      await openSocket(server, `/live/${noteId}`, owner),
    ]) {
      expect(await refusedSocket.closeCode).toBe(4409);
      expect(refusedSocket.messages.at(-1).code).toBe('note_encrypted');
    }
  });

  it('fails only the request of an invalid op', async () => {
    const {noteId, owner} = await createTestGroup(server);
    const socket = await joinLive(server, owner, noteId);
    expect(await socket.submitOp({type: 'unknown'})).toMatchObject({
      type: 'error',
      status: 400,
    });
    expect(await socket.submitOp(createTextOp('valid\0'))).toMatchObject({
      type: 'ack',
      version: 1,
    });
  });
});
