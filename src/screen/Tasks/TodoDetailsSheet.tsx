import type {NoteSummary, Todo} from '@inkleaf/model/entities';
import type {Op} from '@inkleaf/model/ops';
import {lazy, Suspense} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Sheet} from '../../components/overlay/Sheet';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useNoteReaders} from '../../hooks/useNoteReaders';
import {useToday} from '../../hooks/useToday';
import {parseIsoDate} from '../../utils/dateFormats';
import {sizes, spacing} from '../../utils/metrics';
import {AssigneeChip} from './AssigneeChip';
import {addDaysToDate, formatDueDate} from './dueDates';

const MonthCalendar = lazy(
  () => import('../../components/calendar/MonthCalendar'),
);

interface TodoDetailsSheetProps {
  note: NoteSummary;
  todo: Todo;
  /** Called at each choice; there is no separate save. */
  onSubmitOps(ops: Op[]): void;
  onClose(): void;
}

const DATE_SHORTCUTS = [
  {label: 'Today', dayCount: 0},
  {label: 'Tomorrow', dayCount: 1},
  {label: 'In a week', dayCount: 7},
];

export function TodoDetailsSheet({
  note,
  todo,
  onSubmitOps,
  onClose,
}: TodoDetailsSheetProps) {
  const readers = useNoteReaders(note);
  const today = useToday();
  const dueDate = parseIsoDate(todo.dueDate);

  function setField(fieldName: 'assigneeId' | 'dueDate', value: string | null) {
    onSubmitOps([
      {
        type: 'updateBlock',
        blockId: todo.blockId,
        fields: {[fieldName]: value},
      },
    ]);
  }

  return (
    <Sheet
      title={todo.text.trim() || 'To-do'}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onClose()} />}>
      <View style={styles.field}>
        <Text variant="label">Assignee</Text>
        <AssigneeChip
          title="Assignee"
          choices={[
            {value: null, label: 'Unassigned'},
            ...readers.map(({id, displayName}) => ({
              value: id,
              label: displayName,
            })),
          ]}
          value={todo.assigneeId}
          onChange={value => setField('assigneeId', value)}
        />
      </View>
      <View style={styles.field}>
        <Text variant="label">Due date</Text>
        {dueDate ? (
          <Chip
            label={formatDueDate(dueDate, today)}
            actionLabel="Remove due date"
            trailingIcon="close"
            onPress={() => setField('dueDate', null)}
          />
        ) : (
          <Text variant="small" color="textSecondary">
            No date
          </Text>
        )}
      </View>
      <View style={styles.shortcuts}>
        {DATE_SHORTCUTS.map(({label, dayCount}) => (
          <Chip
            key={label}
            tone="neutral"
            label={label}
            onPress={() => setField('dueDate', addDaysToDate(today, dayCount))}
          />
        ))}
      </View>
      <Suspense fallback={<Skeleton variant="block" count={1} />}>
        <MonthCalendar
          selectedDate={dueDate}
          tintedDates={[today]}
          onSelectDate={date => setField('dueDate', date)}
        />
      </Suspense>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  shortcuts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
