import {describe, expect, it} from 'vitest';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import {createTabGroup, MemoryStore} from '../../../dev/sync/memoryPorts';
import {
  createTextOp,
  getConflictTexts,
  getServerTexts,
  getTexts,
  startDevice,
  waitFor,
} from './testing/TestDevice';

async function startOfflineTabs() {
  const server = new InMemoryServer();
  const store = new MemoryStore();
  const createTab = createTabGroup();
  const first = await startDevice(server, {store, tabs: createTab()});
  const second = await startDevice(server, {store, tabs: createTab()});
  const noteId = await first.createNote(['', '']);
  for (const tab of [first, second]) {
    await tab.syncFully();
    tab.network.setOnline(false);
  }
  return {server, first, second, noteId};
}

describe('browser tabs', () => {
  it("show and keep each other's offline edits", async () => {
    const {server, first, second, noteId} = await startOfflineTabs();
    const firstSession = await first.client.openNote(noteId);
    const secondSession = await second.client.openNote(noteId);
    firstSession.submitOps([createTextOp('b0', 'left')]);
    secondSession.submitOps([createTextOp('b1', 'right')]);
    await waitFor(() => {
      expect(getTexts(firstSession.getView())).toEqual(['left', 'right']);
      expect(getTexts(secondSession.getView())).toEqual(['left', 'right']);
    });
    secondSession.submitOps([createTextOp('b0', 'left, continued')]);

    await Promise.all([first.syncFully(), second.syncFully()]);
    expect(getServerTexts(server, noteId)).toEqual([
      'left, continued',
      'right',
    ]);
    expect(server.database.getEntity('notes', noteId).version).toBe(3);
    expect(getConflictTexts(server)).toEqual([]);
  });

  it('send the ops of a tab that closed', async () => {
    const {server, first, second, noteId} = await startOfflineTabs();
    await second.syncFully();
    await first.client.submitOps(noteId, [createTextOp('b0', 'unsent')]);
    await first.client.close();
    await waitFor(() =>
      expect(getServerTexts(server, noteId)).toEqual(['unsent', '']),
    );
  });

  it('send each mutation once', async () => {
    const {first, second} = await startOfflineTabs();
    const folderId = await first.createFolder('Shared');
    await waitFor(() =>
      expect(second.client.getEntity('folders', folderId)).toBeDefined(),
    );
    await Promise.all([first.syncFully(), second.syncFully()]);
    const requests = [first, second].flatMap(tab => tab.transport.requestLog);
    expect(requests.filter(line => line === 'POST /folders')).toHaveLength(1);
  });

  it('share one recovered edit for a purged note', async () => {
    const {server, first, second, noteId} = await startOfflineTabs();
    const session = await second.client.openNote(noteId);
    session.submitOps([createTextOp('b0', 'unsent')]);
    server.database.removeEntity('notes', noteId);
    await first.syncFully();
    await waitFor(() => {
      expect(session.isReadOnly()).toBe(true);
      for (const {client} of [first, second]) {
        expect(client.getEntities('notes')).toEqual([]);
        expect(client.getRecoveredEdits().map(getTexts)).toEqual([['unsent']]);
      }
    });
  });
});
