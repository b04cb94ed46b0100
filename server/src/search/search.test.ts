import {createId} from '@inkleaf/model/ids';
import {
  getHighlights,
  getTitles,
  MATCH_CASES,
} from '@inkleaf/model/search/testing/matchCases';
import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {
  createUserWithNote,
  markNoteEncrypted,
  uploadTestFile,
} from '../attachments/testing/fixtures';
import {createNotes} from '../notes/createNote';
import {
  createParagraph,
  createTestFolder,
  createTestGroup,
  createTestNote,
  createTextOp,
  postOps,
  requestBody,
  runTransaction,
  shareTestNote,
  waitUntil,
} from '../notes/testing/fixtures';
import {dumpDatabase} from '../testing/dumpDatabase';
import {createTestUser, useTestServer} from '../testing/testServer';
import buildIndexRows from './buildIndexRows.worker';
import {readIndexSources, writeIndexRows} from './indexNotes';

const server = useTestServer();

function searchNotes(user, q, parameters = {}) {
  return requestBody(
    user,
    'GET',
    `/search?${new URLSearchParams({q, ...parameters})}`,
  );
}

async function searchTitles(user, q, parameters = {}) {
  return getTitles(await searchNotes(user, q, parameters));
}

async function attachPages(user, noteId, pageTexts) {
  const {id, version} = await uploadTestFile(user, {
    noteId,
    fileName: 'Annual report.txt',
  });
  await runTransaction(server, transaction =>
    server.context.hooks.runHandlers(transaction, 'attachmentTextExtracted', {
      attachmentId: id,
      noteId,
      version,
      pageTexts,
    }),
  );
  return id;
}

/** Reads and tokenizes the note now, and returns the function that writes the result. */
async function startIndexing(noteId) {
  const rows = buildIndexRows(
    await readIndexSources(server.context.db, [noteId]),
  );
  return () =>
    runTransaction(server, transaction => writeIndexRows(transaction, rows));
}

describe('matching', () => {
  it.each(MATCH_CASES)(
    '%s',
    async (_label, text, query, expectedHighlights) => {
      const user = await createTestUser(server);
      await createTestNote(user, {
        title: '',
        blocks: [createParagraph('first', text)],
      });
      const response = await searchNotes(user, query);
      expect(response.results).toHaveLength(
        Math.sign(expectedHighlights.length),
      );
      expect(getHighlights(response)).toEqual(expectedHighlights);
    },
  );

  it('pages through title matches, then other matches, newest first', async () => {
    const user = await createTestUser(server);
    const notes = range(700).map(index => ({
      id: createId(),
      spaceId: user.user.personalSpaceId,
      folderId: null,
      format: 'rich',
      title: index % 7 === 0 ? `Budget ${index}` : `Note ${index}`,
      blocks: [createParagraph('first', index % 2 === 0 ? 'budget' : 'other')],
      updatedAt: new Date(Math.floor(index / 9) * 1000).toISOString(),
    }));
    await runTransaction(server, transaction =>
      createNotes(server.context, transaction, user.user.id, notes),
    );
    await waitUntil(async () => {
      const {rowCount} = await server.context.pool.query(
        'SELECT FROM search_states WHERE is_stale',
      );
      expect(rowCount).toBe(0);
    });
    const titles = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await searchNotes(user, 'budget', {cursor, limit: 37});
      titles.push(...getTitles(page));
      cursor = page.nextCursor;
    }
    const expectedNotes = [
      ...notes.filter((_note, index) => index % 7 !== 0 && index % 2 === 0),
      ...notes.filter((_note, index) => index % 7 === 0),
    ].reverse();
    expect(titles).toEqual(expectedNotes.map(note => note.title));
    expect(await searchTitles(user, '"2" budget')).toEqual(['Note 2']);
  });

  it('filters by space, tag and folder subtree', async () => {
    const {owner, spaceId} = await createTestGroup(server);
    const parent = await createTestFolder(owner, 'A');
    const child = await createTestFolder(owner, 'B', {parentId: parent.id});
    await createTestNote(owner, {title: 'Nested', folderId: child.id});
    await createTestNote(owner, {title: 'Tagged', tags: ['Work']});
    expect(await searchTitles(owner, 'one', {space: ''})).toHaveLength(3);
    expect(await searchTitles(owner, 'one', {space: spaceId})).toEqual([
      'Plan',
    ]);
    expect(await searchTitles(owner, 'one', {tag: 'WORK'})).toEqual(['Tagged']);
    expect(await searchTitles(owner, 'one', {folder: parent.id})).toEqual([
      'Nested',
    ]);
  });

  it.each(['', 'q=a&cursor=x', 'q=a&space=x', 'q=a&limit=0'])(
    'returns 400 for the query string "%s"',
    async queryString => {
      const user = await createTestUser(server);
      expect((await user.request('GET', `/search?${queryString}`)).status).toBe(
        400,
      );
    },
  );

  it('accepts NUL characters and long queries', async () => {
    const {user} = await createUserWithNote(server);
    expect(await searchTitles(user, 'o\0ne '.repeat(500))).toEqual(['Plan']);
  });
});

