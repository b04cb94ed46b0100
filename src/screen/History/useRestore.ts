import {showToast} from '../../components/overlay/toast';
import {useNote} from '../Note/NoteContext';
import {restoreContent, type RestorableContent} from './restoreContent';

/** Returns a function that replaces the open note's content, then shows `message` with Undo. */
export function useRestore() {
  const {session, editor} = useNote();
  return async (
    message: string,
    getContent: (current: RestorableContent) => RestorableContent,
  ) => {
    await editor.flush();
    const undoRestore = restoreContent(session, getContent(session.getView()));
    showToast({
      type: 'success',
      message,
      action: {label: 'Undo', onPress: undoRestore},
    });
  };
}
