import type {TabCoordinator, Transport} from '@inkleaf/sync/ports';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {AppState} from 'react-native';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {readStoredSession} from '../../core/session/storedSession';
import type {PlatformServices} from '../../platform/PlatformServices';
import {fetchUnreadNotifications} from '../../services/notifications.api';
import {getSharedStore} from '../../utils/sharedStores';
import {getHeadline} from './notificationLabels';

/** Stored while system notifications are on. It is all that a headless task needs beside the token. */
interface AlertState {
  serverUrl: string;
  /** By id: the `createdAt` of each unread notification that was shown, or seen in the app. */
  handledTimestamps: Record<string, string>;
}

const STORE_NAME = 'alerts';

async function readState(
  platform: PlatformServices,
  userId: string,
): Promise<AlertState | null> {
  return JSON.parse(
    (await getSharedStore(platform, STORE_NAME).getItem(userId)) ?? 'null',
  );
}

const coordinators = new Map<PlatformServices, TabCoordinator>();

/** Runs `update` under a lock, so that overlapping checks and browser tabs show each notification once. */
function updateState(
  platform: PlatformServices,
  userId: string,
  update: (state: AlertState | null) => Promise<AlertState | null>,
): Promise<void> {
  const tabs = getOrInsert(coordinators, platform, () =>
    platform.openTabCoordinator(STORE_NAME),
  );
  return tabs.runExclusive(STORE_NAME, async () => {
    const state = await readState(platform, userId);
    const nextState = await update(state);
    for (const id of Object.keys(state?.handledTimestamps ?? {})) {
      if (!nextState?.handledTimestamps[id]) {
        await platform.systemNotifier.dismissNotification(id);
      }
    }
    await getSharedStore(platform, STORE_NAME).writeEntries([
      [userId, nextState && JSON.stringify(nextState)],
    ]);
  });
}

export async function areAlertsEnabled(
  platform: PlatformServices,
  userId: string,
): Promise<boolean> {
  return (
    (await readState(platform, userId)) !== null &&
    platform.systemNotifier.hasPermission()
  );
}

export function enableAlerts(
  platform: PlatformServices,
  userId: string,
  serverUrl: string,
): Promise<void> {
  return updateState(platform, userId, async () => ({
    serverUrl,
    handledTimestamps: {},
  }));
}

export function disableAlerts(
  platform: PlatformServices,
  userId: string,
): Promise<void> {
  return updateState(platform, userId, async () => null);
}

/** Shows the new unread notifications, unless the app is in front, and dismisses those that were read. */
export async function refreshAlerts(
  platform: PlatformServices,
  userId: string,
  transport: Transport,
): Promise<void> {
  if (!(await areAlertsEnabled(platform, userId))) {
    return;
  }
  const {notifications} = await fetchUnreadNotifications(transport);
  await updateState(platform, userId, async state => {
    if (!state) {
      return null;
    }
    for (const {id, kind, actorName, noteTitle, createdAt} of notifications) {
      if (
        AppState.currentState !== 'active' &&
        state.handledTimestamps[id] !== createdAt
      ) {
        await platform.systemNotifier.showNotification({
          id,
          title: getHeadline(kind, actorName),
          body: getNoteTitle({title: noteTitle}),
        });
      }
    }
    return {
      ...state,
      handledTimestamps: Object.fromEntries(
        notifications.map(({id, createdAt}) => [id, createdAt]),
      ),
    };
  });
}

/** For a terminated app. It leaves the replica closed, since the app may start and open it meanwhile. */
export async function refreshAlertsHeadless(
  platform: PlatformServices,
): Promise<void> {
  const session = await readStoredSession(platform.secureStore);
  const state = session?.token && (await readState(platform, session.user.id));
  if (state) {
    const transport = platform.server.createTransport(
      state.serverUrl,
      () => session.token,
    );
    await refreshAlerts(platform, session.user.id, transport);
  }
}
