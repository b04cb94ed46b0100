import {setTimeout} from 'node:timers/promises';
import type {ServerContext} from '@inkleaf/server/core/context';
import type {Server} from '@inkleaf/server/createServer';
import Type from 'typebox';
import type {MailCatcher} from './MailCatcher';

const DELIVERY_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 10;

/** Waits for the mail jobs that were queued before this call. */
async function waitForQueuedMail({pool}: ServerContext): Promise<void> {
  const deadline = Date.now() + DELIVERY_TIMEOUT_MS;
  let {rows} = await pool.query<{id: number}>(
    "SELECT id FROM graphile_worker.jobs WHERE task_identifier LIKE 'send%Mail' AND run_at <= now()",
  );
  while (rows.length > 0 && Date.now() < deadline) {
    await setTimeout(POLL_INTERVAL_MS);
    ({rows} = await pool.query(
      'SELECT id FROM graphile_worker.jobs WHERE id = ANY($1)',
      [rows.map(row => row.id)],
    ));
  }
}

export function registerOutbox(
  {httpServer, context}: Server,
  mailCatcher: MailCatcher,
): void {
  httpServer.get(
    '/dev/outbox',
    {
      config: {isPublic: true},
      schema: {
        hide: true,
        querystring: Type.Object({to: Type.Optional(Type.String())}),
      },
    },
    async request => {
      await waitForQueuedMail(context);
      // A query string decodes the unescaped `+` of an address as a space.
      return mailCatcher.listMails(
        request.query.to?.trim().replaceAll(' ', '+'),
      );
    },
  );
}
