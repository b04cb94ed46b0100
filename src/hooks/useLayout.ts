import {useWindowDimensions} from 'react-native';
import {breakpoints} from '../utils/metrics';

interface Layout {
  paneCount: 1 | 2 | 3;
  /** Two panes or more: sheets become dialogs, and menus become popovers. */
  isWide: boolean;
  /** Three panes: the drawer is permanent and one header spans the window. */
  isDesktop: boolean;
}

export function useLayout(): Layout {
  const {width} = useWindowDimensions();
  if (width >= breakpoints.threePanes) {
    return {paneCount: 3, isWide: true, isDesktop: true};
  }
  const isWide = width >= breakpoints.twoPanes;
  return {paneCount: isWide ? 2 : 1, isWide, isDesktop: false};
}
