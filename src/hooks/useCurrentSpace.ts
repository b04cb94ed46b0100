import type {Role, Space} from '@inkleaf/model/entities';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectCurrentSpaceId, setCurrentSpaceId} from '../core/workspace.slice';
import {useEntity} from './useEntity';
import {useSpaceRole} from './useSpaceRole';
import {useUser} from './useUser';

interface CurrentSpace {
  spaceId: string;
  /** Undefined until the device's first sync. */
  space: Space | undefined;
  role: Role;
  selectSpace(spaceId: string): void;
}

/** Returns the selected space, or the personal one when the user has lost access to it. */
export function useCurrentSpace(): CurrentSpace {
  const dispatch = useDispatch();
  const {personalSpaceId} = useUser();
  const selectedSpace = useEntity('spaces', useSelector(selectCurrentSpaceId));
  const spaceId = selectedSpace?.id ?? personalSpaceId;
  const space = useEntity('spaces', spaceId);
  const role = useSpaceRole(spaceId) ?? 'reader';
  const selectSpace = useCallback(
    (nextSpaceId: string) => {
      dispatch(setCurrentSpaceId(nextSpaceId));
    },
    [dispatch],
  );
  return {spaceId, space, role, selectSpace};
}
