import {
  loadConfig,
  type Config,
  type Environment,
} from '@inkleaf/server/core/config';
import {getDefaultDatabaseUrl} from './databases';

const DEV_SETTINGS = {
  LOG_LEVEL: 'warn',
  INBOX_DOMAIN: 'inbox.inkleaf.test',
  // Every client of a dev server shares the loopback address.
  RATE_LIMIT_PER_ADDRESS: '1000000',
  OFFICIAL_ACCOUNT_NAME: 'Inkleaf Notes',
  OFFICIAL_ACCOUNT_TOKEN: 'devtoken',
  OFFICIAL_ACCOUNT_APP_ID: 'wx0000000000000000',
  OFFICIAL_ACCOUNT_AES_KEYS: 'A'.repeat(43),
};

export function loadDevConfig(environment: Environment): Config {
  return loadConfig({
    ...DEV_SETTINGS,
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || getDefaultDatabaseUrl(),
  });
}
