import type {Role, ShareRole} from './entities';

const ROLE_RANKS: Record<Role, number> = {reader: 1, editor: 2, owner: 3};

const MINIMUM_SPACE_ROLES = {
  read: 'reader',
  createNote: 'editor',
  createFolder: 'editor',
  manageFolders: 'owner',
  emptyTrash: 'owner',
  manageMembers: 'owner',
  manageInbox: 'owner',
  manageSpace: 'owner',
} as const;

export type SpaceAction = keyof typeof MINIMUM_SPACE_ROLES;

/** `move` also covers pinning and marking as a template. */
export type NoteAction =
  | 'read'
  | 'comment'
  | 'edit'
  | 'move'
  | 'trash'
  | 'restore'
  | 'publish'
  | 'invite'
  | 'encrypt'
  | 'moveOut'
  | 'purge';

/** A user's access paths to one note. A role is null or absent when the user lacks that path. */
export interface NoteRoles {
  spaceRole?: Role | null;
  shareRole?: ShareRole | null;
  isAuthor: boolean;
}

function hasRole(role: Role | null | undefined, minimumRole: Role): boolean {
  return role != null && ROLE_RANKS[role] >= ROLE_RANKS[minimumRole];
}

export function canActOnSpace(
  role: Role | null | undefined,
  action: SpaceAction,
): boolean {
  return hasRole(role, MINIMUM_SPACE_ROLES[action]);
}

export function canActOnNote(
  {spaceRole, shareRole, isAuthor}: NoteRoles,
  action: NoteAction,
): boolean {
  switch (action) {
    case 'read':
    case 'comment':
      return hasRole(spaceRole, 'reader') || hasRole(shareRole, 'reader');
    case 'edit':
      return hasRole(spaceRole, 'editor') || hasRole(shareRole, 'editor');
    case 'move':
    case 'trash':
    case 'restore':
      return hasRole(spaceRole, 'editor');
    case 'publish':
    case 'invite':
    case 'encrypt':
      return hasRole(spaceRole, isAuthor ? 'editor' : 'owner');
    case 'moveOut':
    case 'purge':
      return hasRole(spaceRole, 'owner');
  }
}
