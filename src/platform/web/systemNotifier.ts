import type {SystemNotifier} from '../notificationPorts';

const ICON_URL = '/app/icon-192.png';

export function createSystemNotifier(): SystemNotifier {
  // Safari on iOS has the API only in an app that was added to the Home Screen.
  const isSupported = 'Notification' in window;
  const notificationsById = new Map<string, Notification>();
  let pressListener: ((id: string) => void) | undefined;

  function showPageNotification(
    id: string,
    title: string,
    options: NotificationOptions,
  ) {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressListener?.(id);
    };
    notificationsById.set(id, notification);
  }

  navigator.serviceWorker?.addEventListener('message', ({data}) => {
    if (data?.type === 'NOTIFICATION_CLICK') {
      pressListener?.(data.id);
    }
  });

  return {
    hasPermission: async () =>
      isSupported && Notification.permission === 'granted',
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    async showNotification({id, title, body}) {
      const options = {body, tag: id, icon: ICON_URL};
      try {
        showPageNotification(id, title, options);
      } catch {
        // Phone browsers throw from the constructor and notify only through the service worker.
        const registration = await navigator.serviceWorker.getRegistration();
        await registration?.showNotification(title, options);
      }
    },
    async dismissNotification(id) {
      notificationsById.get(id)?.close();
      notificationsById.delete(id);
      const registration = await navigator.serviceWorker.getRegistration();
      const notifications = await registration?.getNotifications({tag: id});
      notifications?.forEach(notification => notification.close());
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      return () => {
        pressListener = undefined;
      };
    },
  };
}
