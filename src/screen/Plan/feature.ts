import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {EntitlementCheck} from './EntitlementCheck';

declare module '../../utils/routes' {
  interface RouteParams {
    Plan: undefined;
  }
}

export const planFeature: AppFeature = {
  tabScreens: {
    Settings: [
      defineScreen({
        name: 'Plan',
        path: 'settings/plan',
        title: 'Account and plan',
        component: lazy(() => import('./PlanScreen')),
      }),
    ],
  },
  settingsTiles: [
    {order: 20, label: 'Plan', icon: 'star-outline', route: ['Plan']},
  ],
  SettingsCard: lazy(() => import('./StorageCard')),
  Background: EntitlementCheck,
};
