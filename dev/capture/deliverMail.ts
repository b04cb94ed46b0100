import {createTransport, type SendMailOptions} from 'nodemailer';

/** Delivers `mail` to the SMTP listener on a loopback port. A refusal rejects with its `responseCode`. */
export function deliverMail(port: number, mail: SendMailOptions) {
  return createTransport({host: '127.0.0.1', port, ignoreTLS: true}).sendMail(
    mail,
  );
}
