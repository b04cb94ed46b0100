import {object, string, type StringSchema} from 'yup';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Form} from '../form/Form';
import {FormField} from '../form/FormField';
import {SubmitButton} from '../form/SubmitButton';
import type {TextFieldProps} from '../form/TextField';
import {Text} from '../Text';
import {Dialog} from './Dialog';
import {waitForModalDismissal} from './modalDismissal';
import {presentOverlay} from './OverlayHost';

interface PromptOptions {
  title: string;
  message?: string;
  label: string;
  confirmLabel: string;
  initialValue?: string;
  schema?: StringSchema;
  inputProps?: Partial<TextFieldProps>;
  /** When it rejects, the dialog stays open with the text and the error. */
  onSubmit(text: string): unknown;
  /** Runs after `onSubmit`, once the dialog is dismissed, so it may present another. */
  onDismiss?(text: string): void;
}

/** Asks for one line of text in a dialog. */
export function promptText({
  title,
  message,
  label,
  confirmLabel,
  initialValue = '',
  schema = string(),
  inputProps,
  onSubmit,
  onDismiss,
}: PromptOptions): void {
  presentOverlay(close => (
    <Dialog title={title} onClose={close}>
      <Form
        initialValues={{text: initialValue}}
        schema={object({text: schema})}
        errorFieldName="text"
        onSubmit={async ({text}) => {
          await onSubmit(text);
          close();
          await waitForModalDismissal();
          onDismiss?.(text);
        }}>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        <FormField
          autoFocus
          selectTextOnFocus
          name="text"
          label={label}
          {...inputProps}
        />
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={close} />
          <SubmitButton label={confirmLabel} />
        </ButtonRow>
      </Form>
    </Dialog>
  ));
}
