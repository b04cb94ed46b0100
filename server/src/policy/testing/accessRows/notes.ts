import {createTextOp, postOps} from '../../../notes/testing/fixtures';
import {
  NOTE_EDITORS,
  NOTE_READERS,
  OWNER,
  SPACE_EDITORS,
  type AccessRows,
} from '../accessTable';

export default {
  'POST /notes': {
    allowed: SPACE_EDITORS,
    sendRequest: (caller, {spaceId}) =>
      caller.request('POST', '/notes', {spaceId}),
  },
  'GET /notes/:id': {
    allowed: NOTE_READERS,
    sendRequest: (caller, {noteId}) =>
      caller.request('GET', `/notes/${noteId}`),
  },
  'PATCH /notes/:id': [
    {
      allowed: SPACE_EDITORS,
      sendRequest: (caller, {noteId}) =>
        caller.request('PATCH', `/notes/${noteId}`, {pinned: true}),
    },
    {
      allowed: OWNER,
      sendRequest: (caller, {noteId}) =>
        caller.request('PATCH', `/notes/${noteId}`, {
          spaceId: caller.user.personalSpaceId,
        }),
    },
  ],
  'POST /notes/:id/ops': {
    allowed: NOTE_EDITORS,
    sendRequest: (caller, {noteId}) =>
      postOps(caller, noteId, [createTextOp('edit')]),
  },
} satisfies AccessRows;
