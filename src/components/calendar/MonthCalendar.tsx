import {format} from 'date-fns/format';
import {View} from 'react-native';
import {
  Calendar,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars';
import {createThemedStyles} from '../../core/theme';
import {formatLongDate} from '../../utils/dateFormats';
import {radii, sizes, spacing} from '../../utils/metrics';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** Dates are YYYY-MM-DD. */
interface MonthCalendarProps {
  selectedDate: string | undefined;
  tintedDates: readonly string[];
  /** Follows the date in the accessible name of a tinted day. */
  tintedLabel?: string;
  onSelectDate(date: string): void;
  /** Receives a date in the month that is now shown. */
  onChangeMonth?(date: string): void;
}

interface MonthHeaderProps {
  month: {getTime(): number};
  addMonth(monthCount: number): void;
}

type DayCellProps = Pick<CalendarProps, 'marking' | 'onPress'> & {
  date?: DateData;
};

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

function MonthHeader({month, addMonth}: MonthHeaderProps) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Text
          aria-live="polite"
          variant="subheading"
          align="center"
          style={styles.fill}>
          {format(month.getTime(), 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.fill}>
            {initial}
          </Text>
        ))}
      </View>
    </>
  );
}

function DayCell({date, marking, onPress}: DayCellProps) {
  const styles = useStyles();
  const {selected = false, marked = false, accessibilityLabel} = marking ?? {};
  const unselectedColor = marked ? 'primary' : 'text';
  return (
    date && (
      <Touchable
        label={[formatLongDate(date.dateString), accessibilityLabel]
          .filter(Boolean)
          .join(', ')}
        aria-pressed={selected}
        accessibilityState={{selected}}
        onPress={() => onPress?.(date)}
        style={[
          styles.day,
          marked && styles.tinted,
          selected && styles.selected,
        ]}>
        <Text
          variant={selected || marked ? 'label' : 'body'}
          color={selected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.5}>
          {date.day}
        </Text>
      </Touchable>
    )
  );
}

/** Import it with `lazy`: react-native-calendars is large. */
export default function MonthCalendar({
  selectedDate,
  tintedDates,
  tintedLabel,
  onSelectDate,
  onChangeMonth,
}: MonthCalendarProps) {
  const tintedMarkings = Object.fromEntries(
    tintedDates.map(date => [
      date,
      {marked: true, accessibilityLabel: tintedLabel},
    ]),
  );
  const markedDates = {
    ...tintedMarkings,
    ...(selectedDate && {
      [selectedDate]: {...tintedMarkings[selectedDate], selected: true},
    }),
  };
  return (
    <Calendar
      hideExtraDays
      firstDay={1}
      initialDate={selectedDate}
      markedDates={markedDates}
      onDayPress={day => onSelectDate(day.dateString)}
      onMonthChange={day => onChangeMonth?.(day.dateString)}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={CALENDAR_THEME}
      style={useStyles().calendar}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  calendar: {paddingLeft: 0, paddingRight: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {paddingBottom: spacing.xs},
  fill: {flex: 1},
  day: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderRadius: radii.tile,
  },
  tinted: {backgroundColor: colors.tint},
  selected: {backgroundColor: colors.primary},
}));
