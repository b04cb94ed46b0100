import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {EncryptionProvider} from './EncryptionProvider';
import {clearEncryptionStores} from './encryptionStores';
import {libraryExtension} from './libraryExtension';

declare module '../../utils/routes' {
  interface RouteParams {
    Encryption: undefined;
  }
}

/** Must follow the attachment feature, whose provider it uses. */
export const encryptionFeature: AppFeature = {
  tabScreens: {
    Settings: [
      defineScreen({
        name: 'Encryption',
        path: 'settings/encryption',
        title: 'Encryption',
        component: lazy(() => import('./settings/EncryptionScreen')),
      }),
    ],
  },
  settingsTiles: [
    {
      order: 35,
      label: 'Encryption',
      icon: 'shield-lock-outline',
      route: ['Encryption'],
    },
  ],
  Provider: EncryptionProvider,
  Background: lazy(() => import('./EncryptionBackground')),
  library: libraryExtension,
  loadNoteExtension: () => import('./note/noteExtension'),
  clearDeviceData: clearEncryptionStores,
};
