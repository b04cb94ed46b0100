import {
  decryptHistoryPage,
  decryptVersion,
} from '@inkleaf/sync/encryption/decryptHistory';
import {EncryptedSession} from '@inkleaf/sync/encryption/EncryptedSession';
import {
  fetchHistoryPage,
  fetchVersionContent,
} from '../../../services/history.api';
import type {NoteExtension} from '../../Note/extensions';
import {EditorFlusher} from './EditorFlusher';
import {EncryptedNoteGate} from './EncryptedNoteGate';
import {EncryptionBanner} from './EncryptionBanner';

const encryptionExtension: NoteExtension = {
  order: 5,
  gate: {matchesNote: note => note.encrypted, Component: EncryptedNoteGate},
  Banner: EncryptionBanner,
  Background: EditorFlusher,
  getHistorySource: ({note, session}, transport) =>
    session instanceof EncryptedSession
      ? {
          async readPage(beforeVersion) {
            const page = await fetchHistoryPage(
              transport,
              note.id,
              beforeVersion,
            );
            return decryptHistoryPage(session.getKeyring(), page);
          },
          async readVersion(version) {
            const content = await fetchVersionContent(
              transport,
              note.id,
              version,
            );
            return decryptVersion(session.getKeyring(), content);
          },
        }
      : undefined,
};

export default encryptionExtension;
