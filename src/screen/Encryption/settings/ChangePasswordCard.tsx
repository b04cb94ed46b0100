import {object} from 'yup';
import {ButtonRow} from '../../../components/ButtonRow';
import {Form} from '../../../components/form/Form';
import {FormField} from '../../../components/form/FormField';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {FormCard} from '../../../components/FormCard';
import {showToast} from '../../../components/overlay/toast';
import {passwordSchema} from '../../../utils/validation';
import {
  NEW_PASSWORD_SCHEMAS,
  NEW_PASSWORD_VALUES,
  NewPasswordFields,
  reportIncorrectPassword,
} from '../certificate/passwordForms';
import {useEncryptionService} from '../useEncryption';

const schema = object({...NEW_PASSWORD_SCHEMAS, password: passwordSchema});

export function ChangePasswordCard() {
  const service = useEncryptionService();
  return (
    <FormCard
      title="Change certificate password"
      description="Your notes and your fingerprint stay as they are. A forgotten password cannot be recovered.">
      <Form
        initialValues={{...NEW_PASSWORD_VALUES, password: ''}}
        schema={schema}
        onSubmit={({password, newPassword}, helpers) =>
          service.changePassword(password, newPassword).then(() => {
            helpers.resetForm();
            showToast({
              type: 'success',
              message: 'Your certificate password is changed.',
            });
          }, reportIncorrectPassword(helpers))
        }>
        <FormField
          secureTextEntry
          name="password"
          label="Current password"
          autoComplete="off"
        />
        <NewPasswordFields label="New password" />
        <ButtonRow>
          <SubmitButton label="Change password" />
        </ButtonRow>
      </Form>
    </FormCard>
  );
}
