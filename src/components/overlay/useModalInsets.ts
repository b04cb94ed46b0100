import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePlatform} from '../../hooks/usePlatform';

/**
 * Returns the heights that the system's bars and the keyboard cover in a modal. React Native's
 * `KeyboardAvoidingView` does nothing in a browser, and on Android it observes only the main window.
 */
export function useModalInsets(): {top: number; bottom: number} {
  const {useKeyboardInset} = usePlatform();
  const {top, bottom} = useSafeAreaInsets();
  return {top, bottom: Math.max(bottom, useKeyboardInset())};
}
