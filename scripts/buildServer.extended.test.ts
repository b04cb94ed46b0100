import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {sendRequest} from '@inkleaf/server/testing/sendRequest';
import {spawnServerProcess} from '@inkleaf/server/testing/serverProcess';
import {createTestDatabase} from '@inkleaf/server/testing/testDatabase';
import {
  createTestEmail,
  TEST_PASSWORD,
} from '@inkleaf/server/testing/testServer';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {createFakeBilling} from '../dev/billing.fake';

const outputDirectory = path.resolve('dist', `test-${randomUUID()}`);
const serverDirectory = path.join(outputDirectory, 'server');
const mainFile = path.join(serverDirectory, 'main.js');
// Without job workers the server sends no mail.
const environment = {JOB_CONCURRENCY: '0', LOG_LEVEL: 'info'};

beforeAll(async () => {
  execFileSync(
    process.execPath,
    ['--import=tsx', 'scripts/buildServer.ts', outputDirectory],
    {stdio: 'pipe'},
  );
  mkdirSync(path.join(outputDirectory, 'web'));
  writeFileSync(path.join(outputDirectory, 'web/index.html'), 'web app');
  environment.DATABASE_URL = (await createTestDatabase()).url;
});
afterAll(() => rmSync(outputDirectory, {recursive: true, force: true}));

it('bundles nothing from dev/ or the test helpers', () => {
  const sourceFiles = readdirSync(serverDirectory, {recursive: true})
    .filter(file => file.endsWith('.map'))
    .flatMap(
      file =>
        JSON.parse(readFileSync(path.join(serverDirectory, file), 'utf8'))
          .sources,
    );
  expect(sourceFiles).toContainEqual(
    expect.stringContaining('server/src/main.ts'),
  );
  expect(
    sourceFiles.filter(file => /\.\.\/dev\/|src\/.*testing\//.test(file)),
  ).toEqual([]);
});

it('serves the API and the web app, and runs admin commands', async () => {
  const url = await spawnServerProcess([mainFile], environment).waitForUrl();
  const email = createTestEmail();
  const {token} = (
    await sendRequest(`${url}/auth/signup`, 'POST', {
      body: {email, password: TEST_PASSWORD},
    })
  ).body;
  expect((await sendRequest(`${url}/sync`, 'GET', {token})).status).toBe(200);
  expect((await sendRequest(`${url}/app/library`, 'GET')).body).toBe('web app');
  expect((await sendRequest(`${url}/dev/outbox`, 'GET')).status).toBe(404);

  const admin = spawnServerProcess(
    [path.join(serverDirectory, 'admin.js'), 'reset-credentials', email],
    environment,
  );
  expect(await admin.exited).toEqual({
    exitCode: 0,
    output: expect.stringContaining('Revoked'),
  });
  expect((await sendRequest(`${url}/sync`, 'GET', {token})).status).toBe(401);
});

it("refuses the fake billing service's receipt", async () => {
  const url = await spawnServerProcess([mainFile], environment).waitForUrl();
  const {token} = (
    await sendRequest(`${url}/auth/signup`, 'POST', {
      body: {email: createTestEmail(), password: TEST_PASSWORD},
    })
  ).body;
  const billing = createFakeBilling({setSecret: async () => {}}, 'grant');
  const {entitlement} = await billing.purchase('premium_monthly');
  expect(
    await sendRequest(`${url}/plan/verify`, 'POST', {token, body: entitlement}),
  ).toMatchObject({status: 400, body: {code: 'invalid_receipt'}});
  expect((await sendRequest(`${url}/plan`, 'GET', {token})).body).toMatchObject(
    {plan: 'free', stores: []},
  );
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = spawnServerProcess([mainFile], environment);
  const url = await server.waitForUrl();
  const request = http.request(`${url}/auth/code/request`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(request, 'continue');

  const exited = server.stopProcess();
  const checkHealth = () =>
    fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    );
  await expect.poll(checkHealth, {timeout: 20_000}).toBe(false);
  request.end(JSON.stringify({email: createTestEmail()}));
  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(200);
  expect((await exited).exitCode).toBe(0);
});
