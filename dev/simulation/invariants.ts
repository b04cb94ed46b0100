import assert from 'node:assert/strict';
import {webcrypto} from 'node:crypto';
import {Keyring} from '@inkleaf/crypto/Keyring';
import {
  CIPHER_FIELD_NAME,
  type NoteCipher,
} from '@inkleaf/model/encryptionProtocol';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import type {SyncResponse} from '@inkleaf/model/protocol';
import {loadNotes} from '@inkleaf/server/notes/loadNotes';
import {writeSnapshots} from '@inkleaf/server/notes/snapshot/writeSnapshots';
import {pick, sortBy} from 'es-toolkit';
import type {Device} from './Device';
import {TEXT_PATTERN, type Scenario} from './Scenario';

const COMPARED_COLLECTIONS = [
  'spaces',
  'memberships',
  'noteShares',
  'folders',
  'comments',
] as const;
const COMPARED_NOTE_FIELDS = [
  'id',
  'spaceId',
  'folderId',
  'deletedAt',
  'encrypted',
  'title',
  'version',
] as const;

function sortById<Entity extends {id: string}>(
  entities: readonly Entity[],
): Entity[] {
  return sortBy(entities, ['id']);
}

/** `page` is what a new device of the same user receives. */
export async function assertConverged(
  device: Device,
  page: SyncResponse,
): Promise<void> {
  const {client} = device.app;
  const assertEqual = (subject: string, actual: unknown, expected: unknown) => {
    const key = `${subject} of ${device.options.name}`;
    assert.deepEqual({[key]: actual}, {[key]: expected});
  };
  for (const name of COMPARED_COLLECTIONS) {
    assertEqual(
      name,
      sortById(client.getEntities(name)),
      sortById<{id: string}>(page[name]),
    );
  }
  assertEqual(
    'notes',
    sortById(client.getEntities('notes')).map(note =>
      pick(note, COMPARED_NOTE_FIELDS),
    ),
    sortById(page.notes).map(note => pick(note, COMPARED_NOTE_FIELDS)),
  );
  for (const {id, state, cipher} of page.notes) {
    assertEqual(
      `blocks of note ${id}`,
      (await client.readNote(id))?.blocks,
      getBlocks(state),
    );
    assertEqual(`cipher of note ${id}`, await client.readCipher(id), cipher);
  }
}

/** Checks the raw store. A recovered edit holds the device's own text, under the note's last title. */
export function assertNoInaccessibleData(
  device: Device,
  {notes}: SyncResponse,
  {writes}: Scenario,
): void {
  for (const [key, json] of device.app.store.values) {
    for (const text of json.match(TEXT_PATTERN) ?? []) {
      const write = writes.get(text);
      assert(write, `"${text}" was never written`);
      const note = notes.find(({id}) => id === write.noteId);
      const isReadable = note && (!note.encrypted || write.isTitle);
      const isRecovered =
        key.includes('/recovered/') &&
        (write.device === device || write.isTitle);
      assert(
        isReadable || isRecovered,
        `${device.options.name} holds "${text}" of note ${write.noteId} under ${key}`,
      );
    }
  }
}

function openKeyring(
  {devices}: Scenario,
  noteId: string,
  cipher: string,
): Promise<Keyring> {
  return Promise.any(
    [...new Set(devices.map(({options}) => options.account.keyPair))].map(
      keyPair =>
        Keyring.openKeyring(webcrypto, noteId, JSON.parse(cipher), keyPair),
    ),
  );
}

/** Returns the decrypted content, comments and conflict copies, or undefined when the server lacks the note. */
async function readServerText(
  scenario: Scenario,
  noteId: string,
): Promise<string | undefined> {
  const {context} = scenario.link.cluster;
  const {db, pool} = context;
  // Conflict copies are stored with the snapshot, which a read of the history also writes first.
  await db
    .transaction()
    .execute(transaction => writeSnapshots(context, transaction, [noteId]));
  const note = (await loadNotes(db, [noteId]))[0]?.note;
  if (!note) {
    return undefined;
  }
  const comments = await db
    .selectFrom('comments')
    .select(['text', 'cipher'])
    .where('noteId', '=', noteId)
    .execute();
  const {rows: copies} = await pool.query(
    'SELECT field_name = $2 AS "isEncrypted", value::json, cipher FROM audited_conflict_copies WHERE note_id = $1',
    [noteId, CIPHER_FIELD_NAME],
  );
  const values: unknown[] = [note.state, comments, copies];
  if (note.cipher) {
    const keyring = await openKeyring(scenario, noteId, note.cipher);
    const {body}: NoteCipher = JSON.parse(note.cipher);
    values.push(await keyring.decryptJson('body', body));
    for (const {cipher} of comments) {
      values.push(cipher && (await keyring.decryptJson('comment', cipher)));
    }
  }
  for (const {value, cipher} of copies.filter(copy => copy.isEncrypted)) {
    const keyring = await openKeyring(scenario, noteId, cipher);
    values.push(await keyring.decryptJson('conflict', value));
  }
  return JSON.stringify(values);
}

/** Text that nobody knowingly replaced or purged is on the server, or was refused and is recoverable on its device. */
export async function assertNoTextLost(scenario: Scenario): Promise<void> {
  const writes = [...scenario.writes].filter(([, write]) => !write.isReplaced);
  for (const noteId of new Set(writes.map(([, write]) => write.noteId))) {
    const serverText = await readServerText(scenario, noteId);
    if (serverText === undefined && scenario.purgedNoteIds.has(noteId)) {
      continue;
    }
    for (const [text, {device}] of writes.filter(
      ([, write]) => write.noteId === noteId,
    )) {
      assert(
        serverText?.includes(text) ||
          (await device.readRecoveredText()).includes(text),
        `"${text}", which ${device.options.name} wrote in note ${noteId}, is lost`,
      );
    }
  }
}
