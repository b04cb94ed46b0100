import path from 'node:path/posix';
import {BLOCK_TYPES, createBlock} from '@inkleaf/model/blocks';
import {createId} from '@inkleaf/model/ids';
import {createTable, createTableFields} from '@inkleaf/model/table';
import {mapValues, pick, sortBy} from 'es-toolkit';
import {unzipSync} from 'fflate';
import {expect, it} from 'vitest';
import {uploadTestFile} from '../attachments/testing/fixtures';
import {
  createTestCipher,
  getTestCertificate,
} from '../encryption/testing/fixtures';
import {
  createZip,
  importTestFile,
  PNG_BYTES,
  readLibrary,
} from '../imports/testing/fixtures';
import {
  createTestFolder,
  createTestGroup,
  createTestNote,
  postOps,
  requestBody,
  shareTestNote,
} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';
import {planExport} from './planExport';

const server = useTestServer();

async function downloadExport(
  user,
  scope = 'space',
  id = user.user.personalSpaceId,
) {
  const {url} = await requestBody(user, 'POST', '/exports', {scope, id});
  const {bytes} = await server.request('GET', url);
  const files = mapValues(unzipSync(bytes), content => Buffer.from(content));
  return {
    url,
    bytes,
    files,
    notePaths: Object.keys(files)
      .filter(name => name.endsWith('.md'))
      .sort(),
  };
}

async function createUserWithEveryBlock() {
  const user = await createTestUser(server, {displayName: 'Ana'});
  const folder = await createTestFolder(user, '工作 (2027)');
  await createTestFolder(user, 'Empty', {parentId: folder.id});
  const target = await createTestNote(user, {
    title: 'Q1: 100% #1?',
    format: 'markdown',
    body: '---\na: 1\n---\r\n* #text',
    folderId: folder.id,
  });
  const [imageId, fileId, audioId, videoId] = [
    createId(),
    createId(),
    createId(),
    createId(),
  ];
  const blocks = Object.entries({
    heading: {text: 'Plan', level: 2},
    paragraph: {
      text: [{text: 'See', bold: true, link: `inkleaf://note/${target.id}`}],
    },
    bulletItem: {text: 'One'},
    orderedItem: {text: 'Two', indent: 1},
    todo: {text: 'Three', done: true, dueDate: '2027-03-04'},
    quote: {text: 'Four'},
    code: {text: 'a < b', language: 'ts'},
    rawMarkdown: {text: '<kbd>K</kbd>'},
    divider: {},
    table: createTableFields(
      createTable([
        ['A', 'B'],
        ['1', 'x|y'],
      ]),
    ),
    image: {attachmentId: imageId, alt: 'Map'},
    file: {attachmentId: fileId, fileName: 'what?.md'},
    audio: {attachmentId: audioId, fileName: 'a.mp3'},
    video: {attachmentId: videoId, fileName: 'v.mp4'},
    video_link: {url: 'https://video.example.test/1'},
    prototype_link: {url: 'https://design.example.test/1'},
    flowchart: {'node:a': {shape: 'process', x: 0, y: 0}, 'label:a': 'Start'},
    mindmap: {'node:root': {}, 'label:root': 'Idea'},
  }).map(([type, fields]) => createBlock(type, fields));
  const {id: noteId} = await createTestNote(user, {
    title: 'All',
    tags: ['a b'],
    blocks,
  });
  await uploadTestFile(user, {
    noteId,
    id: imageId,
    fileName: 'my map.png',
    content: PNG_BYTES,
  });
  for (const {fields} of blocks.filter(block => block.fields.fileName)) {
    await uploadTestFile(user, {
      noteId,
      id: fields.attachmentId,
      fileName: fields.fileName,
    });
  }
  await requestBody(user, 'PATCH', `/notes/${noteId}`, {pinned: true});
  await requestBody(user, 'POST', `/notes/${noteId}/comments`, {
    text: 'Agreed',
    blockId: blocks[0].id,
  });
  return user;
}

