import {createSyncClient} from '@inkleaf/sync/createSyncClient';
import {ignoreKeyError} from '@inkleaf/sync/encryption/NoteDecryptor';
import {readRefusedText} from '@inkleaf/sync/encryption/readRefusedText';
import type {SealedEdit} from '@inkleaf/sync/queue/SealedEdits';
import {createSingleTabCoordinator} from '@inkleaf/sync/singleTabCoordinator';
import type {NoteSession} from '@inkleaf/sync/types';
import {MemoryNetwork, MemoryStore} from '../sync/memoryPorts';
import {CERTIFICATE_PASSWORD, type Account} from './accounts';
import {createEncryptionService} from './createEncryptionService';
import {FaultyTransport, type Link} from './FaultyTransport';
import type {Random} from './Random';

/** What outlives a restart of the app, besides the store's values. */
interface DeviceOptions {
  name: string;
  account: Account;
  link: Link;
  random: Random;
  network: MemoryNetwork;
}

async function startApp(
  {account, link, random, network}: DeviceOptions,
  store: MemoryStore,
) {
  const transport = new FaultyTransport(link, account.token, random);
  const tabs = createSingleTabCoordinator();
  const client = await createSyncClient({
    user: account.user,
    store,
    transport,
    network,
    tabs,
  });
  const encryption = createEncryptionService(client, transport);
  return {
    store,
    transport,
    client,
    encryption,
    stopEncryption: encryption.start(),
  };
}

/** A real sync client and encryption service with at most one open note. */
export class Device {
  private editor: {session: NoteSession; isEncrypted: boolean} | undefined;

  private constructor(
    readonly options: DeviceOptions,
    public app: Awaited<ReturnType<typeof startApp>>,
  ) {}

  static async startDevice(
    options: Omit<DeviceOptions, 'network'>,
  ): Promise<Device> {
    const deviceOptions = {...options, network: new MemoryNetwork()};
    return new Device(
      deviceOptions,
      await startApp(deviceOptions, new MemoryStore()),
    );
  }

  /** Restarts, locked, from what the store holds now, as after the process is killed. */
  async restartApp(): Promise<void> {
    const store = new MemoryStore(new Map(this.app.store.values));
    await this.stopApp();
    this.app = await startApp(this.options, store);
  }

  async stopApp(): Promise<void> {
    this.app.transport.isDisconnected = true;
    this.app.stopEncryption();
    this.closeNote();
    await this.app.client.close();
  }

  async waitForFirstPull(): Promise<void> {
    const {client} = this.app;
    if (!client.hasSynced()) {
      await new Promise<void>(resolve =>
        client.subscribe('status', () => client.hasSynced() && resolve()),
      );
    }
  }

  setOnline(isOnline: boolean): void {
    const {network} = this.options;
    if (network.isOnline() !== isOnline) {
      network.setOnline(isOnline);
    }
  }

  async unlockNotes(): Promise<void> {
    if (this.app.encryption.getStatus() === 'locked') {
      await this.app.encryption.unlockNotes(CERTIFICATE_PASSWORD);
    }
  }

  /** Returns undefined when the device lacks the note or its key. */
  async openNote(noteId: string): Promise<NoteSession | undefined> {
    const {client, encryption} = this.app;
    const isEncrypted = client.getEntity('notes', noteId)?.encrypted ?? false;
    if (
      this.editor?.session.noteId !== noteId ||
      this.editor.isEncrypted !== isEncrypted
    ) {
      this.closeNote();
      const session = await (isEncrypted
        ? this.unlockNotes()
            .then(() => encryption.openNote(noteId))
            .catch(ignoreKeyError)
        : client.openNote(noteId));
      this.editor = session && {session, isEncrypted};
    }
    return this.editor?.session;
  }

  closeNote(): void {
    this.editor?.session.close();
    this.editor = undefined;
  }

  /** True when everything is saved, except edits that wait for someone to grant the note's key. */
  async isSettled(): Promise<boolean> {
    const {client} = this.app;
    const sealedNoteIds = new Set(
      client.sealedEdits.edits.map(edit => edit.noteId),
    );
    return (
      client.getStatus() === 'saved' ||
      (client.getStatus() === 'syncing' &&
        client.getUnsentChangeCount() === sealedNoteIds.size &&
        (await this.listUnsendableEdits()).length ===
          client.sealedEdits.edits.length)
    );
  }

  /** Returns the text that the app offers to its user because it cannot be saved. */
  async readRecoveredText(): Promise<string> {
    const {client, encryption} = this.app;
    const edits = await this.listUnsendableEdits();
    return JSON.stringify([
      client.getRecoveredEdits(),
      edits.length > 0 &&
        (await readRefusedText(encryption.requireDecryptor(), edits)),
    ]);
  }

  private async listUnsendableEdits(): Promise<SealedEdit[]> {
    const {client, encryption} = this.app;
    const edits = [];
    for (const edit of client.sealedEdits.edits) {
      await this.unlockNotes();
      const note = await encryption
        .requireDecryptor()
        .readNote(edit.noteId)
        .catch(ignoreKeyError);
      if (edit.isRefused || !note) {
        edits.push(edit);
      }
    }
    return edits;
  }
}
