import {postImport} from '../../../imports/testing/fixtures';
import {createTestFolder, requestBody} from '../../../notes/testing/fixtures';
import {
  ANYONE,
  MEMBERS,
  NOTE_READERS,
  OWNER,
  SECRET_TEXT,
  SIGNED_IN,
  SPACE_EDITORS,
  type AccessFixture,
  type AccessRows,
} from '../accessTable';

/** Returns the path of a new import by the editor. */
async function startImport({editor, spaceId}: AccessFixture) {
  const {body} = await postImport(editor, `${SECRET_TEXT}.md`, 'Text', {
    spaceId,
  });
  return `/imports/${body.id}`;
}

export default {
  'POST /imports': {
    allowed: SPACE_EDITORS,
    sendRequest: (caller, {spaceId}) =>
      postImport(caller, 'Note.md', 'Text', {spaceId}),
  },
  'GET /imports': {
    allowed: SIGNED_IN,
    async sendRequest(caller, fixture) {
      await startImport(fixture);
      return caller.request('GET', '/imports');
    },
  },
  'GET /imports/:id': {
    allowed: ['editor'],
    sendRequest: async (caller, fixture) =>
      caller.request('GET', await startImport(fixture)),
  },
  'POST /imports/:id/cancel': {
    allowed: ['editor'],
    sendRequest: async (caller, fixture) =>
      caller.request('POST', `${await startImport(fixture)}/cancel`),
  },
  'POST /exports': [
    {
      allowed: NOTE_READERS,
      sendRequest: (caller, {noteId}) =>
        caller.request('POST', '/exports', {scope: 'note', id: noteId}),
    },
    {
      allowed: MEMBERS,
      async sendRequest(caller, {owner, spaceId}) {
        const {id} = await createTestFolder(owner, crypto.randomUUID(), {
          spaceId,
        });
        return caller.request('POST', '/exports', {scope: 'folder', id});
      },
    },
    {
      allowed: MEMBERS,
      sendRequest: (caller, {spaceId}) =>
        caller.request('POST', '/exports', {scope: 'space', id: spaceId}),
    },
    {
      allowed: OWNER,
      sendRequest: (caller, {owner}) =>
        caller.request('POST', '/exports', {
          scope: 'account',
          id: owner.user.id,
        }),
    },
  ],
  'GET /exports/:id': {
    allowed: ANYONE,
    publishesNote: true,
    async sendRequest(caller, {reader, noteId}) {
      const {url} = await requestBody(reader, 'POST', '/exports', {
        scope: 'note',
        id: noteId,
      });
      return caller.request('GET', url);
    },
  },
} satisfies AccessRows;
