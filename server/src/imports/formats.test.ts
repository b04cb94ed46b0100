import {hash, randomBytes} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {zipSync} from 'fflate';
import {pack} from 'tar-stream';
import {describe, expect, it} from 'vitest';
import {createTestUser, useTestServer} from '../testing/testServer';
import {createZip, importTestFile, PNG_BYTES} from './testing/fixtures';

const server = useTestServer();

async function importAsNewUser(fileName, content) {
  const user = await createTestUser(server);
  return {user, ...(await importTestFile(server, user, fileName, content))};
}

const formatEnexNote = (title, enml, elements = '') =>
  `<note><title>${title}</title><content><![CDATA[<en-note>${enml}</en-note>]]></content>${elements}</note>`;

const formatResource = (bytes, fileName) =>
  `<resource><data encoding="base64">${bytes.toString('base64').replace(/.{75}/g, '$&\r\n')}</data>
   <resource-attributes><file-name>${fileName}</file-name></resource-attributes></resource>`;

describe('Evernote', () => {
  it('keeps dates, tags, checklists, tasks, files and links', async () => {
    const largeFile = randomBytes(300_001);
    const enml = `<div><en-todo checked="true"/>Pack</div><en-media hash="${hash('md5', PNG_BYTES)}"/>
      <div><a href="evernote:///view/1/s1/a/a/">R&amp;D</a></div><div style="--en-task-group:true; --en-id:g1;">Placeholder</div>`;
    const elements = `<created>20090101T101010Z</created><updated>20100202T030405Z</updated><tag>旅行</tag>
      <task><title>Book</title><taskGroupNoteLevelID>g1</taskGroupNoteLevelID><dueDate>20220529T065959Z</dueDate>
      <timeZone>America/Los_Angeles</timeZone></task>${formatResource(PNG_BYTES, 'map.png')}${formatResource(largeFile, 'data.bin')}`;
    const {user, notesByTitle} = await importAsNewUser(
      'Notes.ENEX',
      `\ufeff<en-export>${formatEnexNote('Trip', enml, elements)}${formatEnexNote('R&amp;D', 'a\u0001&nbsp;\0b')}</en-export>`,
    );
    expect(notesByTitle.Trip).toMatchObject({
      createdAt: '2009-01-01T10:10:10.000Z',
      updatedAt: '2010-02-02T03:04:05.000Z',
      tags: ['旅行'],
      blocks: [
        {type: 'todo', fields: {text: 'Pack', done: true}},
        {type: 'image'},
        {
          fields: {
            text: [
              {text: 'R&D', link: `inkleaf://note/${notesByTitle['R&D'].id}`},
            ],
          },
        },
        {type: 'todo', fields: {text: 'Book', dueDate: '2022-05-28'}},
        {fields: {fileName: 'data.bin'}},
      ],
    });
    const {bytes} = await user.request(
      'GET',
      `/attachments/${notesByTitle.Trip.blocks[4].fields.attachmentId}`,
    );
    expect(bytes.equals(largeFile)).toBe(true);
  });

  it('keeps identical notes, and the notes that precede a truncation', async () => {
    const note = formatEnexNote('Same', 'Text');
    const {summary} = await importAsNewUser(
      'a.enex',
      `<en-export>${note}${note}<note><title>Last</title><content><![CDATA[<en`,
    );
    expect(summary).toMatchObject({
      status: 'done',
      importedCount: 2,
      failures: [{reason: expect.stringContaining('“Last”')}],
    });
  });

  it.each([
    ['\ufeff', 'utf16le', 'Café', 0],
    ['<?xml version="1.0" encoding="windows-1252"?>', 'latin1', 'Café', 0],
    ['<?xml version="1.0" encoding="UTF-8"?>', 'latin1', 'Caf\ufffd', 1],
  ])(
    'reads the declared encoding, and reports bytes outside it, case %#',
    async (prolog, encoding, expectedTitle, expectedRemarkCount) => {
      const {notes, summary} = await importAsNewUser(
        'a.enex',
        Buffer.from(
          `${prolog}<en-export>${formatEnexNote('Café', 'Text')}</en-export>`,
          encoding,
        ),
      );
      expect(notes).toMatchObject([{title: expectedTitle}]);
      expect(summary.adaptations).toHaveLength(expectedRemarkCount);
    },
  );

  it('puts each notebook of a zip in a folder', async () => {
    const {notes} = await importAsNewUser(
      'a.zip',
      createZip({
        'Stack/Work.enex': `<en-export>${formatEnexNote('A', 'Text')}</en-export>`,
      }),
    );
    expect(notes).toMatchObject([{title: 'A', directory: 'Stack/Work'}]);
  });
});

