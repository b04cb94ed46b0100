import type {
  HistoryResponse,
  VersionContent,
} from '@inkleaf/model/historyProtocol';
import type {Transport} from '@inkleaf/sync/ports';

export function fetchHistoryPage(
  transport: Transport,
  noteId: string,
  beforeVersion: number | null,
): Promise<HistoryResponse> {
  const query = beforeVersion === null ? '' : `?before=${beforeVersion}`;
  return transport.sendRequest({
    method: 'GET',
    path: `/notes/${noteId}/history${query}`,
  });
}

export function fetchVersionContent(
  transport: Transport,
  noteId: string,
  version: number,
): Promise<VersionContent> {
  return transport.sendRequest({
    method: 'GET',
    path: `/notes/${noteId}/history/${version}`,
  });
}
