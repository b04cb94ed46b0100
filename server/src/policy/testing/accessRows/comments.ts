import {requestBody} from '../../../notes/testing/fixtures';
import {
  NOTE_READERS,
  SECRET_TEXT,
  type AccessFixture,
  type AccessRows,
} from '../accessTable';

/** Returns the path of a new comment by the reader. */
async function postComment({reader, noteId}: AccessFixture) {
  const {id} = await requestBody(reader, 'POST', `/notes/${noteId}/comments`, {
    text: SECRET_TEXT,
  });
  return `/comments/${id}`;
}

export default {
  'GET /notes/:id/comments': {
    allowed: NOTE_READERS,
    sendRequest: (caller, {noteId}) =>
      caller.request('GET', `/notes/${noteId}/comments`),
  },
  'POST /notes/:id/comments': {
    allowed: NOTE_READERS,
    sendRequest: (caller, {noteId}) =>
      caller.request('POST', `/notes/${noteId}/comments`, {text: 'Comment'}),
  },
  'PATCH /comments/:id': {
    allowed: ['reader'],
    sendRequest: async (caller, fixture) =>
      caller.request('PATCH', await postComment(fixture), {text: 'Edited'}),
  },
  'DELETE /comments/:id': {
    allowed: ['reader'],
    sendRequest: async (caller, fixture) =>
      caller.request('DELETE', await postComment(fixture)),
  },
  'PUT /comments/:id/resolved': {
    allowed: NOTE_READERS,
    sendRequest: async (caller, fixture) =>
      caller.request('PUT', `${await postComment(fixture)}/resolved`, {
        resolved: true,
      }),
  },
} satisfies AccessRows;
