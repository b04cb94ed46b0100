import type {Invitation, InviteRequest} from '@inkleaf/model/teamProtocol';
import {parseEmail} from '../auth/emailAddress';
import {findCredentials, getUser} from '../auth/users';
import {HOUR_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {RateLimit} from '../core/rateLimiter';
import {createInvitationMail} from './invitationMail';
import {lockEmail, saveInvitation} from './pendingInvitations';
import type {TargetHandler} from './targets';

interface InvitationCall {
  session: {userId: string};
  params: {id: string};
  body: InviteRequest;
}

/** No limit is keyed by the recipient alone, with which one sender could block all others. */
function getInvitationLimits(senderId: string, email: string): RateLimit[] {
  return [
    {
      key: `invite:pair:${senderId}:${email}`,
      maxAttempts: 30,
      windowMs: HOUR_MS,
    },
    {key: `invite:sender:${senderId}`, maxAttempts: 200, windowMs: HOUR_MS},
  ];
}

/**
 * Grants access at once if an account has confirmed the address, and otherwise saves an invitation.
 * For someone who already has access it changes the role and sends no mail.
 */
export async function sendInvitation<Grant>(
  context: ServerContext,
  handler: TargetHandler<Grant>,
  {session: {userId: actorId}, params: {id}, body}: InvitationCall,
): Promise<Grant | Invitation> {
  const {config, db, jobs, rateLimiter} = context;
  const {role} = body;
  const email = parseEmail(body.email);
  await rateLimiter.countAttempt(getInvitationLimits(actorId, email));

  return db.transaction().execute(async transaction => {
    await lockEmail(transaction, email);
    const {description, appPath} = await handler.lockTarget(
      transaction,
      id,
      actorId,
    );
    const account = await findCredentials(transaction, email);
    const userId = account?.emailConfirmed ? account.id : undefined;
    if (!userId || !(await handler.findGrant(transaction, id, userId))) {
      const mail = createInvitationMail({
        email,
        role,
        sender: await getUser(context, transaction, actorId),
        description,
        url: `${config.publicUrl}/app/${appPath}`,
        isPending: !userId,
      });
      await jobs.enqueueJob(transaction, 'sendMail', mail);
    }
    return userId
      ? handler.addGrant(context, transaction, id, {userId, role, actorId})
      : saveInvitation(context, transaction, {
          [handler.idColumn]: id,
          email,
          role,
          invitedBy: actorId,
        });
  });
}
