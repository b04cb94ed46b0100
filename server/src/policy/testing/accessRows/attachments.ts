import {createId} from '@inkleaf/model/ids';
import {
  postUpload,
  uploadTestFile,
} from '../../../attachments/testing/fixtures';
import {requestBody} from '../../../notes/testing/fixtures';
import {
  ANYONE,
  NOTE_EDITORS,
  NOTE_READERS,
  SECRET_TEXT,
  type AccessFixture,
  type AccessRows,
} from '../accessTable';

/** Returns the path of a new attachment of the fixture's note. */
export async function uploadFile({owner, noteId}: AccessFixture) {
  const {id} = await uploadTestFile(owner, {noteId, content: SECRET_TEXT});
  return `/attachments/${id}`;
}

export default {
  'POST /attachments': {
    allowed: NOTE_EDITORS,
    sendRequest: (caller, {noteId}) => postUpload(caller, {noteId}),
  },
  'POST /attachments/:id/replace': {
    allowed: NOTE_EDITORS,
    sendRequest: async (caller, fixture) =>
      postUpload(caller, {}, `${await uploadFile(fixture)}/replace`),
  },
  'GET /attachments/:id': {
    allowed: NOTE_READERS,
    sendRequest: async (caller, fixture) =>
      caller.request('GET', await uploadFile(fixture)),
  },
  'DELETE /attachments/:id': {
    allowed: NOTE_EDITORS,
    sendRequest: async (caller, fixture) =>
      caller.request('DELETE', await uploadFile(fixture)),
  },
  'GET /attachments/:id/versions': {
    allowed: NOTE_READERS,
    sendRequest: async (caller, fixture) =>
      caller.request('GET', `${await uploadFile(fixture)}/versions`),
  },
  'DELETE /attachments/:id/versions/:version': {
    allowed: NOTE_EDITORS,
    async sendRequest(caller, fixture) {
      const path = await uploadFile(fixture);
      await uploadTestFile(fixture.owner, {}, `${path}/replace`);
      return caller.request('DELETE', `${path}/versions/1`);
    },
  },
  'POST /attachments/:id/copy': [
    {
      allowed: NOTE_EDITORS,
      sendRequest: async (caller, fixture) =>
        caller.request('POST', `${await uploadFile(fixture)}/copy`, {
          id: createId(),
          noteId: fixture.noteId,
        }),
    },
    {
      allowed: NOTE_READERS,
      async sendRequest(caller, fixture) {
        const noteId = createId();
        await caller.request('POST', '/notes', {
          id: noteId,
          spaceId: caller.user.personalSpaceId,
        });
        return caller.request('POST', `${await uploadFile(fixture)}/copy`, {
          id: createId(),
          noteId,
        });
      },
    },
  ],
  'POST /attachments/:id/signed-url': {
    allowed: NOTE_READERS,
    sendRequest: async (caller, fixture) =>
      caller.request('POST', `${await uploadFile(fixture)}/signed-url`),
  },
  'GET /attachments/:id/signed': {
    allowed: ANYONE,
    publishesNote: true,
    async sendRequest(caller, fixture) {
      const path = await uploadFile(fixture);
      const {url} = await requestBody(
        fixture.reader,
        'POST',
        `${path}/signed-url`,
      );
      return caller.request('GET', url);
    },
  },
} satisfies AccessRows;
