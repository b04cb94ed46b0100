import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {HeaderSearchBox} from './HeaderSearchBox';
import {QuickSwitcherHost} from './QuickSwitcherHost';
import {searchSlice} from './search.slice';

export interface SearchParams {
  q?: string;
  /** By default, the current space. */
  scope?: 'all';
  folderId?: string;
  tag?: string;
}

declare module '../../utils/routes' {
  interface RouteParams {
    Search: SearchParams | undefined;
  }
}

export const searchFeature: AppFeature = {
  tab: {
    name: 'Search',
    stack: [
      defineScreen({
        name: 'Search',
        path: 'search',
        title: 'Search',
        component: lazy(() => import('./SearchScreen')),
      }),
    ],
  },
  headerItems: [{order: 10, Component: HeaderSearchBox}],
  slices: [searchSlice],
  Background: QuickSwitcherHost,
};
