import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@inkleaf/model/limits';
import {string} from 'yup';

export function getMaxLengthMessage({max}: {max: number}): string {
  return `Use at most ${max} characters`;
}

export const emailSchema = string()
  .trim()
  .required('Enter your e-mail address')
  .max(MAX_EMAIL_LENGTH, getMaxLengthMessage)
  .matches(/^[^\s@]+@[^\s@]+$/, {
    message: 'Enter a valid e-mail address',
    excludeEmptyString: true,
  });

export const passwordSchema = string().required('Enter your password');

export const newPasswordSchema = string()
  .required('Choose a password')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, getMaxLengthMessage);

export const displayNameSchema = string()
  .trim()
  .max(MAX_DISPLAY_NAME_LENGTH, getMaxLengthMessage);

/** Accepts a code with spaces, hyphens or full-width digits. */
export const codeSchema = string()
  .transform((code: string) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .required('Enter the six-digit code')
  .matches(/^\d{6}$/, 'Enter the six-digit code');

export const serverUrlSchema = string()
  .transform((url: string) => url.trim().replace(/(\/app)?\/*$/, ''))
  .required('Enter the server’s address')
  .matches(/^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i, {
    message: 'Enter an address such as https://notes.example.com',
    excludeEmptyString: true,
  });
