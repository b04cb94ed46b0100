import type {NoteSummary} from '@inkleaf/model/entities';
import {useCallback, useMemo, type ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import {openActionMenu} from '../../../components/overlay/openActionMenu';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {getKeyDownProps, type ModifierKeys} from '../../../utils/keyBindings';
import {spacing} from '../../../utils/metrics';
import {getNoteMenuActions} from '../actions/noteMenu';
import {useActionContext} from '../actions/useActionContext';
import {createNoteDrag} from '../drag/noteDrag';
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
  /** When set, these and the list's title scroll with the notes. */
  folders: ReactElement | undefined;
  openNoteId: string | undefined;
  onPressRow(noteId: string): void;
  onOpenNote(noteId: string): void;
  onCloseNote(): void;
}

export function NoteListCard({
  scope,
  folders,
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
  const scopeKey = JSON.stringify(scope);
  const {selectedIds, selectNotes, toggleNote, selectRange, endSelection} =
    useNoteSelection(notes, openNoteId, scopeKey);
  const isSelecting = selectedIds !== undefined;
  const {newNoteButton, getMenuActions} = useScopeActions(scope, onOpenNote);
  const tabBarInset = useBottomInset();
  const isSplit = useIsSplit();
  const bottomInset = isSplit ? 0 : tabBarInset;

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

  const createDrag = useLatestCallback((noteId: string) =>
    selectedIds?.has(noteId)
      ? createNoteDrag(
          context.client,
          notes.map(({id}) => id).filter(id => selectedIds.has(id)),
          endSelection,
        )
      : createNoteDrag(context.client, [noteId]),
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

  const titleBar = !isSelecting && (
    <NoteListHeader
      scope={scope}
      noteCount={notes.length}
      newNoteButton={newNoteButton}
      getMenuActions={getMenuActions}
      onStartSelection={() => selectNotes([])}
    />
  );
  const emptyState = notes.length === 0 && (
    <EmptyList
      isInList={folders !== undefined}
      scopeType={scope.type}
      newNoteButton={newNoteButton}
    />
  );
  const listHeader = folders && (
    <>
      {folders}
      <Divider />
      {titleBar}
      {emptyState}
    </>
  );

  return (
    <Card
      role="region"
      aria-label="Notes"
      style={[styles.card, !isSplit && styles.behindTabBar]}
      {...keyHandlers}>
      {selectedIds && (
        <SelectionBar
          notes={notes}
          selectedIds={selectedIds}
          onSelect={selectNotes}
          onDelete={() =>
            openNoteId && selectedIds.has(openNoteId) && onCloseNote()
          }
          onClose={endSelection}
        />
      )}
      {!listHeader && titleBar}
      {emptyState && !listHeader ? (
        <View style={[styles.emptyState, {paddingBottom: bottomInset}]}>
          {emptyState}
        </View>
      ) : (
        <NoteList
          // A new key resets the scroll position, and would take the focus from a pressed folder.
          key={listHeader ? scope.spaceId : scopeKey}
          header={listHeader}
          notes={notes}
          openNoteId={openNoteId}
          selectedIds={selectedIds}
          isFolderShown={scope.type === 'space' || scope.type === 'tag'}
          bottomInset={bottomInset}
          createDrag={createDrag}
          onPressNote={pressRow}
          onOpenMenu={selectedIds ? undefined : openRowMenu}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, overflow: 'hidden', padding: 0},
  behindTabBar: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  emptyState: {flex: 1, paddingHorizontal: spacing.lg},
});
