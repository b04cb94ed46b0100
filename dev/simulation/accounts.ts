import assert from 'node:assert/strict';
import {webcrypto} from 'node:crypto';
import {
  createCertificate,
  unlockCertificate,
} from '@inkleaf/crypto/certificate';
import {createBlock} from '@inkleaf/model/blocks';
import {createId} from '@inkleaf/model/ids';
import {createSession} from '@inkleaf/server/auth/sessions';
import {confirmEmail, createUser, getUser} from '@inkleaf/server/auth/users';
import type {ServerContext} from '@inkleaf/server/core/context';
import {createGroup} from '@inkleaf/server/groups/groups';
import {createNotes} from '@inkleaf/server/notes/createNote';
import {setMemberRole} from '@inkleaf/server/spaces/memberships';
import {memoize} from 'es-toolkit';

export const CERTIFICATE_PASSWORD = 'simulated certificate password';

/** Generating a key pair costs more than a whole scenario, so the accounts of one name share it. */
const getKeys = memoize(async (_name: string) => {
  const certificate = await createCertificate(webcrypto, CERTIFICATE_PASSWORD);
  return {
    certificate,
    keyPair: await unlockCertificate(
      webcrypto,
      certificate,
      CERTIFICATE_PASSWORD,
    ),
  };
});

/** Creates a signed-in account with a confirmed address and a certificate. */
async function createAccount(
  context: ServerContext,
  name: string,
  seed: number,
) {
  const {certificate, keyPair} = await getKeys(name);
  const email = `${name}-${seed}@example.test`;
  return context.db.transaction().execute(async transaction => {
    const userId = await createUser(context, transaction, {
      email,
      displayName: name,
      passwordHash: null,
    });
    assert(userId, `address ${email} is taken`);
    await confirmEmail(context, transaction, userId, email);
    await transaction
      .updateTable('users')
      .set(certificate)
      .where('id', '=', userId)
      .execute();
    return {
      keyPair,
      token: await createSession(context, transaction, userId, 'Simulation'),
      user: await getUser(context, transaction, userId),
    };
  });
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** Creates a group with an owner, two editors and a note of two empty paragraphs. */
export async function createGroupAccounts(
  context: ServerContext,
  seed: number,
) {
  const owner = await createAccount(context, 'owner', seed);
  const members = await Promise.all(
    ['member1', 'member2'].map(name => createAccount(context, name, seed)),
  );
  const spaceId = createId();
  await context.db.transaction().execute(async transaction => {
    await createGroup(context, transaction, owner.user.id, {
      id: spaceId,
      name: 'Team',
    });
    for (const {user} of members) {
      await setMemberRole(context, transaction, {
        spaceId,
        userId: user.id,
        role: 'editor',
      });
    }
    const blocks = Array.from({length: 2}, () =>
      createBlock('paragraph', {text: ''}),
    );
    await createNotes(context, transaction, owner.user.id, [
      {
        id: createId(),
        spaceId,
        folderId: null,
        title: '',
        format: 'rich',
        blocks,
      },
    ]);
  });
  return {spaceId, owner, members};
}
