import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {object} from 'yup';
import {EmailField} from '../../components/form/EmailField';
import {Form} from '../../components/form/Form';
import {SubmitButton} from '../../components/form/SubmitButton';
import {Text} from '../../components/Text';
import {emailSchema} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {AuthLinks} from './AuthLinks';
import {useAuthFlow, type AuthScreenProps} from './useAuthFlow';
import {useSendCode} from './useSendCode';

interface CodeFlowLayoutProps extends PropsWithChildren {
  title: string;
  introduction: string;
}

const schema = object({email: emailSchema});

/** Asks for the address and mails a code to it; then shows `children`, which take the code. */
export function CodeFlowLayout({
  title,
  introduction,
  children,
}: CodeFlowLayoutProps) {
  const navigation = useNavigation<AuthScreenProps['navigation']>();
  const {email, isCodeSent, setIsCodeSent} = useAuthFlow();
  const sendCode = useSendCode();
  const backLink = {
    label: 'Back to sign in',
    onPress: () => navigation.popTo('SignIn'),
  };
  const changeLink = {
    label: 'Change address',
    onPress: () => setIsCodeSent(false),
  };
  return (
    <AuthLayout title={title}>
      {isCodeSent && children}
      {!isCodeSent && (
        <Form
          initialValues={{email}}
          schema={schema}
          onSubmit={values => sendCode(values.email)}>
          <Text color="textSecondary">{introduction}</Text>
          <EmailField autoFocus enterKeyHint="send" />
          <SubmitButton label="Send code" />
        </Form>
      )}
      <AuthLinks links={isCodeSent ? [changeLink, backLink] : [backLink]} />
    </AuthLayout>
  );
}
