import {FolderRuleError} from '@inkleaf/model/folderTree';
import {ApiError, NetworkError} from '@inkleaf/sync/errors';

/** An error raised on the device whose `message` is worded for the app's users. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** Returns the text to show for a failed action. */
export function getErrorMessage(error: unknown): string {
  if (
    error instanceof ApiError ||
    error instanceof FolderRuleError ||
    error instanceof UserFacingError
  ) {
    return error.message;
  }
  return error instanceof NetworkError
    ? 'Can’t reach the server. Check your connection and try again.'
    : 'Something went wrong. Please try again.';
}
