import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import http from 'node:http';
import {pathToFileURL} from 'node:url';
import sharp from 'sharp';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {withTemporaryFile} from '../attachments/temporaryFiles';
import {
  createUserWithNote,
  listBlobKeys,
  markNoteEncrypted,
  uploadTestFile,
} from '../attachments/testing/fixtures';
import {pullPage, requestBody} from '../notes/testing/fixtures';
import {createTestUser, startTestServer} from '../testing/testServer';
import {createDocx, createPdf, createXlsx} from './testing/documents';
import {usePreviewServer} from './testing/previewServer';

vi.setConfig({testTimeout: 180_000});
const {server, previewDocument, pageTextsById} = usePreviewServer();

async function listBlobNames({storageKey}) {
  return (await listBlobKeys(server))
    .filter(key => key.startsWith(storageKey))
    .map(key => key.slice(storageKey.length + 1));
}

describe('PDF previews', () => {
  it('is pending until its job has run, then announces the first page in the feed', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const {id} = await uploadTestFile(user, {
      noteId,
      content: createPdf(['one', 'two']),
    });
    const {version} = await pullPage(user);
    expect(
      await requestBody(user, 'GET', `/attachments/${id}/previews`),
    ).toMatchObject({status: 'pending', pageUrls: []});
    await server.runJobs();
    expect((await pullPage(user, version)).attachments).toMatchObject([
      {
        id,
        previewStatus: 'ready',
        pageCount: 2,
        previewKeys: [expect.any(String)],
      },
    ]);
    expect(pageTextsById.get(id).map(text => text.trim())).toEqual([
      'one',
      'two',
    ]);
  });

  it('renders later pages on demand, up to the page limit', async () => {
    const {user, attachment, previews, readPage} = await previewDocument(
      'long.pdf',
      createPdf(Array(1001).fill('text')),
    );
    expect(previews.pageCount).toBe(1001);
    expect(previews.pageUrls).toHaveLength(1000);
    expect(await sharp(await readPage(599)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1190,
    });
    expect(await listBlobNames(attachment)).toEqual([
      'original',
      'page-1.jpg',
      'page-600.jpg',
    ]);
    expect(
      (await user.request('GET', `/attachments/${attachment.id}/pages/1001`))
        .status,
    ).toBe(404);
    const otherUser = await createTestUser(server);
    expect((await otherUser.request('GET', previews.pageUrls[0])).status).toBe(
      403,
    );
  });

  it('limits the pixels of a very large page', async () => {
    const {readPage} = await previewDocument(
      'banner.pdf',
      createPdf(['text'], '100000 1000'),
    );
    expect((await sharp(await readPage(0)).metadata()).width).toBe(8000);
  });

  it('K2: derives nothing from a note that was encrypted after the upload', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const attachment = await uploadTestFile(user, {
      noteId,
      content: createPdf(['secret']),
    });
    await markNoteEncrypted(server, noteId);
    await server.runJobs();
    expect(await listBlobNames(attachment)).toEqual(['original']);
    expect(pageTextsById.has(attachment.id)).toBe(false);
    for (const suffix of ['', '/previews', '/pages/1']) {
      expect(
        (await user.request('GET', `/attachments/${attachment.id}${suffix}`))
          .status,
      ).toBe(404);
    }
  });
});

describe('Office previews', () => {
  it('converts Chinese text, and previews each version after Replace', async () => {
    const {user, attachment, readPage, pageTexts} = await previewDocument(
      '预算.docx',
      createDocx(['下周讨论预算方案']),
    );
    expect(pageTexts[0]).toContain('下周讨论预算方案');
    const firstPage = await readPage(0);

    const path = `/attachments/${attachment.id}`;
    await uploadTestFile(
      user,
      {fileName: '预算.docx', content: createDocx(['Approved'])},
      `${path}/replace`,
    );
    await server.runJobs();
    const {version, pageUrls} = await requestBody(
      user,
      'GET',
      `${path}/previews`,
    );
    expect(version).toBe(2);
    expect(pageTextsById.get(attachment.id)[0]).toContain('Approved');
    expect(
      (await user.request('GET', pageUrls[0])).bytes.equals(firstPage),
    ).toBe(false);
    expect((await readPage(0)).equals(firstPage)).toBe(true);
  });

  it('keeps the columns of a wide sheet on one page, and paginates a long sheet', async () => {
    const wideSheet = await previewDocument('wide.xlsx', createXlsx(5, 40));
    expect(wideSheet.pageTexts).toEqual([
      expect.stringMatching(/R1C1\b.*R5C40/s),
    ]);
    const longSheet = await previewDocument('long.xlsx', createXlsx(1000, 3));
    expect(longSheet.previews.pageCount).toBeGreaterThan(10);
  });

  it.each([
    ['truncated.docx', createDocx(['text']).subarray(0, 400), 'corrupt'],
    ['text.pdf', 'plain text', 'corrupt'],
    ['notes.txt', 'plain text', 'unsupported'],
  ])('names the cause for %s', async (fileName, content, code) => {
    const {previews} = await previewDocument(fileName, content);
    expect(previews).toMatchObject({
      status: 'failed',
      pageUrls: [],
      failure: {code},
    });
  });

  it('loads neither the file nor the URL that a document links to', async () => {
    const redImage = await sharp({
      create: {width: 64, height: 64, channels: 3, background: 'red'},
    })
      .png()
      .toBuffer();
    const handleRequest = vi.fn((_request, response) => response.end(redImage));
    const imageServer = http.createServer(handleRequest).listen(0, '127.0.0.1');
    onTestFinished(() => void imageServer.close());
    await once(imageServer, 'listening');
    const imageUrl = `http://127.0.0.1:${imageServer.address().port}/image.png`;

    await withTemporaryFile(async imagePath => {
      await writeFile(imagePath, redImage);
      const content = createDocx(
        ['Links'],
        [pathToFileURL(imagePath).href, imageUrl],
      );
      const {readPage} = await previewDocument('links.docx', content);
      const [red, green] = (await sharp(await readPage(0)).stats()).channels;
      expect(red.mean - green.mean).toBeLessThan(1);
    });
    for (const extension of ['docx', 'doc', 'xls', 'rtf']) {
      await previewDocument(
        `page.${extension}`,
        `<html><link rel="stylesheet" href="${imageUrl}"><body><img src="${imageUrl}"></body></html>`,
      );
    }
    expect(handleRequest.mock.calls).toHaveLength(0);
  });
});

it('reports missing programs once, and retries their previews when they are installed', async () => {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => void vi.unstubAllEnvs());
  const bareServer = await startTestServer();
  onTestFinished(() => bareServer.close());
  const {user, noteId} = await createUserWithNote(bareServer);
  await uploadTestFile(user, {noteId, content: createDocx(['text'])});
  const {id} = await uploadTestFile(user, {
    noteId,
    content: createPdf(['text']),
  });
  await bareServer.runJobs();
  const readPreviews = () =>
    requestBody(user, 'GET', `/attachments/${id}/previews`);
  expect((await readPreviews()).failure.code).toBe('unavailable');
  expect(
    bareServer.logLines.filter(line => line.includes('LibreOffice')),
  ).toHaveLength(1);

  vi.unstubAllEnvs();
  const restartedServer = await startTestServer({
    databaseUrl: bareServer.databaseUrl,
    dependencies: {blobStore: bareServer.context.blobStore},
  });
  onTestFinished(() => restartedServer.close());
  await restartedServer.runJobs();
  expect((await readPreviews()).status).toBe('ready');
});
