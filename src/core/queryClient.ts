import {NetworkError} from '@inkleaf/sync/errors';
import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // `networkMode: 'always'` fails a request made offline, where the default would leave it pending.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          error instanceof NetworkError && failureCount < 1,
      },
      mutations: {networkMode: 'always'},
    },
  });
}
