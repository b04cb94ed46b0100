import {
  isSafeLink,
  parseAttachmentLink,
  parseNoteLink,
} from '@inkleaf/model/links';
import {useEffect} from 'react';
import {openExternalUrl} from '../../../components/openExternalUrl';
import {useEditorEvent, useNote} from '../NoteContext';

/** Scrolls to the block that the route names, and follows the links that the user opens. */
export function useNoteNavigation(): void {
  const {editor, route} = useNote();
  const {blockId} = route.params;

  useEffect(() => {
    if (blockId) {
      editor.runCommand({name: 'scrollToBlock', blockId});
    }
  }, [editor, blockId]);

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
