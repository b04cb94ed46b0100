import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {SpaceThemeProvider} from '../../components/SpaceThemeProvider';
import type {ScreenProps} from '../../core/AppFeature';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useEntity} from '../../hooks/useEntity';
import {useSyncClient} from '../../hooks/useSyncClient';
import {AddressCard} from './AddressCard';
import {RecentImportsCard} from './RecentImportsCard';
import {SendersCard} from './SendersCard';

export default function InboxScreen({route, navigation}: ScreenProps<'Inbox'>) {
  const client = useSyncClient();
  const {space: currentSpace} = useCurrentSpace();
  const space = useEntity('spaces', route.params?.spaceId) ?? currentSpace;
  return (
    <SpaceThemeProvider spaceId={space?.id}>
      <ScreenLayout
        title="Inbox"
        isLoading={!space}
        onRefresh={() => client.syncNow()}>
        {space && (
          <>
            <AddressCard
              space={space}
              onSelectSpace={spaceId => navigation.setParams({spaceId})}
            />
            <RecentImportsCard key={space.id} spaceId={space.id} />
            <SendersCard />
          </>
        )}
      </ScreenLayout>
    </SpaceThemeProvider>
  );
}
