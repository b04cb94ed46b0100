import type {MixedStyleDeclaration, RenderHTMLProps} from '@native-html/render';
import {Platform} from 'react-native';
import type {Palette} from '../../../utils/colors';
import {MONOSPACE_FONT_FAMILY} from '../../../utils/fonts';
import {radii, spacing} from '../../../utils/metrics';

export const BODY_LINE_HEIGHT = 26;

export const BODY_FONT_FAMILY = Platform.select({
  web: 'system-ui',
  default: 'System',
});

function createHeadingStyle(fontSize: number): MixedStyleDeclaration {
  return {
    fontSize,
    lineHeight: Math.round(fontSize * 1.35),
    fontWeight: '700',
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  };
}

export function createHtmlStyles(
  colors: Palette,
): Pick<RenderHTMLProps, 'baseStyle' | 'tagsStyles'> {
  const blockMargins = {marginTop: spacing.xs, marginBottom: spacing.xs};
  const code = {
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: 14,
    backgroundColor: colors.inset,
  };
  const cell = {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.track,
  };
  return {
    baseStyle: {
      color: colors.text,
      fontFamily: BODY_FONT_FAMILY,
      fontSize: 16,
      lineHeight: BODY_LINE_HEIGHT,
    },
    tagsStyles: {
      h1: createHeadingStyle(24),
      h2: createHeadingStyle(20),
      h3: createHeadingStyle(18),
      h4: createHeadingStyle(16),
      h5: createHeadingStyle(15),
      h6: createHeadingStyle(14),
      p: blockMargins,
      a: {color: colors.primary, textDecorationColor: colors.primary},
      mark: {color: colors.text, backgroundColor: colors.highlight},
      code,
      pre: {
        ...code,
        ...blockMargins,
        flexGrow: 1,
        lineHeight: 21,
        padding: spacing.md,
        borderRadius: radii.tile,
      },
      blockquote: {
        ...blockMargins,
        marginLeft: 0,
        marginRight: 0,
        borderColor: colors.primary,
        color: colors.textSecondary,
      },
      hr: {
        marginTop: spacing.lg,
        marginBottom: spacing.lg,
        backgroundColor: colors.track,
      },
      img: {alignSelf: 'flex-start'},
      table: {
        marginTop: spacing.sm,
        marginBottom: spacing.sm,
        borderTopWidth: 1,
        borderLeftWidth: 1,
        borderColor: colors.track,
      },
      th: {...cell, fontWeight: '600', backgroundColor: colors.inset},
      td: cell,
    },
  };
}
