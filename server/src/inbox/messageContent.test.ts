import {createTransport} from 'nodemailer';
import {afterAll, expect, it} from 'vitest';
import {replaceSender} from '../../../dev/capture/replaceSender';
import {createPng, startTestSite} from '../clips/testing/testSite';
import {createTestCipher} from '../encryption/testing/fixtures';
import {pullPage, readNote, requestBody} from '../notes/testing/fixtures';
import {createPdf} from '../previews/testing/documents';
import {dumpDatabase} from '../testing/dumpDatabase';
import {createTestUser} from '../testing/testServer';
import {useInboxServer} from './testing/inboxServer';

const site = await startTestSite();
const {server, sendMail} = await useInboxServer({
  CLIP_ALLOWED_HOSTS: site.host,
});
const png = await createPng();
const pdf = Buffer.from(createPdf(['Total']));

afterAll(site.close);

/** `rawLines` follow the From header, with one character for each byte. */
async function importMail({rawLines, ...mail}) {
  const account = await createTestUser(server);
  const envelope = {from: account.user.email, to: account.user.inboxAddress};
  const raw =
    rawLines &&
    Buffer.from([`From: ${envelope.from}`, ...rawLines].join('\r\n'), 'latin1');
  expect(await sendMail({...envelope, envelope, raw, ...mail})).toMatch(/^250/);
  const note = await readNote(account, (await pullPage(account)).notes[0].id);
  const readFile = async block =>
    (await account.request('GET', `/attachments/${block.fields.attachmentId}`))
      .bytes;
  return {
    account,
    note,
    readFile,
    blockTypes: note.blocks.map(block => block.type),
  };
}

it.each([
  'Content-Disposition: inline',
  'Content-Disposition: attachment',
  'MIME-Version: 1.0',
])('M1: shows a forwarded message with %s', async header => {
  const {message} = await createTransport({
    streamTransport: true,
    buffer: true,
  }).sendMail({
    from: 'billing@shop.test',
    subject: 'Invoice',
    text: 'Total 42',
    attachments: [{filename: 'a.pdf', content: pdf}],
  });
  const {note, readFile} = await importMail({
    rawLines: [
      'Content-Type: multipart/mixed; boundary=outer',
      '',
      '--outer',
      '',
      'See below',
      '--outer',
      'Content-Type: message/rfc822',
      header,
      '',
      message,
      '--outer--',
    ],
  });
  expect(note.bodyText).toMatch(
    /^See below[^]*From: billing@shop.test[^]*Total 42/,
  );
  expect(note.blocks.at(-1).fields.fileName).toBe('a.pdf');
  expect(await readFile(note.blocks.at(-1))).toEqual(pdf);
});

it('M2: shows an inline image once, and attaches a file whose Content-ID is unused', async () => {
  const {note, readFile, blockTypes} = await importMail({
    subject: '预算 ✔',
    text: 'Plain alternative',
    html: '<h1>Above</h1><img src="cid:logo@test"><p>Below<script>alert(1)</script></p>',
    attachments: [
      {filename: 'logo.png', content: png, cid: 'logo@test'},
      {filename: 'a.pdf', content: pdf, cid: 'unused@test'},
    ],
  });
  expect(note).toMatchObject({
    title: '预算 ✔',
    source: 'email',
    format: 'rich',
  });
  expect(note.bodyText).not.toMatch(/Plain|alert/);
  expect(blockTypes).toEqual(['heading', 'image', 'paragraph', 'file']);
  expect(await readFile(note.blocks[1])).toEqual(png);
  expect(await readFile(note.blocks[3])).toEqual(pdf);
});

it('keeps a photo between the text parts around it', async () => {
  const photoLines = [
    'Content-Type: image/png',
    'Content-Transfer-Encoding: base64',
    '',
    png.toString('base64'),
  ];
  const {blockTypes} = await importMail({
    rawLines: [
      'Content-Type: multipart/mixed; boundary=b\r\n\r\n--b\r\n\r\nAbove\r\n--b',
      ...photoLines,
      '--b\r\n\r\nBelow\r\n--b--',
    ],
  });
  expect(blockTypes).toEqual(['paragraph', 'image', 'paragraph']);
});

it.each([
  ['text/plain; charset=windows-1252', '\x93\x805\x94', '“€5”'],
  ['text/plain; charset=iso-2022-jp', '\x1b$B2q5D\x1b(B', '会議'],
  ['text/plain; charset=cp936', '\xb1\xca\xbc\xc7', '笔记'],
  ['text/plain; charset=us-ascii', 'caf\xc3\xa9\0', 'café'],
  ['text/plain; format=flowed', 'one \r\nline', 'one line'],
  ['text/html', '<meta charset="koi8-r">\xde\xc1\xca', 'чай'],
  ['multipart/mixed; boundary=missing', 'text', 'text'],
])('decodes %s', async (contentType, body, expectedText) => {
  const {note} = await importMail({
    rawLines: [
      'Subject: caf\xc3\xa9 =?windows-1252?Q?=80=00?=',
      `Content-Type: ${contentType}`,
      '',
      body,
    ],
  });
  expect(note).toMatchObject({title: 'café €', bodyText: expectedText});
});

it('stores remote images after accepting the message', async () => {
  const {account, note, readFile} = await importMail({
    html: `<img src="${site.addResource('/a.png', png, 'image/png')}">`,
  });
  await server.runJobs();
  expect(await readFile((await readNote(account, note.id)).blocks[0])).toEqual(
    png,
  );
});

it('K1: keeps nothing of a message once its note is encrypted', async () => {
  const imageUrl = site.addResource('/marker4417.png', png, 'image/png');
  const {account, note} = await importMail({
    html: `<p>marker4417</p><img src="${imageUrl}">`,
  });
  const cipher = await createTestCipher(note.id, [account]);
  await requestBody(account, 'POST', `/notes/${note.id}/encrypt`, {
    baseVersion: note.version,
    cipher,
    comments: [],
    attachments: [],
  });
  expect(await dumpDatabase(server)).not.toContain('marker4417');

  await server.runJobs();
  expect(server.logLines.join()).not.toContain('marker4417');
  expect(await pullPage(account)).toMatchObject({
    attachments: [],
    inboxImports: [{subject: '', fromAddress: ''}],
  });
});

it('erases the subject and sender once the note is purged', async () => {
  const {account, note} = await importMail({text: 'Total 42'});
  await requestBody(account, 'DELETE', `/notes/${note.id}`);
  await requestBody(account, 'DELETE', `/trash/${note.id}`);
  expect((await pullPage(account)).inboxImports).toMatchObject([
    {subject: '', fromAddress: ''},
  ]);
});

it('reads a saved or attached message whose lines end in CR', async () => {
  const message = Buffer.from(
    'From: billing@shop.test\rSubject: Invoice\r\rTotal 42\r',
  );
  const {account, note} = await importMail({
    text: 'See the attachment',
    attachments: [
      {
        filename: 'invoice.eml',
        contentType: 'application/octet-stream',
        content: message,
      },
    ],
  });
  expect(note.bodyText).toContain('Subject: Invoice\nTotal 42');

  const {email: from, inboxAddress: to} = account.user;
  await sendMail({envelope: {from, to}, raw: replaceSender(message, from)});
  expect((await pullPage(account)).notes[0]).toMatchObject({
    title: 'Invoice',
    bodyText: 'Total 42',
  });
});
