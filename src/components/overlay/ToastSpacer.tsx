import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useToastInset} from './toastLayout';

interface ToastSpacerProps {
  /** The height at the toast's edge that the content already leaves empty. */
  padding?: number;
  flexShrink?: number;
}

/** Takes the room of a visible toast, so that content moves or scrolls clear of it. */
export function ToastSpacer({padding = 0, flexShrink = 0}: ToastSpacerProps) {
  const height = useToastInset() - padding;
  return (
    height > 0 && <View style={{height, flexShrink, pointerEvents: 'none'}} />
  );
}

/** Makes room for a toast below centred content, which moves only if it would be covered. */
export function CenteredToastSpacers({
  padding,
  children,
}: PropsWithChildren<Pick<ToastSpacerProps, 'padding'>>) {
  return (
    <>
      {/* Shrinks before the content does. */}
      <ToastSpacer padding={padding} flexShrink={10_000} />
      {children}
      <ToastSpacer padding={padding} />
    </>
  );
}
