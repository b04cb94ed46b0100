import {SECRET_TEXT, SIGNED_IN, type AccessRows} from '../accessTable';

export default {
  'GET /search': {
    allowed: SIGNED_IN,
    sendRequest: (caller, {spaceId}) =>
      caller.request('GET', `/search?q=${SECRET_TEXT}&space=${spaceId}`),
  },
} satisfies AccessRows;
