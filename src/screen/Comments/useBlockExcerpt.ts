import {getExcerpt} from '@inkleaf/model/projections';
import {useMemo} from 'react';
import {useNote} from '../Note/NoteContext';
import {useSessionValue} from '../Note/useSessionValue';

/** Returns the start of a block's text, or undefined when the open note has no such block. */
export function useBlockExcerpt(blockId: string | null): string | undefined {
  const {session} = useNote();
  const block = useSessionValue(session, 'view', () =>
    session.getView().blocks.find(({id}) => id === blockId),
  );
  return useMemo(() => block && getExcerpt([block]), [block]);
}
