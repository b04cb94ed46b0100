import type {ClipFailure} from '@inkleaf/model/clips';

/** A page or image that cannot be saved. The message omits the URL, which must not reach a log. */
export class ClipError extends Error {
  constructor(readonly failure: ClipFailure) {
    super(`clip failed: ${failure}`);
  }
}
