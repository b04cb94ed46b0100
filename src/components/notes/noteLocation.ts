import {getFolderPath} from '@inkleaf/model/folderTree';
import {useMemo} from 'react';
import {useEntities} from '../../hooks/useEntities';
import {useEntity} from '../../hooks/useEntity';
import {getSpaceLabel} from '../../utils/spaces';

export interface NoteLocation {
  spaceId: string;
  /** Null is the root of the space. */
  folderId: string | null;
}

interface LocationSegment {
  label: string;
  folderId: string | null;
}

/** Returns the space, then each folder down to `folderId`. */
export function useLocationPath({
  spaceId,
  folderId,
}: NoteLocation): LocationSegment[] {
  const spaceLabel = getSpaceLabel(useEntity('spaces', spaceId));
  const folders = useEntities('folders');
  return useMemo(
    () => [
      {label: spaceLabel, folderId: null},
      ...getFolderPath(folders, folderId).map(({id, name}) => ({
        label: name,
        folderId: id,
      })),
    ],
    [spaceLabel, folders, folderId],
  );
}
