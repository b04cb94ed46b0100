import {requestBody} from '../../../notes/testing/fixtures';
import {OWNER, SIGNED_IN, type AccessRows} from '../accessTable';
import {createTestEmail, TEST_PASSWORD} from '../../../testing/testServer';
import {readCode} from '../../../testing/codes';

export default {
  'GET /account': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/account'),
  },
  'PATCH /account': {
    allowed: SIGNED_IN,
    sendRequest: caller =>
      caller.request('PATCH', '/account', {displayName: 'Renamed'}),
  },
  'DELETE /account': {
    allowed: SIGNED_IN,
    sendRequest: caller =>
      caller.request('DELETE', '/account', {password: TEST_PASSWORD}),
  },
  'POST /account/password': {
    allowed: SIGNED_IN,
    sendRequest: caller =>
      caller.request('POST', '/account/password', {
        password: TEST_PASSWORD,
        newPassword: 'another long password',
      }),
  },
  'POST /account/email/request': {
    allowed: SIGNED_IN,
    sendRequest: caller =>
      caller.request('POST', '/account/email/request', {
        email: createTestEmail(),
        password: TEST_PASSWORD,
      }),
  },
  'POST /account/email/verify': {
    allowed: SIGNED_IN,
    async sendRequest(caller, {server}) {
      const email = createTestEmail();
      await caller.request('POST', '/account/email/request', {
        email,
        password: TEST_PASSWORD,
      });
      const code = caller.token && (await readCode(server, email));
      return caller.request('POST', '/account/email/verify', {email, code});
    },
  },
  'GET /account/sessions': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/account/sessions'),
  },
  'DELETE /account/sessions/:id': {
    allowed: OWNER,
    async sendRequest(caller, {owner}) {
      const {sessions} = await requestBody(owner, 'GET', '/account/sessions');
      return caller.request('DELETE', `/account/sessions/${sessions[0].id}`);
    },
  },
} satisfies AccessRows;
