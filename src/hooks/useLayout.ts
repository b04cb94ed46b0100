import {Dimensions, useWindowDimensions} from 'react-native';
import {breakpoints} from '../utils/metrics';

interface Layout {
  paneCount: 1 | 2 | 3;
  /** Two panes or more: sheets become dialogs, and menus become popovers. */
  isWide: boolean;
  /** Three panes: the drawer is permanent and one header spans the window. */
  isDesktop: boolean;
  /** Wide, but with little height for stacked cards. */
  isLandscapePhone: boolean;
  /** Too low for fixed content above a list, as at a high browser zoom. */
  isShort: boolean;
  /** A landscape phone, or one short pane with the width for controls side by side. */
  isShortLandscape: boolean;
}

const MIN_TABLET_SCREEN_SIDE = 500;
const SHORT_WINDOW_HEIGHT = 560;
const MIN_LANDSCAPE_WIDTH = 600;

export function useLayout(): Layout {
  const {width, height} = useWindowDimensions();
  // Unlike the window, the screen does not shrink when a keyboard opens.
  const screen = Dimensions.get('screen');
  const isShort = height < SHORT_WINDOW_HEIGHT && screen.width > screen.height;
  if (width >= breakpoints.threePanes) {
    return {
      paneCount: 3,
      isWide: true,
      isDesktop: true,
      isLandscapePhone: false,
      isShort,
      isShortLandscape: false,
    };
  }
  const isWide = width >= breakpoints.twoPanes;
  const isLandscapePhone =
    isWide && Math.min(screen.width, screen.height) < MIN_TABLET_SCREEN_SIDE;
  return {
    paneCount: isWide ? 2 : 1,
    isWide,
    isDesktop: false,
    isLandscapePhone,
    isShort,
    isShortLandscape: isWide
      ? isLandscapePhone
      : isShort && width >= MIN_LANDSCAPE_WIDTH,
  };
}
