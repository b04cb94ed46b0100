import type {OfficialAccountStatus} from '@inkleaf/model/captureProtocol';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {QueryContent} from '../../components/QueryContent';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTransport} from '../../hooks/useTransport';
import {fetchOfficialAccount} from '../../services/officialAccount.api';
import {LinkedAccountCard} from './LinkedAccountCard';
import {LinkStepsCard} from './LinkStepsCard';

/** Linking completes in another app. */
const LINK_POLL_INTERVAL_MS = 2500;

function isAwaitingLink(status: OfficialAccountStatus | undefined): boolean {
  return Boolean(status?.accountName && !status.isLinked);
}

export default function OfficialAccountScreen() {
  const transport = useTransport();
  const {navigate} = useAppNavigation();
  const isFocused = useIsFocused();
  const statusQuery = useQuery({
    queryKey: ['officialAccount'],
    queryFn: () => fetchOfficialAccount(transport),
    refetchInterval: ({state}) =>
      isFocused && isAwaitingLink(state.data) && LINK_POLL_INTERVAL_MS,
  });

  function renderContent() {
    const status = statusQuery.data;
    if (!status?.accountName) {
      return (
        <Card>
          <QueryContent query={statusQuery}>
            {() => (
              <EmptyState
                message="This server has no official account. You can still save an article by its link."
                action={{
                  label: 'Clip a web page',
                  onPress: () => navigate('Clip'),
                }}
              />
            )}
          </QueryContent>
        </Card>
      );
    }
    return status.isLinked ? (
      <LinkedAccountCard
        accountName={status.accountName}
        location={status.location}
        onChanged={() => statusQuery.refetch()}
      />
    ) : (
      <LinkStepsCard accountName={status.accountName} />
    );
  }

  return (
    <ScreenLayout title="Official account" onRefresh={statusQuery.refetch}>
      {renderContent()}
    </ScreenLayout>
  );
}
