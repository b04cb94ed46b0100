import {StyleSheet, View} from 'react-native';
import {useTheme} from '../core/theme';
import {radii, sizes, spacing} from '../utils/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TONE_COLORS, type Tone} from './tones';
import {Touchable, type PressHandler} from './Touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress?: PressHandler;
  /** The accessible name of a pressable chip, when `label` does not say what a press does. */
  actionLabel?: string;
}

export function Chip({
  label,
  tone = 'primary',
  icon,
  trailingIcon,
  onPress,
  actionLabel = label,
}: ChipProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONE_COLORS[tone];
  const pill = (
    <View
      style={[
        styles.pill,
        onPress && styles.pressablePill,
        {backgroundColor: colors[background]},
      ]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        color={foreground}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={14} color={foreground} />
      )}
    </View>
  );
  return onPress ? (
    <Touchable label={actionLabel} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  // The transparent borders extend the touch target past the pill.
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    borderTopWidth: 7,
    borderBottomWidth: 7,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  pressablePill: {flexGrow: 1, paddingHorizontal: spacing.md},
  label: {flexShrink: 1, fontWeight: '500'},
});
