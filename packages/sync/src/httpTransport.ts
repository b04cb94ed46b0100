import type {ErrorBody} from '@inkleaf/model/protocol';
import {ApiError, NetworkError} from './errors';
import type {ApiRequest, Transport} from './ports';

const RESPONSE_TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;
/** The slowest upload that must not time out: 10 kB/s. */
const MIN_UPLOAD_BYTES_PER_MS = 10;
const ABNORMAL_CLOSE_CODE = 1006;

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}

/** Returns the body of a successful response, and throws for any other. */
export function getResponseBody<Response>(
  path: string,
  {status, body}: {status: number; body: unknown},
): Response {
  if (status < 400) {
    return body as Response;
  }
  // Any other error body comes from a proxy or a captive portal, and is not the server's refusal.
  throw isErrorBody(body) ? new ApiError(status, body) : new NetworkError(path);
}

async function fetchJson(
  serverUrl: string,
  token: string | null,
  {method, path, body}: ApiRequest,
): Promise<{status: number; body: unknown}> {
  const json = body === undefined ? undefined : JSON.stringify(body);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timeoutId = setTimeout(
    abortRequest,
    RESPONSE_TIMEOUT_MS + (json?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS,
  );
  try {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(json && {'Content-Type': 'application/json'}),
      },
      body: json,
      signal: controller.signal,
    });
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, DOWNLOAD_TIMEOUT_MS);
    const text = await response.text();
    return {status: response.status, body: text ? JSON.parse(text) : undefined};
  } catch (error) {
    throw new NetworkError(path, error);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** `serverUrl` has no trailing slash. Node 20 has no global `WebSocket`, so it must pass one. */
export function createHttpTransport(
  serverUrl: string,
  getToken: () => string | null,
  WebSocketClass: new (url: string) => WebSocket = WebSocket,
): Transport {
  return {
    getToken,

    async sendRequest<Response>(request: ApiRequest) {
      const response = await fetchJson(serverUrl, getToken(), request);
      return getResponseBody<Response>(request.path, response);
    },

    openSocket(path, handlers) {
      const socket = new WebSocketClass(
        serverUrl.replace(/^http/, 'ws') + path,
      );
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = event => handlers.onMessage(String(event.data));
      socket.onclose = event =>
        handlers.onClose(event.code ?? ABNORMAL_CLOSE_CODE);
      // A close event follows every error event.
      socket.onerror = () => {};
      return {send: data => socket.send(data), close: () => socket.close()};
    },
  };
}
