import {sql} from 'kysely';
import type {ServerFeature} from '../core/feature';
import {purgeExpiredTrash, purgeSpaces} from './purge';
import {registerTrashRoutes} from './routes';

declare module '../core/jobs' {
  interface JobPayloads {
    purgeTrash: object;
  }
}

export const trashFeature: ServerFeature = {
  registerFeature(server, context) {
    registerTrashRoutes(server, context);
    context.jobs.registerJob('purgeTrash', () => purgeExpiredTrash(context), {
      cron: '41 * * * *',
    });
    // The spaces feature has already handed over every group that has other members.
    context.hooks.addHandler('userDeleting', (transaction, {userId}) =>
      purgeSpaces(context, transaction, sql`owner_id = ${userId}`),
    );
  },
};
