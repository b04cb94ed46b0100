import type {NoteSummary} from '@inkleaf/model/entities';
import {useCallback, useMemo} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {Card} from '../../../components/Card';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {openActionMenu} from '../../../components/overlay/openActionMenu';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {getKeyDownProps, type ModifierKeys} from '../../../utils/keyBindings';
import {spacing} from '../../../utils/metrics';
import {getNoteMenuActions} from '../actions/noteMenu';
import {useActionContext} from '../actions/useActionContext';
import {listScopeNotes, type LibraryScope} from '../libraryScope';
import {useIsSplit} from '../useIsSplit';
import {useLetterShortcut} from '../useLetterShortcut';
import {useLibraryNotes} from '../useLibraryNotes';
import {EmptyList} from './EmptyList';
import {NoteList} from './NoteList';
import {NoteListHeader} from './NoteListHeader';
import {SelectionBar} from './SelectionBar';
import {useNoteSelection} from './useNoteSelection';
import {useScopeActions} from './useScopeActions';

interface NoteListCardProps {
  scope: LibraryScope;
  openNoteId: string | undefined;
  onPressRow(noteId: string): void;
  onOpenNote(noteId: string): void;
  onCloseNote(): void;
}

function ScopeNotes({
  scope,
  openNoteId,
  onPressRow,
  onOpenNote,
  onCloseNote,
}: NoteListCardProps) {
  const context = useActionContext();
  const allNotes = useLibraryNotes();
  const notes = useMemo(
    () => listScopeNotes(allNotes, scope),
    [allNotes, scope],
  );
  const {selectedIds, selectNotes, toggleNote, selectRange, endSelection} =
    useNoteSelection(notes, openNoteId);
  const isSelecting = selectedIds !== undefined;
  const {newNoteButton, getMenuActions} = useScopeActions(scope, onOpenNote);
  const tabBarInset = useBottomInset();
  const bottomInset = useIsSplit() ? 0 : tabBarInset;

  const pressRow = useCallback(
    (noteId: string, {nativeEvent}: GestureResponderEvent) => {
      const {shiftKey, ctrlKey, metaKey} = nativeEvent as ModifierKeys;
      if (shiftKey) {
        selectRange(noteId);
      } else if (isSelecting || ctrlKey || metaKey) {
        toggleNote(noteId);
      } else {
        onPressRow(noteId);
      }
    },
    [isSelecting, onPressRow, selectRange, toggleNote],
  );

  const openRowMenu = useCallback(
    (note: NoteSummary, isOpen: boolean, event: GestureResponderEvent) => {
      const actions = getNoteMenuActions(context, note, {
        openNote: onOpenNote,
        onDelete: () => isOpen && onCloseNote(),
        rowActions: [
          {
            label: 'Select',
            icon: 'checkbox-multiple-marked-circle-outline',
            onPress: () => selectNotes([note.id]),
          },
        ],
      });
      openActionMenu({title: getNoteTitle(note), actions}, event);
    },
    [context, onCloseNote, onOpenNote, selectNotes],
  );

  function openAdjacentNote(step: number) {
    const note = notes[notes.findIndex(({id}) => id === openNoteId) + step];
    if (note) {
      onOpenNote(note.id);
    }
  }
  useLetterShortcut('j', () => openAdjacentNote(1));
  useLetterShortcut('k', () => openAdjacentNote(-1));

  const keyHandlers = getKeyDownProps({
    Escape: isSelecting ? endSelection : undefined,
    'Mod+a': () => notes.length > 0 && selectNotes(notes.map(note => note.id)),
  });

  return (
    <View style={styles.fill} {...keyHandlers}>
      {selectedIds ? (
        <SelectionBar
          notes={notes}
          selectedIds={selectedIds}
          onSelect={selectNotes}
          onDelete={() =>
            openNoteId && selectedIds.has(openNoteId) && onCloseNote()
          }
          onClose={endSelection}
        />
      ) : (
        <NoteListHeader
          scope={scope}
          noteCount={notes.length}
          newNoteButton={newNoteButton}
          getMenuActions={getMenuActions}
          onStartSelection={() => selectNotes([])}
        />
      )}
      {notes.length > 0 ? (
        <NoteList
          notes={notes}
          openNoteId={openNoteId}
          selectedIds={selectedIds}
          isFolderShown={scope.type === 'space' || scope.type === 'tag'}
          bottomInset={bottomInset}
          onPressNote={pressRow}
          onOpenMenu={selectedIds ? undefined : openRowMenu}
        />
      ) : (
        <View style={[styles.emptyState, {paddingBottom: bottomInset}]}>
          <EmptyList scopeType={scope.type} newNoteButton={newNoteButton} />
        </View>
      )}
    </View>
  );
}

export function NoteListCard(props: NoteListCardProps) {
  const isSplit = useIsSplit();
  return (
    <Card
      role="region"
      aria-label="Notes"
      style={[styles.card, !isSplit && styles.behindTabBar]}>
      {/* The key resets the selection and the scroll position when the scope changes. */}
      <ScopeNotes key={JSON.stringify(props.scope)} {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  card: {flex: 1, overflow: 'hidden', padding: 0},
  behindTabBar: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  emptyState: {flex: 1, paddingHorizontal: spacing.lg},
});
