import {object} from 'yup';
import {Button} from '../../components/Button';
import {Form} from '../../components/form/Form';
import {FormField} from '../../components/form/FormField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {confirmAction} from '../../components/overlay/confirmAction';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {passwordSchema} from '../../utils/validation';

interface UnconfirmedAccountFormProps {
  /** Without `password`, the server revokes every credential and grant that the account had. */
  onSignIn(password?: string): Promise<void>;
}

const schema = object({password: passwordSchema});

export function UnconfirmedAccountForm({
  onSignIn,
}: UnconfirmedAccountFormProps) {
  async function signInWithoutPassword() {
    const isConfirmed = await confirmAction({
      title: 'Continue without the password?',
      message:
        'Someone else may have registered your address. We’ll remove the password, sign out every device and stop everything that this account shared.',
      confirmLabel: 'Continue',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onSignIn().catch(showErrorToast);
    }
  }

  return (
    <Form
      initialValues={{password: ''}}
      schema={schema}
      errorFieldName="password"
      onSubmit={({password}) => onSignIn(password)}>
      <Text color="textSecondary">
        This address hasn’t been confirmed before. Enter the password that you
        signed up with, just this once.
      </Text>
      <FormField
        autoFocus
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
      />
      <SubmitButton label="Sign in" trailingIcon="chevron-double-right" />
      <Button
        variant="secondary"
        label="I don’t know the password"
        onPress={signInWithoutPassword}
      />
    </Form>
  );
}
