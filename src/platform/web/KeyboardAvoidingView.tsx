import {type ComponentProps, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import type {PlatformServices} from '../PlatformServices';

/** Cached, because measuring forces a layout and React reads it at every render. */
let keyboardInset: number | undefined;
const listeners = new Set<() => void>();

/** The height that the keyboard covers. Safari overlays the layout viewport instead of resizing it. */
function measureKeyboardInset(): number {
  const viewport = window.visualViewport;
  if (!viewport) {
    return 0;
  }
  // Pinch zoom also shrinks the visual viewport; multiplying by `scale` cancels that.
  const visibleBottom = viewport.offsetTop + viewport.height * viewport.scale;
  return Math.max(
    0,
    Math.floor(document.documentElement.clientHeight - visibleBottom),
  );
}

function handleViewportChange(): void {
  keyboardInset = undefined;
  listeners.forEach(listener => listener());
}

/** `handleViewportChange` is added once and stays, so that the cache is never stale. */
function subscribeToViewport(listener: () => void) {
  window.visualViewport?.addEventListener('resize', handleViewportChange);
  window.visualViewport?.addEventListener('scroll', handleViewportChange);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function getKeyboardInset(): number {
  return (keyboardInset ??= measureKeyboardInset());
}

export function useKeyboardInset(): number {
  return useSyncExternalStore(subscribeToViewport, getKeyboardInset);
}

export function KeyboardAvoidingView({
  style,
  children,
}: ComponentProps<PlatformServices['KeyboardAvoidingView']>) {
  const paddingBottom = useKeyboardInset();
  return <View style={[style, {paddingBottom}]}>{children}</View>;
}
