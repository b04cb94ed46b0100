import {View} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {radii, sizes, spacing} from '../utils/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionLabel"
                color={isSelected ? 'card' : 'text'}
                align="center"
                numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The pill is drawn smaller than its touch target by this much, above and below.
const TARGET_INSET = 5;

const useStyles = createThemedStyles(({colors}) => ({
  group: {flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%'},
  track: {
    position: 'absolute',
    top: TARGET_INSET,
    bottom: TARGET_INSET,
    width: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  target: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderTopWidth: TARGET_INSET,
    borderBottomWidth: TARGET_INSET,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.text},
}));