describe('access', () => {
  it('follows shares, moves and Trash at once', async () => {
    const {owner, reader, spaceId, noteId} = await createTestGroup(server);
    const invitee = await createTestUser(server);
    const other = await createTestNote(owner, {spaceId, title: 'Other'});
    expect(await searchTitles(reader, 'one')).toEqual(['Other', 'Plan']);
    expect(await searchTitles(invitee, 'one', {space: spaceId})).toEqual([]);

    await shareTestNote(server, noteId, invitee);
    expect(await searchTitles(invitee, 'one')).toEqual(['Plan']);

    await requestBody(owner, 'PATCH', `/notes/${other.id}`, {
      spaceId: owner.user.personalSpaceId,
    });
    await requestBody(owner, 'DELETE', `/notes/${noteId}`);
    expect(await searchTitles(reader, 'one')).toEqual([]);

    await requestBody(owner, 'POST', `/notes/${noteId}/restore`);
    expect(await searchTitles(reader, 'one')).toEqual(['Plan']);

    await requestBody(
      owner,
      'DELETE',
      `/spaces/${spaceId}/members/${reader.user.id}`,
    );
    expect(await searchTitles(reader, 'one')).toEqual([]);
  });

  it('K1: encrypting a note erases its indexed text, also while it is being indexed', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const readIndexTables = async () =>
      (await dumpDatabase(server))
        .match(/^public.(search_|attachment_texts).*/gm)
        .join();
    await postOps(user, noteId, [createTextOp('secretmarker')]);
    await attachPages(user, noteId, ['secretmarker']);
    expect(await searchTitles(user, 'secretmarker')).toEqual(['Plan']);
    expect(await readIndexTables()).toContain('secretmarker');

    await postOps(user, noteId, [createTextOp('secretmarker again')]);
    const finishIndexing = await startIndexing(noteId);
    await markNoteEncrypted(server, noteId);
    await finishIndexing();

    expect(await readIndexTables()).not.toContain('secretmarker');
    expect(await searchTitles(user, 'secretmarker')).toEqual([]);
    expect(await searchTitles(user, 'annual')).toEqual([]);
    expect((await searchNotes(user, 'plan')).results).toMatchObject([
      {snippet: 'Plan', snippetSource: 'title'},
    ]);
  });
});

describe('indexing', () => {
  it('finds an edit at once, and never replaces it with an older version', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const finishIndexing = await startIndexing(noteId);
    await postOps(user, noteId, [createTextOp('walrus')]);
    expect(await searchTitles(user, 'walrus')).toEqual(['Plan']);
    await finishIndexing();
    expect(await searchTitles(user, 'one')).toEqual([]);
  });

  it('indexes Markdown that decodes to a NUL character', async () => {
    const user = await createTestUser(server);
    await createTestNote(user, {
      format: 'markdown',
      body: '<https://example.test/%00> **wal**rus',
    });
    expect(await searchTitles(user, 'walrus')).toEqual(['Plan']);
  });

  it('finds diagram labels', async () => {
    const user = await createTestUser(server);
    await createTestNote(user, {
      blocks: [
        {id: 'chart', type: 'flowchart', fields: {'label:a': 'Approve'}},
      ],
    });
    expect(getHighlights(await searchNotes(user, 'approve'))).toEqual([
      'Approve',
    ]);
  });

  it('names the file and page of a match, until the file is replaced', async () => {
    const {user, noteId} = await createUserWithNote(server);
    const pageTexts = range(1, 601).map(
      page => `${'𠮷 filler '.repeat(300)} sheet${page}`,
    );
    const id = await attachPages(user, noteId, pageTexts);
    expect(
      (await searchNotes(user, 'plan one sheet600')).results,
    ).toMatchObject([
      {attachment: {id, fileName: 'Annual report.txt', page: 600}},
    ]);
    expect((await searchNotes(user, 'annual')).results).toMatchObject([
      {attachment: {id, page: null}},
    ]);

    await uploadTestFile(
      user,
      {noteId, content: 'new'},
      `/attachments/${id}/replace`,
    );
    expect(await searchTitles(user, 'sheet600')).toEqual([]);
  });

  it('matches a word across the line wraps of a page, but not across its paragraphs or pages', async () => {
    const {user, noteId} = await createUserWithNote(server);
    await attachPages(user, noteId, [
      '年 度 报 告\n\n讨论预\n算方案',
      '件数 다음\n주 예\n산',
    ]);
    for (const word of ['预算', '报告', '예산', '다음 주']) {
      expect(getHighlights(await searchNotes(user, `"${word}"`))).toEqual([
        word,
      ]);
    }
    for (const word of ['告讨', '案件']) {
      expect(await searchTitles(user, word)).toEqual([]);
    }
  });

  it('searches all of a 10 MB note whose words exceed a tsvector', async () => {
    const user = await createTestUser(server);
    const blocks = range(950).map(blockIndex =>
      createParagraph(
        `b${blockIndex}`,
        range(1000)
          .map(index => `id${blockIndex}x${index}`)
          .join(' '),
      ),
    );
    await createTestNote(user, {blocks});
    expect(getHighlights(await searchNotes(user, 'id0x0 id949x999'))).toEqual([
      'id949x999',
    ]);
    expect(await searchTitles(user, 'absent')).toEqual([]);
  }, 180_000);
});
