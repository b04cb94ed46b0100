import {canActOnSpace} from '@inkleaf/model/permissions';
import type {ButtonProps} from '../../../components/Button';
import type {MenuAction} from '../../../components/overlay/openActionMenu';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useEntity} from '../../../hooks/useEntity';
import {
  getFolderMenuActions,
  getSpaceMenuActions,
} from '../actions/folderActions';
import {getTagMenuActions} from '../actions/tagActions';
import {useActionContext} from '../actions/useActionContext';
import {useCreateNote} from '../actions/useCreateNote';
import type {LibraryScope} from '../libraryScope';
import {useLetterShortcut} from '../useLetterShortcut';

export interface ScopeActions {
  /** Undefined where the user cannot create a note. */
  newNoteButton: ButtonProps | undefined;
  getMenuActions(): MenuAction[];
}

/** Returns what the user may do with the listed scope as a whole. */
export function useScopeActions(
  scope: LibraryScope,
  openNote: (noteId: string) => void,
): ScopeActions {
  const context = useActionContext();
  const {role} = useCurrentSpace();
  const folder = useEntity(
    'folders',
    scope.type === 'folder' ? scope.folderId : null,
  );
  const target = {
    location: {spaceId: scope.spaceId, folderId: folder?.id ?? null},
    openNote,
  };
  const createNote = useCreateNote(
    target,
    scope.type === 'tag' ? {tags: [scope.tag]} : {},
  );
  const canCreateNote =
    scope.type !== 'trash' &&
    scope.type !== 'shared' &&
    canActOnSpace(role, 'createNote');

  useLetterShortcut('n', () => createNote('rich'), canCreateNote);

  function getNewNoteActions(): MenuAction[] {
    return [
      {
        label: 'New Markdown note',
        icon: 'language-markdown-outline',
        onPress: () => createNote('markdown'),
      },
      ...context.libraryExtensions.flatMap(
        extension => extension.getNewNoteActions?.(target, context) ?? [],
      ),
    ];
  }

  return {
    newNoteButton: canCreateNote
      ? {label: 'New Note', icon: 'plus', onPress: () => createNote('rich')}
      : undefined,
    getMenuActions: () => [
      ...(canCreateNote ? getNewNoteActions() : []),
      ...(folder ? getFolderMenuActions(context, folder) : []),
      ...(scope.type === 'tag' ? getTagMenuActions(context, scope) : []),
      ...(scope.type === 'space'
        ? getSpaceMenuActions(context, scope.spaceId)
        : []),
    ],
  };
}
