import type {AppFeature} from '../../core/AppFeature';

export const historyFeature: AppFeature = {
  loadNoteExtension: () => import('./noteExtension'),
};
