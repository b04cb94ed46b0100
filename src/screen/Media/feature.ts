import type {AppFeature} from '../../core/AppFeature';

export const mediaFeature: AppFeature = {
  loadNoteExtension: () => import('./noteExtension'),
};
