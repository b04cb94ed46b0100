import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {createContext, useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {useRovingFocus} from '../../hooks/useRovingFocus';
import {useToday} from '../../hooks/useToday';
import {formatIsoDate} from '../../utils/dateFormats';
import {radii, sizes, spacing} from '../../utils/metrics';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable, type PressHandler} from '../Touchable';
import {DayCell, DayGridContext} from './DayCell';

/** Dates are YYYY-MM-DD. */
interface MonthCalendarProps {
  selectedDate: string | undefined;
  tintedDates: readonly string[];
  /** Follows the date in the accessible name of a tinted day. */
  tintedLabel?: string;
  onSelectDate(date: string): void;
  /** Receives a date in the month that is now shown. */
  onChangeMonth?(date: string): void;
  /** Makes the month's name a menu button. */
  onPressTitle?: PressHandler;
}

interface MonthHeaderProps {
  month: {getTime(): number};
  addMonth(monthCount: number): void;
}

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

const TitlePressContext = createContext<PressHandler | undefined>(undefined);

function MonthHeader({month, addMonth}: MonthHeaderProps) {
  const onPressTitle = useContext(TitlePressContext);
  const monthName = format(month.getTime(), 'MMMM yyyy');
  const title = (
    <Text aria-live="polite" variant="subheading" align="center">
      {monthName}
    </Text>
  );
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <View style={styles.fill}>
          {onPressTitle ? (
            <Touchable
              label={`${monthName}, go to another date`}
              onPress={onPressTitle}
              style={styles.titleButton}>
              {title}
              <Icon name="menu-down" />
            </Touchable>
          ) : (
            title
          )}
        </View>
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

/** Import it with `lazy`: react-native-calendars is large. */
export default function MonthCalendar({
  selectedDate,
  tintedDates,
  tintedLabel,
  onSelectDate,
  onChangeMonth,
  onPressTitle,
}: MonthCalendarProps) {
  const today = useToday();
  const [month, setMonth] = useState(() => parseISO(selectedDate ?? today));
  const days = eachDayOfInterval({
    start: startOfMonth(month),
    end: endOfMonth(month),
  }).map(day => ({id: formatIsoDate(day)}));
  const {focusedId, focusRegistry, keyHandlers} = useRovingFocus(
    days,
    WEEKDAY_INITIALS.length,
  );
  const tabStopDate =
    focusedId ?? (days.find(day => day.id === selectedDate) ?? days[0])?.id;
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
    <TitlePressContext value={onPressTitle}>
      <DayGridContext value={{today, tabStopDate, focusRegistry}}>
        <View {...keyHandlers}>
          <Calendar
            hideExtraDays
            firstDay={1}
            initialDate={selectedDate}
            markedDates={markedDates}
            onDayPress={day => onSelectDate(day.dateString)}
            onMonthChange={day => {
              setMonth(parseISO(day.dateString));
              onChangeMonth?.(day.dateString);
            }}
            customHeader={MonthHeader}
            dayComponent={DayCell}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </View>
      </DayGridContext>
    </TitlePressContext>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {paddingBottom: spacing.xs},
  fill: {flex: 1},
  titleButton: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
  },
});
