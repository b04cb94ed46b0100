import {getSpaceRole} from '../../components/notes/noteAccess';
import type {AppFeature} from '../../core/AppFeature';
import {SharingBadge} from './SharingBadge';

export const shareFeature: AppFeature = {
  loadNoteExtension: () => import('./noteExtension'),
  library: {
    RowBadge: SharingBadge,
    getNoteActions: (note, context) => [
      getSpaceRole(context.client, note.spaceId)
        ? {
            label: 'Share',
            icon: 'share-variant-outline',
            onPress: async () =>
              (await import('./ShareSheet')).openShareSheet(note.id),
          }
        : {
            label: 'Leave note',
            icon: 'exit-to-app',
            isDestructive: true,
            onPress: async () =>
              (await import('./leaveNote')).leaveNote(context, note.id),
          },
    ],
  },
};
