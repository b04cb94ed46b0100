import {object} from 'yup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Form} from '../../components/form/Form';
import {usePlatform} from '../../hooks/usePlatform';
import {useSessionManager} from '../../hooks/useSessionManager';
import {useSignOut} from '../../hooks/useSignOut';
import {useTransport} from '../../hooks/useTransport';
import {signIn} from '../../services/auth.api';
import {emailSchema, passwordSchema} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {getDeviceName} from './deviceName';
import {ServerAddressButton} from './ServerAddressButton';
import {SignInFields} from './SignInFields';
import {useAuthFlow, type AuthScreenProps} from './useAuthFlow';

const schema = object({email: emailSchema, password: passwordSchema});

export function SignInScreen({navigation}: AuthScreenProps) {
  const {server} = usePlatform();
  const transport = useTransport();
  const sessionManager = useSessionManager();
  const signOut = useSignOut();
  const {email, expiredSession} = useAuthFlow();
  return (
    <AuthLayout
      title="Sign in"
      footer={
        <>
          {expiredSession && (
            <Button
              variant="text"
              label="Remove my notes from this device"
              onPress={signOut}
            />
          )}
          {server.isUrlEditable && <ServerAddressButton />}
        </>
      }>
      {expiredSession && (
        <Banner
          message={
            expiredSession.unsentChangeCount > 0
              ? 'You were signed out. Sign in again to send the changes kept on this device.'
              : 'You were signed out. Sign in again to continue.'
          }
        />
      )}
      <Form
        initialValues={{email, password: ''}}
        schema={schema}
        onSubmit={async values =>
          sessionManager.signIn(
            await signIn(transport, {...values, deviceName: getDeviceName()}),
          )
        }>
        <SignInFields
          onNavigate={routeName => navigation.navigate(routeName)}
        />
      </Form>
    </AuthLayout>
  );
}
