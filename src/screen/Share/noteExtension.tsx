import {IconButton} from '../../components/IconButton';
import {useSpaceRole} from '../../hooks/useSpaceRole';
import type {NoteExtension} from '../Note/extensions';
import {useNote} from '../Note/NoteContext';
import {openShareSheet} from './ShareSheet';

function ShareButton() {
  const {note, editor} = useNote();
  const isMember = useSpaceRole(note.spaceId) !== undefined;
  return (
    isMember &&
    note.deletedAt === null && (
      <IconButton
        icon="share-variant-outline"
        label="Share"
        size={22}
        onPress={() => editor.flush().then(() => openShareSheet(note.id))}
      />
    )
  );
}

const shareExtension: NoteExtension = {order: 20, HeaderActions: ShareButton};

export default shareExtension;
