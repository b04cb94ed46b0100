import {useRef} from 'react';
import type {TextInput} from 'react-native';
import {object} from 'yup';
import {EmailField} from '../../components/form/EmailField';
import {Form} from '../../components/form/Form';
import {FormField} from '../../components/form/FormField';
import {NewPasswordField} from '../../components/form/NewPasswordField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useSessionManager} from '../../hooks/useSessionManager';
import {useTransport} from '../../hooks/useTransport';
import {signUp} from '../../services/auth.api';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {AuthLinks} from './AuthLinks';
import {getDeviceName} from './deviceName';
import {useAuthFlow, type AuthScreenProps} from './useAuthFlow';

const schema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  newPassword: newPasswordSchema,
});

export function SignUpScreen({navigation}: AuthScreenProps) {
  const transport = useTransport();
  const sessionManager = useSessionManager();
  const initialValues = {
    displayName: '',
    email: useAuthFlow().email,
    newPassword: '',
  };
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  async function createAccount({
    displayName,
    email,
    newPassword,
  }: typeof initialValues) {
    const response = await signUp(transport, {
      email,
      password: newPassword,
      displayName: displayName || undefined,
      deviceName: getDeviceName(),
    });
    await sessionManager.signIn(response);
  }

  return (
    <AuthLayout title="Create an account">
      <Form
        initialValues={initialValues}
        schema={schema}
        onSubmit={createAccount}>
        <FormField
          name="displayName"
          label="Name"
          placeholder="Optional"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <EmailField
          ref={emailRef}
          enterKeyHint="next"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <NewPasswordField
          ref={passwordRef}
          label="Password"
          enterKeyHint="go"
        />
        <SubmitButton
          label="Create account"
          trailingIcon="chevron-double-right"
        />
        <AuthLinks
          links={[
            {
              label: 'I have an account',
              onPress: () => navigation.popTo('SignIn'),
            },
          ]}
        />
      </Form>
    </AuthLayout>
  );
}
