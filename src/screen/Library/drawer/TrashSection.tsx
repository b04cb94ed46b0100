import {Chip} from '../../../components/Chip';
import {NavigationRow} from '../../../components/NavigationRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCurrentRoute} from '../../../hooks/useCurrentRoute';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useRefusedSealedNoteCount} from '../../../hooks/useRefusedSealedEdits';
import {useSyncValue} from '../../../hooks/useSyncValue';
import {useLibraryParams} from '../libraryRoute';

export function TrashSection() {
  const {navigate} = useAppNavigation();
  const {spaceId} = useCurrentSpace();
  const routeName = useCurrentRoute(route => route.name);
  const isTrashShown = useLibraryParams(({view}) => view) === 'trash';
  const recoveredEditCount =
    useSyncValue(
      'recoveredEdits',
      client => client.getRecoveredEdits().length,
    ) + useRefusedSealedNoteCount();
  return (
    <>
      {recoveredEditCount > 0 && (
        <NavigationRow
          label="Recovered edits"
          icon="file-restore-outline"
          isSelected={routeName === 'RecoveredEdits'}
          onPress={() => navigate('RecoveredEdits')}>
          <Chip tone="warning" label={String(recoveredEditCount)} />
        </NavigationRow>
      )}
      <NavigationRow
        label="Trash"
        icon="trash-can-outline"
        isSelected={isTrashShown}
        onPress={() => navigate('Library', {spaceId, view: 'trash'})}
      />
    </>
  );
}
