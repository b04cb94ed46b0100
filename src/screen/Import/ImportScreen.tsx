import {canActOnSpace} from '@inkleaf/model/permissions';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DividedRows} from '../../components/DividedRows';
import {FormCard} from '../../components/FormCard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {LocationField} from '../../components/notes/LocationField';
import type {NoteLocation} from '../../components/notes/noteLocation';
import {showErrorToast} from '../../components/overlay/toast';
import {QueryContent} from '../../components/QueryContent';
import type {ScreenProps} from '../../core/AppFeature';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useEntity} from '../../hooks/useEntity';
import {useSpaceRole} from '../../hooks/useSpaceRole';
import {useUser} from '../../hooks/useUser';
import {ImportRow} from './ImportRow';
import {SourcesCard} from './SourcesCard';
import {UploadProgress} from './UploadProgress';
import {useImports} from './useImports';
import {useImportUpload} from './useImportUpload';

/** Returns the chosen location, or the personal space when the user cannot create notes there. */
function useDestination(
  params: {spaceId?: string; folderId?: string} = {},
): NoteLocation {
  const {personalSpaceId} = useUser();
  const {space} = useCurrentSpace();
  const spaceId = params.spaceId ?? space?.id ?? personalSpaceId;
  const role = useSpaceRole(spaceId);
  const folder = useEntity('folders', params.folderId);
  return canActOnSpace(role, 'createNote')
    ? {spaceId, folderId: folder?.spaceId === spaceId ? folder.id : null}
    : {spaceId: personalSpaceId, folderId: null};
}

export default function ImportScreen({
  route,
  navigation,
}: ScreenProps<'Import'>) {
  const destination = useDestination(route.params);
  const importsQuery = useImports();
  const {upload, importPickedFiles} = useImportUpload();
  return (
    <ScreenLayout title="Import" onRefresh={() => importsQuery.refetch()}>
      <FormCard
        title="Bring your notes"
        description="Folders, tags, dates, files and links come along. Importing a file again makes no duplicates.">
        <LocationField
          location={destination}
          onChange={({spaceId, folderId}) =>
            navigation.setParams({spaceId, folderId: folderId ?? undefined})
          }
        />
        {upload ? (
          <UploadProgress {...upload} />
        ) : (
          <Button
            label="Choose files"
            icon="tray-arrow-down"
            onPress={() => importPickedFiles(destination).catch(showErrorToast)}
          />
        )}
      </FormCard>
      {importsQuery.data?.length !== 0 && (
        <Card title="Recent imports">
          <QueryContent query={importsQuery}>
            {imports => (
              <DividedRows>
                {imports.map(noteImport => (
                  <ImportRow key={noteImport.id} noteImport={noteImport} />
                ))}
              </DividedRows>
            )}
          </QueryContent>
        </Card>
      )}
      <SourcesCard />
    </ScreenLayout>
  );
}
