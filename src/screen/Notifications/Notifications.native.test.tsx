import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee, {AuthorizationStatus} from 'react-native-notify-kit';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import {renderApp} from '../../testing/renderApp';
import {refreshAlertsHeadless} from './deviceAlerts';

const MENTION = {
  id: 'mention',
  noteId: 'note',
  kind: 'mention',
  read: false,
  createdAt: '2027-01-07T10:00:00Z',
};

async function renderAlertsScreen(notifications = []) {
  const device = await renderApp({
    deepLink: 'inkleaf://app/settings/alerts',
    routes: {
      'GET /notifications/unread': () => ({notifications}),
      'GET /notifications/settings': () => ({update: true}),
      'PATCH /notifications/settings': ({body}) => body,
    },
  });
  const alertSwitch = await screen.findByRole('switch', {
    name: 'Alerts on this device',
  });
  return {...device, alertSwitch};
}

it('shows an unread badge until all are marked read, offline too', async () => {
  const server = new InMemoryServer();
  const markRead = jest.fn(() => ({}));
  const {setOnline} = await renderApp({
    server,
    deepLink: 'inkleaf://app/notifications',
    routes: {
      'GET /sync': request => ({
        ...server.handleRequest(request),
        notifications: [MENTION],
      }),
      'POST /notifications/read': ({body}) => markRead(body),
    },
  });
  expect(await screen.findByText('Someone mentioned you')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Notifications, 1 new')).not.toEqual([]);

  await act(async () => setOnline(false));
  fireEvent.press(screen.getByRole('button', {name: 'Mark all read'}));
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Notifications, 1 new').length).toBe(0),
  );
  await act(async () => setOnline(true));
  await waitFor(() =>
    expect(markRead).toHaveBeenCalledWith({ids: ['mention']}),
  );
});

it('alerts once from background fetch, and dismisses the alert when it is read elsewhere', async () => {
  const unreadNotifications = [];
  const {platform, alertSwitch} = await renderAlertsScreen(unreadNotifications);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  fireEvent.press(alertSwitch);
  await waitFor(() => expect(alertSwitch).toBeChecked());

  AppState.currentState = 'background';
  unreadNotifications.push({...MENTION, actorName: 'Mei', noteTitle: 'Plan'});
  const [, handleFetch] = jest.mocked(BackgroundFetch.configure).mock.lastCall;
  await act(() => handleFetch('task'));
  await refreshAlertsHeadless(platform);
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{id: 'mention', title: 'Mei mentioned you', body: 'Plan'}],
  ]);

  unreadNotifications.pop();
  await refreshAlertsHeadless(platform);
  expect(notifee.cancelNotification).toHaveBeenCalledWith('mention');
});

it('explains a denied permission, and switches a kind off', async () => {
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValueOnce({authorizationStatus: AuthorizationStatus.DENIED});
  const {alertSwitch} = await renderAlertsScreen();
  fireEvent.press(alertSwitch);
  expect(
    await screen.findByText(/Notifications are blocked/),
  ).toBeOnTheScreen();
  expect(alertSwitch).not.toBeChecked();

  const editsSwitch = await screen.findByRole('switch', {
    name: 'Edits',
    checked: true,
  });
  fireEvent.press(editsSwitch);
  await waitFor(() => expect(editsSwitch).not.toBeChecked());
});
