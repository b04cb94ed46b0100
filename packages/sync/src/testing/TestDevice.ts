import {getBlocks} from '@inkleaf/model/merge/noteState';
import {getPlainText} from '@inkleaf/model/richText';
import {expect, onTestFinished, vi} from 'vitest';
import {InMemoryServer} from '../../../../dev/sync/InMemoryServer';
import {MemoryNetwork, MemoryStore} from '../../../../dev/sync/memoryPorts';
import {createSyncClient} from '../createSyncClient';
import {createSingleTabCoordinator} from '../singleTabCoordinator';

export function waitFor(assertion) {
  return vi.waitFor(assertion, {timeout: 30_000, interval: 5});
}

export function createParagraph(id, text) {
  return {id, type: 'paragraph', fields: {text}};
}

export function createTextOp(blockId, text) {
  return {type: 'updateBlock', blockId, fields: {text}};
}

export function createInsertOp(afterBlockId, blockId, text) {
  return {
    type: 'insertBlock',
    afterBlockId,
    block: createParagraph(blockId, text),
  };
}

export function getTexts({blocks}) {
  return blocks.map(block => getPlainText(block.fields.text));
}

export function getServerTexts(server, noteId) {
  const {state} = server.database.getEntity('notes', noteId);
  return getTexts({blocks: getBlocks(state)});
}

export function getConflictTexts(server) {
  return server.database.conflictCopies.map(copy => copy.text);
}

/** A sync client with its ports. `server` needs `user` and `createTransport`. */
export class TestDevice {
  notices = [];

  constructor(server, {store = new MemoryStore(), tabs, isOnline = true} = {}) {
    this.server = server;
    this.store = store;
    this.tabs = tabs;
    this.network = new MemoryNetwork(isOnline);
  }

  async startClient() {
    this.transport = this.server.createTransport();
    const {
      store,
      transport,
      network,
      tabs = createSingleTabCoordinator(),
    } = this;
    const {user} = this.server;
    this.client = await createSyncClient({
      user,
      store,
      transport,
      network,
      tabs,
    });
    this.client.subscribeToNotices(notice => this.notices.push(notice));
  }

  /** Restarts from what the store holds now, as after the process is killed. */
  async restartClient() {
    this.store = new MemoryStore(new Map(this.store.values));
    await this.client.close();
    await this.startClient();
  }

  async createNote(texts, properties = {}) {
    const note = await this.client.createNote({
      spaceId: this.server.user.personalSpaceId,
      blocks: texts.map((text, index) => createParagraph(`b${index}`, text)),
      ...properties,
    });
    return note.id;
  }

  async createFolder(name, parentId = null) {
    const spaceId = this.server.user.personalSpaceId;
    return (await this.client.createFolder({spaceId, parentId, name})).id;
  }

  async readTexts(noteId) {
    return getTexts(await this.client.readNote(noteId));
  }

  getStoredText() {
    return [...this.store.values.values()].join('\n');
  }

  getNoticeTypes() {
    return this.notices.map(notice => notice.type);
  }

  /** Goes online, and resolves when the queue is committed and its results are pulled. */
  async syncFully() {
    if (!this.network.isOnline()) {
      this.network.setOnline(true);
    }
    await waitFor(async () => {
      await this.client.syncNow();
      expect(this.client.getStatus()).toBe('saved');
    });
    await this.client.syncNow();
  }

  waitForStatus(expectedStatus) {
    return waitFor(() => expect(this.client.getStatus()).toBe(expectedStatus));
  }
}

export async function startDevice(server, options) {
  const device = new TestDevice(server, options);
  await device.startClient();
  onTestFinished(() => device.client.close());
  await device.client.syncNow();
  return device;
}

/** Starts two devices that both have one note with the paragraphs `b0`, `b1` and so on. */
export async function startDevicePair(texts, server = new InMemoryServer()) {
  const first = await startDevice(server);
  const noteId = await first.createNote(texts);
  await first.syncFully();
  const second = await startDevice(server);
  return {server, first, second, noteId};
}
