import {useEffect, useEffectEvent} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlatform} from '../../hooks/usePlatform';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useIsOffline} from '../../hooks/useSyncStatus';
import {useTransport} from '../../hooks/useTransport';
import {updateNotificationSettings} from '../../services/notifications.api';
import {refreshAlerts} from './deviceAlerts';
import {useOpenNotification} from './useOpenNotification';

/** The user did not start this work, and the next connection, change or fetch repeats it. */
function ignoreError() {}

function useTimeZoneReport(): void {
  const transport = useTransport();
  const isOnline = !useIsOffline();
  useEffect(() => {
    if (isOnline) {
      const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
      updateNotificationSettings(transport, {timeZone}).catch(ignoreError);
    }
  }, [transport, isOnline]);
}

function useAlertRefresh(): void {
  const platform = usePlatform();
  const client = useSyncClient();
  const transport = useTransport();
  useEffect(() => {
    const refreshOwnAlerts = () =>
      refreshAlerts(platform, client.getUser().id, transport).catch(
        ignoreError,
      );
    // Sign-out stops the task. An unmount does not, since Android unmounts the app when it is closed.
    platform.backgroundScheduler
      .startTask(() => client.syncNow().then(refreshOwnAlerts))
      .catch(ignoreError);
    return client.subscribe('notifications', refreshOwnAlerts);
  }, [platform, client, transport]);
}

function useAlertPresses(): void {
  const {systemNotifier} = usePlatform();
  const client = useSyncClient();
  const {navigate} = useAppNavigation();
  const openNotification = useOpenNotification();
  const handlePress = useEffectEvent(async (id: string) => {
    // A headless task shows notifications that the replica does not have yet.
    if (client.getEntity('notifications', id)?.read !== false) {
      await client.syncNow();
    }
    const notification = client.getEntity('notifications', id);
    if (notification) {
      openNotification(notification);
    } else {
      navigate('Notifications');
    }
  });
  useEffect(
    () => systemNotifier.subscribeToPresses(id => void handlePress(id)),
    [systemNotifier],
  );
}

export function NotificationsBackground() {
  useTimeZoneReport();
  useAlertRefresh();
  useAlertPresses();
  return null;
}
