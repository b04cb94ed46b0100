import type {Role} from '@inkleaf/model/entities';
import {getSpaceRole} from '../components/notes/noteAccess';
import {useSyncValue} from './useSyncValue';

/** Returns the user's role in the space, or undefined when the user is not a member. */
export function useSpaceRole(spaceId: string | undefined): Role | undefined {
  return useSyncValue('memberships', client =>
    spaceId ? getSpaceRole(client, spaceId) : undefined,
  );
}
