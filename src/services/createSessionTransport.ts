import {ApiError} from '@inkleaf/sync/errors';
import type {ApiRequest, Transport} from '@inkleaf/sync/ports';

/** Wraps the bearer-token `transport` to call `onExpired` when the server no longer accepts the token. */
export function createSessionTransport(
  transport: Transport,
  onExpired: () => void,
): Transport {
  return {
    getToken: () => transport.getToken(),
    openSocket: (path, handlers) => transport.openSocket(path, handlers),
    async sendRequest<Response>(request: ApiRequest) {
      try {
        return await transport.sendRequest<Response>(request);
      } catch (error) {
        if (error instanceof ApiError && error.code === 'unauthorized') {
          onExpired();
        }
        throw error;
      }
    },
  };
}
