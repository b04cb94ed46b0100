import {createBlock} from '@inkleaf/model/blocks';
import type {Folder, NoteSummary} from '@inkleaf/model/entities';
import {FolderRuleError} from '@inkleaf/model/folderTree';
import {createId} from '@inkleaf/model/ids';
import {fetchReaders} from '@inkleaf/sync/encryption/api';
import {listReaderAccess} from '@inkleaf/sync/encryption/keyAccess';
import {ignoreKeyError} from '@inkleaf/sync/encryption/NoteDecryptor';
import {ApiError, NetworkError} from '@inkleaf/sync/errors';
import type {SyncClient} from '@inkleaf/sync/types';
import type {Device} from './Device';
import {editNote} from './editNote';
import {createText, type Scenario} from './Scenario';

interface Step {
  scenario: Scenario;
  device: Device;
  client: SyncClient;
  /** A random location that the device knows. */
  spaceId: string;
  folder: Folder | undefined;
}

type Action<Input> = [weight: number, run: (step: Input) => unknown];

/** Grants, changes or revokes the access of one member. */
function changeAccess(
  {random, members}: Scenario,
  device: Device,
  path: string,
) {
  const user = random.drawItem(members)?.user;
  const role = random.drawItem(['editor', 'editor', 'reader', null, null]);
  return device.app.transport.sendRequest(
    role
      ? {method: 'POST', path, body: {email: user?.email, role}}
      : {method: 'DELETE', path: `${path}/${user?.id}`},
  );
}

function createNote(
  scenario: Scenario,
  device: Device,
  spaceId: string,
  folderId?: string,
) {
  const noteId = createId();
  const blocks = Array.from({length: 2}, () =>
    createBlock('paragraph', {text: createText(scenario, {noteId, device})}),
  );
  return device.app.client.createNote({id: noteId, spaceId, folderId, blocks});
}

async function toggleEncryption(
  device: Device,
  note: NoteSummary,
): Promise<void> {
  const {encryption} = device.app;
  await device.unlockNotes();
  if (note.encrypted) {
    return encryption.removeEncryption(note.id);
  }
  const readers = await fetchReaders(encryption.context, note.id);
  await encryption.encryptNote(
    note.id,
    await listReaderAccess(encryption.context, readers),
  );
}

const DEVICE_ACTIONS: Record<string, Action<Step>> = {
  createNote: [
    3,
    ({scenario, device, spaceId, folder}) =>
      createNote(scenario, device, spaceId, folder?.id),
  ],
  createFolder: [
    2,
    ({scenario, client, spaceId, folder}) =>
      client.createFolder({
        spaceId,
        parentId: folder?.id ?? null,
        name: `Folder ${scenario.random.drawInteger(3)}`,
      }),
  ],
  moveFolder: [
    1,
    ({scenario, client, folder}) =>
      folder &&
      client.updateFolder(folder.id, {
        parentId: drawFolder(scenario, client, folder.spaceId)?.id ?? null,
      }),
  ],
  deleteFolder: [
    1,
    ({client, folder}) => folder && client.deleteFolder(folder.id),
  ],
  changeMembership: [
    4,
    ({scenario}) =>
      changeAccess(
        scenario,
        scenario.ownerDevice,
        `/spaces/${scenario.spaceId}/members`,
      ),
  ],
  setNetwork: [
    8,
    ({scenario, device}) => device.setOnline(scenario.random.drawBoolean(0.6)),
  ],
  restartApp: [3, ({device}) => device.restartApp()],
  closeNote: [1, ({device}) => device.closeNote()],
};

const NOTE_ACTIONS: Record<string, Action<Step & {note: NoteSummary}>> = {
  editNote: [
    40,
    ({scenario, device, note}) => editNote(scenario, device, note.id),
  ],
  moveNote: [
    3,
    ({client, note, spaceId, folder}) =>
      client.updateNote(note.id, {spaceId, folderId: folder?.id ?? null}),
  ],
  toggleTrash: [
    2,
    ({client, note}) =>
      note.deletedAt ? client.restoreNote(note.id) : client.trashNote(note.id),
  ],
  purgeNote: [
    1,
    async ({scenario, client, note}) => {
      scenario.purgedNoteIds.add(note.id);
      await client.trashNote(note.id);
      await client.purgeNote(note.id);
    },
  ],
  addComment: [
    2,
    ({scenario, device, client, note: {id: noteId}}) => {
      const text = createText(scenario, {noteId, device});
      const body = {id: createId(), text};
      return client.enqueueMutation({
        noteId,
        request: {method: 'POST', path: `/notes/${noteId}/comments`, body},
        changes: [],
        recoverableText: text,
      });
    },
  ],
  changeShare: [
    5,
    ({scenario, device, note}) =>
      changeAccess(scenario, device, `/notes/${note.id}/shares`),
  ],
  toggleEncryption: [2, ({device, note}) => toggleEncryption(device, note)],
};

const WEIGHTED_ACTION_NAMES = Object.entries({
  ...DEVICE_ACTIONS,
  ...NOTE_ACTIONS,
}).flatMap(([name, [weight]]) => Array.from({length: weight}, () => name));

/** Undefined is the root of the space. */
function drawFolder(
  {random}: Scenario,
  client: SyncClient,
  spaceId: string,
): Folder | undefined {
  const folders = client
    .getEntities('folders')
    .filter(folder => folder.spaceId === spaceId);
  return random.drawItem([undefined, ...folders]);
}

/** Runs a random action on a random device. The failures that the app reports to its user are expected. */
export async function runRandomStep(scenario: Scenario): Promise<void> {
  const {random, devices, ownerDevice, trace} = scenario;
  const device = random.drawItem(devices) ?? ownerDevice;
  const {client} = device.app;
  const actionName = random.drawItem(WEIGHTED_ACTION_NAMES) ?? '';
  const spaceId = random.drawBoolean(0.7)
    ? scenario.spaceId
    : client.getUser().personalSpaceId;
  const step = {
    scenario,
    device,
    client,
    spaceId,
    folder: drawFolder(scenario, client, spaceId),
  };
  const note = random.drawItem(client.getEntities('notes'));
  trace.push(
    `${device.options.name} (${client.getStatus()}): ${actionName} ${actionName in NOTE_ACTIONS ? note?.id : ''}`,
  );
  try {
    await DEVICE_ACTIONS[actionName]?.[1](step);
    await (note && NOTE_ACTIONS[actionName]?.[1]({...step, note}));
  } catch (error) {
    if (
      ![ApiError, NetworkError, FolderRuleError].some(
        type => error instanceof type,
      )
    ) {
      ignoreKeyError(error);
    }
    trace.push(`  fails with ${String(error)}`);
  }
}
