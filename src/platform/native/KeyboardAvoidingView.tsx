import type {ComponentProps} from 'react';
import {KeyboardAvoidingView as ControllerView} from 'react-native-keyboard-controller';
import type {PlatformServices} from '../PlatformServices';

export function KeyboardAvoidingView(
  props: ComponentProps<PlatformServices['KeyboardAvoidingView']>,
) {
  return <ControllerView behavior="padding" automaticOffset {...props} />;
}
