import {readFile} from 'node:fs/promises';
import {parse as parseContentDisposition} from 'content-disposition';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {HOUR_MS} from '../core/clock';
import {createTestGroup, postOps, requestBody} from '../notes/testing/fixtures';
import {createDocx, createPdf} from '../previews/testing/documents';
import {useTestServer} from '../testing/testServer';
import {sendPublicAttachment} from './sendAttachment';
import {createUserWithNote, uploadTestFile} from './testing/fixtures';

const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20"><script>alert(1)</script></svg>';
const MP4_HEADER = Buffer.from('\0\0\0\x18ftypisom\0\0\0\0isomiso2');
/** AAC-LC, 44.1 kHz and mono, as phones record it. */
const ADTS_HEADER = Buffer.from('fff1504000fffc', 'hex');

const server = useTestServer({
  extendServer: ({httpServer, context}) =>
    void httpServer.get(
      '/published/:noteId/:attachmentId',
      {config: {isPublic: true}},
      ({params}, reply) => sendPublicAttachment(context, reply, params),
    ),
});

async function uploadFile(upload) {
  const {user, noteId} = await createUserWithNote(server);
  const attachment = await uploadTestFile(user, {noteId, ...upload});
  const downloadFile = (query = '', headers = {}) =>
    server.request('GET', `/attachments/${attachment.id}${query}`, {
      token: user.token,
      headers,
    });
  return {user, attachment, downloadFile};
}

function createRotatedPhoto() {
  return sharp({
    create: {width: 1200, height: 600, channels: 3, background: 'red'},
  })
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .jpeg()
    .toBuffer();
}

describe('GET /attachments/:id', () => {
  it.each([
    [{range: 'bytes=2-4'}, 206, '234', 'bytes 2-4/10'],
    [{range: 'bytes=7-'}, 206, '789', 'bytes 7-9/10'],
    [{range: 'bytes=-2'}, 206, '89', 'bytes 8-9/10'],
    [{range: 'bytes=10-'}, 416, expect.anything(), 'bytes */10'],
    [{range: 'nonsense'}, 200, '0123456789', null],
    [{range: 'bytes=2-4', 'if-range': '"other"'}, 200, '0123456789', null],
  ])('answers %o with %i', async (headers, status, body, contentRange) => {
    const {downloadFile} = await uploadFile({content: '0123456789'});
    const response = await downloadFile('', headers);
    expect(response).toMatchObject({status, body});
    expect(response.headers.get('content-range')).toBe(contentRange);
  });

  it.each([
    ['预算 100% 😀; v2.txt', '预算 100% 😀; v2.txt'],
    ['the "final" one.txt', 'the "final" one.txt'],
    ['Q1/Q2 plan.txt', 'Q1-Q2 plan.txt'],
    ['Cre\u0300me.txt', 'Crème.txt'],
    ['a\0b\u202e.txt', 'ab.txt'],
    [' ', 'Untitled'],
    [`${'a'.repeat(300)}.txt`, `${'a'.repeat(251)}.txt`],
  ])('stores an empty file named %j', async (fileName, expectedName) => {
    const {attachment, downloadFile} = await uploadFile({
      fileName,
      content: '',
    });
    expect(attachment.fileName).toBe(expectedName);
    const {headers, body} = await downloadFile();
    expect(
      parseContentDisposition(headers.get('content-disposition')).parameters
        .filename,
    ).toBe(expectedName);
    expect(body).toBe('');
  });

  it.each([
    ['page.html', 'text/html', '<script>alert(1)</script>'],
    ['photo.png', 'image/png', '<script>alert(1)</script>'],
    ['code.js', 'text/javascript', 'alert(1)'],
    ['logo.svg', 'image/svg+xml', SVG],
  ])('serves %s as an inert download', async (fileName, mime, content) => {
    const {headers} = await (
      await uploadFile({fileName, mime, content})
    ).downloadFile();
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringMatching(/^sandbox;/),
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['pdf', {fileName: 'scan.jpg', content: createPdf(['text'])}],
    ['doc', {fileName: 'download', content: createDocx(['text'])}],
    ['video', {fileName: 'clip', content: MP4_HEADER}],
    ['audio', {fileName: 'memo', mime: 'audio/mp4', content: MP4_HEADER}],
    ['audio', {fileName: 'memo.aac', mime: 'audio/aac', content: ADTS_HEADER}],
    ['other', {fileName: 'table.csv', mime: 'application/vnd.ms-excel'}],
    [
      'other',
      {fileName: 'huge.svg', content: SVG.replace(/"\d0"/g, '"20000"')},
    ],
  ])('sniffs the kind %s', async (kind, upload) => {
    expect((await uploadFile(upload)).attachment.kind).toBe(kind);
  });
});

