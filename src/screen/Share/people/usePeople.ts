import type {Profile, Role} from '@inkleaf/model/entities';
import {ROLES, type InvitationTarget} from '@inkleaf/model/teamProtocol';
import {useEntities} from '../../../hooks/useEntities';
import {compareNames} from '../../../utils/comparators';

export interface Person extends Profile {
  role: Role;
}

/** Returns the members of a group or the invitees of a note, by role and then by name. */
export function usePeople({type, id}: InvitationTarget): Person[] {
  const memberships = useEntities('memberships');
  const shares = useEntities('noteShares');
  const grants =
    type === 'space'
      ? memberships.filter(({spaceId}) => spaceId === id)
      : shares.filter(({noteId}) => noteId === id);
  const rolesByUserId = new Map(grants.map(({userId, role}) => [userId, role]));
  return useEntities('profiles')
    .flatMap(profile => {
      const role = rolesByUserId.get(profile.id);
      return role ? {...profile, role} : [];
    })
    .sort(
      (left, right) =>
        ROLES.indexOf(left.role) - ROLES.indexOf(right.role) ||
        compareNames(left.displayName, right.displayName),
    );
}