/** Replaces the ids of notes and attachments with their names. */
function describeLibrary({notes, attachments, directories}) {
  const names = new Map(
    [...notes, ...attachments].map(({id, title, fileName}) => [
      id,
      title ?? fileName,
    ]),
  );
  const descriptions = sortBy(notes, ['title']).map(note => ({
    ...pick(note, [
      'title',
      'tags',
      'format',
      'blocks',
      'directory',
      'createdAt',
      'updatedAt',
      'pinned',
    ]),
    files: note.files
      .map(({fileName, sizeBytes}) => `${fileName} ${sizeBytes}`)
      .sort(),
  }));
  return JSON.parse(
    JSON.stringify({descriptions, directories}).replace(/[\da-f-]{36}/g, id =>
      names.get(id),
    ),
  );
}

it('reproduces a space with every kind of block in a new account', async () => {
  const user = await createUserWithEveryBlock();
  const original = await readLibrary(user);
  expect(
    new Set(
      original.notes.flatMap(note => note.blocks.map(block => block.type)),
    ),
  ).toEqual(new Set(BLOCK_TYPES));

  const newUser = await createTestUser(server);
  const copy = await importTestFile(
    server,
    newUser,
    'a.zip',
    (await downloadExport(user)).bytes,
  );
  expect(copy.summary).toMatchObject({failures: [], adaptations: []});
  expect(describeLibrary(copy)).toEqual(describeLibrary(original));
  const {id, blocks} = copy.notesByTitle.All;
  expect(
    await requestBody(newUser, 'GET', `/notes/${id}/comments`),
  ).toMatchObject({comments: [{text: 'Ana: Agreed', blockId: blocks[0].id}]});
});

it('writes Markdown whose relative links all lead to files in the zip', async () => {
  const {files} = await downloadExport(await createUserWithEveryBlock());
  const markdown = String(files['All.md']);
  const linkedPaths = [...markdown.matchAll(/\]\((?!https)([^ )]+)/g)].map(
    ([, url]) => path.normalize(decodeURIComponent(url)),
  );
  expect(linkedPaths).toHaveLength(7);
  expect(Object.keys(files)).toEqual(expect.arrayContaining(linkedPaths));
  expect(markdown).toMatch(
    /^---\ntitle: All\ncreated: .+\nupdated: .+\ntags:\n {2}- a b\n/,
  );
  expect(String(files['工作 (2027)/Q1 100% #1.md'])).toMatch(
    /\nupdated: .+\na: 1\n---\r\n\* #text\n$/,
  );
  expect(files['All.assets/my map.png']).toEqual(PNG_BYTES);
  expect(String(files['All.assets/Flowchart.svg'])).toContain('Start');
  expect(
    JSON.parse(files['All.assets/Mind map.json']).fields['label:root'],
  ).toBe('Idea');
  expect(String(files['All.assets/Comments.md'])).toMatch(/Ana[^]*Agreed/);
});

it('imports the Markdown of an exported note that was edited afterwards', async () => {
  const user = await createTestUser(server);
  await createTestNote(user, {title: 'A', format: 'markdown', body: 'Before'});
  const {files} = await downloadExport(user);
  const zip = createZip({...files, 'A.md': `${files['A.md']}After`});
  const {notes} = await importTestFile(
    server,
    await createTestUser(server),
    'a.zip',
    zip,
  );
  expect(notes).toMatchObject([{title: 'A', body: 'Before\nAfter'}]);
});

it('gives notes unique names that Windows and macOS accept', async () => {
  const user = await createTestUser(server);
  for (const title of [
    'CON',
    '../a:b*.',
    'Plan',
    'plan',
    '',
    '😀'.repeat(100),
  ]) {
    await createTestNote(user, {title});
  }
  expect((await downloadExport(user)).notePaths).toEqual([
    'CON_.md',
    'Plan.md',
    'Untitled.md',
    'a b.md',
    'plan (2).md',
    `${'😀'.repeat(56)}.md`,
  ]);
});

