import type {AppFeature} from '../../core/AppFeature';
import {CommentRowBadge} from './CommentRowBadge';
import {clearDrafts, countDrafts} from './draftStore';

export const commentsFeature: AppFeature = {
  library: {RowBadge: CommentRowBadge},
  loadNoteExtension: () => import('./noteExtension'),
  countUnsentChanges: countDrafts,
  clearDeviceData: clearDrafts,
};
