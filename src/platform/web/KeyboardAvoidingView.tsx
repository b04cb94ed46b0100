import {type ComponentProps, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import type {PlatformServices} from '../PlatformServices';

function subscribeToViewport(listener: () => void) {
  window.visualViewport?.addEventListener('resize', listener);
  window.visualViewport?.addEventListener('scroll', listener);
  return () => {
    window.visualViewport?.removeEventListener('resize', listener);
    window.visualViewport?.removeEventListener('scroll', listener);
  };
}

/** The height that the keyboard covers. Safari overlays the layout viewport instead of resizing it. */
function getKeyboardInset(): number {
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
