import type {LookupAddress} from 'node:dns';
import {Agent, fetch, type Response} from 'undici';
import type {ServerContext} from '../core/context';
import {ClipError} from './ClipError';
import {isPublicAddress} from './isPublicAddress';

type FetchContext = Pick<ServerContext, 'config' | 'dnsResolver'>;

interface FetchOptions {
  /** Applies to the decompressed body. */
  maxBytes: number;
  /** Covers all redirects and the body. */
  timeoutMs: number;
  abortSignal: AbortSignal;
  headers?: Record<string, string>;
}

export interface FetchedResource {
  /** The URL after redirects. */
  url: string;
  contentType: string;
  content: Uint8Array;
}

const MAX_REDIRECT_COUNT = 8;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const DEFAULT_PORTS: Record<string, string> = {'http:': '80', 'https:': '443'};
/** Many sites refuse a client whose name does not resemble a browser's. */
const USER_AGENT =
  'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36 Inkleaf/1.0';

async function resolvePermittedAddresses(
  {config, dnsResolver}: FetchContext,
  url: URL,
): Promise<LookupAddress[]> {
  const defaultPort = DEFAULT_PORTS[url.protocol];
  if (!defaultPort) {
    throw new ClipError('privateAddress');
  }
  const addresses = await dnsResolver.lookupAddresses(
    url.hostname.replace(/^\[|\]$/g, ''),
  );
  const isAllowedHost = config.clipAllowedHosts.includes(
    `${url.hostname}:${url.port || defaultPort}`,
  );
  if (
    !isAllowedHost &&
    !addresses.every(({address}) => isPublicAddress(address))
  ) {
    throw new ClipError('privateAddress');
  }
  return addresses;
}

/** Connects only to `addresses`, so that a second DNS answer cannot replace the checked one. */
function createPinnedAgent(addresses: LookupAddress[]): Agent {
  return new Agent({
    autoSelectFamily: true,
    connect: {
      lookup: (_hostname, _options, callback) =>
        process.nextTick(callback, null, addresses),
    },
  });
}

async function readContent(
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  if (response.status === 404 || response.status === 410) {
    throw new ClipError('notFound');
  }
  if (!response.ok) {
    throw new ClipError(response.status >= 500 ? 'unreachable' : 'refused');
  }
  if (Number(response.headers.get('content-length')) > maxBytes) {
    throw new ClipError('tooLarge');
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new ClipError('tooLarge');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function followRedirects(
  context: FetchContext,
  initialUrl: string,
  {maxBytes, headers}: FetchOptions,
  signal: AbortSignal,
): Promise<FetchedResource> {
  let url = new URL(initialUrl);
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    signal.throwIfAborted();
    const dispatcher = createPinnedAgent(
      await resolvePermittedAddresses(context, url),
    );
    try {
      const response = await fetch(url, {
        dispatcher,
        signal,
        redirect: 'manual',
        headers: {'user-agent': USER_AGENT, ...headers},
      });
      const location = response.headers.get('location');
      if (!location || !REDIRECT_STATUSES.has(response.status)) {
        return {
          url: url.href,
          contentType: response.headers.get('content-type') ?? '',
          content: await readContent(response, maxBytes),
        };
      }
      // Header values arrive as Latin-1, and servers send unescaped UTF-8.
      url = new URL(Buffer.from(location, 'latin1').toString(), url);
    } finally {
      await dispatcher.destroy();
    }
  }
  throw new ClipError('refused');
}

/**
 * The only way in which the server fetches a URL that a user supplied: http(s), and on each redirect a
 * public address or one of `CLIP_ALLOWED_HOSTS`. Rejects with a `ClipError`.
 */
export async function fetchResource(
  context: FetchContext,
  url: string,
  options: FetchOptions,
): Promise<FetchedResource> {
  // Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), options.timeoutMs);
  try {
    return await followRedirects(
      context,
      url,
      options,
      AbortSignal.any([options.abortSignal, timeout.signal]),
    );
  } catch (error) {
    throw error instanceof ClipError ? error : new ClipError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}
