import {expect, it} from 'vitest';
import {createApiError} from '../../../dev/sync/InMemoryDatabase';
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

/** Starts two tabs that have a note open. Their broadcasts are held until `releaseBroadcasts`. */
async function startTabs() {
  const server = new InMemoryServer();
  const store = new MemoryStore();
  const createTab = createTabGroup();
  let heldBroadcasts;
  function startTab() {
    const tab = createTab();
    const postMessage = message =>
      heldBroadcasts
        ? heldBroadcasts.push(() => tab.postMessage(message))
        : tab.postMessage(message);
    return startDevice(server, {store, tabs: {...tab, postMessage}});
  }
  const tabs = [await startTab(), await startTab()];
  const noteId = await tabs[0].createNote(['a', 'b']);
  for (const tab of tabs) {
    await tab.syncFully();
    tab.session = await tab.client.openNote(noteId);
  }
  heldBroadcasts = [];
  function releaseBroadcasts() {
    heldBroadcasts.forEach(broadcast => broadcast());
    heldBroadcasts = undefined;
  }
  return {server, tabs, noteId, releaseBroadcasts};
}

it.each([0, 1])(
  'keeps the text that another tab hid when tab %i edits the block again',
  async tabIndex => {
    const {server, tabs, noteId, releaseBroadcasts} = await startTabs();
    const [first, second] = tabs;
    first.network.setOnline(false);
    first.session.submitOps([createTextOp('b0', 'hidden')]);
    // The extra op puts `shown` after `hidden` in the queue, but the server receives it first.
    second.transport.holdResponses();
    second.session.submitOps([
      createTextOp('b1', 'c'),
      createTextOp('b0', 'shown'),
    ]);
    await waitFor(() =>
      expect(getServerTexts(server, noteId)).toEqual(['shown', 'c']),
    );
    releaseBroadcasts();
    const {client, session} = tabs[tabIndex];
    await waitFor(() => expect(client.getUnsentChangeCount()).toBe(3));
    expect(getTexts(session.getView())).toEqual(['shown', 'c']);

    session.submitOps([createTextOp('b0', 'last')]);
    second.transport.releaseResponses();
    await Promise.all(tabs.map(tab => tab.syncFully()));
    expect(getServerTexts(server, noteId)).toEqual(['last', 'c']);
    expect(getConflictTexts(server)).toContain('hidden');
  },
);

it('keeps what one tab types while another replays a restore', async () => {
  const {server, tabs, noteId, releaseBroadcasts} = await startTabs();
  const [typingTab, replayingTab] = tabs;
  const restoreBackup = server.database.createBackup();
  typingTab.session.submitOps([
    {type: 'setTitle', title: 'Lost'},
    createTextOp('b0', 'lost'),
  ]);
  await typingTab.syncFully();
  await replayingTab.syncFully();
  typingTab.network.setOnline(false);

  restoreBackup();
  server.interceptRequest = ({path}) => {
    if (path.endsWith('/ops')) {
      throw createApiError(503, 'unavailable');
    }
  };
  await replayingTab.client.syncNow();
  typingTab.session.submitOps([createTextOp('b1', 'typed')]);
  releaseBroadcasts();
  await waitFor(() =>
    expect(replayingTab.client.getUnsentChangeCount()).toBeGreaterThanOrEqual(
      3,
    ),
  );

  server.interceptRequest = undefined;
  await Promise.all(tabs.map(tab => tab.syncFully()));
  expect(getServerTexts(server, noteId)).toEqual(['lost', 'typed']);
  expect(typingTab.client.getRecoveredEdits()).toEqual([]);
});
