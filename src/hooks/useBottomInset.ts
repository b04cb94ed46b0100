import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../utils/metrics';
import {useLayout} from './useLayout';
import {usePlatform} from './usePlatform';

/** Returns the height that the tab bar and the home indicator cover at the bottom of this screen. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const {isDesktop} = useLayout();
  const {useKeyboardInset} = usePlatform();
  const inset =
    useSafeAreaInsets().bottom + (isInTab && !isDesktop ? sizes.tabBar : 0);
  // An open keyboard covers both, and the screen has already shrunk by its height.
  return Math.max(inset - useKeyboardInset(), 0);
}
