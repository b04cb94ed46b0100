import type {SendMailOptions} from 'nodemailer';
import {deliverMail} from '../../../../dev/capture/deliverMail';
import {loopbackDnsResolver} from '../../../../dev/server/loopbackDnsResolver';
import type {Environment} from '../../core/config';
import {findFreePorts} from '../../testing/findFreePorts';
import {useTestServer} from '../../testing/testServer';

/** A test server with an SMTP listener. A domain authorises loopback unless `txtRecords` has an entry for it. */
export async function useInboxServer(environment: Environment = {}) {
  const port = (await findFreePorts(1))[0]!;
  const txtRecords = new Map<string, string | Error>();
  async function resolveRecords(name: string, recordType: string) {
    const record = txtRecords.get(name);
    if (record instanceof Error) {
      throw record;
    }
    return record
      ? [[record]]
      : loopbackDnsResolver.resolveRecords(name, recordType);
  }
  const server = useTestServer({
    environment: {INBOX_SMTP_PORT: String(port), ...environment},
    dependencies: {dnsResolver: {...loopbackDnsResolver, resolveRecords}},
  });
  /** Returns the last SMTP reply. */
  const sendMail = (mail: SendMailOptions): Promise<string> =>
    deliverMail(port, mail).then(
      result => result.response,
      error => error.response ?? Promise.reject(error),
    );
  return {server, port, txtRecords, sendMail};
}
