import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {GroupActionRows} from './GroupActionRows';
import {groupsSlice} from './groups.slice';
import {MembershipObserver} from './MembershipObserver';

declare module '../../utils/routes' {
  interface RouteParams {
    Groups: undefined;
    GroupSettings: {spaceId: string; focus?: 'invite'};
  }
}

export const groupFeature: AppFeature = {
  screens: [
    defineScreen({
      name: 'GroupSettings',
      path: 'groups/:spaceId',
      title: 'Group settings',
      component: lazy(() => import('./GroupSettingsScreen')),
    }),
  ],
  tabScreens: {
    Settings: [
      defineScreen({
        name: 'Groups',
        path: 'settings/groups',
        title: 'Groups',
        component: lazy(() => import('./GroupsScreen')),
      }),
    ],
  },
  settingsTiles: [
    {
      order: 50,
      label: 'Groups',
      icon: 'account-group-outline',
      route: ['Groups'],
    },
  ],
  drawerSections: [{order: 30, Component: GroupActionRows}],
  spaceSwitcherActions: [{order: 10, Component: GroupActionRows}],
  persistedSlices: [groupsSlice],
  Background: MembershipObserver,
  library: {
    getSpaceActions: (spaceId, {client, navigation}) =>
      client.getEntity('spaces', spaceId)?.type === 'group'
        ? [
            {
              label: 'Group settings',
              icon: 'account-cog-outline',
              onPress: () => navigation.navigate('GroupSettings', {spaceId}),
            },
          ]
        : [],
  },
};
