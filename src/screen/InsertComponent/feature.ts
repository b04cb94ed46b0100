import type {AppFeature} from '../../core/AppFeature';

export const insertComponentFeature: AppFeature = {
  loadNoteExtension: () => import('./noteExtension'),
};
