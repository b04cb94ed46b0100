import {useEffect, useMemo, useRef} from 'react';
import type {ScreenProps} from '../../core/AppFeature';
import {useCurrentRoute} from '../../hooks/useCurrentRoute';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useEntity} from '../../hooks/useEntity';
import type {LibraryScope} from './libraryScope';
import {useSharedNoteIds} from './useLibraryNotes';

/** Returns the scope that the route names, and keeps the route's space and the current space equal. */
export function useLibraryScope({
  route,
  navigation,
}: ScreenProps<'Library'>): LibraryScope {
  const {spaceId: routeSpaceId, tag, view} = route.params ?? {};
  const {spaceId, selectSpace} = useCurrentSpace();
  const folder = useEntity('folders', route.params?.folderId);
  const folderId = folder?.spaceId === spaceId ? folder.id : undefined;
  const sharedNoteIds = useSharedNoteIds();
  const previousSpaceIdRef = useRef(spaceId);
  // A note's screen may select its own space; Back from it returns to the route's.
  const isBelowNote = useCurrentRoute(({name}) => name === 'Note');

  useEffect(() => {
    const hasSpaceChanged = previousSpaceIdRef.current !== spaceId;
    previousSpaceIdRef.current = spaceId;
    if (routeSpaceId === spaceId || isBelowNote) {
      return;
    }
    if (hasSpaceChanged || (routeSpaceId && !navigation.isFocused())) {
      navigation.replaceParams({spaceId});
    } else if (routeSpaceId) {
      selectSpace(routeSpaceId);
    }
  }, [isBelowNote, navigation, routeSpaceId, selectSpace, spaceId]);

  return useMemo(() => {
    if (view === 'shared') {
      return {type: 'shared', spaceId, noteIds: sharedNoteIds};
    }
    if (view === 'trash') {
      return {type: 'trash', spaceId};
    }
    if (tag) {
      return {type: 'tag', spaceId, tag};
    }
    return folderId
      ? {type: 'folder', spaceId, folderId}
      : {type: 'space', spaceId};
  }, [folderId, sharedNoteIds, spaceId, tag, view]);
}
