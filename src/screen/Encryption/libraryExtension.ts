import {isNoteActionAllowed} from '../../components/notes/noteAccess';
import type {LibraryExtension} from '../Library/extensions';

const loadDialogs = () => import('./conversion/openDialogs');

export const libraryExtension: LibraryExtension = {
  getNewNoteActions: target => [
    {
      label: 'New encrypted note',
      icon: 'lock-plus-outline',
      onPress: async () => (await loadDialogs()).openNewNoteDialog(target),
    },
  ],
  getNoteActions(note, {client}) {
    if (!isNoteActionAllowed(client, note, 'encrypt')) {
      return [];
    }
    return [
      note.encrypted
        ? {
            label: 'Remove encryption',
            icon: 'lock-off-outline',
            onPress: async () => (await loadDialogs()).openDecryptDialog(note),
          }
        : {
            label: 'Encrypt',
            icon: 'lock-outline',
            onPress: async () => (await loadDialogs()).openEncryptDialog(note),
          },
    ];
  },
};
