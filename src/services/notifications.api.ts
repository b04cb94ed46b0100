import type {Notification} from '@inkleaf/model/entities';
import {
  MAX_IDS_PER_READ_REQUEST,
  type NotificationSettings,
  type UnreadNotification,
} from '@inkleaf/model/notificationProtocol';
import type {Transport} from '@inkleaf/sync/ports';
import type {SyncClient} from '@inkleaf/sync/types';

export function fetchUnreadNotifications(
  transport: Transport,
): Promise<{notifications: UnreadNotification[]}> {
  return transport.sendRequest({method: 'GET', path: '/notifications/unread'});
}

export function fetchNotificationSettings(
  transport: Transport,
): Promise<NotificationSettings> {
  return transport.sendRequest({
    method: 'GET',
    path: '/notifications/settings',
  });
}

export function updateNotificationSettings(
  transport: Transport,
  body: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return transport.sendRequest({
    method: 'PATCH',
    path: '/notifications/settings',
    body,
  });
}

/** Goes through the device's queue, so it works offline. */
export async function markNotificationsRead(
  client: SyncClient,
  notifications: readonly Notification[],
): Promise<void> {
  const unreadIds = notifications.filter(({read}) => !read).map(({id}) => id);
  while (unreadIds.length > 0) {
    const ids = unreadIds.splice(0, MAX_IDS_PER_READ_REQUEST);
    await client.enqueueMutation({
      request: {method: 'POST', path: '/notifications/read', body: {ids}},
      changes: ids.map(id => ({
        type: 'patch',
        collection: 'notifications',
        id,
        changes: {read: true},
      })),
    });
  }
}
