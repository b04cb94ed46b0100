import type {User} from '@inkleaf/model/entities';
import type {AuthResponse} from '@inkleaf/model/protocol';
import type {Mail} from '@inkleaf/server/core/mail';
import type {DevServer} from '../server/createDevServer';
import {SeedApi} from './SeedApi';

const SEED_PASSWORD = 'inkleaf-demo';

export interface SeedAccount {
  user: User;
  api: SeedApi;
}

export type SeedAccounts = Record<'ana' | 'mei' | 'omar' | 'sam', SeedAccount>;

async function createAccount(
  server: DevServer,
  email: string,
  displayName: string,
): Promise<SeedAccount> {
  const {token} = await new SeedApi(server).sendRequest<AuthResponse>(
    'POST',
    '/auth/signup',
    {
      email,
      displayName,
      password: SEED_PASSWORD,
    },
  );
  const api = new SeedApi(server, token);
  const [mail] = await api.sendRequest<Mail[]>(
    'GET',
    `/dev/outbox?to=${email}`,
  );
  const code = mail?.text.match(/\d{6}/)?.[0];
  const {user} = await api.sendRequest<AuthResponse>(
    'POST',
    '/auth/code/verify',
    {email, code},
  );
  return {user, api};
}

/** Creates the logins that dev/README.md lists. */
export async function seedAccounts(server: DevServer): Promise<SeedAccounts> {
  return {
    ana: await createAccount(server, 'ana@example.com', 'Ana Ribeiro'),
    mei: await createAccount(server, 'mei@example.com', 'Mei Lin'),
    omar: await createAccount(server, 'omar@example.com', 'Omar Haddad'),
    sam: await createAccount(server, 'sam@example.com', 'Sam Okafor'),
  };
}
