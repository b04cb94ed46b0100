import {ApiError} from '@inkleaf/sync/errors';
import {useState} from 'react';
import {object} from 'yup';
import {CodeField} from '../../components/form/CodeField';
import {Form} from '../../components/form/Form';
import {SubmitButton} from '../../components/form/SubmitButton';
import {codeSchema} from '../../utils/validation';
import {CodeFlowLayout} from './CodeFlowLayout';
import {UnconfirmedAccountForm} from './UnconfirmedAccountForm';
import {useCodeSignIn} from './useCodeSignIn';

const schema = object({code: codeSchema});

function SignInCodeForm() {
  const {email, resendCode, signInWithCode} = useCodeSignIn();
  const [acceptedCode, setAcceptedCode] = useState<string>();

  async function submitCode({code}: {code: string}) {
    try {
      await signInWithCode({code, askForPassword: true});
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'password_required')) {
        throw error;
      }
      setAcceptedCode(code);
    }
  }

  return acceptedCode ? (
    <UnconfirmedAccountForm
      onSignIn={password => signInWithCode({code: acceptedCode, password})}
    />
  ) : (
    <Form initialValues={{code: ''}} schema={schema} onSubmit={submitCode}>
      <CodeField email={email} onResend={resendCode} />
      <SubmitButton label="Sign in" trailingIcon="chevron-double-right" />
    </Form>
  );
}

export function SignInCodeScreen() {
  return (
    <CodeFlowLayout
      title="Sign in with a code"
      introduction="We’ll e-mail you a six-digit code. You don’t need a password.">
      <SignInCodeForm />
    </CodeFlowLayout>
  );
}
