import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {useMemo} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import MonthCalendar from '../../components/calendar/MonthCalendar';
import {Card} from '../../components/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {openActionMenu} from '../../components/overlay/openActionMenu';
import {SyncedList} from '../../components/SyncedList';
import type {ScreenProps} from '../../core/AppFeature';
import {createThemedStyles} from '../../core/theme';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useEntities} from '../../hooks/useEntities';
import {useToday} from '../../hooks/useToday';
import {parseIsoDate} from '../../utils/dateFormats';
import {radii, sizes, spacing} from '../../utils/metrics';
import {useIsSplit} from '../Library/useIsSplit';
import {
  getMonthSelection,
  listJournalEntries,
  listYearEndDates,
} from './journalEntries';
import {TimelineHeader} from './TimelineHeader';
import {TimelineRow} from './TimelineRow';

/** The month calendar, and the timeline from the selected day backwards. */
export default function JournalScreen({
  route,
  navigation,
}: ScreenProps<'Journal'>) {
  const styles = useStyles();
  const isSplit = useIsSplit();
  const today = useToday();
  const {spaceId} = useCurrentSpace();
  const notes = useEntities('notes');
  const entries = useMemo(
    () => listJournalEntries(notes, spaceId),
    [notes, spaceId],
  );
  const selectedDate = parseIsoDate(route.params?.date) ?? today;
  const listedEntries = entries.filter(
    entry => entry.journalDate <= selectedDate,
  );

  function selectDate(date: string) {
    navigation.setParams({date: date === today ? undefined : date});
  }

  function selectMonth(date: string) {
    // The calendar also reports its month when it mounts and when the selection changes.
    if (!isSameMonth(parseISO(date), parseISO(selectedDate))) {
      selectDate(getMonthSelection(entries, date, today));
    }
  }

  function openDateMenu(event: GestureResponderEvent) {
    const actions = [
      {label: 'Today', onPress: () => selectDate(today)},
      ...listYearEndDates(entries).map(date => ({
        label: String(parseISO(date).getFullYear()),
        onPress: () => selectDate(date),
      })),
    ];
    openActionMenu({title: 'Go to', actions}, event);
  }

  const calendar = (
    <Card
      role="region"
      aria-label="Calendar"
      style={[styles.calendar, isSplit && styles.sideCalendar]}>
      <MonthCalendar
        selectedDate={selectedDate}
        tintedDates={entries.map(entry => entry.journalDate)}
        tintedLabel="has an entry"
        onSelectDate={selectDate}
        onChangeMonth={selectMonth}
        onPressTitle={openDateMenu}
      />
    </Card>
  );
  return (
    <ScreenLayout
      isScrollable={false}
      contentStyle={isSplit ? styles.panes : styles.column}>
      {isSplit && calendar}
      <View style={[styles.timeline, isSplit && styles.timelineCard]}>
        <SyncedList
          role="region"
          aria-label="Journal"
          data={listedEntries}
          keyExtractor={entry => entry.id}
          renderItem={({item, index}) => (
            <TimelineRow
              entry={item}
              previousDate={
                listedEntries[index - 1]?.journalDate ?? selectedDate
              }
            />
          )}
          ListHeaderComponent={
            <>
              {!isSplit && calendar}
              <TimelineHeader
                entries={entries}
                selectedDate={selectedDate}
                isTimelineEmpty={listedEntries.length === 0}
              />
            </>
          }
          footer={<View style={styles.timelineEnd} />}
        />
      </View>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  column: {paddingVertical: 0},
  panes: {flexDirection: 'row'},
  calendar: {
    marginVertical: spacing.gutter,
    paddingTop: 6,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  sideCalendar: {
    width: sizes.listPane,
    alignSelf: 'flex-start',
    marginVertical: 0,
  },
  timeline: {flex: 1},
  timelineCard: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  timelineEnd: {
    height: radii.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
