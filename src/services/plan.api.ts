import type {
  Entitlement,
  LargestFilesResponse,
  PlanResponse,
  StoredFile,
} from '@inkleaf/model/planProtocol';
import type {Transport} from '@inkleaf/sync/ports';
import {deleteVersion} from './attachments.api';

export function fetchPlan(transport: Transport): Promise<PlanResponse> {
  return transport.sendRequest({method: 'GET', path: '/plan'});
}

export function verifyEntitlement(
  transport: Transport,
  body: Entitlement,
): Promise<PlanResponse> {
  return transport.sendRequest({method: 'POST', path: '/plan/verify', body});
}

export function fetchLargestFiles(
  transport: Transport,
): Promise<LargestFilesResponse> {
  return transport.sendRequest({method: 'GET', path: '/plan/files'});
}

/** Deletes an earlier version, or else the whole attachment. */
export function deleteStoredFile(
  transport: Transport,
  {attachment, isEarlierVersion}: StoredFile,
): Promise<void> {
  return isEarlierVersion
    ? deleteVersion(transport, attachment)
    : transport.sendRequest({
        method: 'DELETE',
        path: `/attachments/${attachment.id}`,
      });
}
