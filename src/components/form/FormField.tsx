import {useField, useFormikContext} from 'formik';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps extends TextFieldProps {
  name: string;
}

/** A text field bound to the enclosing `Form`. Enter submits the form. */
export function FormField({name, ...fieldProps}: FormFieldProps) {
  const {submitForm, isSubmitting} = useFormikContext();
  const [{value}, {error, touched}, {setValue}] = useField<string>(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => void setValue(text)}
      onSubmitEditing={isSubmitting ? undefined : submitForm}
      {...fieldProps}
    />
  );
}
