import type {NoteSession} from '@inkleaf/sync/types';
import {useQuery} from '@tanstack/react-query';
import type {ReactNode, Ref} from 'react';
import {ErrorState} from '../../components/ErrorState';
import {Skeleton} from '../../components/Skeleton';
import {useFeatures} from '../../hooks/useFeatures';
import {MissingNote} from './MissingNote';
import {NotePlaceholder} from './NotePlaceholder';
import type {NoteRoute} from './noteRoute';
import {NoteRouteProvider} from './NoteRouteProvider';
import {NoteWorkspace} from './NoteWorkspace';
import {ReplicaNoteGate} from './ReplicaNoteGate';
import {useOptimisticRoute, type NotePaneHandle} from './useOptimisticRoute';
import {useStableNote} from './useStableNote';

interface NotePaneProps {
  route: NoteRoute;
  ref?: Ref<NotePaneHandle>;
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

/** Shows the note that `route` names, on its own screen or beside the Library's list. */
export default function NotePane({route: committedRoute, ref}: NotePaneProps) {
  const route = useOptimisticRoute(committedRoute, ref);
  const {noteId} = route.params;
  const note = useStableNote(noteId);
  const {data: extensions, error, refetch} = useNoteExtensions();
  const renderPlaceholder = (content: ReactNode) => (
    <NoteRouteProvider route={route}>
      <NotePlaceholder key={noteId} note={note}>
        {content}
      </NotePlaceholder>
    </NoteRouteProvider>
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
  const renderNote = (session: NoteSession) => (
    <NoteRouteProvider route={route}>
      <NoteWorkspace note={note} session={session} extensions={extensions} />
    </NoteRouteProvider>
  );
  const gateProps = {note, renderNote, renderPlaceholder};
  const Gate = extensions.find(({gate}) => gate?.matchesNote(note))?.gate
    ?.Component;
  // The key keeps an encrypted note from sharing its editor or any state with another note.
  return Gate ? (
    <Gate key={noteId} {...gateProps} />
  ) : (
    <ReplicaNoteGate {...gateProps} />
  );
}
