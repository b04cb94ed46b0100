import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {useEntities} from '../../hooks/useEntities';
import {disableAlerts} from './deviceAlerts';
import {notificationsSlice} from './notifications.slice';
import {NotificationsBackground} from './NotificationsBackground';

declare module '../../utils/routes' {
  interface RouteParams {
    Notifications: undefined;
    Alerts: undefined;
  }
}

function useUnreadCount(): number {
  return useEntities('notifications').filter(({read}) => !read).length;
}

export const notificationsFeature: AppFeature = {
  tab: {
    name: 'Notifications',
    stack: [
      defineScreen({
        name: 'Notifications',
        path: 'notifications',
        title: 'Notifications',
        component: lazy(() => import('./NotificationsScreen')),
      }),
    ],
    useBadgeCount: useUnreadCount,
  },
  tabScreens: {
    Settings: [
      defineScreen({
        name: 'Alerts',
        path: 'settings/alerts',
        title: 'Alerts',
        component: lazy(() => import('./AlertsScreen')),
      }),
    ],
  },
  settingsTiles: [
    {order: 60, label: 'Alerts', icon: 'bell-outline', route: ['Alerts']},
  ],
  persistedSlices: [notificationsSlice],
  Background: NotificationsBackground,
  async clearDeviceData(platform, userId) {
    await platform.backgroundScheduler.stopTask();
    await disableAlerts(platform, userId);
  },
};
