import {
  PREVIEW_FAILURE_MESSAGES,
  type PreviewFailure,
} from '@inkleaf/model/attachmentProtocol';
import {HttpError} from '../core/errors';

/** A failure that a retry would repeat. */
export class PreviewError extends HttpError {
  constructor(readonly failure: PreviewFailure) {
    super(422, failure, PREVIEW_FAILURE_MESSAGES[failure]);
  }
}
