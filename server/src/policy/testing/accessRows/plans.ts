import {SIGNED_IN, type AccessRows} from '../accessTable';

export default {
  'GET /plan': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/plan'),
  },
  'GET /plan/files': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/plan/files'),
  },
  'POST /plan/verify': {
    allowed: SIGNED_IN,
    // The test server has no store.
    allowedStatus: 400,
    sendRequest: caller =>
      caller.request('POST', '/plan/verify', {
        store: 'apple',
        receipt: 'receipt',
      }),
  },
} satisfies AccessRows;
