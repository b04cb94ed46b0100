import {Platform} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {createSystemNotifier} from './systemNotifier';

it('shows markup in a note title as text', async () => {
  await createSystemNotifier().showNotification({
    id: 'a',
    title: 'Mei commented',
    body: '<b>R&D',
  });
  expect(jest.mocked(notifee.displayNotification).mock.lastCall).toMatchObject([
    {
      body: Platform.select({android: '&lt;b>R&amp;D', ios: '<b>R&D'}),
      android: {channelId: 'activity', smallIcon: 'ic_notification'},
    },
  ]);
});

it('reports the press that launched the app once, then later presses', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce({notification: {id: 'launch'}});
  const notifier = createSystemNotifier();
  await notifier.hasPermission();
  const listener = jest.fn();
  notifier.subscribeToPresses(listener)();
  notifier.subscribeToPresses(listener);

  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
  await handleEvent({
    type: EventType.DISMISSED,
    detail: {notification: {id: 'dismissed'}},
  });
  await handleEvent({
    type: EventType.PRESS,
    detail: {notification: {id: 'pressed'}},
  });
  expect(listener.mock.calls).toEqual([['launch'], ['pressed']]);
});
