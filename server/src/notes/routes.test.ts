import {createId} from '@inkleaf/model/ids';
import {MAX_BLOCK_COUNT} from '@inkleaf/model/limits';
import {beforeAll, describe, expect, it} from 'vitest';
import {
  createTestUser,
  useTestServer,
  type TestUser,
} from '../testing/testServer';
import {createNotes} from './createNote';
import {
  createParagraph,
  createTestFolder,
  createTestNote,
  readNote,
  requestBody,
  runTransaction,
} from './testing/fixtures';

const server = useTestServer();
let user: TestUser;
beforeAll(async () => {
  user = await createTestUser(server);
});

describe('POST /notes', () => {
  it('keeps a Markdown body byte for byte', async () => {
    const body = '# Title\r\n\n-   item  \n\t会议 😀\n';
    const {id} = await createTestNote(user, {format: 'markdown', body});
    expect(await readNote(user, id)).toMatchObject({
      body,
      bodyText: expect.stringContaining('item'),
      version: 0,
      encrypted: false,
      source: 'manual',
      updatedBy: user.user.id,
    });
  });

  it('reads a rich body as blocks, or else as plain text', async () => {
    const original = await createTestNote(user);
    expect((await createTestNote(user, {body: original.body})).blocks).toEqual(
      original.blocks,
    );
    expect(
      (await createTestNote(user, {body: '[1, 2]\nIdea A'})).bodyText,
    ).toBe('[1, 2]\nIdea A');
  });

  it('returns the existing note for a repeated id, but not to another user', async () => {
    const id = createId();
    const [first, second] = await Promise.all([
      createTestNote(user, {id, title: 'A'}),
      createTestNote(user, {id, title: 'B'}),
    ]);
    expect(second).toEqual(first);

    const nonMember = await createTestUser(server);
    const response = await nonMember.request('POST', '/notes', {
      id,
      spaceId: nonMember.user.personalSpaceId,
    });
    expect(response.status).toBe(403);
  });

  it('uses the root when folderId is unknown or in another space', async () => {
    const foreignFolder = await createTestFolder(
      await createTestUser(server),
      'Private',
    );
    for (const folderId of [createId(), foreignFolder.id]) {
      expect((await createTestNote(user, {folderId})).folderId).toBeNull();
    }
  });

  it('normalizes and de-duplicates tags', async () => {
    const note = await createTestNote(user, {
      tags: [' Work ', 'work', '', 'to  do'],
    });
    expect(note.tags).toEqual(['Work', 'to do']);
  });

  it('stores text that contains NUL and lone surrogates without them', async () => {
    const note = await createTestNote(user, {
      title: 'a\0b',
      format: 'markdown',
      body: '- [ ] c\0\ud800d',
    });
    expect(note).toMatchObject({title: 'ab', body: '- [ ] c\ufffdd'});
  });

  it.each([
    ['a long title', {title: 'x'.repeat(201)}, 400],
    [
      'a repeated block id',
      {blocks: [createParagraph('a', ''), createParagraph('a', '')]},
      400,
    ],
    [
      'a block of the other format',
      {format: 'markdown', blocks: [createParagraph('a', '')]},
      400,
    ],
    ['an impossible date', {journalDate: '2027-02-30'}, 400],
    [
      'too many lines',
      {format: 'markdown', body: '\n'.repeat(MAX_BLOCK_COUNT)},
      413,
    ],
  ])(
    'refuses %s and stores nothing',
    async (_description, request, expectedStatus) => {
      const id = createId();
      const response = await user.request('POST', '/notes', {
        id,
        spaceId: user.user.personalSpaceId,
        ...request,
      });
      expect(response.status).toBe(expectedStatus);
      expect((await user.request('GET', `/notes/${id}`)).status).toBe(404);
    },
  );
});

describe('PATCH /notes/:id', () => {
  it('changes only the given properties', async () => {
    const {id: folderId} = await createTestFolder(user, 'Projects');
    const path = `/notes/${(await createTestNote(user)).id}`;
    await requestBody(user, 'PATCH', path, {folderId});
    await requestBody(user, 'PATCH', path, {pinned: true, encrypted: true});
    expect(await requestBody(user, 'PATCH', path, {})).toMatchObject({
      folderId,
      pinned: true,
      encrypted: false,
      version: 0,
    });
    expect(
      await requestBody(user, 'PATCH', path, {folderId: null}),
    ).toMatchObject({folderId: null, pinned: true});
  });
});

describe('createNotes', () => {
  it('keeps given dates, truncates titles and skips existing ids', async () => {
    const existingNote = await createTestNote(user);
    const metadata = {
      createdAt: '2019-03-01T08:00:00.000Z',
      updatedAt: '2020-04-02T09:30:00.000Z',
      source: 'email' as const,
    };
    const newNote = {
      id: createId(),
      spaceId: user.user.personalSpaceId,
      folderId: null,
      title: `\0${'😀'.repeat(300)}`,
      format: 'rich' as const,
      blocks: [],
      ...metadata,
    };
    const createdIds = await runTransaction(server, transaction =>
      createNotes(server.context, transaction, user.user.id, [
        newNote,
        {...newNote, id: existingNote.id},
      ]),
    );
    expect(createdIds).toEqual([newNote.id]);
    expect(await readNote(user, newNote.id)).toMatchObject({
      ...metadata,
      title: '😀'.repeat(200),
    });
    expect(await readNote(user, existingNote.id)).toEqual(existingNote);
  });
});
