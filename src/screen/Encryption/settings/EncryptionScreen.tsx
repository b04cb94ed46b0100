import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {FormCard} from '../../../components/FormCard';
import {ScreenLayout} from '../../../components/layout/ScreenLayout';
import {OwnFingerprint} from '../access/OwnFingerprint';
import {SetupForm} from '../certificate/SetupForm';
import {UnlockForm} from '../certificate/UnlockForm';
import {IDLE_TIMEOUT_MINUTES} from '../useAutoLock';
import {useEncryptionService, useLockStatus} from '../useEncryption';
import {ChangePasswordCard} from './ChangePasswordCard';
import {RefusedEditCards} from './RefusedEditCards';

export default function EncryptionScreen() {
  const service = useEncryptionService();
  const status = useLockStatus();
  return (
    <ScreenLayout title="Encryption">
      {status === 'noCertificate' && (
        <FormCard
          title="Set up encryption"
          description="Encrypted notes open only with your certificate password, on any device. The server can read just their titles and tags.">
          <SetupForm />
        </FormCard>
      )}
      {status === 'locked' && (
        <FormCard
          title="Encrypted notes are locked"
          description="Unlock them to read them or to change your certificate password.">
          <OwnFingerprint />
          <UnlockForm />
        </FormCard>
      )}
      {status === 'unlocked' && (
        <>
          <FormCard
            title="Encrypted notes are unlocked"
            description={`They lock when you leave the app, and after ${IDLE_TIMEOUT_MINUTES} minutes without use.`}>
            <OwnFingerprint />
            <ButtonRow>
              <Button
                icon="lock-outline"
                label="Lock now"
                onPress={() => service.lockAllTabs()}
              />
            </ButtonRow>
          </FormCard>
          <RefusedEditCards />
          <ChangePasswordCard />
        </>
      )}
    </ScreenLayout>
  );
}
