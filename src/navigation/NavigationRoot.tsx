import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {closeActionMenus} from '../components/overlay/openActionMenu';
import {useTheme} from '../core/theme';
import {useCurrentRoute} from '../hooks/useCurrentRoute';
import {usePlatform} from '../hooks/usePlatform';

interface NavigationRootProps extends PropsWithChildren {
  linking: LinkingOptions<ParamListBase>;
  initialState?: InitialState;
  onReady?(): void;
}

function formatDocumentTitle(options: {title?: string} | undefined): string {
  return options?.title ? `${options.title} · Inkleaf` : 'Inkleaf';
}

/** A link or a notification can change the screen under an open menu. Dialogs stay, as they may hold typed text. */
function MenuDismisser() {
  const routeKey = useCurrentRoute(route => route.key);
  useEffect(() => closeActionMenus(), [routeKey]);
  return null;
}

/** The themed navigation container. It hides the splash screen once its navigator is ready. */
export function NavigationRoot({
  onReady,
  children,
  ...containerProps
}: NavigationRootProps) {
  const platform = usePlatform();
  const {colors, colorScheme} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.destructive,
      },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{formatter: formatDocumentTitle}}
      onReady={() => {
        platform.hideSplashScreen();
        onReady?.();
      }}
      {...containerProps}>
      {children}
      <MenuDismisser />
    </NavigationContainer>
  );
}
