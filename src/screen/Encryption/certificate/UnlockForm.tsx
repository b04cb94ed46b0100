import {object} from 'yup';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Form} from '../../../components/form/Form';
import {FormField} from '../../../components/form/FormField';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {presentOverlay} from '../../../components/overlay/OverlayHost';
import {useUser} from '../../../hooks/useUser';
import {passwordSchema} from '../../../utils/validation';
import {useEncryptionService} from '../useEncryption';
import {NewCertificateDialog} from './NewCertificateDialog';
import {reportIncorrectPassword} from './passwordForms';

const schema = object({password: passwordSchema});

export function UnlockForm() {
  const service = useEncryptionService();
  const {certificateSuspended} = useUser();
  return (
    <Form
      initialValues={{password: ''}}
      schema={schema}
      onSubmit={({password}, helpers) =>
        service.unlockNotes(password).catch(reportIncorrectPassword(helpers))
      }>
      {certificateSuspended && (
        <Banner message="This password was set before you confirmed your address. If you didn’t set it, choose “Forgot password?” to set your own." />
      )}
      <FormField
        autoFocus
        secureTextEntry
        name="password"
        label="Certificate password"
        autoComplete="off"
        enterKeyHint="go"
      />
      <ButtonRow>
        <Button
          variant="text"
          label="Forgot password?"
          onPress={() =>
            presentOverlay(close => <NewCertificateDialog onClose={close} />)
          }
        />
        <SubmitButton label="Unlock" />
      </ButtonRow>
    </Form>
  );
}
