import {Platform, type TextStyle} from 'react-native';

// Browsers need an explicit fallback for the scripts that Poppins lacks; phones accept one name only.
const FONT_FAMILY = Platform.select({
  web: 'Poppins, system-ui, sans-serif',
  default: 'Poppins',
});

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '600' | '700',
) {
  return {
    fontFamily: FONT_FAMILY,
    fontSize,
    lineHeight,
    fontWeight,
  } satisfies TextStyle;
}

export const typography = {
  display: createTextStyle(22, 30, '700'),
  heading: createTextStyle(17, 25, '700'),
  subheading: createTextStyle(16, 24, '700'),
  title: createTextStyle(15, 22, '600'),
  label: createTextStyle(14, 21, '600'),
  body: createTextStyle(14, 21, '400'),
  smallLabel: createTextStyle(13, 19, '500'),
  small: createTextStyle(13, 19, '400'),
  captionLabel: createTextStyle(12, 18, '600'),
  caption: createTextStyle(12, 18, '400'),
};

export type TextVariant = keyof typeof typography;

export const MONOSPACE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});
