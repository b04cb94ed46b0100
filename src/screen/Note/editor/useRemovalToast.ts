import {useEffect, useMemo} from 'react';
import {hideToast, showToast} from '../../../components/overlay/toast';
import {useEditorEvent, useNote} from '../NoteContext';

/** Offers to undo the removal of an embed, for as long as that is the editor's last change. */
export function useRemovalToast(): void {
  const {editor} = useNote();
  const toast = useMemo(
    () => ({
      message: 'Removed from the note.',
      action: {label: 'Undo', onPress: () => editor.runCommand({name: 'undo'})},
    }),
    [editor],
  );
  useEditorEvent('blockAction', ({action}) => {
    if (action === 'removed') {
      showToast(toast);
    }
  });
  useEditorEvent('change', () => hideToast(toast));
  useEffect(() => () => hideToast(toast), [toast]);
}
