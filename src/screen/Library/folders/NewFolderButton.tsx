import {canActOnSpace} from '@inkleaf/model/permissions';
import {IconButton} from '../../../components/IconButton';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useEntity} from '../../../hooks/useEntity';
import {createFolder} from '../actions/folderActions';
import {useActionContext} from '../actions/useActionContext';
import {useLibraryParams} from '../libraryRoute';

/** Creates a folder in the selected one, or at the root of the current space. */
export function NewFolderButton() {
  const context = useActionContext();
  const {spaceId, role} = useCurrentSpace();
  const folderId =
    useEntity(
      'folders',
      useLibraryParams(({folderId}) => folderId),
    )?.id ?? null;
  return (
    canActOnSpace(role, 'createFolder') && (
      <IconButton
        icon="folder-plus-outline"
        label="New folder"
        size={22}
        color="primary"
        onPress={() => createFolder(context, {spaceId, folderId})}
      />
    )
  );
}
