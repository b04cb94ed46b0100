import {canActOnSpace} from '@inkleaf/model/permissions';
import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {getSpaceRole} from '../../components/notes/noteAccess';

declare module '../../utils/routes' {
  interface RouteParams {
    Import: {spaceId?: string; folderId?: string} | undefined;
  }
}

export const importFeature: AppFeature = {
  tabScreens: {
    Settings: [
      defineScreen({
        name: 'Import',
        path: 'settings/import',
        title: 'Import',
        component: lazy(() => import('./ImportScreen')),
      }),
    ],
  },
  settingsTiles: [
    {order: 70, label: 'Import', icon: 'tray-arrow-down', route: ['Import']},
  ],
  library: {
    getFolderActions: ({id: folderId, spaceId}, {client, navigation}) =>
      canActOnSpace(getSpaceRole(client, spaceId), 'createNote')
        ? [
            {
              label: 'Import here',
              icon: 'tray-arrow-down',
              onPress: () => navigation.navigate('Import', {spaceId, folderId}),
            },
          ]
        : [],
  },
};
