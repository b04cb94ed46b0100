import {useLayout} from '../../hooks/useLayout';

/** True when a note opens beside the list. */
export function useIsSplit(): boolean {
  const {isWide, isLandscapePhone} = useLayout();
  return isWide && !isLandscapePhone;
}