describe('resized images', () => {
  it('are upright and have no metadata, while the original is unchanged', async () => {
    const content = await createRotatedPhoto();
    const {attachment, downloadFile} = await uploadFile({content});
    expect(attachment).toMatchObject({
      kind: 'image',
      mime: 'image/jpeg',
      width: 600,
      height: 1200,
    });
    const metadata = await sharp(
      (await downloadFile('?size=small')).bytes,
    ).metadata();
    expect(metadata).toMatchObject({format: 'webp', width: 480, height: 960});
    expect(metadata.exif).toBeUndefined();
    expect((await downloadFile()).bytes.equals(content)).toBe(true);
  });

  it('are made from a rotated HEIC photo of 108 tiles', async () => {
    const content = await readFile(
      new URL('testing/rotated.heic', import.meta.url),
    );
    const {attachment, downloadFile} = await uploadFile({content});
    expect(attachment).toMatchObject({
      kind: 'image',
      mime: 'image/heic',
      width: 576,
      height: 1536,
    });
    const {data, info} = await sharp((await downloadFile('?size=large')).bytes)
      .raw()
      .toBuffer({resolveWithObject: true});
    expect(info).toMatchObject({width: 576, height: 1536});
    // Upright, each tile is red above blue.
    expect(data[0]).toBeGreaterThan(200);
    expect(data.at(-info.channels)).toBeLessThan(50);
  });

  it('are rasterized from SVG, and refused for other files', async () => {
    const {downloadFile} = await uploadFile({
      fileName: 'logo.svg',
      content: SVG,
    });
    expect(
      (await sharp((await downloadFile('?size=small')).bytes).metadata())
        .format,
    ).toBe('webp');
    expect(
      (await (await uploadFile({})).downloadFile('?size=small')).status,
    ).toBe(422);
  });

  it('replace the original on a public page, which serves only files that have a block', async () => {
    const {
      user,
      attachment: {id, noteId},
    } = await uploadFile({content: await createRotatedPhoto()});
    const other = await createUserWithNote(server);
    const op = {
      type: 'insertBlock',
      afterBlockId: null,
      block: {id: 'image', type: 'image', fields: {attachmentId: id}},
    };
    expect(
      (await server.request('GET', `/published/${noteId}/${id}`)).status,
    ).toBe(404);
    await postOps(other.user, other.noteId, [op]);
    expect(
      (await server.request('GET', `/published/${other.noteId}/${id}`)).status,
    ).toBe(404);
    await postOps(user, noteId, [op]);
    expect(
      (await server.request('GET', `/published/${noteId}/${id}`)).headers.get(
        'content-type',
      ),
    ).toBe('image/webp');
  });
});

describe('signed URLs', () => {
  async function createSignedFile() {
    const group = await createTestGroup(server);
    const {id} = await uploadTestFile(group.owner, {
      noteId: group.noteId,
      content: 'audio',
    });
    const {url} = await requestBody(
      group.reader,
      'POST',
      `/attachments/${id}/signed-url`,
    );
    expect(url).not.toContain(group.reader.token);
    expect((await server.request('GET', url)).body).toBe('audio');
    return {...group, id, url};
  }

  it.each([
    ['an hour', () => server.clock.advanceBy(HOUR_MS)],
    ['sign-out', ({reader}) => requestBody(reader, 'POST', '/auth/signout')],
    [
      'removal from the group',
      ({owner, reader, spaceId}) =>
        requestBody(
          owner,
          'DELETE',
          `/spaces/${spaceId}/members/${reader.user.id}`,
        ),
    ],
  ])('return 403 after %s', async (_event, revokeUrl) => {
    const file = await createSignedFile();
    await revokeUrl(file);
    expect((await server.request('GET', file.url)).status).toBe(403);
  });

  it('return 403 for another file or expiry', async () => {
    const {owner, noteId, id, url} = await createSignedFile();
    const otherFile = await uploadTestFile(owner, {noteId});
    for (const alteredUrl of [
      url.replace(id, otherFile.id),
      url.replace('expires=', 'expires=1'),
    ]) {
      expect((await server.request('GET', alteredUrl)).status).toBe(403);
    }
  });
});
