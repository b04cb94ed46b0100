import type {Role, Space} from '@inkleaf/model/entities';
import {canActOnSpace} from '@inkleaf/model/permissions';
import type {InvitationTarget} from '@inkleaf/model/teamProtocol';
import {Card} from '../../components/Card';
import {DividedRows} from '../../components/DividedRows';
import {EmptyState} from '../../components/EmptyState';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {SpaceThemeProvider} from '../../components/SpaceThemeProvider';
import type {ScreenProps} from '../../core/AppFeature';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntity} from '../../hooks/useEntity';
import {useSpaceRole} from '../../hooks/useSpaceRole';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useHasSynced} from '../../hooks/useSyncStatus';
import {formatCount} from '../../utils/textFormats';
import {PersonRow} from '../Share/people/PersonRow';
import {usePeople} from '../Share/people/usePeople';
import {GroupProfileCard} from './GroupProfileCard';
import {GroupThemeCard} from './GroupThemeCard';
import {InvitationCards} from './InvitationCards';
import {LeaveGroupCard} from './LeaveGroupCard';

interface GroupCardsProps {
  group: Space;
  role: Role;
  shouldFocusInvite: boolean;
}

function GroupCards({group, role, shouldFocusInvite}: GroupCardsProps) {
  const target: InvitationTarget = {type: 'space', id: group.id};
  const members = usePeople(target);
  const canManageMembers = canActOnSpace(role, 'manageMembers');
  const canManageSpace = canActOnSpace(role, 'manageSpace');
  const ownerCount = members.filter(member => member.role === 'owner').length;
  const isOnlyOwner = (memberRole: Role) =>
    memberRole === 'owner' && ownerCount === 1;
  return (
    <>
      <GroupProfileCard group={group} canManage={canManageSpace} />
      <FormCard
        title="Members"
        description={formatCount(members.length, 'person', 'people')}>
        <DividedRows>
          {members.map(member => (
            <PersonRow
              key={member.id}
              person={member}
              target={target}
              canManage={canManageMembers && !isOnlyOwner(member.role)}
            />
          ))}
        </DividedRows>
      </FormCard>
      {canManageMembers && (
        <InvitationCards target={target} autoFocus={shouldFocusInvite} />
      )}
      {canManageSpace && <GroupThemeCard group={group} />}
      <LeaveGroupCard
        group={group}
        canDelete={canManageSpace}
        isOnlyOwner={isOnlyOwner(role)}
      />
    </>
  );
}

export default function GroupSettingsScreen({
  route,
}: ScreenProps<'GroupSettings'>) {
  const client = useSyncClient();
  const {navigate} = useAppNavigation();
  const space = useEntity('spaces', route.params.spaceId);
  const role = useSpaceRole(space?.id);
  const hasSynced = useHasSynced();
  return (
    <SpaceThemeProvider spaceId={space?.id}>
      <ScreenLayout
        title="Group settings"
        isLoading={!hasSynced}
        onRefresh={() => client.syncNow()}>
        {space?.type === 'group' && role ? (
          <GroupCards
            key={space.id}
            group={space}
            role={role}
            shouldFocusInvite={route.params.focus === 'invite'}
          />
        ) : (
          <Card>
            <EmptyState
              message="This group was deleted, or you’re not a member of it."
              action={{
                label: 'See your groups',
                onPress: () => navigate('Groups'),
              }}
            />
          </Card>
        )}
      </ScreenLayout>
    </SpaceThemeProvider>
  );
}
