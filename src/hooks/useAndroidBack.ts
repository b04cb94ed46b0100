import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled` and the screen is focused, Android's Back calls `handler` in place of leaving. */
export function useAndroidBack(handler: () => void, isEnabled: boolean): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(() => {
    handler();
    return true;
  });
  useEffect(() => {
    const subscription = isActive
      ? BackHandler.addEventListener('hardwareBackPress', () =>
          handleBackPress(),
        )
      : undefined;
    return () => subscription?.remove();
  }, [isActive]);
}
