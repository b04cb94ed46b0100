import {Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {fixedColors} from '../../utils/colors';
import type {SystemNotifier} from '../notificationPorts';

const ANDROID_CHANNEL = {
  id: 'activity',
  name: 'Mentions, comments and to-dos',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

/** The library parses titles and bodies as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Call it at start-up: the library requires its background handler before the first event. */
export function createSystemNotifier(): SystemNotifier {
  let pressListener: ((id: string) => void) | undefined;
  let pendingPressId: string | undefined;

  function reportPress(id: string | undefined) {
    if (id) {
      pendingPressId = pressListener ? undefined : id;
      pressListener?.(id);
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee
    .getInitialNotification()
    .then(launch => reportPress(launch?.notification.id));

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    async showNotification({id, title, body}) {
      const channelId = await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification({
        id,
        title: formatText(title),
        body: formatText(body),
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: fixedColors.brandCyan,
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      });
    },
    dismissNotification: id => notifee.cancelNotification(id),
    subscribeToPresses(listener) {
      pressListener = listener;
      reportPress(pendingPressId);
      return () => {
        pressListener = undefined;
      };
    },
  };
}
