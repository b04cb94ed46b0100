export type ApiClient = ReturnType<typeof createApiClient>;

/** `get`, `post`, `put`, `patch` and `delete` return the response body and throw unless it is a 2xx. */
export function createApiClient(serverUrl: string, token?: string) {
  /** `body` is sent as JSON, or as multipart when it is a `FormData`. */
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<{status: number; body: any}> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    return {
      status: response.status,
      body: response.headers.get('content-type')?.includes('json')
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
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
