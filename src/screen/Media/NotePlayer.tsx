import type {Block} from '@inkleaf/model/blocks';
import {lazy, useState} from 'react';
import {useEditorEvent, useNote} from '../Note/NoteContext';
import {useSessionValue} from '../Note/useSessionValue';
import {isPlayableBlock} from './playableBlocks';

const PlayerPanel = lazy(() => import('./PlayerPanel'));

/** Plays the pressed block below the note's body, outside the editor and its bridge. */
export function NotePlayer() {
  const {session} = useNote();
  const [pressedBlock, setPressedBlock] = useState<Block>();
  // A changed `url` needs a new press, or a co-editor could load any site on this device.
  const block = useSessionValue(
    session,
    'view',
    () =>
      pressedBlock &&
      session
        .getView()
        .blocks.find(
          ({id, fields}) =>
            id === pressedBlock.id && fields.url === pressedBlock.fields.url,
        ),
  );
  // Undoing the removal of a block must not restart its playback.
  if (pressedBlock && !block) {
    setPressedBlock(undefined);
  }

  useEditorEvent('blockAction', ({blockId, action}) => {
    const targetBlock = session.getView().blocks.find(({id}) => id === blockId);
    if (action === 'open' && targetBlock && isPlayableBlock(targetBlock)) {
      setPressedBlock(targetBlock);
    }
  });

  return block ? (
    <PlayerPanel
      key={block.id}
      block={block}
      onClose={() => setPressedBlock(undefined)}
    />
  ) : null;
}
