import type {ThemeName} from '@inkleaf/model/entities';
import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {StyleSheet} from 'react-native';
import {getPalette, type ColorScheme, type Palette} from '../utils/colors';

export interface Theme {
  themeName: ThemeName;
  colorScheme: ColorScheme;
  colors: Palette;
}

function createTheme(themeName: ThemeName, colorScheme: ColorScheme): Theme {
  return {themeName, colorScheme, colors: getPalette(themeName, colorScheme)};
}

const ThemeContext = createContext(createTheme('cyan', 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Themes a subtree. An omitted prop is inherited. */
export function ThemeProvider(
  props: PropsWithChildren<Partial<Omit<Theme, 'colors'>>>,
) {
  const parentTheme = useTheme();
  const {
    themeName = parentTheme.themeName,
    colorScheme = parentTheme.colorScheme,
  } = props;
  const theme = useMemo(
    () => createTheme(themeName, colorScheme),
    [themeName, colorScheme],
  );
  return <ThemeContext value={theme}>{props.children}</ThemeContext>;
}

/** Returns a hook that yields the style sheet for the current theme, built once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const styleSheets = new Map<string, Styles>();

  function getStyles(theme: Theme): Styles {
    const key = `${theme.themeName}:${theme.colorScheme}`;
    const styles =
      styleSheets.get(key) ?? StyleSheet.create(buildStyles(theme));
    styleSheets.set(key, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
