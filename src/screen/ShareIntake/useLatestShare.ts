import {useQuery} from '@tanstack/react-query';
import {usePlatform} from '../../hooks/usePlatform';

/** React Query reads the inbox again whenever the app returns to the foreground. */
export function useLatestShare() {
  const {shareInbox} = usePlatform();
  return useQuery({
    queryKey: ['latestShare'],
    queryFn: () => shareInbox.getLatestShare(),
  });
}
