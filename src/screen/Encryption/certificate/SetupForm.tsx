import {object} from 'yup';
import {Banner} from '../../../components/Banner';
import {ButtonRow} from '../../../components/ButtonRow';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {useEncryptionService} from '../useEncryption';
import {
  NEW_PASSWORD_SCHEMAS,
  NEW_PASSWORD_VALUES,
  NewPasswordFields,
} from './passwordForms';

const schema = object(NEW_PASSWORD_SCHEMAS);

export function SetupForm() {
  const service = useEncryptionService();
  return (
    <Form
      initialValues={NEW_PASSWORD_VALUES}
      schema={schema}
      onSubmit={({newPassword}) => service.setUpCertificate(newPassword)}>
      <Banner
        tone="warning"
        message="A forgotten password cannot be recovered, not even by Inkleaf. Choose one that differs from your sign-in password, and keep it somewhere safe."
      />
      <NewPasswordFields label="Certificate password" />
      <ButtonRow>
        <SubmitButton label="Set password" />
      </ButtonRow>
    </Form>
  );
}
