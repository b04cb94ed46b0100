import type {NoteSummary} from '@inkleaf/model/entities';
import type {InvitationTarget} from '@inkleaf/model/teamProtocol';
import {View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useEntity} from '../../hooks/useEntity';
import {formatCount} from '../../utils/textFormats';
import {IconCircle} from './people/IconCircle';
import {InvitationRow} from './people/InvitationRow';
import {PersonRow} from './people/PersonRow';
import {useInvitations} from './people/useInvitations';
import {usePeople} from './people/usePeople';

interface NoteAccessListProps {
  note: NoteSummary;
  canInvite: boolean;
}

function PendingInvitations({target}: {target: InvitationTarget}) {
  return useInvitations(target).data?.map(invitation => (
    <InvitationRow
      key={invitation.id}
      invitation={invitation}
      target={target}
    />
  ));
}

/** The people who have access through the note's space. */
function SpaceRows({spaceId}: {spaceId: string}) {
  const space = useEntity('spaces', spaceId);
  const target: InvitationTarget = {type: 'space', id: spaceId};
  const members = usePeople(target);
  return space?.type === 'group' ? (
    <ListRow
      title={space.name}
      subtitle={formatCount(members.length, 'member')}
      leading={<IconCircle icon="account-group-outline" />}
    />
  ) : (
    members.map(member => (
      <PersonRow
        key={member.id}
        person={member}
        target={target}
        canManage={false}
      />
    ))
  );
}

export function NoteAccessList({note, canInvite}: NoteAccessListProps) {
  const target: InvitationTarget = {type: 'note', id: note.id};
  return (
    <View>
      <Text role="heading" variant="captionLabel" color="textSecondary">
        People with access
      </Text>
      <SpaceRows spaceId={note.spaceId} />
      {usePeople(target).map(person => (
        <PersonRow
          key={person.id}
          person={person}
          target={target}
          canManage={canInvite}
        />
      ))}
      {canInvite && <PendingInvitations target={target} />}
    </View>
  );
}
