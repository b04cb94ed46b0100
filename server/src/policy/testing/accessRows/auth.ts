import {ANYONE, SIGNED_IN, type AccessRows} from '../accessTable';
import {requestCode} from '../../../testing/codes';
import {createTestEmail, TEST_PASSWORD} from '../../../testing/testServer';

export default {
  'POST /auth/signup': {
    allowed: ANYONE,
    sendRequest: caller =>
      caller.request('POST', '/auth/signup', {
        email: createTestEmail(),
        password: TEST_PASSWORD,
      }),
  },
  'POST /auth/signin': {
    allowed: ANYONE,
    sendRequest: caller =>
      caller.request('POST', '/auth/signin', {
        email: caller.user.email,
        password: TEST_PASSWORD,
      }),
  },
  'POST /auth/code/request': {
    allowed: ANYONE,
    sendRequest: caller =>
      caller.request('POST', '/auth/code/request', {email: createTestEmail()}),
  },
  'POST /auth/code/verify': {
    allowed: ANYONE,
    async sendRequest(caller, {server}) {
      const email = createTestEmail();
      const code = await requestCode(server, email);
      return caller.request('POST', '/auth/code/verify', {email, code});
    },
  },
  'POST /auth/signout': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('POST', '/auth/signout'),
  },
} satisfies AccessRows;
