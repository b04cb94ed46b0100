import type {InvitationTarget} from '@inkleaf/model/teamProtocol';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTransport} from '../../../hooks/useTransport';
import {fetchInvitations} from '../../../services/sharing.api';
import {ACCESS_QUERY_SCOPE} from '../useAccessMutation';
import {usePeople} from './usePeople';

export function useInvitations(target: InvitationTarget) {
  const transport = useTransport();
  // Invitations are not in the change feed, but an accepted one adds a person.
  const personCount = usePeople(target).length;
  return useQuery({
    queryKey: [ACCESS_QUERY_SCOPE, 'invitations', target, personCount],
    queryFn: async () =>
      (await fetchInvitations(transport, target)).invitations,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
