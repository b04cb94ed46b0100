import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {clipSlice, setClipLocation} from './clip.slice';

declare module '../../utils/routes' {
  interface RouteParams {
    Clip: {url?: string} | undefined;
  }
}

export const clipFeature: AppFeature = {
  screens: [
    defineScreen({
      name: 'Clip',
      path: 'clip',
      title: 'Web clip',
      component: lazy(() => import('./ClipScreen')),
    }),
  ],
  settingsTiles: [{order: 42, label: 'Web clip', icon: 'web', route: ['Clip']}],
  persistedSlices: [clipSlice],
  SharedTextForm: lazy(() => import('./ClipForm')),
  loadNoteExtension: () => import('./noteExtension'),
  library: {
    getNewNoteActions: ({location}, {store, navigation}) => [
      {
        label: 'Clip a web page',
        icon: 'web',
        onPress() {
          store.dispatch(setClipLocation(location));
          navigation.navigate('Clip');
        },
      },
    ],
  },
};
