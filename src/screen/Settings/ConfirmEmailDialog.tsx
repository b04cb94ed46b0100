import {useTransport} from '../../hooks/useTransport';
import {useUser} from '../../hooks/useUser';
import {requestCode, verifyCode} from '../../services/auth.api';
import {CodeDialog} from './CodeDialog';

interface ConfirmEmailDialogProps {
  onClose(): void;
}

export function ConfirmEmailDialog({onClose}: ConfirmEmailDialogProps) {
  const transport = useTransport();
  const {email} = useUser();
  return (
    <CodeDialog
      email={email}
      successMessage="Your address is confirmed."
      onResend={() => requestCode(transport, {email})}
      onVerify={code => verifyCode(transport, {email, code})}
      onClose={onClose}
    />
  );
}
