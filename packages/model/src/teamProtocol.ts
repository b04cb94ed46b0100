import type {Role, ShareRole, Space} from './entities';

/** From the most to the least privileged. */
export const ROLES = ['owner', 'editor', 'reader'] as const satisfies Role[];
export const SHARE_ROLES = ['editor', 'reader'] as const satisfies ShareRole[];

/** `POST /spaces`. Repeating an `id` returns the existing group. */
export type CreateGroupRequest = Pick<Space, 'id' | 'name'> &
  Partial<Pick<Space, 'theme'>>;

/** `PATCH /spaces/:id` */
export type UpdateGroupRequest = Partial<Pick<Space, 'name' | 'theme'>>;

export interface DeletedGroup extends Pick<Space, 'id' | 'name' | 'theme'> {
  deletedAt: string;
}

/** `POST /spaces/:id/members` and `POST /notes/:id/shares` */
export interface InviteRequest<GrantedRole extends Role = Role> {
  email: string;
  role: GrantedRole;
}

/** Access that is granted when an account confirms `email`. */
export interface Invitation extends InviteRequest {
  id: string;
  invitedBy: string;
  createdAt: string;
}

/** The group or note that an invitation grants access to. */
export interface InvitationTarget {
  type: 'space' | 'note';
  id: string;
}

/** Returns the path of the public page for a note's `publicLink`. */
export function getPublicPagePath(publicLink: string): string {
  return `/p/${publicLink}`;
}
