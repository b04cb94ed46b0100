import {lazy} from 'react';
import {defineScreen} from '../../core/AppFeature';

declare module '../../utils/routes' {
  interface RouteParams {
    Settings: undefined;
    Profile: undefined;
    EmailAddress: undefined;
    Password: undefined;
    Devices: undefined;
    Appearance: undefined;
    DeleteAccount: undefined;
  }
}

export const settingsStack = [
  defineScreen({
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    component: lazy(() => import('./SettingsScreen')),
  }),
  defineScreen({
    name: 'Profile',
    path: 'settings/profile',
    title: 'Profile',
    component: lazy(() => import('./ProfileScreen')),
  }),
  defineScreen({
    name: 'EmailAddress',
    path: 'settings/email',
    title: 'E-mail address',
    component: lazy(() => import('./EmailAddressScreen')),
  }),
  defineScreen({
    name: 'Password',
    path: 'settings/password',
    title: 'Password',
    component: lazy(() => import('./PasswordScreen')),
  }),
  defineScreen({
    name: 'Devices',
    path: 'settings/devices',
    title: 'Signed-in devices',
    component: lazy(() => import('./DevicesScreen')),
  }),
  defineScreen({
    name: 'Appearance',
    path: 'settings/appearance',
    title: 'Appearance',
    component: lazy(() => import('./AppearanceScreen')),
  }),
  defineScreen({
    name: 'DeleteAccount',
    path: 'settings/delete-account',
    title: 'Delete account',
    component: lazy(() => import('./DeleteAccountScreen')),
  }),
];
