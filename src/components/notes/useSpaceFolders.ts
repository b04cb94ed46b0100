import type {Folder} from '@inkleaf/model/entities';
import {useMemo} from 'react';
import {useEntities} from '../../hooks/useEntities';

export function useSpaceFolders(spaceId: string): Folder[] {
  const folders = useEntities('folders');
  return useMemo(
    () => folders.filter(folder => folder.spaceId === spaceId),
    [folders, spaceId],
  );
}
