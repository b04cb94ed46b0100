import type {Membership, NoteShare, Role} from '@inkleaf/model/entities';
import type {
  Invitation,
  InvitationTarget,
  InviteRequest,
} from '@inkleaf/model/teamProtocol';
import type {Transport} from '@inkleaf/sync/ports';

/** Identifies a membership or a share. */
interface GrantKey {
  target: InvitationTarget;
  userId: string;
}

function getGrantsPath({type, id}: InvitationTarget): string {
  return type === 'space' ? `/spaces/${id}/members` : `/notes/${id}/shares`;
}

export function sendInvitation(
  transport: Transport,
  {target, ...body}: InviteRequest & {target: InvitationTarget},
): Promise<Membership | NoteShare | Invitation> {
  return transport.sendRequest({
    method: 'POST',
    path: getGrantsPath(target),
    body,
  });
}

export function fetchInvitations(
  transport: Transport,
  {type, id}: InvitationTarget,
): Promise<{invitations: Invitation[]}> {
  return transport.sendRequest({
    method: 'GET',
    path: `/${type}s/${id}/invitations`,
  });
}

export function withdrawInvitation(
  transport: Transport,
  invitationId: string,
): Promise<void> {
  return transport.sendRequest({
    method: 'DELETE',
    path: `/invitations/${invitationId}`,
  });
}

export function changeRole(
  transport: Transport,
  {target, userId, role}: GrantKey & {role: Role},
): Promise<void> {
  return transport.sendRequest({
    method: 'PATCH',
    path: `${getGrantsPath(target)}/${userId}`,
    body: {role},
  });
}

export function revokeGrant(
  transport: Transport,
  {target, userId}: GrantKey,
): Promise<void> {
  return transport.sendRequest({
    method: 'DELETE',
    path: `${getGrantsPath(target)}/${userId}`,
  });
}

export function setPublicLink(
  transport: Transport,
  {noteId, isEnabled}: {noteId: string; isEnabled: boolean},
): Promise<void> {
  return transport.sendRequest({
    method: isEnabled ? 'PUT' : 'DELETE',
    path: `/notes/${noteId}/public-link`,
  });
}
