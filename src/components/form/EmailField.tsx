import {FormField} from './FormField';
import type {TextFieldProps} from './TextField';

/** The `email` field of a form. */
export function EmailField(fieldProps: Partial<TextFieldProps>) {
  return (
    <FormField
      name="email"
      label="E-mail"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
