import type {PasswordConfirmation} from '@inkleaf/model/accountProtocol';
import {ButtonRow} from '../../components/ButtonRow';
import {SubmitButton} from '../../components/form/SubmitButton';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {confirmAction} from '../../components/overlay/confirmAction';
import {useSessionManager} from '../../hooks/useSessionManager';
import {useTransport} from '../../hooks/useTransport';
import {useUser} from '../../hooks/useUser';
import {deleteAccount} from '../../services/account.api';
import {PasswordProtectedForm} from './PasswordProtectedForm';

export default function DeleteAccountScreen() {
  const transport = useTransport();
  const sessionManager = useSessionManager();
  const {email} = useUser();

  async function confirmDeletion(request: PasswordConfirmation) {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: `The account ${email} and its personal notes can’t be restored.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(transport, request);
      await sessionManager.signOut();
    }
  }

  return (
    <ScreenLayout title="Delete account">
      <FormCard
        title="This can’t be undone"
        description="Your personal notes and their files are deleted, and every device is signed out. What you wrote in a group stays with its other members. If you have a subscription, cancel it in the app store.">
        <PasswordProtectedForm
          initialValues={{}}
          fieldSchemas={{}}
          onSubmit={confirmDeletion}>
          <ButtonRow>
            <SubmitButton variant="destructive" label="Delete my account" />
          </ButtonRow>
        </PasswordProtectedForm>
      </FormCard>
    </ScreenLayout>
  );
}
