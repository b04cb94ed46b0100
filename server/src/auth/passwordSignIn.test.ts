import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../core/clock';
import {readCode} from '../testing/codes';
import {dumpDatabase} from '../testing/dumpDatabase';
import {
  createTestEmail,
  createTestUser,
  TEST_PASSWORD,
  useTestServer,
} from '../testing/testServer';

const server = useTestServer();

const signUp = (fields = {}) =>
  server.request('POST', '/auth/signup', {
    body: {email: createTestEmail(), password: TEST_PASSWORD, ...fields},
  });
const signIn = (email, password = TEST_PASSWORD) =>
  server.request('POST', '/auth/signin', {body: {email, password}});

describe('POST /auth/signup', () => {
  it('creates a usable unconfirmed account with one empty personal space', async () => {
    const {token, user} = (await signUp({email: ' Noor@Example.Test '})).body;
    expect(user).toMatchObject({
      email: 'noor@example.test',
      displayName: 'noor',
      emailConfirmed: false,
      plan: 'free',
      storageUsedBytes: 0,
      encPublicKey: null,
      inboxAddress: expect.stringMatching(/.@inkleaf\.test$/),
    });
    const feed = (await server.request('GET', '/sync', {token})).body;
    expect(feed).toMatchObject({
      spaces: [{id: user.personalSpaceId, type: 'personal'}],
      folders: [],
      notes: [],
    });
  });

  it('accepts exactly one of several concurrent sign-ups for an address', async () => {
    const email = createTestEmail();
    const responses = await Promise.all(
      [email, email.toUpperCase(), ` ${email}`].map(email => signUp({email})),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409, 409,
    ]);
  });

  it.each([
    {email: 'no-at-sign'},
    {email: 'a@example.test, b@example.test'},
    {email: 'a@example.test\r\nBcc: b'},
    {email: `${'a'.repeat(250)}@example.test`},
    {email: null},
    {password: 'short'},
    {displayName: 'a'.repeat(81)},
  ])('returns 400 for %j', async fields => {
    expect((await signUp(fields)).status).toBe(400);
  });

  it.each(["o'neil+notes@mail.example.test", 'zoë@bücher.test'])(
    'accepts the address %s',
    async email => {
      expect((await signUp({email})).body.user.email).toBe(email);
    },
  );

  it('stores and logs no password, token or code in the clear', async () => {
    const {token, user} = (await signUp()).body;
    const code = await readCode(server, user.email);
    const storedText = (await dumpDatabase(server)) + server.logLines.join('');
    expect(storedText).toContain('$argon2id$');
    expect(storedText).not.toContain(TEST_PASSWORD);
    expect(storedText).not.toContain(token);
    expect(storedText).not.toMatch(new RegExp(`[ ,"]${code}[ ,"]`));
  });
});

describe('POST /auth/signin', () => {
  it('ignores the case and surrounding spaces of the address', async () => {
    const {user} = await createTestUser(server);
    expect((await signIn(` ${user.email.toUpperCase()}\n`)).body.user).toEqual(
      user,
    );
  });

  it('matches a password in either Unicode normalization form', async () => {
    const {user} = (await signUp({password: 'crème brûlée'.normalize('NFC')}))
      .body;
    expect(
      (await signIn(user.email, 'crème brûlée'.normalize('NFD'))).status,
    ).toBe(200);
  });

  it('returns the same 401 for a wrong password and an unknown address', async () => {
    const {user} = await createTestUser(server);
    const expected = {
      status: 401,
      body: {
        code: 'invalid_credentials',
        message: 'Incorrect e-mail or password',
      },
    };
    expect(await signIn(user.email, 'wrong')).toMatchObject(expected);
    expect(await signIn(createTestEmail())).toMatchObject(expected);
  });
});

describe('bearer tokens', () => {
  it('revokes only the token that signs out', async () => {
    const account = await createTestUser(server);
    const {token} = (await signIn(account.user.email)).body;
    expect((await account.request('POST', '/auth/signout')).status).toBe(200);
    expect((await account.request('GET', '/account')).body.code).toBe(
      'unauthorized',
    );
    expect((await server.request('GET', '/account', {token})).status).toBe(200);
  });

  it('expires a token after 180 days without use', async () => {
    const activeAccount = await createTestUser(server);
    const idleAccount = await createTestUser(server);
    server.clock.advanceBy(100 * DAY_MS);
    await activeAccount.request('GET', '/account');
    server.clock.advanceBy(100 * DAY_MS);
    expect((await idleAccount.request('GET', '/account')).status).toBe(401);

    await server.runJob('purgeExpiredCredentials');
    expect((await activeAccount.request('GET', '/account')).status).toBe(200);
    const sessions = await server.context.db
      .selectFrom('sessions')
      .select('userId')
      .execute();
    expect(sessions).toEqual([{userId: activeAccount.user.id}]);
  });
});
