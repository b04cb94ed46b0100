import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../core/theme';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useHasSynced, useIsOffline} from '../../hooks/useSyncStatus';
import {useToday} from '../../hooks/useToday';
import {useUser} from '../../hooks/useUser';
import {formatShortDate} from '../../utils/dateFormats';
import {radii, sizes, spacing} from '../../utils/metrics';
import {findOwnEntry, type JournalEntry} from './journalEntries';
import {WriteButton} from './WriteButton';

interface TimelineHeaderProps {
  entries: readonly JournalEntry[];
  selectedDate: string;
  isTimelineEmpty: boolean;
}

function EmptyTimeline({hasLaterEntries}: {hasLaterEntries: boolean}) {
  const hasSynced = useHasSynced();
  const isOffline = useIsOffline();
  return hasSynced || isOffline ? (
    <EmptyState
      message={hasLaterEntries ? 'No entries up to this day' : 'No entries yet'}
    />
  ) : (
    <Skeleton />
  );
}

export function TimelineHeader({
  entries,
  selectedDate,
  isTimelineEmpty,
}: TimelineHeaderProps) {
  const styles = useStyles();
  const today = useToday();
  const userId = useUser().id;
  const canWrite = useCurrentSpace().role !== 'reader';
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading">
          Journal
        </Text>
        {canWrite && (
          <WriteButton
            label="Write today"
            date={today}
            entry={findOwnEntry(entries, userId, today)}
          />
        )}
      </View>
      {canWrite &&
        selectedDate !== today &&
        !findOwnEntry(entries, userId, selectedDate) && (
          <WriteButton
            variant="tinted"
            label={`Write for ${formatShortDate(selectedDate)}`}
            date={selectedDate}
          />
        )}
      {isTimelineEmpty && (
        <EmptyTimeline hasLaterEntries={entries.length > 0} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    gap: spacing.gutter,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
