import {EncryptionService} from '@inkleaf/sync/encryption/EncryptionService';
import {AttachmentService} from '@inkleaf/sync/files/AttachmentService';
import {FileTransport} from '@inkleaf/sync/files/FileTransport';
import type {FileStore, FileSystem} from '@inkleaf/sync/files/ports';
import type {Transport} from '@inkleaf/sync/ports';
import {createSingleTabCoordinator} from '@inkleaf/sync/singleTabCoordinator';
import type {SyncClient} from '@inkleaf/sync/types';
import {MemoryStore} from '../sync/memoryPorts';
import {memoizedCrypto} from './memoizedCrypto';

async function rejectFileAccess(): Promise<never> {
  throw new Error('simulated devices have no files');
}

const EMPTY_FILE_STORE: FileStore = {
  getFileUri: async () => null,
  listKeys: async () => [],
  listEntries: async () => [],
  copyFile: rejectFileAccess,
  downloadFile: rejectFileAccess,
  deleteFile: rejectFileAccess,
  clearStorage: rejectFileAccess,
};

const fileSystem: FileSystem = {
  openFileStore: () => EMPTY_FILE_STORE,
  readBytes: rejectFileAccess,
  createTemporaryFile: rejectFileAccess,
  releaseFile: rejectFileAccess,
  clearTemporaryFiles: async () => {},
  uploadFile: rejectFileAccess,
};

export function createEncryptionService(
  client: SyncClient,
  transport: Transport,
): EncryptionService {
  const tabs = createSingleTabCoordinator();
  const secrets = new MemoryStore();
  const fileTransport = new FileTransport(fileSystem, '', () => null);
  const stores = {
    uploadRecords: new MemoryStore(),
    uploadFiles: EMPTY_FILE_STORE,
    cachedFiles: EMPTY_FILE_STORE,
  };
  return new EncryptionService({
    crypto: memoizedCrypto,
    client,
    transport,
    tabs,
    fileSystem,
    fileTransport,
    pinStore: new MemoryStore(),
    secureStore: {
      getSecret: name => secrets.getItem(name),
      setSecret: (name, value) => secrets.writeEntries([[name, value]]),
    },
    attachmentService: new AttachmentService({
      client,
      transport: fileTransport,
      fileSystem,
      stores,
      tabs,
    }),
  });
}
