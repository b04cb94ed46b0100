import type {StoredFile} from '@inkleaf/model/planProtocol';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {showErrorToast} from '../../components/overlay/toast';
import {useTransport} from '../../hooks/useTransport';
import {useUser} from '../../hooks/useUser';
import {deleteStoredFile, fetchLargestFiles} from '../../services/plan.api';

const QUERY_KEY = ['plan', 'largestFiles'];

export function useLargestFiles() {
  const transport = useTransport();
  const {storageUsedBytes} = useUser();
  return useQuery({
    queryKey: [...QUERY_KEY, storageUsedBytes],
    queryFn: () => fetchLargestFiles(transport),
    placeholderData: keepPreviousData,
  });
}

export function useDeleteFile(file: StoredFile) {
  const transport = useTransport();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteStoredFile(transport, file),
    onSettled: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
    onError: showErrorToast,
  });
}
