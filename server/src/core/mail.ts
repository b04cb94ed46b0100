import {createTransport} from 'nodemailer';
import type {Config} from './config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Send from a job, so that a mail is retried while the mail server is unreachable. */
export interface MailTransport {
  sendMail(mail: Mail): Promise<void>;
}

declare module './jobs' {
  interface JobPayloads {
    /** The payload is stored until it is sent, so it must hold no secret. */
    sendMail: Mail;
  }
}

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpTransport({
  smtpUrl,
  mailFrom,
}: Config): MailTransport {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({to, subject, text}) {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({
        from: mailFrom,
        to: {name: '', address: to},
        subject,
        text,
      });
    },
  };
}
