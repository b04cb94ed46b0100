import type {BlockAnnotation} from '@inkleaf/editor/protocol';
import {useSyncExternalStore} from 'react';
import {useNote} from '../NoteContext';

export function useBlockAnnotation(blockId: string): BlockAnnotation {
  const {blockAnnotations} = useNote().editor;
  return (
    useSyncExternalStore(blockAnnotations.subscribe, () =>
      blockAnnotations.getAnnotation(blockId),
    ) ?? {}
  );
}
