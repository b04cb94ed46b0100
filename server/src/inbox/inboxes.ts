import type {Space} from '@inkleaf/model/entities';
import {normalizeEmail} from '@inkleaf/model/names';
import {canActOnSpace} from '@inkleaf/model/permissions';
import type {ServerContext} from '../core/context';
import type {Queryable} from '../core/database';
import {authorizeSpace} from '../policy/authorization';
import {selectActiveMemberships} from '../policy/grants';
import {createInboxLocalPart, toSpace} from '../spaces/spaces';
import {isAnyOf} from '../utils/sqlConditions';
import {SmtpRefusal} from './SmtpRefusal';

export type Inbox = Pick<Space, 'id' | 'type' | 'ownerId'>;

/** Throws 550 for any address that is not an inbox of this server, so nothing is ever relayed. */
export async function getInbox(
  {config, db}: ServerContext,
  address: string,
): Promise<Inbox> {
  const email = normalizeEmail(address);
  const domainSuffix = `@${config.inboxDomain}`;
  if (!email.endsWith(domainSuffix)) {
    throw new SmtpRefusal(550, 'This server does not relay mail.');
  }
  return db
    .selectFrom('spaces')
    .select(['id', 'type', 'ownerId'])
    .where('inboxLocalPart', '=', email.slice(0, -domainSuffix.length))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(
      () => new SmtpRefusal(550, 'There is no inbox with this address.'),
    );
}

/** Returns the users who have confirmed `email`; the one whose account has it comes first. */
async function listSenderIds(db: Queryable, email: string): Promise<string[]> {
  const accounts = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('emailConfirmed', '=', true)
    .execute();
  const senders = await db
    .selectFrom('inboxSenders')
    .select('userId as id')
    .where('email', '=', email)
    .orderBy('userId')
    .execute();
  return [...accounts, ...senders].map(row => row.id);
}

/** Returns the user as whom mail from `fromAddress` is saved in `inbox`, or throws 550. */
export async function getAuthorId(
  db: Queryable,
  inbox: Inbox,
  fromAddress: string,
): Promise<string> {
  const senderIds = await listSenderIds(db, fromAddress);
  if (senderIds.length === 0) {
    throw new SmtpRefusal(
      550,
      'The sender is not a registered, confirmed address.',
    );
  }
  if (inbox.type === 'personal') {
    return inbox.ownerId;
  }
  const members = await selectActiveMemberships(db)
    .select(['userId', 'role'])
    .where('spaceId', '=', inbox.id)
    .where(isAnyOf('userId', senderIds))
    .execute();
  const authorId = senderIds.find(id =>
    members.some(
      ({userId, role}) => userId === id && canActOnSpace(role, 'createNote'),
    ),
  );
  if (!authorId) {
    throw new SmtpRefusal(
      550,
      members.length > 0
        ? 'The sender is a reader, and cannot add notes to this group.'
        : 'The sender is not a member of this group.',
    );
  }
  return authorId;
}

/** The previous address stops working at once. */
export async function regenerateInboxAddress(
  context: ServerContext,
  userId: string,
  spaceId: string,
): Promise<Space> {
  await authorizeSpace(context.db, userId, spaceId, 'manageInbox');
  const row = await context.db
    .updateTable('spaces')
    .set({inboxLocalPart: createInboxLocalPart()})
    .where('id', '=', spaceId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toSpace(context, row);
}
