import {DecryptionError} from '@inkleaf/crypto/errors';
import type {FormikHelpers} from 'formik';
import {ref, string} from 'yup';
import {FormField} from '../../../components/form/FormField';
import {NewPasswordField} from '../../../components/form/NewPasswordField';
import {newPasswordSchema} from '../../../utils/validation';

export const NEW_PASSWORD_VALUES = {newPassword: '', repeatedPassword: ''};

export const NEW_PASSWORD_SCHEMAS = {
  newPassword: newPasswordSchema,
  repeatedPassword: string()
    .required('Enter the password again')
    .oneOf([ref('newPassword')], 'The passwords don’t match'),
};

/** A typing error in a password that cannot be reset would lock its notes for good, so it is entered twice. */
export function NewPasswordFields({label}: {label: string}) {
  return (
    <>
      <NewPasswordField label={label} />
      <FormField
        secureTextEntry
        name="repeatedPassword"
        label="Repeat password"
        autoComplete="new-password"
      />
    </>
  );
}

/** Returns a rejection handler that shows an incorrect password at the `password` field. */
export function reportIncorrectPassword({
  setFieldError,
}: Pick<FormikHelpers<object>, 'setFieldError'>) {
  return (error: unknown) => {
    if (!(error instanceof DecryptionError)) {
      throw error;
    }
    setFieldError('password', 'Incorrect password');
  };
}
