import type {TestServer} from './testServer';

/** Runs the queued mail jobs and returns the code in the newest mail to `email`. */
export async function readCode(
  server: TestServer,
  email: string,
): Promise<string> {
  await server.runJobs();
  return server.outbox.listMails(email)[0]!.text.match(/\b\d{6}\b/)![0];
}

export async function requestCode(
  server: TestServer,
  email: string,
): Promise<string> {
  await server.request('POST', '/auth/code/request', {body: {email}});
  return readCode(server, email);
}

export function getIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
