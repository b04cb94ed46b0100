import {createId} from '@inkleaf/model/ids';
import {SIGNED_IN, type AccessRows} from '../accessTable';

export default {
  'GET /notifications/unread': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/notifications/unread'),
  },
  'POST /notifications/read': {
    allowed: SIGNED_IN,
    sendRequest: caller =>
      caller.request('POST', '/notifications/read', {ids: [createId()]}),
  },
  'GET /notifications/settings': {
    allowed: SIGNED_IN,
    sendRequest: caller => caller.request('GET', '/notifications/settings'),
  },
  'PATCH /notifications/settings': {
    allowed: SIGNED_IN,
    sendRequest: caller =>
      caller.request('PATCH', '/notifications/settings', {update: false}),
  },
} satisfies AccessRows;
