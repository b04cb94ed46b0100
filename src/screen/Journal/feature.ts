import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';

declare module '../../utils/routes' {
  interface RouteParams {
    /** `date` is the selected day as YYYY-MM-DD; by default, today. */
    Journal: {date?: string} | undefined;
  }
}

export const journalFeature: AppFeature = {
  tab: {
    name: 'Journal',
    stack: [
      defineScreen({
        name: 'Journal',
        path: 'journal',
        title: 'Journal',
        component: lazy(() => import('./JournalScreen')),
      }),
    ],
  },
};
