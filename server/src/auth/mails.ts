import {CODE_LIFETIME_MINUTES} from '@inkleaf/model/accountProtocol';
import type {Mail} from '../core/mail';

const CODE_MAIL_WORDING = {
  confirmEmail: {
    subject: 'Confirm your Inkleaf address',
    action: 'confirm your e-mail address',
  },
  signIn: {
    subject: 'Your Inkleaf sign-in code',
    action: 'sign in or reset your password',
  },
  changeEmail: {
    subject: 'Confirm your new Inkleaf address',
    action: 'move your account to this address',
  },
  addSender: {
    subject: 'Confirm this address for your Inkleaf inbox',
    action: 'forward mail to your notes from this address',
  },
};

export type CodePurpose = keyof typeof CODE_MAIL_WORDING;

/** Includes nothing that the requester typed, since the recipient may be a third party. */
export function createCodeMail(
  email: string,
  purpose: CodePurpose,
  code: string,
): Mail {
  const {subject, action} = CODE_MAIL_WORDING[purpose];
  return {
    to: email,
    subject,
    text: [
      `Your code is ${code}`,
      `Enter it in Inkleaf to ${action}. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this mail. Never give the code to anyone.",
    ].join('\n\n'),
  };
}

export function createEmailChangedMail(
  previousEmail: string,
  email: string,
): Mail {
  return {
    to: previousEmail,
    subject: 'Your Inkleaf address was changed',
    text: `Your Inkleaf account now signs in as ${email}.\n\nIf you didn't do this, contact the people who run your Inkleaf server.`,
  };
}
