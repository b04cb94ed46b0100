import type {Space} from '@inkleaf/model/entities';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {showToast} from '../../components/overlay/toast';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntities} from '../../hooks/useEntities';
import {useUser} from '../../hooks/useUser';
import {selectKnownSpaceIds, setKnownSpaceIds} from './groups.slice';

/** Announces a group that the user was added to, also while the app was closed. */
export function MembershipObserver() {
  const dispatch = useDispatch();
  const {navigate} = useAppNavigation();
  const userId = useUser().id;
  const spaces = useEntities('spaces');
  const knownSpaceIds = useSelector(selectKnownSpaceIds);

  const announceNewGroup = useEffectEvent((currentSpaces: readonly Space[]) => {
    const group =
      knownSpaceIds &&
      currentSpaces.find(
        ({id, ownerId}) => ownerId !== userId && !knownSpaceIds.includes(id),
      );
    if (group) {
      showToast({
        message: `You were added to the group “${group.name}”.`,
        action: {
          label: 'Open',
          onPress: () => navigate('Library', {spaceId: group.id}),
        },
      });
    }
    dispatch(setKnownSpaceIds(currentSpaces.map(({id}) => id)));
  });

  useEffect(() => {
    if (spaces.length > 0) {
      announceNewGroup(spaces);
    }
  }, [spaces]);
  return null;
}
