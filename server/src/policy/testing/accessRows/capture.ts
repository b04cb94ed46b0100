import {readCode} from '../../../testing/codes';
import {createTestEmail} from '../../../testing/testServer';
import {
  NOTE_EDITORS,
  OWNER,
  SIGNED_IN,
  SPACE_EDITORS,
  type AccessRows,
} from '../accessTable';

// The test server's resolver has no address for any host.
const url = 'https://site.test/article';

export default {
  'POST /clips': [
    {
      allowed: SPACE_EDITORS,
      sendRequest: (caller, {spaceId}) =>
        caller.request('POST', '/clips', {url, spaceId}),
    },
    {
      allowed: NOTE_EDITORS,
      sendRequest: (caller, {noteId}) =>
        caller.request('POST', '/clips', {url, id: noteId}),
    },
  ],
  'POST /clips/:id/retry': {
    allowed: NOTE_EDITORS,
    sendRequest: (caller, {noteId}) =>
      caller.request('POST', `/clips/${noteId}/retry`),
  },
  'POST /spaces/:id/inbox-address': {
    allowed: OWNER,
    sendRequest: (caller, {spaceId}) =>
      caller.request('POST', `/spaces/${spaceId}/inbox-address`),
  },
  'GET /inbox/senders': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/inbox/senders'),
  },
  'POST /inbox/senders/request': {
    allowed: SIGNED_IN,
    sendRequest: caller =>
      caller.request('POST', '/inbox/senders/request', {
        email: createTestEmail(),
      }),
  },
  'POST /inbox/senders/verify': {
    allowed: OWNER,
    async sendRequest(caller, {server, owner}) {
      const email = createTestEmail();
      await owner.request('POST', '/inbox/senders/request', {email});
      return caller.request('POST', '/inbox/senders/verify', {
        email,
        code: await readCode(server, email),
      });
    },
  },
  'DELETE /inbox/senders': {
    allowed: SIGNED_IN,
    sendRequest: caller =>
      caller.request('DELETE', '/inbox/senders', {email: createTestEmail()}),
  },
  'GET /official-account': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/official-account'),
  },
  'POST /official-account/link-code': {
    allowed: SIGNED_IN,
    // This server has no official account.
    allowedStatus: 404,
    sendRequest: caller =>
      caller.request('POST', '/official-account/link-code'),
  },
  'PUT /official-account/location': {
    allowed: SPACE_EDITORS,
    sendRequest: (caller, {spaceId}) =>
      caller.request('PUT', '/official-account/location', {
        spaceId,
        folderId: null,
      }),
  },
  'DELETE /official-account/link': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('DELETE', '/official-account/link'),
  },
} satisfies AccessRows;
