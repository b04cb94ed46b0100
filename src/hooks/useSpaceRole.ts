import type {Role} from '@inkleaf/model/entities';
import {useSyncValue} from './useSyncValue';

/** Returns the user's role in the space, or undefined when the user is not a member. */
export function useSpaceRole(spaceId: string | undefined): Role | undefined {
  return useSyncValue('memberships', client => {
    const userId = client.getUser().id;
    return client
      .getEntities('memberships')
      .find(
        membership =>
          membership.spaceId === spaceId && membership.userId === userId,
      )?.role;
  });
}
