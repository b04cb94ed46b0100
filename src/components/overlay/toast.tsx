import type {ThemeName} from '@inkleaf/model/entities';
import {Emitter} from '@inkleaf/sync/util/Emitter';
import {
  memo,
  useEffect,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import {AccessibilityInfo, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {createThemedStyles, useTheme} from '../../core/theme';
import {getErrorMessage} from '../../utils/errorMessages';
import {radii, shadows, sizes, spacing} from '../../utils/metrics';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {getNextOverlayTheme, OverlayThemeProvider} from './overlayTheme';
import {ToastFrame} from './ToastFrame';

export interface ToastOptions {
  message: string;
  type?: keyof typeof STRIPE_COLORS;
  action?: {label: string; onPress(): void};
  /** Keeps the toast until it is dismissed. It returns after a toast that replaced it. */
  isPersistent?: boolean;
}

interface ToastState {
  options: ToastOptions;
  themeName: ThemeName | undefined;
  expiresAt: number;
  hostId?: string;
}

const STRIPE_COLORS = {
  success: 'progress',
  error: 'destructive',
  info: 'brandCyan',
} as const;
const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

let visibleToast: ToastState | undefined;
let persistentToast: ToastState | undefined;
/** From the bottom host to the topmost. */
let hostIds: readonly string[] = [];
const emitter = new Emitter<'change'>();

function subscribeToHosts(listener: () => void) {
  return emitter.subscribe('change', listener);
}

/** A host below another one only finishes its own toast. */
function isHostActive(hostId: string): boolean {
  return (
    !hostIds.slice(0, -1).includes(hostId) || visibleToast?.hostId === hostId
  );
}

function registerHost(hostId: string) {
  hostIds = [...hostIds, hostId];
  emitter.emit('change');
  return () => {
    hostIds = hostIds.filter(id => id !== hostId);
    emitter.emit('change');
  };
}

function handleToastHide(): void {
  if (visibleToast === persistentToast) {
    persistentToast = undefined;
  }
  visibleToast = persistentToast;
  renderVisibleToast();
}

/** Shows `visibleToast` in the topmost host for the rest of its duration. */
function renderVisibleToast(): void {
  if (visibleToast && visibleToast.expiresAt > Date.now()) {
    visibleToast.hostId = hostIds.at(-1);
    Toast.show({
      props: visibleToast,
      position: Keyboard.isVisible() ? 'top' : undefined,
      autoHide: !visibleToast.options.isPersistent,
      visibilityTime: visibleToast.expiresAt - Date.now(),
      onHide: handleToastHide,
    });
  }
  emitter.emit('change');
}

export function showToast(options: ToastOptions): void {
  const durationMs =
    options.action || options.type === 'error'
      ? LONG_DURATION_MS
      : SHORT_DURATION_MS;
  visibleToast = {
    options,
    themeName: getNextOverlayTheme(),
    expiresAt: options.isPersistent ? Infinity : Date.now() + durationMs,
  };
  if (options.isPersistent) {
    persistentToast = visibleToast;
  }
  AccessibilityInfo.announceForAccessibility(options.message);
  renderVisibleToast();
}

/** Hides the toast if it is still the one that was shown with `options`. */
export function hideToast(options: ToastOptions): void {
  if (visibleToast?.options === options) {
    Toast.hide();
  }
}

export function clearToasts(): void {
  visibleToast = undefined;
  persistentToast = undefined;
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  showToast({type: 'error', message: getErrorMessage(error)});
}

function ToastCard({message, type = 'info', action}: ToastOptions) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.card}>
      <View
        style={[styles.stripe, {backgroundColor: colors[STRIPE_COLORS[type]]}]}
      />
      <Text role="alert" variant="smallLabel" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close"
        label="Dismiss message"
        size={18}
        color="textSecondary"
        onPress={() => Toast.hide()}
      />
    </View>
  );
}

export interface ToastHostProps {
  /** Where in its parent the host draws toasts; by default, above the tab bar. */
  isAtTopEdge?: boolean;
  isAtBottomEdge?: boolean;
}

/** The library sends each toast to the `Toast` that rendered last, so an inactive host has none. */
export const ToastHost = memo(function ToastHost({
  isAtTopEdge,
  isAtBottomEdge,
}: ToastHostProps) {
  const {top, bottom} = useSafeAreaInsets();
  const hostId = useId();
  const isActive = useSyncExternalStore(subscribeToHosts, () =>
    isHostActive(hostId),
  );
  useLayoutEffect(() => registerHost(hostId), [hostId]);
  // Take over the toast of a modal that has closed.
  useEffect(() => {
    const toastHostId = hostIds.find(id => id === visibleToast?.hostId);
    if (isActive && (toastHostId ?? hostId) === hostId) {
      renderVisibleToast();
    }
  }, [hostId, isActive]);
  if (!isActive) {
    return null;
  }
  const topOffset =
    (isAtTopEdge ? sizes.sheetHandle : top + sizes.header) + spacing.sm;
  const bottomOffset =
    bottom + (isAtBottomEdge ? 0 : sizes.tabBar) + spacing.md;
  const config: ToastConfig = {
    // The library keeps a hidden toast mounted off screen, where it would still take keyboard focus.
    message: ({isVisible, props}) =>
      isVisible && (
        <ToastFrame offset={isAtTopEdge ? topOffset : bottomOffset}>
          <OverlayThemeProvider themeName={props.themeName}>
            <ToastCard {...props.options} />
          </OverlayThemeProvider>
        </ToastFrame>
      ),
  };
  return (
    <Toast
      type="message"
      config={config}
      position={isAtTopEdge ? 'top' : 'bottom'}
      topOffset={topOffset}
      bottomOffset={bottomOffset}
    />
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.track}, ${shadows.floating}`,
  },
  stripe: {width: 6, alignSelf: 'stretch'},
  message: {flex: 1, minWidth: 0, padding: spacing.md},
}));
