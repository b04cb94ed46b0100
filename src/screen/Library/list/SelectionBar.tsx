import type {NoteSummary} from '@inkleaf/model/entities';
import {StyleSheet, View} from 'react-native';
import {Checkbox} from '../../../components/Checkbox';
import {IconButton} from '../../../components/IconButton';
import {showErrorToast} from '../../../components/overlay/toast';
import {Text} from '../../../components/Text';
import {useSyncClient} from '../../../hooks/useSyncClient';
import {spacing} from '../../../utils/metrics';
import {getBatchActions} from '../actions/noteMenu';

interface SelectionBarProps {
  /** Every listed note. */
  notes: readonly NoteSummary[];
  selectedIds: ReadonlySet<string>;
  onSelect(noteIds: string[]): void;
  onDelete(): void;
  onClose(): void;
}

export function SelectionBar({
  notes,
  selectedIds,
  onSelect,
  onDelete,
  onClose,
}: SelectionBarProps) {
  const client = useSyncClient();
  const selectedNotes = notes.filter(note => selectedIds.has(note.id));
  const [firstNote, ...otherNotes] = selectedNotes;
  const actions = firstNote
    ? getBatchActions(client, [firstNote, ...otherNotes], {
        onChange: onClose,
        onDelete() {
          onDelete();
          onClose();
        },
      })
    : [];
  return (
    <View role="toolbar" aria-label="Selected notes" style={styles.bar}>
      <Checkbox
        label="Select all"
        isChecked={selectedNotes.length === notes.length}
        onChange={isChecked =>
          onSelect(isChecked ? notes.map(note => note.id) : [])
        }
      />
      <Text
        aria-live="polite"
        variant="label"
        numberOfLines={1}
        style={styles.count}>
        {selectedNotes.length} selected
      </Text>
      {actions.map(({label, icon, isDestructive, onPress}) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          size={22}
          color={isDestructive ? 'destructive' : 'primary'}
          onPress={() => Promise.resolve(onPress()).catch(showErrorToast)}
        />
      ))}
      <IconButton
        icon="close"
        label="Cancel selection"
        size={22}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 7,
    paddingEnd: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  count: {flex: 1},
});
