import {listBacklinkIds} from '@inkleaf/sync/search/backlinks';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {FlatList} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {NoteRow} from '../../components/notes/NoteRow';
import {QueryContent} from '../../components/QueryContent';
import {useEntities} from '../../hooks/useEntities';
import {useRefetchOnNoteChanges} from '../../hooks/useRefetchOnNoteChanges';
import {useSyncClient} from '../../hooks/useSyncClient';
import {compareCodeUnits} from '../../utils/comparators';
import {useNote} from '../Note/NoteContext';

function BacklinkList({noteIds}: {noteIds: ReadonlySet<string>}) {
  const {route} = useNote();
  const notes = useEntities('notes')
    .filter(note => noteIds.has(note.id))
    .sort((first, second) =>
      compareCodeUnits(second.updatedAt, first.updatedAt),
    );
  return notes.length > 0 ? (
    <FlatList
      data={notes}
      keyExtractor={note => note.id}
      renderItem={({item}) => (
        <NoteRow
          isFolderShown
          note={item}
          onPress={() => route.openNote({noteId: item.id})}
        />
      )}
    />
  ) : (
    <EmptyState message="No notes link here yet. Type [[ in another note to add a link." />
  );
}

export function BacklinksPanel() {
  const client = useSyncClient();
  const {note} = useNote();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['backlinks', note.id],
    queryFn: () => listBacklinkIds(client, note.id),
    enabled: isFocused,
    gcTime: 0,
  });
  useRefetchOnNoteChanges(query.refetch, isFocused);
  return (
    <QueryContent query={query}>
      {noteIds => <BacklinkList noteIds={new Set(noteIds)} />}
    </QueryContent>
  );
}
