import type {RequestEmailChangeRequest} from '@inkleaf/model/accountProtocol';
import {useState} from 'react';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {EmailField} from '../../components/form/EmailField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ListRow} from '../../components/ListRow';
import {useTransport} from '../../hooks/useTransport';
import {useUser} from '../../hooks/useUser';
import {
  requestEmailChange,
  verifyEmailChange,
} from '../../services/account.api';
import {emailSchema} from '../../utils/validation';
import {CodeDialog} from './CodeDialog';
import {ConfirmEmailBanner} from './ConfirmEmailPrompts';
import {PasswordProtectedForm} from './PasswordProtectedForm';

export default function EmailAddressScreen() {
  const transport = useTransport();
  const {email, emailConfirmed} = useUser();
  const [pendingChange, setPendingChange] =
    useState<RequestEmailChangeRequest>();

  async function sendCode(request: RequestEmailChangeRequest) {
    await requestEmailChange(transport, request);
    setPendingChange(request);
  }

  return (
    <ScreenLayout title="E-mail address">
      <Card>
        <ConfirmEmailBanner />
        <ListRow
          icon={emailConfirmed ? 'email-check-outline' : 'email-outline'}
          title={email}
          subtitle={emailConfirmed ? 'Confirmed' : 'Not confirmed yet'}
        />
      </Card>
      <FormCard
        title="Change your address"
        description="We’ll send a code to the new address. Nothing changes until you enter it.">
        <PasswordProtectedForm
          initialValues={{email: ''}}
          fieldSchemas={{email: emailSchema}}
          onSubmit={sendCode}>
          <EmailField label="New address" />
          <ButtonRow>
            <SubmitButton label="Send code" />
          </ButtonRow>
        </PasswordProtectedForm>
      </FormCard>
      {pendingChange && (
        <CodeDialog
          email={pendingChange.email}
          successMessage="Your address is changed."
          onResend={() => sendCode(pendingChange)}
          onVerify={code =>
            verifyEmailChange(transport, {email: pendingChange.email, code})
          }
          onClose={() => setPendingChange(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
