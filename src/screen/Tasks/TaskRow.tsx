import type {NoteSummary, Todo} from '@inkleaf/model/entities';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Checkbox} from '../../components/Checkbox';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useNotePermission} from '../../components/notes/noteAccess';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {showErrorToast} from '../../components/overlay/toast';
import {Touchable} from '../../components/Touchable';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntity} from '../../hooks/useEntity';
import {useSyncClient} from '../../hooks/useSyncClient';
import {parseIsoDate} from '../../utils/dateFormats';
import {radii, sizes, spacing} from '../../utils/metrics';
import {isolateDirection} from '../../utils/textFormats';
import {formatDueDate} from './dueDates';
import {setTodoDone} from './todoOps';

interface TaskRowProps {
  todo: Todo;
  note: NoteSummary;
  today: string;
  onEdit(): void;
}

export function TaskRow({todo, note, today, onEdit}: TaskRowProps) {
  const client = useSyncClient();
  const {navigate} = useAppNavigation();
  const canEdit = useNotePermission(note, 'edit');
  const assignee = useEntity('profiles', todo.assigneeId);
  const title = todo.text.trim() || 'Empty to-do';
  const dueDate = parseIsoDate(todo.dueDate);
  const avatar = assignee && <Avatar user={assignee} size={26} />;
  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <Checkbox
          label={title}
          isChecked={todo.done}
          disabled={!canEdit}
          onChange={done =>
            setTodoDone(client, todo, done).catch(showErrorToast)
          }
        />
      </View>
      <View style={styles.lines}>
        <ListRow
          title={title}
          subtitle={
            isolateDirection(getNoteTitle(note)) +
            (dueDate ? ` · ${formatDueDate(dueDate, today)}` : '')
          }
          onPress={() =>
            navigate('Note', {noteId: note.id, blockId: todo.blockId})
          }
        />
      </View>
      {canEdit ? (
        <Touchable
          label={`Assignee and due date of ${title}`}
          onPress={onEdit}
          style={styles.assignee}>
          {avatar ?? (
            <Icon
              name="calendar-account-outline"
              size={20}
              color="textSecondary"
            />
          )}
        </Touchable>
      ) : (
        <View style={styles.assignee}>{avatar}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.gutter,
  },
  lines: {flex: 1, paddingEnd: spacing.sm},
  // The checkbox keeps its whole touch target under the negative margin of ListRow.
  checkbox: {zIndex: 1},
  assignee: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
