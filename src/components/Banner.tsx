import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../core/theme';
import {radii, sizes, spacing} from '../utils/metrics';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {TONE_COLORS, type Tone} from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'primary',
  icon,
  action,
  onDismiss,
  style,
}: BannerProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONE_COLORS[tone];
  const isAlert = tone === 'destructive' || tone === 'warning';
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon
        name={
          icon ?? (isAlert ? 'alert-circle-outline' : 'information-outline')
        }
        size={20}
        color={foreground}
      />
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="small"
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => action.onPress()}
        />
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          size={18}
          onPress={() => onDismiss()}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.inset,
  },
  message: {flex: 1, minWidth: 0, paddingVertical: spacing.gutter},
  dismiss: {marginHorizontal: -spacing.sm},
});
