import {object} from 'yup';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {CodeField} from '../../components/form/CodeField';
import {Form} from '../../components/form/Form';
import {SubmitButton} from '../../components/form/SubmitButton';
import {Dialog} from '../../components/overlay/Dialog';
import {showToast} from '../../components/overlay/toast';
import {useSyncClient} from '../../hooks/useSyncClient';
import {codeSchema} from '../../utils/validation';

interface CodeDialogProps {
  email: string;
  successMessage: string;
  onResend(): Promise<unknown>;
  onVerify(code: string): Promise<unknown>;
  onClose(): void;
}

const schema = object({code: codeSchema});

/** Takes the code that proves that the user receives mail at `email`. */
export function CodeDialog({
  email,
  successMessage,
  onResend,
  onVerify,
  onClose,
}: CodeDialogProps) {
  const syncClient = useSyncClient();

  async function submitCode({code}: {code: string}) {
    await onVerify(code);
    await syncClient.syncNow();
    onClose();
    showToast({type: 'success', message: successMessage});
  }

  return (
    <Dialog title="Confirm your address" onClose={onClose}>
      <Form initialValues={{code: ''}} schema={schema} onSubmit={submitCode}>
        <CodeField email={email} onResend={onResend} />
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <SubmitButton label="Confirm" />
        </ButtonRow>
      </Form>
    </Dialog>
  );
}
