import {useMutation, useQuery} from '@tanstack/react-query';
import {presentOverlay} from '../../components/overlay/OverlayHost';
import {promptText} from '../../components/overlay/promptText';
import {showErrorToast} from '../../components/overlay/toast';
import {useTransport} from '../../hooks/useTransport';
import {
  confirmSender,
  fetchSenders,
  removeSender,
  requestSenderCode,
} from '../../services/inbox.api';
import {CodeDialog} from '../Settings/CodeDialog';
import {emailSchema} from '../../utils/validation';

export function useSenders() {
  const transport = useTransport();
  const sendersQuery = useQuery({
    queryKey: ['inboxSenders'],
    queryFn: () => fetchSenders(transport),
  });
  const removal = useMutation({
    mutationFn: (email: string) => removeSender(transport, email),
    onSettled: () => sendersQuery.refetch(),
    onError: showErrorToast,
  });

  const requestCode = (email: string) => requestSenderCode(transport, email);

  function promptCode(email: string) {
    presentOverlay(close => (
      <CodeDialog
        email={email}
        successMessage="Address added"
        onResend={() => requestCode(email)}
        onVerify={code =>
          confirmSender(transport, {email, code}).then(() =>
            sendersQuery.refetch(),
          )
        }
        onClose={close}
      />
    ));
  }

  function promptNewSender() {
    promptText({
      title: 'Add an address',
      message: 'We’ll mail it a code to confirm that it’s yours.',
      label: 'E-mail',
      confirmLabel: 'Send code',
      schema: emailSchema,
      inputProps: {
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      },
      onSubmit: requestCode,
      onDismiss: promptCode,
    });
  }

  return {sendersQuery, removal, promptNewSender};
}
