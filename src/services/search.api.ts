import type {
  SearchRequest,
  SearchResponse,
} from '@inkleaf/model/search/protocol';
import type {Transport} from '@inkleaf/sync/ports';

export function fetchSearchResults(
  transport: Transport,
  request: SearchRequest,
): Promise<SearchResponse> {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(request)) {
    if (value !== undefined) {
      parameters.append(name, String(value));
    }
  }
  return transport.sendRequest({method: 'GET', path: `/search?${parameters}`});
}
