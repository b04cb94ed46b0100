import {createId} from '@inkleaf/model/ids';
import {createAttachmentLink, createNoteLink} from '@inkleaf/model/links';
import sharp from 'sharp';
import {expect, it} from 'vitest';
import {
  markNoteEncrypted,
  uploadTestFile,
} from '../attachments/testing/fixtures';
import {
  createTestGroup,
  createTestNote,
  createTextOp,
  postOps,
  requestBody,
} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';

const server = useTestServer();

async function publishNote(user, noteId) {
  const {url} = await requestBody(user, 'PUT', `/notes/${noteId}/public-link`);
  return new URL(url).pathname;
}

async function renderNewNote(request) {
  const author = await createTestUser(server);
  const {id} = await createTestNote(author, request);
  return (await server.request('GET', await publishNote(author, id))).body;
}

it('serves the current text without comments, addresses, scripts or indexing', async () => {
  const {noteId, owner} = await createTestGroup(server);
  await requestBody(owner, 'POST', `/notes/${noteId}/comments`, {
    id: createId(),
    text: 'internal remark',
    mentions: [],
  });
  const path = await publishNote(owner, noteId);
  expect(path).toMatch(/^\/p\/[0-9a-f]{32}$/);
  expect(await publishNote(owner, noteId)).toBe(path);
  expect((await server.request('GET', path)).body).toContain('<p>one</p>');

  await postOps(owner, noteId, [createTextOp('edited')]);
  const {body, headers} = await server.request('GET', path);
  expect(body).toContain('<p>edited</p>');
  for (const text of [
    '<p>one</p>',
    'internal remark',
    '<script',
    owner.user.email,
    noteId,
  ]) {
    expect(body).not.toContain(text);
  }
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.not.stringContaining('script-src'),
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
  expect(server.logLines.join('')).not.toContain(path);
});

it('colours the syntax of a code block in both schemes', async () => {
  const html = await renderNewNote({
    blocks: [
      {id: 'code', type: 'code', fields: {text: 'let a;', language: 'js'}},
    ],
  });
  expect(html).toContain('<span class="ink-token-keyword">let</span>');
  expect(html.match(/\.ink-token-keyword \{ color/g)).toHaveLength(2);
});

it.each([
  [
    'switched off',
    ({owner, noteId}) =>
      requestBody(owner, 'DELETE', `/notes/${noteId}/public-link`),
  ],
  [
    'trashed',
    ({owner, noteId}) => requestBody(owner, 'DELETE', `/notes/${noteId}`),
  ],
  [
    'in a deleted group',
    ({owner, spaceId}) => requestBody(owner, 'DELETE', `/spaces/${spaceId}`),
  ],
  ['encrypted', ({noteId}) => markNoteEncrypted(server, noteId)],
])('answers like an unknown link once %s', async (_state, changeNote) => {
  const group = await createTestGroup(server);
  const path = await publishNote(group.owner, group.noteId);
  expect((await server.request('GET', path)).status).toBe(200);
  await changeNote(group);
  const {body} = await server.request('GET', '/p/unknown');
  expect(body).toContain('This note isn’t available');
  expect(await server.request('GET', path)).toMatchObject({status: 404, body});
});

it('creates a new address each time, and none for an encrypted note', async () => {
  const {noteId, owner} = await createTestGroup(server);
  const linkPath = `/notes/${noteId}/public-link`;
  const firstPath = await publishNote(owner, noteId);
  await requestBody(owner, 'DELETE', linkPath);
  expect(await publishNote(owner, noteId)).not.toBe(firstPath);
  await markNoteEncrypted(server, noteId);
  expect((await owner.request('PUT', linkPath)).body.code).toBe(
    'note_encrypted',
  );
});

it('renders markup in the title, Markdown and embeds as text', async () => {
  const markup = '"><script>alert(1)</script><img src=x onerror=alert(1)>';
  const pages = [
    await renderNewNote({
      title: markup,
      format: 'markdown',
      body: `${markup} [a](javascript:alert(1))`,
    }),
    await renderNewNote({
      blocks: [
        {
          id: 'a',
          type: 'video_link',
          fields: {url: `https://a.test/${markup}`},
        },
        {id: 'b', type: 'prototype_link', fields: {url: 'javascript:alert(1)'}},
        {
          id: 'c',
          type: 'file',
          fields: {attachmentId: markup, fileName: markup},
        },
      ],
    }),
  ];
  for (const html of pages) {
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toMatch(/<script|<img|href="javascript/);
  }
});

it('keeps only the text of a link to another note', async () => {
  const otherId = createId();
  const html = await renderNewNote({
    format: 'markdown',
    body: `See [this](${createNoteLink(otherId)}) and [that](${createAttachmentLink(otherId)})`,
  });
  expect(html).toContain('See this and that');
  expect(html).not.toContain(otherId);
});

it('serves only the files that the note shows, while its link is on', async () => {
  const {noteId, owner} = await createTestGroup(server);
  const content = await sharp({
    create: {width: 8, height: 6, channels: 3, background: 'red'},
  })
    .png()
    .toBuffer();
  const image = await uploadTestFile(owner, {
    noteId,
    content,
    fileName: 'a.png',
  });
  const file = await uploadTestFile(owner, {noteId, fileName: 'budget.txt'});
  const foreignFile = await uploadTestFile(owner, {
    noteId: (await createTestNote(owner)).id,
    fileName: 'private.txt',
  });
  await postOps(
    owner,
    noteId,
    [image, file, foreignFile].map(({id, kind}) => ({
      type: 'insertBlock',
      afterBlockId: null,
      block: {
        id,
        type: kind === 'image' ? 'image' : 'file',
        fields: {attachmentId: id},
      },
    })),
  );
  const path = await publishNote(owner, noteId);
  const getFileStatus = async ({id}) =>
    (await server.request('GET', `${path}/files/${id}`)).status;

  const {body} = await server.request('GET', path);
  expect(body).toContain(`<img src="${path}/files/${image.id}"`);
  expect(body).toContain('budget.txt');
  expect(body).not.toContain('private.txt');
  expect(
    await Promise.all([image, file, foreignFile].map(getFileStatus)),
  ).toEqual([200, 200, 404]);

  await postOps(owner, noteId, [{type: 'deleteBlock', blockId: file.id}]);
  expect(await getFileStatus(file)).toBe(404);
  await requestBody(owner, 'DELETE', `/notes/${noteId}/public-link`);
  expect(await getFileStatus(image)).toBe(404);
});
