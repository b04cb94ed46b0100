import type {ThemeName} from '@inkleaf/model/entities';
import {createContext, useContext, useId, type PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {createThemedStyles, useTheme} from '../../core/theme';
import {useLayout} from '../../hooks/useLayout';
import {GRADIENT_STOPS} from '../../utils/colors';

const OuterThemeContext = createContext<ThemeName | undefined>(undefined);

/** Fills its parent. The gradient has the window's height and is aligned to the bottom, so adjacent ones join. */
export function GradientBackground({children}: PropsWithChildren) {
  const styles = useStyles();
  const gradientId = useId();
  const {height} = useWindowDimensions();
  const ownThemeName = useTheme().themeName;
  const outerThemeName = useContext(OuterThemeContext) ?? ownThemeName;
  // On desktop the gradient continues behind the drawer, which has the current space's theme.
  const themeName = useLayout().isDesktop ? outerThemeName : ownThemeName;
  const stops = GRADIENT_STOPS[themeName];
  return (
    <View style={styles.page}>
      <View aria-hidden style={styles.gradientClip}>
        <Svg width="100%" height={height} style={styles.gradient}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.88">
              {stops.map(([color, opacity], index) => (
                <Stop
                  key={index}
                  offset={index / (stops.length - 1)}
                  stopColor={color}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <OuterThemeContext value={themeName}>{children}</OuterThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, colorScheme}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  gradientClip: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    opacity: colorScheme === 'dark' ? 0.5 : 1,
  },
  gradient: {position: 'absolute', bottom: 0},
}));
