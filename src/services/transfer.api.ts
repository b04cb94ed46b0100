import type {
  ExportRequest,
  ExportResponse,
  NoteImport,
} from '@inkleaf/model/transferProtocol';
import type {
  FileTransport,
  TransferOptions,
} from '@inkleaf/sync/files/FileTransport';
import type {LocalFile} from '@inkleaf/sync/files/ports';
import type {Transport} from '@inkleaf/sync/ports';

export function uploadImport(
  fileTransport: FileTransport,
  file: LocalFile,
  {spaceId, folderId}: Pick<NoteImport, 'spaceId' | 'folderId'>,
  options: TransferOptions,
): Promise<NoteImport> {
  return fileTransport.uploadFile(
    '/imports',
    file,
    {spaceId, ...(folderId && {folderId})},
    options,
  );
}

export function fetchImports(
  transport: Transport,
): Promise<{imports: NoteImport[]}> {
  return transport.sendRequest({method: 'GET', path: '/imports'});
}

export function cancelImport(
  transport: Transport,
  importId: string,
): Promise<NoteImport> {
  return transport.sendRequest({
    method: 'POST',
    path: `/imports/${importId}/cancel`,
  });
}

export function createExport(
  transport: Transport,
  body: ExportRequest,
): Promise<ExportResponse> {
  return transport.sendRequest({method: 'POST', path: '/exports', body});
}
