import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';

declare module '../../utils/routes' {
  interface RouteParams {
    OfficialAccount: undefined;
  }
}

export const officialAccountFeature: AppFeature = {
  tabScreens: {
    Settings: [
      defineScreen({
        name: 'OfficialAccount',
        path: 'settings/official-account',
        title: 'Official account',
        component: lazy(() => import('./OfficialAccountScreen')),
      }),
    ],
  },
  settingsTiles: [
    {
      order: 44,
      label: 'Official account',
      icon: 'message-text-outline',
      route: ['OfficialAccount'],
    },
  ],
};
