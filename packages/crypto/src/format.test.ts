import {
  createDecipheriv,
  createPrivateKey,
  hash,
  pbkdf2Sync,
  privateDecrypt,
  webcrypto,
} from 'node:crypto';
import {createId} from '@inkleaf/model/ids';
import {createNoteState} from '@inkleaf/model/merge/noteState';
import {expect, it} from 'vitest';
import {createCertificate, unlockCertificate} from './certificate';
import {DecryptionError} from './errors';
import {Keyring} from './Keyring';
import {createEncryptedBody} from './noteBody';
import {createSealers, createUnsealers, SEAL_OVERHEAD_LENGTH} from './sealing';

const PASSWORD = 'crème brûlée 密码';
const TEXT = 'Gate 14 🛫 预算 مرحبا';
const noteId = createId();
const [owner, member] = await Promise.all(
  [0, 1].map(async () => ({
    id: createId(),
    ...(await createCertificate(webcrypto, PASSWORD)),
  })),
);
const keyPair = await unlockCertificate(webcrypto, owner, PASSWORD);
const keyring = await Keyring.createKeyring(webcrypto, noteId, [owner, member]);

/** Follows docs/encryption.md, and uses nothing of this package. */
function decryptWithNode(
  {encPublicKey, encPrivateKeyWrapped},
  cipherJson,
  fileEnvelope,
) {
  const decodeBase64 = text => Buffer.from(text, 'base64');
  function openEnvelope(keys, scope, envelope) {
    const key = keys.find(candidate =>
      hash('sha256', candidate).startsWith(envelope.toString('hex', 1, 17)),
    );
    const decipher = createDecipheriv(
      'aes-256-gcm',
      key,
      envelope.subarray(17, 29),
    );
    decipher
      .setAAD(Buffer.from(`inkleaf/${envelope[0]}/${scope}`))
      .setAuthTag(envelope.subarray(-16));
    return Buffer.concat([
      decipher.update(envelope.subarray(29, -16)),
      decipher.final(),
    ]);
  }

  const fingerprint = hash('sha256', decodeBase64(encPublicKey));
  const wrapped = JSON.parse(encPrivateKeyWrapped);
  const passwordKey = pbkdf2Sync(
    PASSWORD.normalize('NFKC'),
    decodeBase64(wrapped.salt),
    200_000,
    32,
    'sha256',
  );
  const pkcs8 = openEnvelope(
    [passwordKey],
    `certificate/${fingerprint}`,
    decodeBase64(wrapped.privateKey),
  );
  const privateKey = createPrivateKey({
    key: pkcs8,
    format: 'der',
    type: 'pkcs8',
  });

  const cipher = JSON.parse(cipherJson);
  const {wrappedKey} = cipher.recipients.find(
    recipient => recipient.fingerprint === fingerprint,
  );
  const noteKey = privateDecrypt(
    {key: privateKey, oaepHash: 'sha256'},
    decodeBase64(wrappedKey),
  );
  const previousKeys = JSON.parse(
    openEnvelope(
      [noteKey],
      `${noteId}/keys`,
      decodeBase64(cipher.previousKeys),
    ),
  );
  const keys = [noteKey, ...previousKeys.map(decodeBase64)];
  return {
    modulusLength: privateKey.asymmetricKeyDetails.modulusLength,
    body: JSON.parse(
      openEnvelope(keys, `${noteId}/body`, decodeBase64(cipher.body)),
    ),
    file: openEnvelope(
      keys,
      `${noteId}/file/attachment`,
      Buffer.from(fileEnvelope),
    ).toString(),
  };
}

it('is decrypted by node:crypto alone, also after a key rotation', async () => {
  const block = {id: 'first', type: 'paragraph', fields: {text: TEXT}};
  const fileEnvelope = await keyring.encryptBytes(
    'file/attachment',
    Buffer.from('file content'),
  );
  const rotatedKeyring = await keyring.retainReaders([owner]);
  const cipher = await rotatedKeyring.createCipher(
    createEncryptedBody(
      createNoteState({title: '', format: 'rich', blocks: [block]}),
    ),
  );
  expect(rotatedKeyring).not.toBe(keyring);
  expect(decryptWithNode(owner, cipher, fileEnvelope)).toMatchObject({
    modulusLength: 2048,
    body: {state: {entries: [{block}]}},
    file: 'file content',
  });
});

it('uses a new nonce for each encryption', async () => {
  const envelopes = await Promise.all(
    Array.from({length: 100}, () => keyring.encryptJson('body', TEXT)),
  );
  expect(new Set(envelopes).size).toBe(100);
});

it('rejects an envelope with any altered byte or of any shorter length', async () => {
  const envelope = await keyring.encryptBytes('body', Buffer.from(TEXT));
  for (const index of envelope.keys()) {
    await expect(
      keyring.decryptBytes('body', envelope.with(index, envelope[index] ^ 1)),
    ).rejects.toThrow(DecryptionError);
    await expect(
      keyring.decryptBytes('body', envelope.subarray(0, index)),
    ).rejects.toThrow(DecryptionError);
  }
});

it('rejects ciphertext that was swapped between notes, files or purposes', async () => {
  const cipher = JSON.parse(await keyring.createCipher(TEXT));
  await expect(
    Keyring.openKeyring(webcrypto, createId(), cipher, keyPair),
  ).rejects.toThrow(DecryptionError);
  await expect(keyring.decryptJson('comment', cipher.body)).rejects.toThrow(
    DecryptionError,
  );
  await expect(
    keyring.decryptJson(
      'file/second',
      await keyring.encryptJson('file/first', TEXT),
    ),
  ).rejects.toThrow(DecryptionError);
});

it('unlocks with the password in any Unicode form, but not with another password or public key', async () => {
  expect(
    (await unlockCertificate(webcrypto, owner, PASSWORD.normalize('NFD')))
      .fingerprint,
  ).toBe(keyPair.fingerprint);
  await expect(
    unlockCertificate(webcrypto, owner, 'incorrect'),
  ).rejects.toThrow(DecryptionError);
  await expect(
    unlockCertificate(
      webcrypto,
      {...owner, encPublicKey: member.encPublicKey},
      PASSWORD,
    ),
  ).rejects.toThrow(DecryptionError);
});

it('unseals a value or bytes only for their note and certificate', async () => {
  const {sealValue, sealBytes} = await createSealers(
    webcrypto,
    owner.encPublicKey,
  );
  const {unsealValue, unsealBytes} = createUnsealers(webcrypto, keyPair);
  const sealedValue = await sealValue(noteId, `${TEXT}\ud800`);
  expect(await unsealValue(noteId, sealedValue)).toBe(`${TEXT}\ud800`);
  await expect(unsealValue(createId(), sealedValue)).rejects.toThrow(
    DecryptionError,
  );

  const bytes = new TextEncoder().encode(TEXT);
  const sealedBytes = await sealBytes(noteId, bytes);
  expect(sealedBytes).toHaveLength(bytes.length + SEAL_OVERHEAD_LENGTH);
  expect(await unsealBytes(noteId, sealedBytes)).toEqual(bytes);
  await expect(unsealBytes(createId(), sealedBytes)).rejects.toThrow(
    DecryptionError,
  );
  const memberSealers = await createSealers(webcrypto, member.encPublicKey);
  await expect(
    unsealBytes(noteId, await memberSealers.sealBytes(noteId, bytes)),
  ).rejects.toThrow(DecryptionError);
});
