import type {NoteExtension} from '../Note/extensions';
import {createNoteExportAction} from './noteExportAction';

export default {
  order: 90,
  getMenuActions: ({note, session}, context) =>
    note.encrypted
      ? [createNoteExportAction(context, note, async () => session.getView())]
      : [],
} satisfies NoteExtension;
