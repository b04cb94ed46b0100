import type {WebCrypto} from '@inkleaf/crypto/WebCrypto';
import type {AttachmentService} from '../files/AttachmentService';
import type {FileTransport} from '../files/FileTransport';
import type {FileSystem} from '../files/ports';
import type {KeyValueStore, TabCoordinator, Transport} from '../ports';
import type {SyncClient} from '../types';

export interface EncryptionContext {
  crypto: WebCrypto;
  client: SyncClient;
  transport: Transport;
  tabs: TabCoordinator;
  /** Holds the fingerprints that this device has pinned, by user id. */
  pinStore: KeyValueStore;
  /** Holds the wrapped certificate: the keychain on phones. */
  secureStore: {
    getSecret(name: string): Promise<string | null>;
    setSecret(name: string, value: string): Promise<void>;
  };
  attachmentService: AttachmentService;
  fileSystem: FileSystem;
  fileTransport: FileTransport;
}
