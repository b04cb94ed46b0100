import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';

declare module '../../utils/routes' {
  interface RouteParams {
    Inbox: {spaceId?: string} | undefined;
  }
}

export const inboxFeature: AppFeature = {
  screens: [
    defineScreen({
      name: 'Inbox',
      path: 'settings/inbox',
      title: 'Inbox',
      component: lazy(() => import('./InboxScreen')),
    }),
  ],
  settingsTiles: [
    {order: 40, label: 'Inbox', icon: 'email-outline', route: ['Inbox']},
  ],
  library: {
    getSpaceActions: (spaceId, {navigation}) => [
      {
        label: 'Inbox address',
        icon: 'email-outline',
        onPress: () => navigation.navigate('Inbox', {spaceId}),
      },
    ],
  },
};
