import type {NoteSummary} from '@inkleaf/model/entities';
import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {RowSeparator} from '../../../components/Divider';
import {NoteRow, useNoteRowHeight} from '../../../components/notes/NoteRow';
import {SyncedList} from '../../../components/SyncedList';
import {useFeatures} from '../../../hooks/useFeatures';
import {useMinuteCount} from '../../../hooks/useMinuteCount';
import {
  useRovingFocus,
  useRovingItem,
  type FocusRegistry,
} from '../../../hooks/useRovingFocus';
import {spacing} from '../../../utils/metrics';
import {useDragSource, type Drag} from '../drag/useDragSource';

/** These props must keep their identity, or every row renders again. */
interface SharedRowProps {
  isFolderShown: boolean;
  createDrag(noteId: string): Drag | undefined;
  onPressNote(noteId: string, event: GestureResponderEvent): void;
  onOpenMenu?(
    note: NoteSummary,
    isOpen: boolean,
    event: GestureResponderEvent,
  ): void;
}

interface NoteListProps extends SharedRowProps {
  header: ReactElement | undefined;
  notes: readonly NoteSummary[];
  openNoteId: string | undefined;
  selectedIds: ReadonlySet<string> | undefined;
  bottomInset: number;
}

interface NoteItemProps extends SharedRowProps {
  note: NoteSummary;
  isOpen: boolean;
  isChecked: boolean | undefined;
  isTabStop: boolean;
  focusRegistry: FocusRegistry;
  /** Changes every minute, to refresh the relative time. */
  minuteCount: number;
}

const SEPARATOR_HEIGHT = 1;

const NoteItem = memo(function NoteItem({
  note,
  isOpen,
  isChecked,
  isFolderShown,
  isTabStop,
  focusRegistry,
  createDrag,
  onPressNote,
  onOpenMenu,
}: NoteItemProps) {
  const badges = useFeatures()
    .flatMap(feature => feature.library?.RowBadge ?? [])
    .map((RowBadge, index) => <RowBadge key={index} note={note} />);
  const focusProps = useRovingItem(focusRegistry, {
    itemId: note.id,
    isTabStop,
    isCheckbox: isChecked !== undefined,
  });
  const dragSourceRef = useDragSource(() => createDrag(note.id));
  return (
    <View ref={dragSourceRef} role="listitem" style={styles.item}>
      <NoteRow
        {...focusProps}
        note={note}
        isOpen={isOpen}
        isChecked={isChecked}
        isFolderShown={isFolderShown}
        badges={badges}
        onPress={event => onPressNote(note.id, event)}
        onContextMenu={onOpenMenu && (event => onOpenMenu(note, isOpen, event))}
      />
    </View>
  );
});

export const NoteList = memo(function NoteList({
  header,
  notes,
  openNoteId,
  selectedIds,
  bottomInset,
  ...rowProps
}: NoteListProps) {
  const minuteCount = useMinuteCount();
  const [headerHeight, setHeaderHeight] = useState(0);
  const itemHeight = useNoteRowHeight() + SEPARATOR_HEIGHT;
  const {focusedId, focusRegistry, keyHandlers} = useRovingFocus(notes);
  // Virtualization never unmounts the first rows.
  const tabStopId = focusedId ?? notes[0]?.id;

  return (
    <SyncedList
      {...keyHandlers}
      data={notes}
      keyExtractor={note => note.id}
      renderItem={({item}) => (
        <NoteItem
          note={item}
          isOpen={item.id === openNoteId}
          isChecked={selectedIds?.has(item.id)}
          isTabStop={item.id === tabStopId}
          focusRegistry={focusRegistry}
          minuteCount={minuteCount}
          {...rowProps}
        />
      )}
      ListHeaderComponent={
        header && (
          // A list may contain only list items.
          <View
            role="listitem"
            onLayout={event =>
              setHeaderHeight(event.nativeEvent.layout.height)
            }>
            {header}
          </View>
        )
      }
      ItemSeparatorComponent={RowSeparator}
      getItemLayout={(_notes, index) => ({
        index,
        length: itemHeight,
        offset: (header ? headerHeight : 0) + index * itemHeight,
      })}
      windowSize={5}
      contentContainerStyle={{paddingBottom: bottomInset + spacing.gutter}}
    />
  );
});

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.sm},
});
