import {createSyncClient} from '@inkleaf/sync/createSyncClient';
import {createSingleTabCoordinator} from '@inkleaf/sync/singleTabCoordinator';
import {expect, it, onTestFinished, vi} from 'vitest';
import {InMemoryServer} from '../../../../dev/sync/InMemoryServer';
import {MemoryNetwork, MemoryStore} from '../../../../dev/sync/memoryPorts';
import {discardUntouchedNote} from './discardUntouchedNote';

async function createDevice(server: InMemoryServer) {
  const network = new MemoryNetwork();
  const client = await createSyncClient({
    user: server.user,
    store: new MemoryStore(),
    transport: server.createTransport(),
    network,
    tabs: createSingleTabCoordinator(),
  });
  onTestFinished(() => client.close());
  await client.syncNow();
  return {client, network};
}

async function createEmptyNote() {
  const server = new InMemoryServer();
  const device = await createDevice(server);
  const note = await device.client.createNote({
    spaceId: server.user.personalSpaceId,
  });
  await device.client.syncNow();
  return {...device, server, note};
}

it('purges a note that stayed empty', async () => {
  const {server, client, note} = await createEmptyNote();
  await discardUntouchedNote(client, note);
  await client.syncNow();
  expect(server.database.listEntities('notes')).toEqual([]);
});

it('keeps a note whose only content is an embed', async () => {
  const {client, note} = await createEmptyNote();
  const block = {id: 'chart', type: 'flowchart', fields: {}};
  await client.submitOps(note.id, [
    {type: 'insertBlock', afterBlockId: null, block},
  ]);
  await discardUntouchedNote(client, note);
  expect(client.getEntity('notes', note.id)).toMatchObject({deletedAt: null});
});

it('restores a note that another device wrote in while this one was offline', async () => {
  const {server, client, network, note} = await createEmptyNote();
  network.setOnline(false);
  const discardPromise = discardUntouchedNote(client, note);
  await vi.waitUntil(
    () => client.getEntity('notes', note.id).deletedAt,
    10_000,
  );

  const {client: otherClient} = await createDevice(server);
  await otherClient.submitOps(note.id, [{type: 'setTitle', title: 'Plan'}]);
  await otherClient.syncNow();
  network.setOnline(true);
  await discardPromise;
  await client.syncNow();

  expect(server.database.listEntities('notes')).toMatchObject([
    {title: 'Plan', deletedAt: null},
  ]);
});
