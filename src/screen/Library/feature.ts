import {lazy} from 'react';
import {defineScreen, type AppFeature} from '../../core/AppFeature';
import {FoldersSection} from './drawer/FoldersSection';
import {SpacesSection} from './drawer/SpacesSection';
import {TagsSection} from './drawer/TagsSection';
import {TrashSection} from './drawer/TrashSection';
import {librarySlice} from './library.slice';
import {LibraryScreen} from './LibraryScreen';
import {NewNoteObserver} from './NewNoteObserver';
import {newNotesSlice} from './newNotes.slice';

export const libraryFeature: AppFeature = {
  tab: {
    name: 'Library',
    stack: [
      defineScreen({
        name: 'Library',
        path: 'library',
        title: 'Library',
        component: LibraryScreen,
      }),
      defineScreen({
        name: 'RecoveredEdits',
        path: 'recovered-edits',
        title: 'Recovered edits',
        component: lazy(() => import('./recovered/RecoveredEditsScreen')),
      }),
    ],
  },
  screens: [
    defineScreen({
      name: 'Note',
      path: 'notes/:noteId',
      title: 'Note',
      component: lazy(() => import('../Note/NoteScreen')),
    }),
  ],
  drawerSections: [
    {order: 20, Component: SpacesSection},
    {order: 40, Component: FoldersSection},
    {order: 50, Component: TagsSection},
  ],
  drawerFooterItems: [{order: 10, Component: TrashSection}],
  Background: NewNoteObserver,
  persistedSlices: [librarySlice, newNotesSlice],
};
