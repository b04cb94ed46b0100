import type {CalendarProps, DateData} from 'react-native-calendars';
import {createRequiredContext} from '../../core/createRequiredContext';
import {createThemedStyles} from '../../core/theme';
import {useRovingItem, type FocusRegistry} from '../../hooks/useRovingFocus';
import {formatLongDate} from '../../utils/dateFormats';
import {radii, sizes} from '../../utils/metrics';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

type DayCellProps = Pick<CalendarProps, 'marking' | 'onPress'> & {
  date?: DateData;
};

interface DayGrid {
  today: string;
  tabStopDate: string | undefined;
  focusRegistry: FocusRegistry;
}

export const [DayGridContext, useDayGrid] =
  createRequiredContext<DayGrid>('DayGridContext');

export function DayCell({date, marking, onPress}: DayCellProps) {
  const styles = useStyles();
  const {today, tabStopDate, focusRegistry} = useDayGrid();
  const isoDate = date?.dateString ?? '';
  const focusProps = useRovingItem(focusRegistry, {
    itemId: isoDate,
    isTabStop: isoDate === tabStopDate,
  });
  const {selected = false, marked = false, accessibilityLabel} = marking ?? {};
  const unselectedColor = marked ? 'primary' : 'text';
  return (
    date && (
      <Touchable
        {...focusProps}
        label={[formatLongDate(isoDate), accessibilityLabel]
          .filter(Boolean)
          .join(', ')}
        aria-current={isoDate === today}
        aria-pressed={selected}
        accessibilityState={{selected}}
        onPress={() => onPress?.(date)}
        style={[
          styles.day,
          marked && styles.tinted,
          isoDate === today && styles.today,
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

const useStyles = createThemedStyles(({colors}) => ({
  day: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderRadius: radii.tile,
  },
  tinted: {backgroundColor: colors.tint},
  today: {borderWidth: 2, borderColor: colors.primary},
  selected: {backgroundColor: colors.primary},
}));
