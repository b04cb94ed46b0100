import type {ChangePasswordRequest} from '@inkleaf/model/accountProtocol';
import {ButtonRow} from '../../components/ButtonRow';
import {NewPasswordField} from '../../components/form/NewPasswordField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {showToast} from '../../components/overlay/toast';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTransport} from '../../hooks/useTransport';
import {changePassword} from '../../services/account.api';
import {newPasswordSchema} from '../../utils/validation';
import {PasswordProtectedForm} from './PasswordProtectedForm';

export default function PasswordScreen() {
  const transport = useTransport();
  const {goBack} = useAppNavigation();

  async function savePassword(request: ChangePasswordRequest) {
    await changePassword(transport, request);
    showToast({type: 'success', message: 'Your password is saved.'});
    goBack();
  }

  return (
    <ScreenLayout title="Password">
      <FormCard
        title="Choose a new password"
        description="This is the password that you sign in with. Saving it signs out your other devices.">
        <PasswordProtectedForm
          initialValues={{newPassword: ''}}
          fieldSchemas={{newPassword: newPasswordSchema}}
          onSubmit={savePassword}>
          <NewPasswordField />
          <ButtonRow>
            <SubmitButton label="Save password" />
          </ButtonRow>
        </PasswordProtectedForm>
      </FormCard>
    </ScreenLayout>
  );
}
