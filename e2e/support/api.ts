import {sendRequest as sendHttpRequest} from '../../server/src/testing/sendRequest';

export type ApiClient = ReturnType<typeof createApiClient>;

/** `get`, `post`, `put`, `patch` and `delete` return the response body and throw unless it is a 2xx. */
export function createApiClient(serverUrl: string, token?: string) {
  /** `body` is sent as JSON, or as multipart when it is a `FormData`. */
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<{status: number; body: any}> {
    const response = await sendHttpRequest(serverUrl + path, method, {
      token,
      body,
    });
    return {
      status: response.status,
      body: typeof response.body === 'string' ? response.bytes : response.body,
    };
  }

  const bindMethod =
    (method: string) => async (path: string, body?: unknown) => {
      const response = await sendRequest(method, path, body);
      if (response.status >= 300) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
        );
      }
      return response.body;
    };

  return {
    sendRequest,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/** The mail sent to `email`, newest first. */
export function readOutbox(
  api: ApiClient,
  email: string,
): Promise<{to: string; subject: string; text: string}[]> {
  return api.get(`/dev/outbox?to=${encodeURIComponent(email)}`);
}
