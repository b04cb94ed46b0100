import {describe, expect, it, onTestFinished} from 'vitest';
import {
  createTestGroup,
  createTextOp,
  getIds,
  postOps,
  pullPage,
} from '../notes/testing/fixtures';
import {joinLive} from '../sockets/testing/TestSocket';
import {startTestServer, useTestServer} from '../testing/testServer';
import {feedFeature} from './feature';

const server = useTestServer();

async function startAnotherServer() {
  const otherServer = await startTestServer({databaseUrl: server.databaseUrl});
  onTestFinished(() => otherServer.close());
}

describe('the epoch', () => {
  it('S4: regenerate-epoch restarts feeds, closes channels and refuses ops of the old epoch', async () => {
    const {noteId, owner} = await createTestGroup(server);
    const socket = await joinLive(server, owner, noteId);
    await socket.submitOp(createTextOp('cached'));
    const {epoch, version} = await pullPage(owner);
    await feedFeature.commands!['regenerate-epoch'].runCommand(
      server.context,
      [],
    );

    expect(
      (await postOps(owner, noteId, [createTextOp('stale')], {epoch})).body
        .code,
    ).toBe('epoch_mismatch');
    expect(await socket.closeCode).toBe(4409);
    const page = await pullPage(owner, version);
    expect(page.epoch).not.toBe(epoch);
    expect(getIds(page.notes)).toEqual([noteId]);
  });

  it('changes at start-up only on another cluster, where future transaction ids are reset', async () => {
    const {owner} = await createTestGroup(server);
    const {epoch} = await pullPage(owner);
    await startAnotherServer();
    expect((await pullPage(owner)).epoch).toBe(epoch);

    await server.context.db
      .updateTable('syncEpoch')
      .set({clusterIdentity: 'another cluster'})
      .execute();
    await server.context.db
      .updateTable('noteHeads')
      .set({changeXid: '99999999999'})
      .execute();
    await startAnotherServer();
    const page = await pullPage(owner);
    expect(page.epoch).not.toBe(epoch);
    expect((await pullPage(owner, page.version)).notes).toEqual([]);
  });
});
