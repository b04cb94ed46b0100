import type {ModalProps} from 'react-native';

/** The props of every `Modal`: it is drawn edge to edge and follows rotation. */
export const MODAL_PROPS = {
  // On iOS, an opaque modal detaches the screen below it, which suspends the editor's WebView.
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
} satisfies ModalProps;
