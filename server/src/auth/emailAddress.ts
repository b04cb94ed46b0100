import {MAX_EMAIL_LENGTH} from '@inkleaf/model/limits';
import {normalizeEmail} from '@inkleaf/model/names';
import {HttpError} from '../core/errors';

const EMAIL_PATTERN =
  /^[^\s\p{C}@<>()[\],;:"\\]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** Returns the normalized address, or throws a 400 error. */
export function parseEmail(text: string): string {
  const email = normalizeEmail(text);
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new HttpError(400, 'invalid_email', 'Enter a valid e-mail address');
  }
  return email;
}
