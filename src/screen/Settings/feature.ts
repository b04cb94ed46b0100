import type {AppFeature} from '../../core/AppFeature';
import {ConfirmEmailButton, ConfirmEmailReminder} from './ConfirmEmailPrompts';
import {settingsSlice} from './settings.slice';
import {settingsStack} from './settingsStack';

export const settingsFeature: AppFeature = {
  tab: {name: 'Settings', stack: settingsStack},
  settingsTiles: [
    {order: 10, label: 'Profile', icon: 'account-outline', route: ['Profile']},
    {order: 36, label: 'E-mail', icon: 'at', route: ['EmailAddress']},
    {order: 37, label: 'Password', icon: 'key-outline', route: ['Password']},
    {order: 38, label: 'Devices', icon: 'devices', route: ['Devices']},
    {
      order: 62,
      label: 'Appearance',
      icon: 'palette-outline',
      route: ['Appearance'],
    },
  ],
  drawerSections: [{order: 0, Component: ConfirmEmailButton}],
  persistedSlices: [settingsSlice],
  Background: ConfirmEmailReminder,
};
