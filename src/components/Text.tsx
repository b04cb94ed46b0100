import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useTheme} from '../core/theme';
import type {ColorName} from '../utils/colors';
import {typography, type TextVariant} from '../utils/fonts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
