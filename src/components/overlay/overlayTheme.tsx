import type {ThemeName} from '@inkleaf/model/entities';
import {createContext, type PropsWithChildren} from 'react';
import {ThemeProvider} from '../../core/theme';

interface OverlayThemeProviderProps extends PropsWithChildren {
  themeName: ThemeName | undefined;
}

/** The theme of the overlays that a subtree's controls open. Undefined leaves them their host's. */
export const OverlayThemeContext = createContext<ThemeName | undefined>(
  undefined,
);

let nextThemeName: ThemeName | undefined;

/** `presentOverlay` runs outside React, so each press records its `OverlayThemeContext` here. */
export function setNextOverlayTheme(themeName: ThemeName | undefined): void {
  nextThemeName = themeName;
}

export function getNextOverlayTheme(): ThemeName | undefined {
  return nextThemeName;
}

/** Themes a subtree and the overlays that its controls open. */
export function OverlayThemeProvider({
  themeName,
  children,
}: OverlayThemeProviderProps) {
  return (
    <OverlayThemeContext value={themeName}>
      <ThemeProvider themeName={themeName}>{children}</ThemeProvider>
    </OverlayThemeContext>
  );
}
