import type {NoteExtension} from '../Note/extensions';
import {BacklinksPanel} from './BacklinksPanel';
import {NoteLinkPicker} from './NoteLinkPicker';

const noteExtension: NoteExtension = {
  order: 70,
  Footer: NoteLinkPicker,
  panels: {backlinks: {title: 'Backlinks', Component: BacklinksPanel}},
  getMenuActions: ({route}) => [
    {
      label: 'Backlinks',
      icon: 'link-variant',
      onPress: () => route.setParams({panel: 'backlinks'}),
    },
  ],
};

export default noteExtension;
