import type {DeviceSession} from '@inkleaf/model/accountProtocol';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {confirmAction} from '../../components/overlay/confirmAction';
import {formatDateTime} from '../../utils/dateFormats';
import {useRevokeSession} from './useDeviceSessions';

interface DeviceRowProps {
  session: DeviceSession;
}

export function DeviceRow({
  session: {id, deviceName, lastUsedAt, isCurrent},
}: DeviceRowProps) {
  const {mutate: revokeSession, isPending} = useRevokeSession(id);

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: `Sign out ${deviceName}?`,
      message:
        'It stops syncing and returns to the sign-in screen when it is next online.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      revokeSession();
    }
  }

  return (
    <ListRow
      icon={/iPhone|iPad|iOS|Android/.test(deviceName) ? 'cellphone' : 'laptop'}
      title={deviceName}
      subtitle={
        isCurrent ? 'This device' : `Last used ${formatDateTime(lastUsedAt)}`
      }
      trailing={
        !isCurrent && (
          <Button
            variant="tinted"
            label="Sign out"
            aria-label={`Sign out ${deviceName}`}
            isPending={isPending}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}
