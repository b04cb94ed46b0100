import {View} from 'react-native';
import {useToastInset} from './toastLayout';

interface ToastSpacerProps {
  /** The height at the toast's edge that the content already leaves empty. */
  padding?: number;
}

/** Takes the room of a visible toast, so that content moves or scrolls clear of it. */
export function ToastSpacer({padding = 0}: ToastSpacerProps) {
  const height = useToastInset() - padding;
  return height > 0 && <View style={{height, pointerEvents: 'none'}} />;
}
