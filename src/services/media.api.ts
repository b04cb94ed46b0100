import type {SignedUrlResponse} from '@inkleaf/model/attachmentProtocol';
import type {Attachment} from '@inkleaf/model/entities';
import type {Transport} from '@inkleaf/sync/ports';

export function createSignedUrl(
  transport: Transport,
  {id, version}: Attachment,
): Promise<SignedUrlResponse> {
  return transport.sendRequest({
    method: 'POST',
    path: `/attachments/${id}/signed-url`,
    body: {version},
  });
}
