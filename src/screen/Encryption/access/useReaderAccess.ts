import type {Profile} from '@inkleaf/model/entities';
import {fetchReaders} from '@inkleaf/sync/encryption/api';
import {listReaderAccess} from '@inkleaf/sync/encryption/keyAccess';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useNoteReaders} from '../../../hooks/useNoteReaders';
import {useSpaceRole} from '../../../hooks/useSpaceRole';
import {useEncryptionService} from '../useEncryption';

export const READER_ACCESS_KEY = 'readerAccess';

export interface AccessTarget {
  id: string;
  spaceId: string;
  encrypted: boolean;
}

/** Lists who can reach `note`, and who of them can open it. `recipientCount` reloads the list when it changes. */
export function useReaderAccess(note: AccessTarget, recipientCount?: number) {
  const service = useEncryptionService();
  const replicaReaders = useNoteReaders(note);
  const isMember = useSpaceRole(note.spaceId) !== undefined;
  return useQuery({
    queryKey: [
      READER_ACCESS_KEY,
      note.id,
      note.encrypted,
      recipientCount,
      replicaReaders,
    ],
    async queryFn() {
      // An invitee's replica lacks the members of the note's space.
      const readers: Profile[] = isMember
        ? replicaReaders
        : await fetchReaders(service.context, note.id);
      const decryptedNote = note.encrypted
        ? await service.requireDecryptor().readNote(note.id)
        : undefined;
      return listReaderAccess(service.context, readers, decryptedNote?.keyring);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
