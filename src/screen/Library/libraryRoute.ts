import type {NoteLocation} from '../../components/notes/noteLocation';
import type {AppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentRoute} from '../../hooks/useCurrentRoute';
import type {NoteParams} from '../Note/noteRoute';

/** The note params describe the note beside the list on a wide screen. */
export interface LibraryParams extends Partial<NoteParams> {
  spaceId?: string;
  folderId?: string;
  tag?: string;
  view?: 'trash' | 'shared';
}

declare module '../../utils/routes' {
  interface RouteParams {
    Library: LibraryParams | undefined;
    RecoveredEdits: undefined;
  }
}

export function showLocation(
  navigation: AppNavigation,
  {spaceId, folderId}: NoteLocation,
): void {
  navigation.navigate('Library', folderId ? {spaceId, folderId} : {spaceId});
}

/** Returns a value of the Library's params while it is the focused screen, also outside that screen. */
export function useLibraryParams<Value>(
  selectValue: (params: LibraryParams) => Value,
): Value | undefined {
  return useCurrentRoute(({name, params = {}}) =>
    name === 'Library' ? selectValue(params) : undefined,
  );
}
