import {setTestRole} from '../../../notes/testing/fixtures';
import {MEMBERS, OWNER, SIGNED_IN, type AccessRows} from '../accessTable';
import {createTestEmail} from '../../../testing/testServer';

export default {
  'POST /spaces': [
    {
      allowed: SIGNED_IN,
      sendRequest: caller => caller.request('POST', '/spaces', {name: 'New'}),
    },
    {
      allowed: MEMBERS,
      sendRequest: (caller, {spaceId}) =>
        caller.request('POST', '/spaces', {id: spaceId, name: 'Existing'}),
    },
  ],
  'PATCH /spaces/:id': {
    allowed: OWNER,
    sendRequest: (caller, {spaceId}) =>
      caller.request('PATCH', `/spaces/${spaceId}`, {name: 'Renamed'}),
  },
  'DELETE /spaces/:id': {
    allowed: OWNER,
    sendRequest: (caller, {spaceId}) =>
      caller.request('DELETE', `/spaces/${spaceId}`),
  },
  'GET /spaces/deleted': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/spaces/deleted'),
  },
  'POST /spaces/:id/restore': {
    allowed: OWNER,
    async sendRequest(caller, {spaceId, owner}) {
      await owner.request('DELETE', `/spaces/${spaceId}`);
      return caller.request('POST', `/spaces/${spaceId}/restore`);
    },
  },
  'POST /spaces/:id/members': {
    allowed: OWNER,
    sendRequest: (caller, {spaceId}) =>
      caller.request('POST', `/spaces/${spaceId}/members`, {
        email: createTestEmail(),
        role: 'reader',
      }),
  },
  'PATCH /spaces/:id/members/:userId': {
    allowed: OWNER,
    sendRequest: (caller, {spaceId, editor}) =>
      caller.request('PATCH', `/spaces/${spaceId}/members/${editor.user.id}`, {
        role: 'owner',
      }),
  },
  'DELETE /spaces/:id/members/:userId': {
    allowed: [...OWNER, 'reader'],
    async sendRequest(caller, {server, spaceId, reader}) {
      await setTestRole(server, spaceId, reader, 'reader');
      return caller.request(
        'DELETE',
        `/spaces/${spaceId}/members/${reader.user.id}`,
      );
    },
  },
} satisfies AccessRows;
