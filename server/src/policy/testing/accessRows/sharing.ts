import {createTestNote, shareTestNote} from '../../../notes/testing/fixtures';
import {OWNER, SPACE_EDITORS, type AccessRows} from '../accessTable';
import {createTestEmail} from '../../../testing/testServer';

export default {
  'POST /notes/:id/shares': [
    {
      allowed: OWNER,
      sendRequest: (caller, {noteId}) =>
        caller.request('POST', `/notes/${noteId}/shares`, {
          email: createTestEmail(),
          role: 'reader',
        }),
    },
    {
      allowed: SPACE_EDITORS,
      async sendRequest(caller, {spaceId, editor}) {
        const {id} = await createTestNote(editor, {spaceId});
        return caller.request('POST', `/notes/${id}/shares`, {
          email: createTestEmail(),
          role: 'reader',
        });
      },
    },
  ],
  'PATCH /notes/:id/shares/:userId': {
    allowed: OWNER,
    sendRequest: (caller, {noteId, invitee}) =>
      caller.request('PATCH', `/notes/${noteId}/shares/${invitee.user.id}`, {
        role: 'reader',
      }),
  },
  'DELETE /notes/:id/shares/:userId': {
    allowed: [...OWNER, 'invitee'],
    async sendRequest(caller, {server, noteId, invitee}) {
      await shareTestNote(server, noteId, invitee);
      return caller.request(
        'DELETE',
        `/notes/${noteId}/shares/${invitee.user.id}`,
      );
    },
  },
  'PUT /notes/:id/public-link': [
    {
      allowed: OWNER,
      sendRequest: (caller, {noteId}) =>
        caller.request('PUT', `/notes/${noteId}/public-link`),
    },
    {
      allowed: SPACE_EDITORS,
      async sendRequest(caller, {spaceId, editor}) {
        const {id} = await createTestNote(editor, {spaceId});
        return caller.request('PUT', `/notes/${id}/public-link`);
      },
    },
  ],
  'DELETE /notes/:id/public-link': {
    allowed: OWNER,
    sendRequest: (caller, {noteId}) =>
      caller.request('DELETE', `/notes/${noteId}/public-link`),
  },
} satisfies AccessRows;
