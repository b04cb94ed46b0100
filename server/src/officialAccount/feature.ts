import type {ServerFeature} from '../core/feature';
import {registerCallbackRoutes} from './callbackRoutes';
import {pruneReceipts} from './handleMessage';
import {unlinkUser} from './links';
import {registerSettingsRoutes} from './settingsRoutes';
import {linkLocationIndexesMigration, officialAccountMigration} from './tables';

declare module '../core/jobs' {
  interface JobPayloads {
    pruneOfficialAccountReceipts: object;
  }
}

export const officialAccountFeature: ServerFeature = {
  migrations: {
    '057_official_account': officialAccountMigration,
    '058_link_location_indexes': linkLocationIndexesMigration,
  },
  registerFeature(server, context) {
    const {config, hooks, jobs} = context;
    registerSettingsRoutes(server, context);
    if (config.officialAccount) {
      registerCallbackRoutes(server, context, config.officialAccount);
    }
    hooks.addHandler('credentialsRevoked', (transaction, {userId}) =>
      unlinkUser(transaction, userId),
    );
    jobs.registerJob(
      'pruneOfficialAccountReceipts',
      () => pruneReceipts(context),
      {cron: '57 3 * * *'},
    );
  },
};
