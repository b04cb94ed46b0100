import {requestBody} from '../../../notes/testing/fixtures';
import {OWNER, type AccessRows} from '../accessTable';
import {createTestEmail} from '../../../testing/testServer';

const INVITE_REQUEST = {email: createTestEmail(), role: 'reader'};

export default {
  'GET /spaces/:id/invitations': {
    allowed: OWNER,
    sendRequest: (caller, {spaceId}) =>
      caller.request('GET', `/spaces/${spaceId}/invitations`),
  },
  'GET /notes/:id/invitations': {
    allowed: OWNER,
    sendRequest: (caller, {noteId}) =>
      caller.request('GET', `/notes/${noteId}/invitations`),
  },
  'DELETE /invitations/:id': [
    {
      allowed: OWNER,
      async sendRequest(caller, {spaceId, owner}) {
        const {id} = await requestBody(
          owner,
          'POST',
          `/spaces/${spaceId}/members`,
          INVITE_REQUEST,
        );
        return caller.request('DELETE', `/invitations/${id}`);
      },
    },
    {
      allowed: OWNER,
      async sendRequest(caller, {noteId, owner}) {
        const {id} = await requestBody(
          owner,
          'POST',
          `/notes/${noteId}/shares`,
          INVITE_REQUEST,
        );
        return caller.request('DELETE', `/invitations/${id}`);
      },
    },
  ],
} satisfies AccessRows;
