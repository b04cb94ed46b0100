import {useField} from 'formik';
import {useRef, useState} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {Button} from '../../components/Button';
import {EmailField} from '../../components/form/EmailField';
import {FormField} from '../../components/form/FormField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {showErrorToast} from '../../components/overlay/toast';
import {spacing} from '../../utils/metrics';
import type {AuthRouteParams} from '../../utils/routes';
import {emailSchema} from '../../utils/validation';
import {AuthLinks} from './AuthLinks';
import {useAuthFlow} from './useAuthFlow';
import {useSendCode} from './useSendCode';

interface SignInFieldsProps {
  onNavigate(routeName: keyof AuthRouteParams): void;
}

export function SignInFields({onNavigate}: SignInFieldsProps) {
  const [{value: email}] = useField<string>('email');
  const {setEmail, setIsCodeSent} = useAuthFlow();
  const sendCode = useSendCode();
  const [isSendingCode, setIsSendingCode] = useState(false);
  const passwordRef = useRef<TextInput>(null);

  function openScreen(routeName: keyof AuthRouteParams) {
    setEmail(email);
    setIsCodeSent(false);
    onNavigate(routeName);
  }

  async function startCodeSignIn() {
    if (!emailSchema.isValidSync(email)) {
      return openScreen('SignInCode');
    }
    setIsSendingCode(true);
    await sendCode(emailSchema.cast(email)).then(
      () => onNavigate('SignInCode'),
      showErrorToast,
    );
    setIsSendingCode(false);
  }

  return (
    <>
      <EmailField
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <FormField
        ref={passwordRef}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
      />
      <SubmitButton
        label="Sign in"
        trailingIcon="chevron-double-right"
        style={styles.submit}
      />
      <Button
        variant="secondary"
        label="E-mail me a code"
        isPending={isSendingCode}
        onPress={startCodeSignIn}
      />
      <AuthLinks
        links={[
          {
            label: 'Forgot password?',
            onPress: () => openScreen('PasswordReset'),
          },
          {label: 'Create an account', onPress: () => openScreen('SignUp')},
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({submit: {marginTop: spacing.xs}});
