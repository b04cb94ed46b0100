import {ANYONE, type AccessRows} from '../accessTable';

export default {
  'GET /health': {
    allowed: ANYONE,
    sendRequest: caller => caller.request('GET', '/health'),
  },
  'GET /openapi.json': {
    allowed: ANYONE,
    sendRequest: caller => caller.request('GET', '/openapi.json'),
  },
  'GET /metrics': {
    allowed: ANYONE,
    // Only METRICS_TOKEN is accepted.
    allowedStatus: 401,
    sendRequest: caller => caller.request('GET', '/metrics'),
  },
} satisfies AccessRows;
