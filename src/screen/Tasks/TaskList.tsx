import type {Todo} from '@inkleaf/model/entities';
import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '../../components/Divider';
import {showErrorToast} from '../../components/overlay/toast';
import {SyncedList} from '../../components/SyncedList';
import {Text} from '../../components/Text';
import {useEntity} from '../../hooks/useEntity';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useToday} from '../../hooks/useToday';
import {spacing} from '../../utils/metrics';
import {buildBoardRows, type SectionTitle} from './boardRows';
import {TaskRow} from './TaskRow';
import {TodoDetailsSheet} from './TodoDetailsSheet';

interface TaskItemProps {
  todo: Todo;
  today: string;
  onEdit(todoId: string): void;
}

const TaskItem = memo(function TaskItem({todo, today, onEdit}: TaskItemProps) {
  const note = useEntity('notes', todo.noteId);
  return (
    <View role="listitem" style={styles.item}>
      <Divider />
      {note && (
        <TaskRow
          todo={todo}
          note={note}
          today={today}
          onEdit={() => onEdit(todo.id)}
        />
      )}
    </View>
  );
});

function SectionHeading({title}: {title: SectionTitle}) {
  return (
    <View role="listitem" style={[styles.item, styles.heading]}>
      <Text
        role="heading"
        variant="label"
        color={title === 'Overdue' ? 'destructive' : 'text'}>
        {title}
      </Text>
    </View>
  );
}

export function TaskList({todos}: {todos: readonly Todo[]}) {
  const client = useSyncClient();
  const today = useToday();
  const rows = useMemo(() => buildBoardRows(todos, today), [todos, today]);
  const [editedTodoId, setEditedTodoId] = useState<string>();
  const editedTodo = useEntity('todos', editedTodoId);
  const editedNote = useEntity('notes', editedTodo?.noteId);
  return (
    <>
      {rows.length > 0 && (
        <SyncedList
          data={rows}
          windowSize={5}
          keyExtractor={row => (typeof row === 'string' ? row : row.id)}
          renderItem={({item}) =>
            typeof item === 'string' ? (
              <SectionHeading title={item} />
            ) : (
              <TaskItem todo={item} today={today} onEdit={setEditedTodoId} />
            )
          }
        />
      )}
      {editedTodo && editedNote && (
        <TodoDetailsSheet
          note={editedNote}
          todo={editedTodo}
          onSubmitOps={ops =>
            client.submitOps(editedNote.id, ops).catch(showErrorToast)
          }
          onClose={() => setEditedTodoId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.lg},
  heading: {paddingTop: spacing.gutter, paddingBottom: 6},
});
