import type {InboxSendersResponse} from '@inkleaf/model/captureProtocol';
import type {Transport} from '@inkleaf/sync/ports';

export function regenerateInboxAddress(
  transport: Transport,
  spaceId: string,
): Promise<void> {
  return transport.sendRequest({
    method: 'POST',
    path: `/spaces/${spaceId}/inbox-address`,
  });
}

export function fetchSenders(
  transport: Transport,
): Promise<InboxSendersResponse> {
  return transport.sendRequest({method: 'GET', path: '/inbox/senders'});
}

export function requestSenderCode(
  transport: Transport,
  email: string,
): Promise<void> {
  return transport.sendRequest({
    method: 'POST',
    path: '/inbox/senders/request',
    body: {email},
  });
}

export function confirmSender(
  transport: Transport,
  body: {email: string; code: string},
): Promise<void> {
  return transport.sendRequest({
    method: 'POST',
    path: '/inbox/senders/verify',
    body,
  });
}

export function removeSender(
  transport: Transport,
  email: string,
): Promise<void> {
  return transport.sendRequest({
    method: 'DELETE',
    path: '/inbox/senders',
    body: {email},
  });
}
