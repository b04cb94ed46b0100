import {useQuery} from '@tanstack/react-query';
import {useTransport} from '../../hooks/useTransport';
import {fetchImports} from '../../services/transfer.api';

export const IMPORTS_QUERY = {queryKey: ['imports']};

const POLL_INTERVAL_MS = 1000;

/** The user's recent imports, polled while one is running. */
export function useImports() {
  const transport = useTransport();
  return useQuery({
    ...IMPORTS_QUERY,
    queryFn: async () => (await fetchImports(transport)).imports,
    refetchInterval: ({state}) =>
      state.data?.some(({status}) => status === 'pending')
        ? POLL_INTERVAL_MS
        : false,
  });
}