describe('files', () => {
  const TEXT = '---\ntags: [café]\n---\n# Crème\n\n- [x] déjà vu\n';
  const windowsText = TEXT.replaceAll('\n', '\r\n');

  it.each([
    ['UTF-8 with a BOM and CRLF', Buffer.from(`\ufeff${windowsText}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${windowsText}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['windows-1252', Buffer.from(windowsText, 'latin1')],
    ['CR line ends', Buffer.from(TEXT.replaceAll('\n', '\r'))],
  ])('reads Markdown and text saved as %s', async (_name, bytes) => {
    const {notesByTitle} = await importAsNewUser(
      'a.zip',
      createZip({'A.md': bytes, 'B.TXT': bytes}),
    );
    expect(notesByTitle.A).toMatchObject({
      tags: ['café'],
      body: '# Crème\n\n- [x] déjà vu\n',
    });
    expect(
      notesByTitle.B.blocks.map(block => `${block.fields.text}\n`).join(''),
    ).toBe(TEXT);
  });

  it.each([
    [
      'GBK',
      'cfc2d6dcccd6c2dbd4a4cbe3b7bdb0b8b5c4bbe1d2e9bcc7c2bc',
      '下周讨论预算方案的会议记录',
    ],
    ['CP437', '43616682', 'Café'],
    ['NFD without the UTF-8 flag', '43616665cc81', 'Café'],
  ])('decodes a zip name in %s', async (_name, hex, expectedTitle) => {
    const name = Buffer.from(hex, 'hex').toString('latin1');
    const placeholder = 'Q'.repeat(name.length);
    const zip = createZip({[`${placeholder}.md`]: 'Text'})
      .toString('latin1')
      .replaceAll(placeholder, name);
    const {notes} = await importAsNewUser('a.zip', Buffer.from(zip, 'latin1'));
    expect(notes).toMatchObject([{title: expectedTitle}]);
  });

  it('resolves the links, embeds and tags of a vault, and leaves code alone', async () => {
    const code = '`[[Plan]]` [[Missing]] #12\n\n```\n[[Plan]] #include\n```';
    const {notesByTitle, notes, summary} = await importAsNewUser(
      'a.zip',
      createZip({
        'Vault/Home.md': `---\ncreated: 2020-05-06\nrating: 7\n---\n[[plan#Goals|the plan]] [b](Work/Plan.md) #idea/new\n![[my map.png|300]]\n${code}`,
        'Vault\\Work\\Plan.md': '![Map](../files/my%20map.png)',
        'Vault/Page.html': `<a href="Home.md">Home</a><img src="data:image/png;base64,${PNG_BYTES.toString('base64')}">`,
        'Vault/files/my map.png': PNG_BYTES,
        'Vault/files/unused.bin': 'bytes',
        'Vault/.obsidian/app.json': '{}',
        '__MACOSX/Vault/._Home.md': 'metadata',
        '../../outside.md': 'Text',
      }),
    );
    const {Home, Plan, Page, outside} = notesByTitle;
    const planUrl = `inkleaf://note/${Plan.id}`;
    expect(Home).toMatchObject({
      createdAt: '2020-05-06T00:00:00.000Z',
      tags: ['idea/new'],
      body: `---\nrating: 7\n---\n[the plan](${planUrl}) [b](${planUrl}) #idea/new\n![](inkleaf://attachment/${Home.files[0].id})\n${code}`,
    });
    expect(Plan).toMatchObject({
      directory: 'Vault/Work',
      blocks: [
        {type: 'image', fields: {alt: 'Map', attachmentId: Plan.files[0].id}},
      ],
    });
    expect(Page.blocks).toMatchObject([
      {fields: {text: [{link: `inkleaf://note/${Home.id}`}]}},
      {fields: {attachmentId: Page.files[0].id}},
    ]);
    expect(outside.directory).toBe('');
    expect(notesByTitle[summary.adaptations[0].title].files).toMatchObject([
      {fileName: 'unused.bin'},
    ]);
    expect(notes).toHaveLength(5);
  });
});

it('imports the notes and folders whose names start with a dot, but not those of tools', async () => {
  const {notes} = await importAsNewUser(
    'a.zip',
    createZip({
      '.bashrc tips.md': 'Aliases',
      '.NET/Generics.md': '![](map.png)',
      '.NET/map.png': PNG_BYTES,
      '.NET/._Generics.md': 'metadata',
      '.NET/.DS_Store': 'metadata',
      '.trash/Old.md': 'Deleted',
      '.obsidian/plugins/tasks/README.md': 'Plugin',
      '.vscode/settings.json': '{}',
    }),
  );
  expect(
    notes
      .map(({directory, title, files}) => [directory, title, files.length])
      .sort(),
  ).toEqual([
    ['', '.bashrc tips', 0],
    ['.NET', 'Generics', 1],
  ]);
});

it('reports a note whose bytes in the zip are damaged, and imports the others', async () => {
  const zip = Buffer.from(
    zipSync(
      {'Debt.md': Buffer.from('Pay 100'), 'Plan.md': Buffer.from('Text')},
      {level: 0},
    ),
  );
  zip.write('9', zip.indexOf('100'));
  expect((await importAsNewUser('a.zip', zip)).summary).toMatchObject({
    importedCount: 1,
    failures: [{title: 'Debt', reason: expect.stringContaining('damaged')}],
  });
});

it('reads the nested zip, database and page properties of a Notion export', async () => {
  const [databaseId, pageId] = ['a'.repeat(32), 'b'.repeat(32)];
  const part = createZip({
    [`Books ${databaseId}.csv`]: '\ufeffName\nDune',
    [`Books ${databaseId}_all.csv`]: '\ufeffName,Tags\nDune,"novel, space"',
    [`Books ${databaseId}/Dune ${pageId}.md`]:
      '# Dune: Part 1\n\nTags: novel, space\nCreated: April 1, 2025 11:24 AM\n\n- [ ]  Read',
  });
  const {notes, notesByTitle} = await importAsNewUser(
    'a.zip',
    createZip({'Export-Part-1.zip': part}),
  );
  const page = notesByTitle['Dune: Part 1'];
  expect(notes).toHaveLength(2);
  expect(page).toMatchObject({
    directory: 'Books',
    tags: ['novel', 'space'],
    createdAt: '2025-04-01T11:24:00.000Z',
  });
  expect(page.blocks.at(-1)).toMatchObject({
    type: 'todo',
    fields: {text: 'Read'},
  });
  expect(notesByTitle.Books.body).toContain(`inkleaf://note/${page.id}`);
  expect(notesByTitle.Books.bodyText).toContain('novel, space');
});

it('reads a Joplin export and numbers notebooks of the same name', async () => {
  const tar = pack();
  Object.entries({
    'n1.md':
      'Trip\n\n![](:/r1)\n[Next](:/n2)\n\nid: n1\nparent_id: f1\nuser_created_time: 2021-01-02T03:04:05.000Z\ntype_: 1',
    'n2.md':
      'Pay\n\nid: n2\nparent_id: f2\nis_todo: 1\ntodo_completed: 16\ntype_: 1',
    'f1.md': 'Work\n\nid: f1\ntype_: 2',
    'f2.md': 'work\n\nid: f2\ntype_: 2',
    't1.md': 'travel\n\nid: t1\ntype_: 5',
    'l1.md': 'id: l1\nnote_id: n1\ntag_id: t1\ntype_: 6',
    'r1.md': 'map\n\nid: r1\ntype_: 4',
    'resources/r1.png': PNG_BYTES,
  }).forEach(([name, content]) => tar.entry({name}, content));
  tar.finalize();
  const {
    notesByTitle: {Trip, Pay},
    summary,
  } = await importAsNewUser('a.jex', await buffer(tar));
  expect(Trip).toMatchObject({
    directory: 'Work',
    tags: ['travel'],
    createdAt: '2021-01-02T03:04:05.000Z',
    files: [{fileName: 'map.png'}],
    body: `![](inkleaf://attachment/${Trip.files[0].id})\n[Next](inkleaf://note/${Pay.id})`,
  });
  expect(Pay).toMatchObject({directory: 'work (2)', body: '- [x] Pay\n\n'});
  expect(summary.adaptations).toMatchObject([{title: 'work'}]);
});
