import {NOTE_READERS, type AccessRows} from '../accessTable';

export default {
  'GET /notes/:id/history': {
    allowed: NOTE_READERS,
    sendRequest: (caller, {noteId}) =>
      caller.request('GET', `/notes/${noteId}/history`),
  },
  'GET /notes/:id/history/:version': {
    allowed: NOTE_READERS,
    sendRequest: (caller, {noteId}) =>
      caller.request('GET', `/notes/${noteId}/history/0`),
  },
} satisfies AccessRows;
