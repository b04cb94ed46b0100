import {useFormikContext} from 'formik';
import {Button, type ButtonProps} from '../Button';

export function SubmitButton(buttonProps: ButtonProps) {
  const {submitForm, isSubmitting} = useFormikContext();
  return (
    <Button isPending={isSubmitting} onPress={submitForm} {...buttonProps} />
  );
}
