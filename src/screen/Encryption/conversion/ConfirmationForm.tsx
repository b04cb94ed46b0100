import type {PropsWithChildren} from 'react';
import {object} from 'yup';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';

export interface ConfirmationFormProps extends PropsWithChildren {
  confirmLabel: string;
  /** When it rejects, the form stays open with the error. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function ConfirmationForm({
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmationFormProps) {
  return (
    <Form initialValues={{}} schema={object()} onSubmit={onConfirm}>
      {children}
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <SubmitButton label={confirmLabel} />
      </ButtonRow>
    </Form>
  );
}
