import type {SearchRequest} from '@inkleaf/model/search/protocol';
import {searchDevice} from '@inkleaf/sync/search/searchDevice';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {showErrorToast} from '../../components/overlay/toast';
import {useRefetchOnNoteChanges} from '../../hooks/useRefetchOnNoteChanges';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useIsOffline} from '../../hooks/useSyncStatus';
import {useTransport} from '../../hooks/useTransport';
import {removeDuplicateResults, searchNotes} from './searchNotes';

const DEBOUNCE_MS = 80;

/** Rejects if the query was replaced during the delay. */
async function waitForTypingPause(signal: AbortSignal): Promise<void> {
  await new Promise<void>(resolve => setTimeout(resolve, DEBOUNCE_MS));
  if (signal.aborted) {
    throw new Error('search request was superseded');
  }
}

export function useSearchResults(request: SearchRequest, isVisible = true) {
  const client = useSyncClient();
  const transport = useTransport();
  const isOffline = useIsOffline();
  const isEnabled = isVisible && request.q.trim() !== '';
  const query = useInfiniteQuery({
    queryKey: ['search', request, isOffline],
    async queryFn({pageParam: cursor, signal}) {
      if (!isOffline && !cursor) {
        await waitForTypingPause(signal);
      }
      return searchNotes(client, transport, {...request, cursor});
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => ({
      results: removeDuplicateResults(pages.flatMap(page => page.results)),
      isDeviceOnly: pages.some(page => page.isDeviceOnly),
    }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // A cached snippet would outlive the encryption of its note.
    gcTime: 0,
  });
  useRefetchOnNoteChanges(query.refetch, isEnabled);

  // Builds the device's index while the user starts to type.
  useEffect(() => {
    if (isOffline && isVisible) {
      searchDevice(client, {q: '', space: request.space}).catch(showErrorToast);
    }
  }, [client, isOffline, isVisible, request.space]);

  return query;
}
