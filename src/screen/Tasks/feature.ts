import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';

declare module '../../utils/routes' {
  interface RouteParams {
    /** `show` is `open`, `done` or `all`; `assignee` is a user id or `nobody`. */
    Tasks: {show?: string; assignee?: string} | undefined;
  }
}

export const tasksFeature: AppFeature = {
  tab: {
    name: 'Tasks',
    stack: [
      defineScreen({
        name: 'Tasks',
        path: 'tasks',
        title: 'Tasks',
        component: lazy(() => import('./TasksScreen')),
      }),
    ],
  },
  loadNoteExtension: () => import('./noteExtension'),
};
