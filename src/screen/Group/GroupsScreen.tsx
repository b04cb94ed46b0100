import type {Space} from '@inkleaf/model/entities';
import {AvatarStack} from '../../components/AvatarStack';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {DividedRows} from '../../components/DividedRows';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntities} from '../../hooks/useEntities';
import {useSpaceRole} from '../../hooks/useSpaceRole';
import {sortSpaces} from '../../utils/spaces';
import {formatCount} from '../../utils/textFormats';
import {ROLE_DETAILS} from '../Share/people/roles';
import {usePeople} from '../Share/people/usePeople';
import {DeletedGroupsCard} from './DeletedGroupsCard';
import {GroupMark} from './GroupMark';
import {useNewGroupPrompt} from './useNewGroupPrompt';

function GroupRow({id, name, theme}: Space) {
  const {navigate} = useAppNavigation();
  const members = usePeople({type: 'space', id});
  const role = useSpaceRole(id) ?? 'reader';
  return (
    <ListRow
      title={name}
      subtitle={`${ROLE_DETAILS[role].label} · ${formatCount(members.length, 'member')}`}
      leading={<GroupMark theme={theme} />}
      trailing={<AvatarStack users={members} />}
      onPress={() => navigate('GroupSettings', {spaceId: id})}
    />
  );
}

export default function GroupsScreen() {
  const promptNewGroup = useNewGroupPrompt();
  const groups = sortSpaces(useEntities('spaces')).filter(
    ({type}) => type === 'group',
  );
  return (
    <ScreenLayout title="Groups">
      <FormCard
        title={groups.length > 0 ? 'Your groups' : 'No groups yet'}
        description="In a group, people write notes together and share folders and tasks.">
        <DividedRows>
          {groups.map(group => (
            <GroupRow key={group.id} {...group} />
          ))}
        </DividedRows>
        <ButtonRow>
          <Button icon="plus" label="New group" onPress={promptNewGroup} />
        </ButtonRow>
      </FormCard>
      <DeletedGroupsCard />
    </ScreenLayout>
  );
}
