import type {AppFeature} from '../../core/AppFeature';

export const noteLinksFeature: AppFeature = {
  loadNoteExtension: () => import('./noteExtension'),
};
