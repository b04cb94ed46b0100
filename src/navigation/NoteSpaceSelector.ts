import {useEffect, useEffectEvent} from 'react';
import {useCurrentRoute} from '../hooks/useCurrentRoute';
import {useCurrentSpace} from '../hooks/useCurrentSpace';
import {useEntity} from '../hooks/useEntity';
import {useSyncValue} from '../hooks/useSyncValue';
import type {RouteParams} from '../utils/routes';

/** Selects the space of a note that opens on its own screen, so that the header and drawer around it match. */
export function NoteSpaceSelector(): null {
  const {selectSpace} = useCurrentSpace();
  const noteId = useCurrentRoute(({name, params}) =>
    name === 'Note' ? (params as RouteParams['Note']).noteId : undefined,
  );
  const noteSpaceId = useSyncValue(
    'notes',
    client => noteId && client.getEntity('notes', noteId)?.spaceId,
  );
  // The replica has the space only if the user is a member.
  const spaceId = useEntity('spaces', noteSpaceId)?.id;
  const selectNoteSpace = useEffectEvent(selectSpace);
  useEffect(() => {
    if (spaceId) {
      selectNoteSpace(spaceId);
    }
  }, [noteId, spaceId]);
  return null;
}
