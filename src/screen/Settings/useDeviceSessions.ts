import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {showErrorToast} from '../../components/overlay/toast';
import {useTransport} from '../../hooks/useTransport';
import {fetchSessions, revokeSession} from '../../services/account.api';

const QUERY_KEY = ['deviceSessions'];

export function useDeviceSessions() {
  const transport = useTransport();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchSessions(transport),
  });
}

export function useRevokeSession(sessionId: string) {
  const transport = useTransport();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeSession(transport, sessionId),
    onSettled: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
    onError: showErrorToast,
  });
}
