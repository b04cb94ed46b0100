import {randomInt} from 'node:crypto';
import {CODE_LIFETIME_MINUTES} from '@inkleaf/model/accountProtocol';
import type {
  LinkCode,
  OfficialAccountLocation,
  OfficialAccountStatus,
} from '@inkleaf/model/captureProtocol';
import {canActOnSpace} from '@inkleaf/model/permissions';
import type {Updateable} from 'kysely';
import {getTimestamp, MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {Database, DatabaseTransaction, Queryable} from '../core/database';
import {computeSha256} from '../core/hash';
import {lockTargetFolders} from '../folders/targetFolders';
import {authorizeSpace} from '../policy/authorization';
import {selectActiveMemberships} from '../policy/grants';

/** Omits the characters that are easily confused. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_PREFIX = 'INK';
const CODE_GROUP_LENGTH = 4;
const CODE_PATTERN = new RegExp(
  `^${CODE_PREFIX}[${CODE_ALPHABET}]{${2 * CODE_GROUP_LENGTH}}$`,
);

/** Ignores case, separators and full-width forms. */
function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

export function isLinkCode(text: string): boolean {
  return CODE_PATTERN.test(normalizeCode(text));
}

function createCodeGroup(): string {
  return Array.from({length: CODE_GROUP_LENGTH}, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

async function upsertLink(
  db: Queryable,
  userId: string,
  changes: Updateable<Database['officialAccountLinks']>,
): Promise<void> {
  await db
    .insertInto('officialAccountLinks')
    .values({...changes, userId})
    .onConflict(conflict => conflict.column('userId').doUpdateSet(changes))
    .execute();
}

/** Invalidates the user's previous code. */
export async function createLinkCode(
  {db, clock}: ServerContext,
  userId: string,
): Promise<LinkCode> {
  const code = [CODE_PREFIX, createCodeGroup(), createCodeGroup()].join('-');
  const expiresAt = getTimestamp(clock, CODE_LIFETIME_MINUTES * MINUTE_MS);
  await upsertLink(db, userId, {
    codeHash: computeSha256(normalizeCode(code)),
    codeExpiresAt: expiresAt,
  });
  return {code, expiresAt};
}

export async function unlinkFollower(
  db: Queryable,
  openId: string,
): Promise<void> {
  await db
    .updateTable('officialAccountLinks')
    .set({openId: null})
    .where('openId', '=', openId)
    .execute();
}

export async function unlinkUser(db: Queryable, userId: string): Promise<void> {
  await db
    .deleteFrom('officialAccountLinks')
    .where('userId', '=', userId)
    .execute();
}

/** Consumes `code` and links the follower to its user alone. Returns false for an invalid code. */
export async function linkFollower(
  {clock}: ServerContext,
  transaction: DatabaseTransaction,
  openId: string,
  code: string,
): Promise<boolean> {
  const link = await transaction
    .updateTable('officialAccountLinks')
    .set({codeHash: null, codeExpiresAt: null})
    .where('codeHash', '=', computeSha256(normalizeCode(code)))
    .where('codeExpiresAt', '>', getTimestamp(clock))
    .returning('userId')
    .executeTakeFirst();
  if (link) {
    await unlinkFollower(transaction, openId);
    await upsertLink(transaction, link.userId, {openId});
  }
  return link !== undefined;
}

/** The location is the personal space unless the user chose one in which they can still create notes. */
export async function getLinkStatus(
  db: Queryable,
  userId: string,
): Promise<Omit<OfficialAccountStatus, 'accountName'>> {
  const {personalSpaceId, openId, spaceId, folderId} = await db
    .selectFrom('users')
    .leftJoin('officialAccountLinks', 'userId', 'users.id')
    .select(['personalSpaceId', 'openId', 'spaceId', 'folderId'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const membership = await selectActiveMemberships(db)
    .select(['spaceId', 'role'])
    .where('userId', '=', userId)
    .where('spaceId', '=', spaceId)
    .executeTakeFirst();
  return {
    isLinked: openId !== null,
    location:
      membership && canActOnSpace(membership.role, 'createNote')
        ? {spaceId: membership.spaceId, folderId}
        : {spaceId: personalSpaceId, folderId: null},
  };
}

export async function setLinkLocation(
  transaction: DatabaseTransaction,
  userId: string,
  location: OfficialAccountLocation,
): Promise<void> {
  await authorizeSpace(transaction, userId, location.spaceId, 'createNote');
  const resolveFolderId = await lockTargetFolders(transaction, [
    location.folderId,
  ]);
  await upsertLink(transaction, userId, {
    spaceId: location.spaceId,
    folderId: resolveFolderId(location),
  });
}
