import {useId, useState, type ReactNode, type Ref} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles, useTheme} from '../../core/theme';
import {typography} from '../../utils/fonts';
import {sizes, spacing} from '../../utils/metrics';
import {Icon, type IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A control at the end of the pill. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Submit with `onSubmitEditing`: unlike `onKeyPress`, it ignores the Enter that ends an IME composition. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  containerStyle,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, colorScheme} = useTheme();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error ?? hint;
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.pill,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message ? messageId : undefined}
          // react-native-web does not implement its successor, `submitBehavior`.
          blurOnSubmit={false}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && {autoCapitalize: 'none', autoCorrect: false})}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-outline' : 'eye-off-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            size={20}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {message ? (
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'destructive' : 'textSecondary'}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {gap: spacing.xs},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.tint}`},
  invalid: {borderColor: colors.destructive},
  icon: {marginStart: spacing.md, marginEnd: -spacing.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingStart: 18,
    paddingEnd: spacing.md,
    paddingVertical: spacing.gutter,
    borderRadius: 22,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The pill's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
