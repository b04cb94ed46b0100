import type {NoteSummary} from '@inkleaf/model/entities';
import type {NoteView} from '@inkleaf/sync/types';
import type {MenuAction} from '../../components/overlay/openActionMenu';
import {UserFacingError} from '../../utils/errorMessages';
import type {ActionContext} from '../Library/extensions';

export function createNoteExportAction(
  context: ActionContext,
  note: NoteSummary,
  readView: () => Promise<NoteView | undefined>,
): MenuAction {
  return {
    label: 'Export or print',
    icon: 'tray-arrow-up',
    async onPress() {
      const {openExportMenu} = await import('./openExportMenu');
      const view = await readView();
      if (!view) {
        throw new UserFacingError('This note is no longer on this device.');
      }
      openExportMenu(context, note, view);
    },
  };
}
