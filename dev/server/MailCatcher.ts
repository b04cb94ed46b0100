import {normalizeEmail} from '@inkleaf/model/names';
import type {Mail, MailTransport} from '@inkleaf/server/core/mail';

/** Keeps outgoing mail in memory instead of sending it. */
export class MailCatcher implements MailTransport {
  private readonly mails: Mail[] = [];
  onMail?: (mail: Mail) => void;

  async sendMail(mail: Mail): Promise<void> {
    this.mails.push(mail);
    this.onMail?.(mail);
  }

  /** Returns the mails to `recipient`, or all mails, newest first. */
  listMails(recipient?: string): Mail[] {
    return this.mails
      .filter(mail => !recipient || mail.to === normalizeEmail(recipient))
      .reverse();
  }
}
