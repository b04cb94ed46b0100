import {useContext, useEffect, type PropsWithChildren} from 'react';
import {useEntity} from '../hooks/useEntity';
import {
  OverlayThemeContext,
  OverlayThemeProvider,
  setNextOverlayTheme,
} from './overlay/overlayTheme';

interface SpaceThemeProviderProps extends PropsWithChildren {
  spaceId: string | undefined;
}

/** Applies the theme of a space, which may not be the current one, to a subtree and its overlays. */
export function SpaceThemeProvider({
  spaceId,
  children,
}: SpaceThemeProviderProps) {
  const themeName = useEntity('spaces', spaceId)?.theme;
  const parentThemeName = useContext(OverlayThemeContext);
  // A shortcut or an editor event opens an overlay without a press.
  useEffect(() => {
    setNextOverlayTheme(themeName);
    return () => setNextOverlayTheme(parentThemeName);
  }, [themeName, parentThemeName]);
  return (
    <OverlayThemeProvider themeName={themeName}>
      {children}
    </OverlayThemeProvider>
  );
}
