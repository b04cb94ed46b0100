import type {ServerContext} from '@inkleaf/server/core/context';
import type {DevServer} from '../server/createDevServer';
import {seedAccounts, type SeedAccounts} from './accounts';
import {seedCapture} from './capture';
import {seedCollaboration} from './collaboration';
import {seedEncryption} from './encryption';
import {seedFiles} from './files';
import {seedDiagrams} from './diagrams';
import {seedJournal} from './journal';
import {seedLibrary} from './library';
import {seedMedia} from './media';
import {seedTeams} from './teams';

/** One step for each feature, run in order. */
const SEED_STEPS: ((
  accounts: SeedAccounts,
  context: ServerContext,
) => Promise<void>)[] = [
  seedLibrary,
  seedJournal,
  seedDiagrams,
  seedMedia,
  seedTeams,
  seedFiles,
  seedCollaboration,
  seedCapture,
  seedEncryption,
];

/** Does nothing if the database has an account. */
export async function seedEmptyDatabase(server: DevServer): Promise<void> {
  const existingUser = await server.context.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser) {
    return;
  }
  const accounts = await seedAccounts(server);
  for (const runStep of SEED_STEPS) {
    await runStep(accounts, server.context);
  }
  for (const {api} of Object.values(accounts)) {
    await api.sendRequest('POST', '/auth/signout');
  }
}
