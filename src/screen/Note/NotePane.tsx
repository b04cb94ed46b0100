import type {NoteSession} from '@inkleaf/sync/types';
import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ErrorState} from '../../components/ErrorState';
import {Skeleton} from '../../components/Skeleton';
import {useFeatures} from '../../hooks/useFeatures';
import {MissingNote} from './MissingNote';
import {NotePlaceholder} from './NotePlaceholder';
import {NoteRouteContext, type NoteRoute} from './noteRoute';
import {NoteWorkspace} from './NoteWorkspace';
import {ReplicaNoteGate} from './ReplicaNoteGate';
import {useStableNote} from './useStableNote';

interface NotePaneProps {
  route: NoteRoute;
}

function useNoteExtensions() {
  const features = useFeatures();
  return useQuery({
    queryKey: ['noteExtensions'],
    async queryFn() {
      const modules = await Promise.all(
        features.flatMap(feature => feature.loadNoteExtension?.() ?? []),
      );
      return modules
        .map(module => module.default)
        .sort((left, right) => left.order - right.order);
    },
    staleTime: 'static',
    gcTime: Infinity,
  });
}

function GatedNote({noteId}: {noteId: string}) {
  const note = useStableNote(noteId);
  const {data: extensions, error, refetch} = useNoteExtensions();
  const renderPlaceholder = (content: ReactNode) => (
    <NotePlaceholder note={note}>{content}</NotePlaceholder>
  );
  if (!note) {
    return renderPlaceholder(<MissingNote />);
  }
  if (!extensions) {
    return renderPlaceholder(
      error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton variant="text" />
      ),
    );
  }
  const Gate =
    extensions.find(({gate}) => gate?.matchesNote(note))?.gate?.Component ??
    ReplicaNoteGate;
  const renderNote = (session: NoteSession) => (
    <NoteWorkspace note={note} session={session} extensions={extensions} />
  );
  return (
    <Gate
      note={note}
      renderNote={renderNote}
      renderPlaceholder={renderPlaceholder}
    />
  );
}

/** Shows the note that `route` names, on its own screen or beside the Library's list. */
export default function NotePane({route}: NotePaneProps) {
  const {noteId} = route.params;
  return (
    <NoteRouteContext value={route}>
      <GatedNote key={noteId} noteId={noteId} />
    </NoteRouteContext>
  );
}
