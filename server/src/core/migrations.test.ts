import {expect, it, onTestFinished} from 'vitest';
import {createDatabaseIfMissing} from '../../../dev/server/databases';
import {reserveTestDatabase} from '../testing/testDatabase';
import {createTestUser, startTestServer} from '../testing/testServer';

it('migrates an empty database when several servers start together', async () => {
  const {url: databaseUrl} = reserveTestDatabase();
  await createDatabaseIfMissing(databaseUrl);
  const servers = await Promise.all(
    [1, 2, 3].map(() => startTestServer({databaseUrl})),
  );
  onTestFinished(() => Promise.all(servers.map(server => server.close())));
  const {token, user} = await createTestUser(servers[0]);
  expect(
    (await servers[2].request('GET', '/account', {token})).body,
  ).toMatchObject(user);
});
