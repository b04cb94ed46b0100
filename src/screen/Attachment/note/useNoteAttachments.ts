import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {useMemo} from 'react';
import {useAttachments} from '../../../hooks/useAttachments';
import {useNote} from '../../Note/NoteContext';

/** Returns the open note's attachments, whether or not a block refers to them. */
export function useNoteAttachments(): DeviceAttachment[] {
  const noteId = useNote().note.id;
  const attachments = useAttachments();
  return useMemo(
    () =>
      [...attachments.values()].filter(
        attachment => attachment.noteId === noteId,
      ),
    [attachments, noteId],
  );
}
