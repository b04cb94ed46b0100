import type {
  LinkCode,
  OfficialAccountLocation,
  OfficialAccountStatus,
} from '@inkleaf/model/captureProtocol';
import type {Transport} from '@inkleaf/sync/ports';

export function fetchOfficialAccount(
  transport: Transport,
): Promise<OfficialAccountStatus> {
  return transport.sendRequest({method: 'GET', path: '/official-account'});
}

export function createLinkCode(transport: Transport): Promise<LinkCode> {
  return transport.sendRequest({
    method: 'POST',
    path: '/official-account/link-code',
  });
}

export function setOfficialAccountLocation(
  transport: Transport,
  body: OfficialAccountLocation,
): Promise<void> {
  return transport.sendRequest({
    method: 'PUT',
    path: '/official-account/location',
    body,
  });
}

export function unlinkOfficialAccount(transport: Transport): Promise<void> {
  return transport.sendRequest({
    method: 'DELETE',
    path: '/official-account/link',
  });
}
