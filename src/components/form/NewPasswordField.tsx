import {MIN_PASSWORD_LENGTH} from '@inkleaf/model/limits';
import {FormField} from './FormField';
import type {TextFieldProps} from './TextField';

/** The `newPassword` field of a form. */
export function NewPasswordField(fieldProps: Partial<TextFieldProps>) {
  return (
    <FormField
      name="newPassword"
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      secureTextEntry
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
