import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ProgressRingCard} from '../../components/ProgressRingCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useListCardStyle} from '../../components/SyncedList';
import type {ScreenProps} from '../../core/AppFeature';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useHasSynced} from '../../hooks/useSyncStatus';
import {sizes, spacing} from '../../utils/metrics';
import {AssigneeChip} from './AssigneeChip';
import {TaskList} from './TaskList';
import {useBoardTodos} from './useBoardTodos';

const STATE_OPTIONS = [
  {value: 'open', label: 'Open', emptyMessage: 'Nothing left to do.'},
  {value: 'done', label: 'Done', emptyMessage: 'Nothing is done yet.'},
  {value: 'all', label: 'All', emptyMessage: 'No to-dos match this filter.'},
] as const;

function EmptyBoard() {
  const {navigate} = useAppNavigation();
  return (
    <EmptyState
      message="No to-dos yet. Add a checklist to any note in this space and its items show here."
      action={{label: 'Go to Library', onPress: () => navigate('Library')}}
    />
  );
}

export default function TasksScreen({
  route: {params},
  navigation,
}: ScreenProps<'Tasks'>) {
  const {spaceId} = useCurrentSpace();
  const hasSynced = useHasSynced();
  const cardStyle = useListCardStyle();
  const paddingBottom = useBottomInset();
  const {todosByState, assignee, assigneeChoices, hasTodos} = useBoardTodos(
    spaceId,
    params?.assignee,
  );
  const {all, open, done} = todosByState;
  const state =
    STATE_OPTIONS.find(({value}) => value === params?.show) ?? STATE_OPTIONS[0];
  const todos = todosByState[state.value];
  return (
    <ScreenLayout
      isScrollable={false}
      maxWidth={sizes.content}
      isLoading={!hasSynced && !hasTodos}>
      <ProgressRingCard
        label="To-dos done"
        progress={done.length / Math.max(all.length, 1)}
        startFigure={{value: done.length.toLocaleString('en'), label: 'Done'}}
        endFigure={{value: open.length.toLocaleString('en'), label: 'Open'}}
        style={cardStyle}>
        <View style={styles.filters}>
          <SegmentedControl
            label="State"
            options={STATE_OPTIONS}
            value={state.value}
            onChange={show => navigation.setParams({show})}
          />
          <AssigneeChip
            title="Filter by assignee"
            choices={assigneeChoices}
            value={assignee}
            onChange={value =>
              navigation.setParams({assignee: value ?? undefined})
            }
          />
        </View>
        <TaskList key={`${spaceId}:${state.value}:${assignee}`} todos={todos} />
        {todos.length === 0 && (
          <View style={[styles.emptyState, {paddingBottom}]}>
            {hasTodos ? (
              <EmptyState message={state.emptyMessage} />
            ) : (
              <EmptyBoard />
            )}
          </View>
        )}
      </ProgressRingCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  emptyState: {flex: 1},
});
