import {range} from 'es-toolkit';
import {afterEach, expect, it} from 'vitest';
import {listBlobKeys} from '../attachments/testing/fixtures';
import {
  createTestFolder,
  createTestGroup,
  requestBody,
  setTestRole,
} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';
import {runImport} from './runImport';
import {
  createZip,
  importTestFile,
  postImport,
  readLibrary,
} from './testing/fixtures';

let onBatchWritten;
const server = useTestServer({
  extendServer: ({context}) =>
    context.hooks.addHandler('snapshotsWritten', async () =>
      onBatchWritten?.(),
    ),
});

const NOTE_COUNT = 450;
const LINKED_NOTES_ZIP = createZip(
  Object.fromEntries(
    range(NOTE_COUNT).map(index => [
      `Notes/${index}.md`,
      `[[${NOTE_COUNT - 1 - index}]]`,
    ]),
  ),
);

afterEach(async () => {
  onBatchWritten = undefined;
  expect(await listBlobKeys(server), 'uploads left after their job').toEqual(
    [],
  );
});

it('resumes after a shutdown with no duplicates and intact links', async () => {
  const user = await createTestUser(server);
  const {body} = await postImport(user, 'a.zip', LINKED_NOTES_ZIP);
  const controller = new AbortController();
  onBatchWritten = () => controller.abort();
  await expect(
    runImport(server.context, body.id, {
      isLastAttempt: false,
      abortSignal: controller.signal,
    }),
  ).rejects.toThrow('interrupted');
  const interrupted = await requestBody(user, 'GET', `/imports/${body.id}`);
  expect(interrupted).toMatchObject({
    status: 'pending',
    totalCount: NOTE_COUNT,
    importedCount: 100,
  });

  await server.runJobs();
  expect(await requestBody(user, 'GET', `/imports/${body.id}`)).toMatchObject({
    status: 'done',
    importedCount: NOTE_COUNT,
    skippedCount: 0,
  });
  const {notes, notesByTitle, directories} = await readLibrary(user);
  expect(notes).toHaveLength(NOTE_COUNT);
  expect(directories).toEqual(['Notes']);
  expect(notesByTitle[0].body).toContain(notesByTitle[NOTE_COUNT - 1].id);
});

it('stops at a cancellation and keeps the notes saved before it', async () => {
  const user = await createTestUser(server);
  const {body} = await postImport(user, 'a.zip', LINKED_NOTES_ZIP);
  let batchCount = 0;
  onBatchWritten = () =>
    ++batchCount === 2 && user.request('POST', `/imports/${body.id}/cancel`);
  await server.runJobs();
  expect(await requestBody(user, 'GET', '/imports')).toMatchObject({
    imports: [{status: 'cancelled', importedCount: 100}],
  });
  expect((await readLibrary(user)).notes).toHaveLength(100);
});

it('imports only the changed and the deleted notes of a repeated file', async () => {
  const user = await createTestUser(server);
  const files = {'Same.md': 'a', 'Changed.md': 'b', 'Deleted.md': 'c'};
  const {notesByTitle} = await importTestFile(
    server,
    user,
    'a.zip',
    createZip(files),
  );
  await requestBody(user, 'DELETE', `/notes/${notesByTitle.Deleted.id}`);
  const {summary, notes} = await importTestFile(
    server,
    user,
    'b.zip',
    createZip({...files, 'Changed.md': 'd'}),
  );
  expect(summary).toMatchObject({importedCount: 2, skippedCount: 1});
  expect(
    notes
      .filter(note => !note.deletedAt)
      .map(note => note.body)
      .sort(),
  ).toEqual(['a', 'b', 'c', 'd']);
});

it('names an oversized note and a file over the plan limit, and imports the rest', async () => {
  const user = await createTestUser(server);
  await server.context.db
    .updateTable('users')
    .set({storageUsedBytes: 1024 ** 3})
    .where('id', '=', user.user.id)
    .execute();
  const zip = createZip({
    'Huge.md': 'a\n'.repeat(100_001),
    'Report.md': 'See [data](data.bin)',
    'data.bin': 'bytes',
  });
  const {summary, notes} = await importTestFile(server, user, 'a.zip', zip);
  expect(notes).toMatchObject([{body: 'See [data](data.bin)'}]);
  expect(summary.failures).toEqual([
    {title: 'Report', reason: expect.stringMatching(/data\.bin.*Storage full/)},
    {title: 'Huge', reason: expect.stringContaining('too large')},
  ]);
});

it('joins the folders below the depth limit and reports it', async () => {
  const user = await createTestUser(server);
  const {id: folderId} = await createTestFolder(user, 'Target');
  const {summary, notes} = await importTestFile(
    server,
    user,
    'a.zip',
    createZip({'1/2/3/4/5/6/7/8/9/10/11/A.md': 'Text'}),
    {folderId},
  );
  expect(notes).toMatchObject([
    {directory: 'Target/1/2/3/4/5/6/7/8/9 › 10 › 11'},
  ]);
  expect(summary.adaptations).toMatchObject([
    {reason: expect.stringContaining('10 levels')},
  ]);
});

function createOverstatedZip() {
  const zip = createZip({'A.md': 'Text'});
  const uncompressedSizeOffset = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(2 ** 31, uncompressedSizeOffset);
  return zip;
}

it.each([
  ['photo.png', 'bytes', 'No notes were found'],
  ['empty.zip', createZip({}), 'No notes were found'],
  ['truncated.zip', LINKED_NOTES_ZIP.subarray(0, 1000), 'damaged'],
  ['expanding.zip', createOverstatedZip(), 'too large when unpacked'],
  ['empty.enex', '', 'damaged'],
  ['text.jex', 'text'.repeat(1000), 'damaged'],
])('fails with a reason for %s', async (fileName, content, expectedMessage) => {
  const {summary} = await importTestFile(
    server,
    await createTestUser(server),
    fileName,
    content,
  );
  expect(summary).toMatchObject({
    status: 'failed',
    errorMessage: expect.stringContaining(expectedMessage),
  });
});

it('fails when the user can no longer create notes in the space', async () => {
  const {spaceId, editor} = await createTestGroup(server);
  const {body} = await postImport(editor, 'A.md', 'Text', {spaceId});
  await setTestRole(server, spaceId, editor, 'reader');
  await server.runJobs();
  expect(await requestBody(editor, 'GET', `/imports/${body.id}`)).toMatchObject(
    {status: 'failed', importedCount: 0},
  );
});

it('returns 400 for a malformed request', async () => {
  const user = await createTestUser(server);
  expect((await postImport(user, 'A.md', 'Text', {spaceId: 'x'})).status).toBe(
    400,
  );
  expect((await postImport(user, 'A.md', 'Text', {spaceId: ''})).status).toBe(
    400,
  );
  expect((await user.request('POST', '/imports', {})).status).toBe(400);
});
