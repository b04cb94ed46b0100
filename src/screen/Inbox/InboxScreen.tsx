import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {SpaceThemeProvider} from '../../components/SpaceThemeProvider';
import type {ScreenProps} from '../../core/AppFeature';
import {ThemeProvider} from '../../core/theme';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useEntity} from '../../hooks/useEntity';
import {useLayout} from '../../hooks/useLayout';
import {useSyncClient} from '../../hooks/useSyncClient';
import {AddressCard} from './AddressCard';
import {RecentImportsCard} from './RecentImportsCard';
import {SendersCard} from './SendersCard';

export default function InboxScreen({route, navigation}: ScreenProps<'Inbox'>) {
  const client = useSyncClient();
  const {space: currentSpace} = useCurrentSpace();
  const space = useEntity('spaces', route.params?.spaceId) ?? currentSpace;
  // On desktop the gradient continues behind the drawer, which has the current space's theme.
  const {isDesktop} = useLayout();
  return (
    <ThemeProvider themeName={isDesktop ? undefined : space?.theme}>
      <ScreenLayout
        title="Inbox"
        isLoading={!space}
        onRefresh={() => client.syncNow()}>
        {space && (
          <SpaceThemeProvider spaceId={space.id}>
            <AddressCard
              space={space}
              onSelectSpace={spaceId => navigation.setParams({spaceId})}
            />
            <RecentImportsCard key={space.id} spaceId={space.id} />
            <SendersCard />
          </SpaceThemeProvider>
        )}
      </ScreenLayout>
    </ThemeProvider>
  );
}
