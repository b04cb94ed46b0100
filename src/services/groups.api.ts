import type {Space} from '@inkleaf/model/entities';
import type {
  CreateGroupRequest,
  DeletedGroup,
  UpdateGroupRequest,
} from '@inkleaf/model/teamProtocol';
import type {Transport} from '@inkleaf/sync/ports';

export function createGroup(
  transport: Transport,
  body: CreateGroupRequest,
): Promise<Space> {
  return transport.sendRequest({method: 'POST', path: '/spaces', body});
}

export function updateGroup(
  transport: Transport,
  {id, ...body}: UpdateGroupRequest & Pick<Space, 'id'>,
): Promise<Space> {
  return transport.sendRequest({method: 'PATCH', path: `/spaces/${id}`, body});
}

export function deleteGroup(
  transport: Transport,
  spaceId: string,
): Promise<void> {
  return transport.sendRequest({method: 'DELETE', path: `/spaces/${spaceId}`});
}

export function fetchDeletedGroups(
  transport: Transport,
): Promise<{groups: DeletedGroup[]}> {
  return transport.sendRequest({method: 'GET', path: '/spaces/deleted'});
}

export function restoreGroup(
  transport: Transport,
  spaceId: string,
): Promise<Space> {
  return transport.sendRequest({
    method: 'POST',
    path: `/spaces/${spaceId}/restore`,
  });
}
