import {useState} from 'react';
import {IconButton} from '../../components/IconButton';
import {useCloseWithAction} from '../../components/overlay/modalDismissal';
import {Sheet} from '../../components/overlay/Sheet';
import {TileGrid} from '../../components/TileGrid';
import {useActionContext} from '../Library/actions/useActionContext';
import {useNote} from '../Note/NoteContext';

function InsertComponentSheet({onClose}: {onClose(): void}) {
  const openNote = useNote();
  const context = useActionContext();
  const closeWithAction = useCloseWithAction(onClose);

  const tiles = openNote.extensions
    .flatMap(({componentTiles = []}) => componentTiles)
    .map(({label, icon, insertComponent}) => ({
      label,
      icon,
      onPress: () => closeWithAction(() => insertComponent(openNote, context)),
    }));
  return (
    <Sheet title="Insert component" onClose={onClose}>
      <TileGrid tiles={tiles} />
    </Sheet>
  );
}

export function InsertComponentButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="plus-circle"
        label="Insert component"
        size={22}
        color="primary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <InsertComponentSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
