import {useNote, useNoteView} from '../NoteContext';

export function useIsPreviewShown(): boolean {
  const {route, isReadOnly} = useNote();
  const {preview, blockId, query} = route.params;
  // A block and a search match are positions in the source.
  const isShownByDefault = isReadOnly && !blockId && !query;
  return (
    useNoteView('format') === 'markdown' &&
    (preview ? preview === 'on' : isShownByDefault)
  );
}
