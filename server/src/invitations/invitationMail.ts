import type {Role, User} from '@inkleaf/model/entities';
import type {InviteRequest} from '@inkleaf/model/teamProtocol';
import type {Mail} from '../core/mail';

const ROLE_SENTENCES: Record<Role, string> = {
  owner: 'As an owner you can read, edit and comment, and manage the group.',
  editor: 'As an editor you can read, edit and comment.',
  reader: 'As a reader you can read and comment.',
};

interface InvitationMailOptions extends InviteRequest {
  sender: User;
  description: string;
  url: string;
  isPending: boolean;
}

export function createInvitationMail({
  email,
  role,
  sender,
  description,
  url,
  isPending,
}: InvitationMailOptions): Mail {
  // An unconfirmed address may belong to someone else, so the mail does not vouch for it.
  const senderLabel = sender.emailConfirmed
    ? `${sender.displayName} (${sender.email})`
    : sender.displayName;
  return {
    to: email,
    subject: `${sender.displayName} invited you to ${description} on Inkleaf`,
    text: [
      `${senderLabel} invited you to ${description}. ${ROLE_SENTENCES[role]}`,
      isPending
        ? `To accept, sign up or sign in as ${email} and confirm that address:\n${url}`
        : `Open it in Inkleaf:\n${url}`,
      "If you weren't expecting this, you can ignore this mail.",
    ].join('\n\n'),
  };
}
