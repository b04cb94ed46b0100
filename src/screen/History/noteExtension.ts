import {lazy} from 'react';
import type {NoteExtension} from '../Note/extensions';

const historyExtension: NoteExtension = {
  order: 30,
  panels: {
    history: {
      title: 'History',
      Component: lazy(() => import('./HistoryPanel')),
    },
  },
  getMenuActions: ({route}) => [
    {
      label: 'History',
      icon: 'history',
      onPress: () => route.setParams({panel: 'history', itemId: undefined}),
    },
  ],
};

export default historyExtension;
