import {canActOnSpace} from '@inkleaf/model/permissions';
import {useSelector} from 'react-redux';
import type {NoteLocation} from '../../components/notes/noteLocation';
import {useEntity} from '../../hooks/useEntity';
import {useSpaceRole} from '../../hooks/useSpaceRole';
import {useUser} from '../../hooks/useUser';
import {selectClipLocation} from './clip.slice';

/** Returns the location that was chosen last, or the nearest one that still takes notes. */
export function useClipLocation(): NoteLocation {
  const {personalSpaceId} = useUser();
  const lastLocation = useSelector(selectClipLocation);
  const role = useSpaceRole(lastLocation?.spaceId);
  const folder = useEntity('folders', lastLocation?.folderId);
  return lastLocation && canActOnSpace(role, 'createNote')
    ? {spaceId: lastLocation.spaceId, folderId: folder?.id ?? null}
    : {spaceId: personalSpaceId, folderId: null};
}
