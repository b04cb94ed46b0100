import {useEffect, useRef, useState} from 'react';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/overlay/Sheet';
import {showErrorToast} from '../../components/overlay/toast';
import {TileGrid} from '../../components/TileGrid';
import {useActionContext} from '../Library/actions/useActionContext';
import {useNote} from '../Note/NoteContext';

function InsertComponentSheet({onClose}: {onClose(): void}) {
  const openNote = useNote();
  const context = useActionContext();
  const chosenActionRef = useRef<() => unknown>(null);

  // A closing modal restores the previous focus, and iOS presents one modal at a time.
  useEffect(
    () => () =>
      void Promise.resolve()
        .then(chosenActionRef.current)
        .catch(showErrorToast),
    [],
  );

  const tiles = openNote.extensions
    .flatMap(({componentTiles = []}) => componentTiles)
    .map(({label, icon, insertComponent}) => ({
      label,
      icon,
      onPress() {
        chosenActionRef.current = () => insertComponent(openNote, context);
        onClose();
      },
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
