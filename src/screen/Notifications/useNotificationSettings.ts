import type {NotificationSettings} from '@inkleaf/model/notificationProtocol';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {showErrorToast} from '../../components/overlay/toast';
import {useTransport} from '../../hooks/useTransport';
import {
  fetchNotificationSettings,
  updateNotificationSettings,
} from '../../services/notifications.api';

const QUERY_KEY = ['notificationSettings'];

export function useNotificationSettings() {
  const transport = useTransport();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchNotificationSettings(transport),
  });
}

export function useUpdateNotificationSettings() {
  const transport = useTransport();
  const queryClient = useQueryClient();
  return useMutation({
    // One scope sends the changes in order.
    scope: {id: 'notificationSettings'},
    mutationFn: (changes: Partial<NotificationSettings>) =>
      updateNotificationSettings(transport, changes),
    onSuccess: settings => queryClient.setQueryData(QUERY_KEY, settings),
    onError: showErrorToast,
  });
}
