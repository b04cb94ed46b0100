import {
  isSafeLink,
  parseAttachmentLink,
  parseNoteLink,
} from '@inkleaf/model/links';
import {useEffect} from 'react';
import {openExternalUrl} from '../../../components/openExternalUrl';
import {useEditorEvent, useNote} from '../NoteContext';

/** Scrolls to the block that the route names, focuses a blank journal entry, and follows the links that the user opens. */
export function useNoteNavigation(): void {
  const {note, session, editor, route, isReadOnly} = useNote();
  const {blockId} = route.params;

  useEffect(() => {
    if (blockId) {
      editor.runCommand({name: 'scrollToBlock', blockId});
    }
  }, [editor, blockId]);

  // Other new notes start in the title, which a journal entry already has.
  const isWritableEntry = note.journalDate !== null && !isReadOnly;
  useEffect(() => {
    if (isWritableEntry && session.getView().blocks.length === 0) {
      editor.runCommand({name: 'focus'});
    }
  }, [editor, session, isWritableEntry]);

  async function openLink(url: string) {
    const noteId = parseNoteLink(url);
    if (noteId) {
      await editor.flush();
      route.openNote({noteId});
    } else if (isSafeLink(url) && !parseAttachmentLink(url)) {
      openExternalUrl(url);
    }
  }

  useEditorEvent('openLink', ({url}) => openLink(url));
}
