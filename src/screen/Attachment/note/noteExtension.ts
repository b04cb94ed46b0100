import type {NoteExtension} from '../../Note/extensions';
import {AttachmentEmbeds} from './AttachmentEmbeds';
import {FileButtons} from './FileButtons';
import {FilesBanner} from './FilesBanner';
import {FilesPanel} from './FilesPanel';

const noteExtension: NoteExtension = {
  order: 10,
  Background: AttachmentEmbeds,
  ToolbarButtons: FileButtons,
  Banner: FilesBanner,
  panels: {files: {title: 'Files', Component: FilesPanel}},
  getMenuActions: ({route}) => [
    {
      label: 'Files',
      icon: 'paperclip',
      onPress: () => route.setParams({panel: 'files'}),
    },
  ],
};

export default noteExtension;
