export interface RequestOptions {
  token?: string;
  /** Sent as JSON, unless it is `FormData`. */
  body?: unknown;
  headers?: Record<string, string>;
}

export async function sendRequest(
  url: string,
  method: string,
  {token, body, headers}: RequestOptions = {},
) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    redirect: 'manual',
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(isJson && {'content-type': 'application/json'}),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const text = bytes.toString();
  const hasJson =
    text && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJson ? JSON.parse(text) : text,
    bytes,
  };
}
