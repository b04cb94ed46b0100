import {
  IMPORT_TOO_LARGE_MESSAGE,
  MAX_IMPORT_BYTES,
} from '@inkleaf/model/transferProtocol';
import type {LocalFile} from '@inkleaf/sync/files/ports';
import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import type {NoteLocation} from '../../components/notes/noteLocation';
import {showToast} from '../../components/overlay/toast';
import {useFileTransport} from '../../hooks/useFileTransport';
import {usePlatform} from '../../hooks/usePlatform';
import {uploadImport} from '../../services/transfer.api';
import {getErrorMessage, UserFacingError} from '../../utils/errorMessages';
import {isolateDirection} from '../../utils/textFormats';
import {IMPORTS_QUERY} from './useImports';

export interface ImportUpload {
  file: LocalFile;
  progress: number;
  /** Aborts this upload and those that wait behind it. */
  controller: AbortController;
}

/** The upload is kept in the query cache, so that it outlives the screen. */
const UPLOAD_KEY = ['importUpload'];

export function useImportUpload() {
  const {fileSystem, pickers} = usePlatform();
  const fileTransport = useFileTransport();
  const queryClient = useQueryClient();
  const {data: upload} = useQuery<ImportUpload | null>({
    queryKey: UPLOAD_KEY,
    queryFn: skipToken,
  });

  async function uploadFile(
    file: LocalFile,
    location: NoteLocation,
    controller: AbortController,
  ) {
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      throw new UserFacingError(IMPORT_TOO_LARGE_MESSAGE);
    }

    const onProgress = (progress: number) =>
      queryClient.setQueryData(UPLOAD_KEY, {file, progress, controller});
    onProgress(0);
    await uploadImport(fileTransport, file, location, {
      signal: controller.signal,
      onProgress,
    });
    await queryClient.invalidateQueries(IMPORTS_QUERY);
  }

  async function importPickedFiles(location: NoteLocation) {
    const files = await pickers.pickDocuments({isMultiple: true});
    const controller = new AbortController();
    for (const file of files) {
      await uploadFile(file, location, controller).catch(error => {
        if (!controller.signal.aborted) {
          showToast({
            type: 'error',
            message: `“${isolateDirection(file.fileName)}” wasn’t sent. ${getErrorMessage(error)}`,
          });
        }
      });
    }
    queryClient.setQueryData(UPLOAD_KEY, null);
    await Promise.all(files.map(file => fileSystem.releaseFile(file.uri)));
  }

  return {upload, importPickedFiles};
}
