import type {
  PreviewsResponse,
  VersionsResponse,
} from '@inkleaf/model/attachmentProtocol';
import type {Attachment} from '@inkleaf/model/entities';
import type {Transport} from '@inkleaf/sync/ports';

export function getPreviews(
  transport: Transport,
  attachmentId: string,
): Promise<PreviewsResponse> {
  return transport.sendRequest({
    method: 'GET',
    path: `/attachments/${attachmentId}/previews`,
  });
}

export function listVersions(
  transport: Transport,
  attachmentId: string,
): Promise<VersionsResponse> {
  return transport.sendRequest({
    method: 'GET',
    path: `/attachments/${attachmentId}/versions`,
  });
}

export function deleteVersion(
  transport: Transport,
  {id, version}: Attachment,
): Promise<void> {
  return transport.sendRequest({
    method: 'DELETE',
    path: `/attachments/${id}/versions/${version}`,
  });
}
