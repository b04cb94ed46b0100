import {useEffect, useEffectEvent} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLatestShare} from './useLatestShare';

/** Opens the share screen for each share in the inbox. An iOS share extension cannot open the app itself. */
export function ShareInboxObserver() {
  const {navigate} = useAppNavigation();
  const shareId = useLatestShare().data?.id;
  const openShareScreen = useEffectEvent(() => navigate('ShareIntake'));
  useEffect(() => {
    if (shareId) {
      openShareScreen();
    }
  }, [shareId]);
  return null;
}
