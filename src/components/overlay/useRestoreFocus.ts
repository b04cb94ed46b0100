import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

declare const document: {activeElement: {focus(): void} | null};

/**
 * Returns keyboard focus to the control that opened a modal. react-native-web records that control
 * in an effect, by which time an `autoFocus` field in the modal has taken its place.
 */
export function useRestoreFocus(): void {
  const [trigger] = useState(() =>
    Platform.OS === 'web' ? document.activeElement : null,
  );
  useEffect(() => () => trigger?.focus(), [trigger]);
}
