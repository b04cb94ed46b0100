import {View} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {radii, spacing} from '../utils/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.lines}>
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.gutter,
    borderRadius: radii.inset,
  },
  lines: {flex: 1},
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
