import type {Notification} from '@inkleaf/model/entities';
import {showErrorToast} from '../../components/overlay/toast';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSyncClient} from '../../hooks/useSyncClient';
import {markNotificationsRead} from '../../services/notifications.api';
import {getNoteParams} from './notificationLabels';

export function useOpenNotification(): (notification: Notification) => void {
  const client = useSyncClient();
  const {navigate} = useAppNavigation();
  return notification => {
    markNotificationsRead(client, [notification]).catch(showErrorToast);
    navigate('Note', getNoteParams(notification));
  };
}
