import {useQuery} from '@tanstack/react-query';
import {showErrorToast} from '../../components/overlay/toast';
import {usePlatform} from '../../hooks/usePlatform';
import {useServerUrl} from '../../hooks/useServerUrl';
import {useTransport} from '../../hooks/useTransport';
import {useUser} from '../../hooks/useUser';
import {UserFacingError} from '../../utils/errorMessages';
import {
  areAlertsEnabled,
  disableAlerts,
  enableAlerts,
  refreshAlerts,
} from './deviceAlerts';

/** The switch for this device's system notifications. Call `setEnabled` from a user's action. */
export function useDeviceAlerts() {
  const platform = usePlatform();
  const transport = useTransport();
  const serverUrl = useServerUrl();
  const userId = useUser().id;
  const {data: isEnabled, refetch} = useQuery({
    queryKey: ['deviceAlerts'],
    queryFn: () => areAlertsEnabled(platform, userId),
  });

  async function requestAlerts() {
    if (!(await platform.systemNotifier.requestPermission())) {
      throw new UserFacingError(
        'Notifications are blocked. Allow them for Inkleaf in your device or browser settings.',
      );
    }
    await enableAlerts(platform, userId, serverUrl);
    await refreshAlerts(platform, userId, transport);
  }

  async function setEnabled(shouldEnable: boolean) {
    await (
      shouldEnable ? requestAlerts() : disableAlerts(platform, userId)
    ).catch(showErrorToast);
    await refetch();
  }

  return {isEnabled, setEnabled};
}
