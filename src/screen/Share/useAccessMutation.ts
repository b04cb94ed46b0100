import type {Transport} from '@inkleaf/sync/ports';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useTransport} from '../../hooks/useTransport';
import {UserFacingError} from '../../utils/errorMessages';

/** The first element of every query key that a change of access invalidates. */
export const ACCESS_QUERY_SCOPE = 'access';

/**
 * A change to a group or to sharing. It is never queued, so the user knows that it has taken effect,
 * and it stays pending until the replica shows the result. It fails while the note `sharedNoteId`
 * has unsent edits, since its new readers would see text that the user has deleted.
 */
export function useAccessMutation<Variables, Result>(
  sendRequest: (transport: Transport, variables: Variables) => Promise<Result>,
  sharedNoteId?: string,
) {
  const client = useSyncClient();
  const transport = useTransport();
  const queryClient = useQueryClient();
  const refreshAccess = () =>
    Promise.all([
      client.syncNow(),
      queryClient.invalidateQueries({queryKey: [ACCESS_QUERY_SCOPE]}),
    ]);
  return useMutation({
    async mutationFn(variables: Variables) {
      // Queued edits go first: the request may end the user's access.
      if (client.getUnsentChangeCount() > 0) {
        await client.syncNow();
        if (sharedNoteId && client.getStatus(sharedNoteId) !== 'saved') {
          throw new UserFacingError(
            'Your latest edits aren’t saved yet. Share the note once it says “Saved”.',
          );
        }
      }
      return sendRequest(transport, variables);
    },
    onSuccess: refreshAccess,
    // The request can have taken effect, but its error must not wait for the retries of a refresh.
    onError: () => void refreshAccess(),
  });
}
