import type {NoteSummary} from '@inkleaf/model/entities';
import type {InvitationTarget} from '@inkleaf/model/teamProtocol';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useCopyText} from '../../hooks/useCopyText';
import {useEntity} from '../../hooks/useEntity';
import {useServerUrl} from '../../hooks/useServerUrl';
import {spacing} from '../../utils/metrics';
import {APP_PATH} from '../../utils/routes';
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
  const copyText = useCopyText();
  const noteUrl = `${useServerUrl()}/${APP_PATH}/notes/${note.id}`;
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="captionLabel" color="textSecondary">
          People with access
        </Text>
        <Button
          variant="text"
          icon="link-variant"
          label="Copy private link"
          onPress={() =>
            copyText(
              noteUrl,
              'Link copied. It opens only for people with access.',
            )
          }
        />
      </View>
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

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
    marginEnd: -spacing.sm,
  },
});
