import {readFileSync} from 'node:fs';
import {findFreePorts} from '@inkleaf/server/testing/findFreePorts';
import {spawnServerProcess} from '@inkleaf/server/testing/serverProcess';
import {reserveTestDatabase} from '@inkleaf/server/testing/testDatabase';
import {sendRequest} from '@inkleaf/server/testing/sendRequest';
import {expect, it} from 'vitest';

const spawnDevServer = databaseUrl =>
  spawnServerProcess(['--import=tsx', 'dev/main.ts', '--loopback-only'], {
    DATABASE_URL: databaseUrl,
    WEB_DIRECTORY: 'dev/web',
  });

/** Signs in with the first login of dev/README.md. */
async function listSeededNoteIds(url) {
  const [, password, email] = readFileSync('dev/README.md', 'utf8').match(
    /is `(\S+)`[^]*?`(\S+@\S+)`/,
  );
  const {token} = (
    await sendRequest(`${url}/auth/signin`, 'POST', {body: {email, password}})
  ).body;
  const {notes} = (await sendRequest(`${url}/sync`, 'GET', {token})).body;
  return notes.map(note => note.id).sort();
}

it('creates and seeds its database once, and lists mail in the outbox', async () => {
  const {url: databaseUrl} = reserveTestDatabase();
  const firstServer = spawnDevServer(databaseUrl);
  const noteIds = await listSeededNoteIds(await firstServer.waitForUrl());
  expect(noteIds.length).toBeGreaterThan(5);
  expect((await firstServer.stopProcess()).exitCode).toBe(0);

  const url = await spawnDevServer(databaseUrl).waitForUrl();
  expect(await listSeededNoteIds(url)).toEqual(noteIds);
  await sendRequest(`${url}/auth/code/request`, 'POST', {
    body: {email: 'a+b@example.test'},
  });
  expect(
    (await sendRequest(`${url}/dev/outbox?to=A+b@example.test`, 'GET')).body,
  ).toEqual([
    {
      to: 'a+b@example.test',
      subject: 'Your Inkleaf sign-in code',
      text: expect.stringMatching(/\b\d{6}\b/),
    },
  ]);
}, 180_000);

it('names the address and the setting when PostgreSQL does not answer', async () => {
  const [port] = await findFreePorts(1);
  const {exitCode, output} = await spawnDevServer(
    `postgres://inkleaf:secret@127.0.0.1:${port}/notes`,
  ).exited;
  expect(exitCode).toBe(1);
  expect(output).toContain(`inkleaf@127.0.0.1:${port}/notes`);
  expect(output).toContain('DATABASE_URL');
  expect(output).not.toContain('secret');
});
