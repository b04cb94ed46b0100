import {object} from 'yup';
import {CodeField} from '../../components/form/CodeField';
import {Form} from '../../components/form/Form';
import {NewPasswordField} from '../../components/form/NewPasswordField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {codeSchema, newPasswordSchema} from '../../utils/validation';
import {CodeFlowLayout} from './CodeFlowLayout';
import {useCodeSignIn} from './useCodeSignIn';

const schema = object({code: codeSchema, newPassword: newPasswordSchema});

export function PasswordResetScreen() {
  const {email, resendCode, signInWithCode} = useCodeSignIn();
  return (
    <CodeFlowLayout
      title="Reset your password"
      introduction="We’ll e-mail you a code to choose a new password with. Your other devices will be signed out.">
      <Form
        initialValues={{code: '', newPassword: ''}}
        schema={schema}
        onSubmit={signInWithCode}>
        <CodeField email={email} onResend={resendCode} />
        <NewPasswordField enterKeyHint="go" />
        <SubmitButton label="Reset password" />
      </Form>
    </CodeFlowLayout>
  );
}
