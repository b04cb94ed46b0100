import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../core/theme';
import type {ColorName} from '../utils/colors';
import {radii, sizes, spacing} from '../utils/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner in place of the label and ignores presses. */
  isPending?: boolean;
}

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'control', foreground: 'text'},
  tinted: {background: 'tint', foreground: 'primary'},
  destructive: {background: 'destructive', foreground: 'onPrimary'},
  text: {background: null, foreground: 'primary'},
} satisfies Record<
  string,
  {background: ColorName | null; foreground: ColorName}
>;

export function Button({
  variant = 'primary',
  icon,
  trailingIcon,
  isPending = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isPending}
      onPress={isPending ? undefined : onPress}
      style={[
        styles.button,
        background ? {backgroundColor: colors[background]} : styles.textButton,
        style,
      ]}
      {...touchableProps}>
      <View style={[styles.content, isPending && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text
          variant="label"
          color={foreground}
          align="center"
          style={styles.label}>
          {touchableProps.label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={20} color={foreground} />
        )}
      </View>
      {isPending && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  textButton: {paddingHorizontal: spacing.sm},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: {flexShrink: 1},
  hidden: {opacity: 0},
});
