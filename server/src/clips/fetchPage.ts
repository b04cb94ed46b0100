import {PLAN_LIMITS} from '@inkleaf/model/limits';
import type {ServerContext} from '../core/context';
import type {CapturedContent} from './capturedContent';
import {ClipError} from './ClipError';
import {fetchResource} from './fetchResource';
import type convertResource from './page/convertResource.worker';

const FETCH_TIMEOUT_MS = 25_000;
const CONVERSION_TIMEOUT_MS = 60_000;
/** The page itself, and the pages that it refers to by meta refresh or as a repost's original. */
const MAX_PAGE_COUNT = 3;

/** Fetches `initialUrl` and converts it in a worker thread. Rejects with a `ClipError`. */
export async function fetchPage(
  context: ServerContext,
  initialUrl: string,
  abortSignal: AbortSignal,
): Promise<CapturedContent & {url: string}> {
  let url = initialUrl;
  for (let count = 0; count < MAX_PAGE_COUNT; count++) {
    const resource = await fetchResource(context, url, {
      maxBytes: PLAN_LIMITS.free.fileBytes,
      timeoutMs: FETCH_TIMEOUT_MS,
      abortSignal,
      headers: {accept: 'text/html,application/xhtml+xml,*/*;q=0.8'},
    });
    const result = await context.workers
      .runTask<typeof convertResource>(
        'clips/page/convertResource.worker',
        resource,
        CONVERSION_TIMEOUT_MS,
      )
      .catch((error: Error) => {
        context.logger.warn({errorName: error.name}, 'page conversion failed');
        throw new ClipError('unreadable');
      });
    if ('failure' in result) {
      throw new ClipError(result.failure);
    }
    if ('blocks' in result) {
      return {...result, url: resource.url};
    }
    url = result.redirectUrl;
  }
  throw new ClipError('refused');
}
