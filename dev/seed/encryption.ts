import {webcrypto} from 'node:crypto';
import {createCertificate} from '@inkleaf/crypto/certificate';
import {Keyring, type KeyOwner} from '@inkleaf/crypto/Keyring';
import {createEncryptedBody} from '@inkleaf/crypto/noteBody';
import type {EncryptNoteRequest} from '@inkleaf/model/encryptionProtocol';
import type {SyncResponse} from '@inkleaf/model/protocol';
import type {SeedAccount, SeedAccounts} from './accounts';
import {createSeedNote, type SeedNote} from './createSeedNote';

const CERTIFICATE_PASSWORD = 'inkleaf-secret';

async function seedCertificate({user, api}: SeedAccount): Promise<KeyOwner> {
  const certificate = await createCertificate(webcrypto, CERTIFICATE_PASSWORD);
  await api.sendRequest('PUT', '/account/certificate', {
    ...certificate,
    previousPrivateKeyWrapped: null,
  });
  return {id: user.id, encPublicKey: certificate.encPublicKey};
}

async function seedEncryptedNote(
  account: SeedAccount,
  spaceId: string,
  seedNote: SeedNote,
  owners: KeyOwner[],
): Promise<void> {
  const {api} = account;
  const {id, state} = await createSeedNote(account, seedNote, spaceId);
  const keyring = await Keyring.createKeyring(webcrypto, id, owners);
  const request: EncryptNoteRequest = {
    baseVersion: state.version,
    cipher: await keyring.createCipher(createEncryptedBody(state)),
    comments: [],
    attachments: [],
  };
  await api.backdateRequests(seedNote.ageInDays, () =>
    api.sendRequest('POST', `/notes/${id}/encrypt`, request),
  );
}

/** In the group's note, Mei has the key, Omar is waiting for it and Sam has no certificate. */
export async function seedEncryption({
  ana,
  mei,
  omar,
}: SeedAccounts): Promise<void> {
  const [anaKey, meiKey] = await Promise.all([
    seedCertificate(ana),
    seedCertificate(mei),
    seedCertificate(omar),
  ]);
  await seedEncryptedNote(
    ana,
    ana.user.personalSpaceId,
    {fileName: 'safe-deposit.md', ageInDays: 3},
    [anaKey],
  );
  const {spaces} = await ana.api.sendRequest<SyncResponse>('GET', '/sync');
  for (const {id} of spaces.filter(({type}) => type === 'group')) {
    await seedEncryptedNote(
      ana,
      id,
      {fileName: 'salary-review.md', ageInDays: 4},
      [anaKey, meiKey],
    );
  }
}
