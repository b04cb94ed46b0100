import {PALETTES, type DiagramPalette} from '@inkleaf/diagram/palette';
import {useMemo} from 'react';
import {useTheme} from '../../core/theme';

export function useDiagramPalette(): DiagramPalette {
  const {colorScheme, colors} = useTheme();
  return useMemo(
    () => ({...PALETTES[colorScheme], accent: colors.primary}),
    [colorScheme, colors.primary],
  );
}
