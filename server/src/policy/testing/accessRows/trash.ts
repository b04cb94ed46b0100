import {requestBody} from '../../../notes/testing/fixtures';
import {OWNER, SPACE_EDITORS, type AccessRows} from '../accessTable';

export default {
  'DELETE /notes/:id': {
    allowed: SPACE_EDITORS,
    sendRequest: (caller, {noteId}) =>
      caller.request('DELETE', `/notes/${noteId}`),
  },
  'POST /notes/:id/restore': {
    allowed: SPACE_EDITORS,
    async sendRequest(caller, {noteId, owner}) {
      await requestBody(owner, 'DELETE', `/notes/${noteId}`);
      return caller.request('POST', `/notes/${noteId}/restore`);
    },
  },
  'DELETE /trash/:id': {
    allowed: OWNER,
    async sendRequest(caller, {noteId, owner}) {
      await requestBody(owner, 'DELETE', `/notes/${noteId}`);
      return caller.request('DELETE', `/trash/${noteId}`);
    },
  },
  'DELETE /spaces/:id/trash': {
    allowed: OWNER,
    sendRequest: (caller, {spaceId}) =>
      caller.request('DELETE', `/spaces/${spaceId}/trash`),
  },
} satisfies AccessRows;
