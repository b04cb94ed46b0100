import {weakMapMemoize} from '@reduxjs/toolkit';
import {assignUserColors, type UserColorGetter} from '../utils/userColors';
import {useEntities} from './useEntities';
import {useSyncClient} from './useSyncClient';

// One assignment is shared by every mounted avatar.
const assignMemoizedColors = weakMapMemoize(assignUserColors);

export function useUserColors(): UserColorGetter {
  return assignMemoizedColors(
    useEntities('memberships'),
    useEntities('profiles'),
    useSyncClient().getUser().personalSpaceId,
  );
}