it('exports a note, a folder or an account, without Trash or inaccessible notes', async () => {
  const {spaceId, owner, reader} = await createTestGroup(server);
  const folder = await createTestFolder(owner, 'Work', {spaceId});
  const note = await createTestNote(owner, {
    spaceId,
    folderId: folder.id,
    title: 'Draft',
  });
  await postOps(owner, note.id, [{type: 'setTitle', title: 'Inside'}]);
  await createTestNote(owner, {spaceId, title: 'Outside'});
  await createTestNote(owner, {title: 'Private'});
  await shareTestNote(
    server,
    (await createTestNote(owner, {title: 'Shared'})).id,
    reader,
    'reader',
  );
  await requestBody(
    owner,
    'DELETE',
    `/notes/${(await createTestNote(owner, {spaceId})).id}`,
  );

  expect((await downloadExport(reader, 'note', note.id)).notePaths).toEqual([
    'Inside.md',
  ]);
  expect((await downloadExport(reader, 'folder', folder.id)).notePaths).toEqual(
    ['Work/Inside.md'],
  );
  const {notePaths} = await downloadExport(reader, 'account', reader.user.id);
  expect(
    notePaths.map(notePath => notePath.replace(/^[^/]+\//, '')).sort(),
  ).toEqual(['Outside.md', 'Plan.md', 'Shared.md', 'Work/Inside.md']);
});

it('exports an encrypted note as ciphertext that only its own account can import', async () => {
  const user = await createTestUser(server);
  const id = createId();
  const cipher = await createTestCipher(id, [user]);
  await requestBody(user, 'POST', '/notes', {
    id,
    spaceId: user.user.personalSpaceId,
    title: 'Diary',
    cipher,
  });
  const file = await uploadTestFile(user, {
    noteId: id,
    cipher: 'file key',
    content: 'ciphertext',
  });
  const {files, bytes} = await downloadExport(user);
  expect(JSON.parse(files['Diary.assets/Encrypted.json'])).toMatchObject({
    noteId: id,
    cipher: JSON.parse(cipher),
  });
  expect(JSON.parse(files['.inkleaf/certificate.json'])).toMatchObject(
    await getTestCertificate(user.user.id),
  );
  const {summary} = await importTestFile(
    server,
    await createTestUser(server),
    'a.zip',
    bytes,
  );
  expect(summary).toMatchObject({
    importedCount: 0,
    failures: [{title: 'Diary', reason: expect.stringContaining('encrypted')}],
  });

  expect(
    (await importTestFile(server, user, 'a.zip', bytes)).summary.skippedCount,
  ).toBe(1);
  await requestBody(user, 'DELETE', `/notes/${id}`);
  await requestBody(user, 'DELETE', `/trash/${id}`);
  const {notes} = await importTestFile(server, user, 'a.zip', bytes);
  expect(notes).toMatchObject([
    {
      id,
      cipher,
      encrypted: true,
      files: [{id: file.id, cipher: 'file key', fileName: ''}],
    },
  ]);
});

it('returns 403 for a URL that was used, has expired or outlived its session', async () => {
  const user = await createTestUser(server);
  const createUrl = async () =>
    (
      await requestBody(user, 'POST', '/exports', {
        scope: 'account',
        id: user.user.id,
      })
    ).url;
  const getStatus = async url => (await server.request('GET', url)).status;
  expect(await getStatus((await downloadExport(user)).url)).toBe(403);

  const expiredUrl = await createUrl();
  server.clock.advanceBy(61_000);
  expect(await getStatus(expiredUrl)).toBe(403);

  const revokedUrl = await createUrl();
  await requestBody(user, 'POST', '/auth/signout');
  expect(await getStatus(revokedUrl)).toBe(403);
});

it('includes a note that moves to a new folder while the export is planned', async () => {
  const user = await createTestUser(server);
  const {id, spaceId} = await createTestNote(user);
  const db = server.context.db.withPlugin({
    transformQuery: ({node}) => node,
    async transformResult({result}) {
      const folder = await requestBody(user, 'POST', '/folders', {
        spaceId,
        name: createId(),
      });
      await requestBody(user, 'PATCH', `/notes/${id}`, {folderId: folder.id});
      return result;
    },
  });
  expect(
    (await planExport(db, {scope: 'space', id: spaceId})).notes,
  ).toMatchObject([{id}]);
});
