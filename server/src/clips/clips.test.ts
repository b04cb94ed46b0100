import {createClipContent, findClipStatusBlock} from '@inkleaf/model/clips';
import {PLAN_LIMITS} from '@inkleaf/model/limits';
import {afterAll, expect, it} from 'vitest';
import {loopbackDnsResolver} from '../../../dev/server/loopbackDnsResolver';
import {listBlobKeys, markNoteEncrypted} from '../attachments/testing/fixtures';
import {
  createTestNote,
  createTextOp,
  postOps,
  pullPage,
  readNote,
  requestBody,
} from '../notes/testing/fixtures';
import {createPdf} from '../previews/testing/documents';
import {dumpDatabase} from '../testing/dumpDatabase';
import {createTestUser, useTestServer} from '../testing/testServer';
import {createArticle, createPng, startTestSite} from './testing/testSite';

const site = await startTestSite();
const png = await createPng();
const server = useTestServer({
  environment: {CLIP_ALLOWED_HOSTS: site.host},
  dependencies: {dnsResolver: loopbackDnsResolver},
});

site.addResource('/photo.png', png, 'image/png');
afterAll(site.close);

const postClip = (user, body) => requestBody(user, 'POST', '/clips', body);

async function clipUrl(user, url) {
  const {id} = await postClip(user, {url});
  await server.runJobs();
  return readNote(user, id);
}

it('C1: stores lazy and embedded images, and keeps the URL of one that fails', async () => {
  const user = await createTestUser(server);
  site.addResource('/img/640?fmt=png', png, 'application/octet-stream');
  const errorPageUrl = site.addResource('/error.png', '<p>Denied</p>');
  const html = `<img data-src="/img/640?fmt=png"><img src="data:image/png;base64,${png.toString('base64')}"><img src="/error.png">`;
  const url = site.addRedirect(
    '/short',
    site.addResource('/lazy', createArticle('Growing tea', html)),
  );

  const note = await clipUrl(user, url);
  expect(note).toMatchObject({
    title: 'Growing tea',
    source: 'web',
    sourceUrl: url,
  });
  expect(note.bodyText).not.toMatch(/Fetching|Site menu/);
  const [lazyImage, embeddedImage, failedImage] = note.blocks.filter(
    block => block.type === 'image',
  );
  for (const {fields} of [lazyImage, embeddedImage]) {
    expect(
      (await user.request('GET', `/attachments/${fields.attachmentId}`)).bytes,
    ).toEqual(png);
  }
  expect(failedImage.fields).toEqual({url: errorPageUrl});
  expect((await pullPage(user)).attachments).toHaveLength(2);
});

it('saves a PDF as a file, an image as an image, and plain text as paragraphs', async () => {
  const user = await createTestUser(server);
  const pdfNote = await clipUrl(
    user,
    site.addResource(
      '/Q1%20report.pdf',
      createPdf(['Total']),
      'application/pdf',
    ),
  );
  expect(pdfNote.title).toBe('Q1 report.pdf');
  expect(pdfNote.blocks[0]).toMatchObject({
    type: 'file',
    fields: {fileName: 'Q1 report.pdf'},
  });
  const imageNote = await clipUrl(user, `http://${site.host}/photo.png`);
  expect(imageNote.blocks[0]).toMatchObject({
    type: 'image',
    fields: {attachmentId: expect.any(String)},
  });
  const textNote = await clipUrl(
    user,
    site.addResource('/a.txt', '<b>one</b>\r\ntwo', 'text/plain'),
  );
  expect(textNote.bodyText).toMatch(/^<b>one<\/b>\ntwo\n/);
});

it('keeps the URL of a page that fails, and fills the note on retry', async () => {
  const user = await createTestUser(server);
  const url = `http://${site.host}/later`;
  const {id, bodyText} = await clipUrl(user, url);
  expect(bodyText).toContain('Could not fetch page');
  expect(bodyText).toContain(url);

  site.addResource('/later', createArticle('Published'));
  await requestBody(user, 'POST', `/clips/${id}/retry`);
  await requestBody(user, 'POST', `/clips/${id}/retry`);
  await server.runJobs();
  const note = await readNote(user, id);
  expect(note.title).toBe('Published');
  expect(note.blocks).toHaveLength(3);
});

it.each([
  '',
  'not a url',
  'http://',
  'ftp://site.test/a',
  'javascript:alert(1)',
])('returns 400 for the URL %j', async url => {
  const user = await createTestUser(server);
  expect((await user.request('POST', '/clips', {url})).status).toBe(400);
});

it("fills a device's note once, and keeps the edits that were made meanwhile", async () => {
  const user = await createTestUser(server);
  const url = site.addResource(
    '/edited',
    createArticle('Page title', '<h2>Steps</h2>'),
  );
  const {id, blocks} = await createTestNote(
    user,
    createClipContent({text: url, url}),
  );
  await postClip(user, {id, url});
  await postOps(user, id, [
    {type: 'setTitle', title: 'My title'},
    createTextOp('My remark', findClipStatusBlock(blocks).id),
    {type: 'setFormat', format: 'markdown'},
  ]);
  await server.runJobs();
  await postClip(user, {id, url});
  await server.runJobs();

  const note = await readNote(user, id);
  expect(note).toMatchObject({
    title: 'My title',
    source: 'web',
    format: 'markdown',
  });
  expect(note.body).toContain('My remark');
  expect(note.body.match(/^## Steps$/gm)).toHaveLength(1);
});

it('K1: stores nothing of a page whose note is encrypted during the fetch', async () => {
  const user = await createTestUser(server);
  const url = site.addHandler('/secret', async (_request, response) => {
    await markNoteEncrypted(server, id);
    response
      .setHeader('content-type', 'text/html')
      .end(createArticle('Title', '<p>marker7391</p><img src="/photo.png">'));
  });
  const {id} = await postClip(user, {url});
  const blobKeys = await listBlobKeys(server);
  await server.runJobs();
  expect(site.requestedPaths).toContain('/secret');
  expect((await dumpDatabase(server)) + server.logLines.join()).not.toContain(
    'marker7391',
  );
  expect(await listBlobKeys(server)).toEqual(blobKeys);
});

it('saves the text when storage has no room for the images', async () => {
  const user = await createTestUser(server);
  await server.context.db
    .updateTable('users')
    .set({storageUsedBytes: PLAN_LIMITS.free.storageBytes})
    .where('id', '=', user.user.id)
    .execute();
  const note = await clipUrl(
    user,
    site.addResource('/full', createArticle('Full', '<img src="/photo.png">')),
  );
  expect(note.bodyText).toContain('misty slopes');
  expect(note.blocks[1].fields).toEqual({url: `http://${site.host}/photo.png`});
});
