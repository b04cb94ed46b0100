import type {NoteSummary, Space} from '@inkleaf/model/entities';
import {canActOnSpace} from '@inkleaf/model/permissions';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {FolderPickerSheet} from '../../components/notes/FolderPickerSheet';
import {getSpaceRole} from '../../components/notes/noteAccess';
import type {NoteLocation} from '../../components/notes/noteLocation';
import {waitForModalDismissal} from '../../components/overlay/modalDismissal';
import {presentOverlay} from '../../components/overlay/OverlayHost';
import {showToast} from '../../components/overlay/toast';
import {useEntities} from '../../hooks/useEntities';
import {useSyncClient} from '../../hooks/useSyncClient';
import {getSpaceLabel} from '../../utils/spaces';
import {openNewGroupSheet} from '../Group/NewGroupSheet';
import {IconCircle} from './people/IconCircle';

interface ShareToGroupRowProps {
  note: NoteSummary;
  onMove(): void;
}

export function ShareToGroupRow({note, onMove}: ShareToGroupRowProps) {
  const client = useSyncClient();
  const groups = useEntities('spaces').filter(({type}) => type === 'group');
  const currentGroup = groups.find(({id}) => id === note.spaceId);
  const isDestination = ({id, type}: Space) =>
    type === 'group' &&
    id !== note.spaceId &&
    canActOnSpace(getSpaceRole(client, id), 'createNote');
  const hasDestination = groups.some(isDestination);

  function getNotice({name}: Space) {
    const notice = `The note moves to ${name} with its files and comments, and everyone there can see them.`;
    return currentGroup ? `${notice} It leaves ${currentGroup.name}.` : notice;
  }

  async function moveNote(location: NoteLocation, closePicker: () => void) {
    await client.updateNote(note.id, location);
    closePicker();
    await waitForModalDismissal();
    onMove();
    const group = client.getEntity('spaces', location.spaceId);
    const groupName = getSpaceLabel(group);
    showToast(
      client.getStatus() === 'offline'
        ? {
            message: `The note will be shared to ${groupName} once you’re online.`,
          }
        : {type: 'success', message: `Shared to ${groupName}`},
    );
  }

  function pickLocation() {
    presentOverlay(close => (
      <FolderPickerSheet
        title="Share to group"
        confirmLabel="Share here"
        isSpaceListed={isDestination}
        getNotice={getNotice}
        onConfirm={location => moveNote(location, close)}
        onClose={close}
      />
    ));
  }

  return (
    <ListRow
      title="Share to group"
      subtitle={
        currentGroup
          ? 'Moves it to another group'
          : 'Moves it with its files and comments'
      }
      leading={<IconCircle icon="account-group-outline" />}
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      onPress={() =>
        hasDestination ? pickLocation() : openNewGroupSheet(pickLocation)
      }
    />
  );
}
