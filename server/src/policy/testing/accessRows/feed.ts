import {sendJoinRequest, SIGNED_IN, type AccessRows} from '../accessTable';

export default {
  'GET /sync': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/sync'),
  },
  'GET /events': {
    allowed: SIGNED_IN,
    sendRequest: (caller, {server}) =>
      sendJoinRequest(server, caller, '/events'),
  },
} satisfies AccessRows;
