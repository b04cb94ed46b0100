import type {AppFeature} from '../../core/AppFeature';

export const diagramFeature: AppFeature = {
  loadNoteExtension: () => import('./noteExtension'),
};
