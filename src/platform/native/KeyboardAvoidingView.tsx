import type {ComponentProps} from 'react';
import {
  KeyboardAvoidingView as ControllerView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import type {PlatformServices} from '../PlatformServices';

export function useKeyboardInset(): number {
  return useKeyboardState(({isVisible, height}) => (isVisible ? height : 0));
}

export function KeyboardAvoidingView(
  props: ComponentProps<PlatformServices['KeyboardAvoidingView']>,
) {
  return <ControllerView behavior="padding" automaticOffset {...props} />;
}
