import {useField, useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import type {TextInput} from 'react-native';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps extends TextFieldProps {
  name: string;
}

/** The form states for which a field has taken the focus. Effects run in the order of the fields. */
const handledFormStates = new WeakSet<object>();

/** A text field bound to the enclosing `Form`. Enter submits the form, which focuses its first invalid field. */
export function FormField({name, ref, ...fieldProps}: FormFieldProps) {
  const form = useFormikContext();
  const {submitForm, submitCount, isSubmitting} = form;
  const [{value}, {error, touched}, {setValue}] = useField<string>(name);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
  );

  const focusIfInvalid = useEffectEvent(() => {
    if (error && !handledFormStates.has(form)) {
      handledFormStates.add(form);
      inputRef.current?.focus();
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      focusIfInvalid();
    }
  }, [submitCount, isSubmitting]);

  return (
    <TextField
      ref={inputRef}
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => void setValue(text)}
      onSubmitEditing={isSubmitting ? undefined : submitForm}
      {...fieldProps}
    />
  );
}
