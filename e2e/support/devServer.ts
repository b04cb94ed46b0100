import {findFreePorts} from '../../server/src/testing/findFreePorts';
import {startTemporaryServer} from '../../server/src/testing/temporaryServer';

export interface ServerInfo {
  url: string;
  databaseUrl: string;
  inboxSmtpPort: number;
  /** The one loopback port from which the server may clip pages. */
  clipSitePort: number;
  storageDirectory: string;
}

/** Starts `dev/main.ts` on a temporary database, serving the built app from `webDirectory`. */
export async function startDevServer(webDirectory: string) {
  const [port, inboxSmtpPort, clipSitePort] = await findFreePorts(3);
  const {stopServer, ...server} = await startTemporaryServer(
    ['--import=tsx', 'dev/main.ts', '--no-seed', '--loopback-only'],
    port,
    {
      INBOX_SMTP_PORT: String(inboxSmtpPort),
      CLIP_ALLOWED_HOSTS: `127.0.0.1:${clipSitePort}`,
      WEB_DIRECTORY: webDirectory,
    },
  );
  const info: ServerInfo = {...server, inboxSmtpPort, clipSitePort};
  return {info, stopServer};
}
