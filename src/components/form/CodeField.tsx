import {CODE_LIFETIME_MINUTES} from '@inkleaf/model/accountProtocol';
import {useState} from 'react';
import {Button} from '../Button';
import {showErrorToast, showToast} from '../overlay/toast';
import {Text} from '../Text';
import {FormField} from './FormField';

interface CodeFieldProps {
  /** Where the code was sent. */
  email: string;
  onResend(): Promise<unknown>;
}

/** The `code` field of a form, with its instructions and a button that mails a new code. */
export function CodeField({email, onResend}: CodeFieldProps) {
  const [isResending, setIsResending] = useState(false);

  async function resendCode() {
    setIsResending(true);
    await onResend().then(
      () => showToast({type: 'success', message: 'We sent you a new code.'}),
      showErrorToast,
    );
    setIsResending(false);
  }

  return (
    <>
      <Text color="textSecondary">
        Enter the six digits that we sent to{' '}
        <Text variant="label">{email}</Text>.
      </Text>
      <FormField
        autoFocus
        name="code"
        label="Code"
        hint={`A code works once, for ${CODE_LIFETIME_MINUTES} minutes`}
        inputMode="numeric"
        autoComplete="one-time-code"
        trailing={
          <Button
            variant="text"
            label="Resend"
            isPending={isResending}
            onPress={resendCode}
          />
        }
      />
    </>
  );
}
