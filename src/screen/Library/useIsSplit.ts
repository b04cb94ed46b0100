import {Dimensions} from 'react-native';
import {useLayout} from '../../hooks/useLayout';

const MIN_TABLET_SCREEN_SIDE = 500;

/** True when a note opens beside the list. A phone in landscape is wide enough, but too low. */
export function useIsSplit(): boolean {
  // Unlike the window, the screen does not shrink when a keyboard opens.
  const {width, height} = Dimensions.get('screen');
  return (
    useLayout().isWide && Math.min(width, height) >= MIN_TABLET_SCREEN_SIDE
  );
}
