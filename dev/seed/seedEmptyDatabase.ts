import type {DevServer} from '../server/createDevServer';
import {seedAccounts, type SeedAccounts} from './accounts';
import {seedCollaboration} from './collaboration';
import {seedFiles} from './files';
import {seedDiagrams} from './diagrams';
import {seedJournal} from './journal';
import {seedLibrary} from './library';
import {seedTeams} from './teams';

/** One step for each feature, run in order. */
const SEED_STEPS: ((accounts: SeedAccounts) => Promise<void>)[] = [
  seedLibrary,
  seedJournal,
  seedDiagrams,
  seedTeams,
  seedFiles,
  seedCollaboration,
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
    await runStep(accounts);
  }
  for (const {api} of Object.values(accounts)) {
    await api.sendRequest('POST', '/auth/signout');
  }
}
