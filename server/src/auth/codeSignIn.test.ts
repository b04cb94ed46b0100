import {describe, expect, it} from 'vitest';
import {MINUTE_MS} from '../core/clock';
import {getIncorrectCode, readCode, requestCode} from '../testing/codes';
import {
  createTestEmail,
  createTestUser,
  TEST_PASSWORD,
  useTestServer,
} from '../testing/testServer';

const hookCalls = [];
const server = useTestServer({
  extendServer({context}) {
    for (const name of ['credentialsRevoked', 'emailConfirmed']) {
      context.hooks.addHandler(name, async (_transaction, {userId}) =>
        hookCalls.push({name, userId}),
      );
    }
  },
});

const getHookNames = userId =>
  hookCalls.filter(call => call.userId === userId).map(call => call.name);
const verifyCode = (body, token?) =>
  server.request('POST', '/auth/code/verify', {body, token});
const getSignInStatus = async (email, password) =>
  (await server.request('POST', '/auth/signin', {body: {email, password}}))
    .status;
const getTokenStatus = async token =>
  (await server.request('GET', '/account', {token})).status;

describe('sign-in codes', () => {
  it('creates a confirmed account without a password for a new address', async () => {
    const email = createTestEmail();
    const {body} = await verifyCode({
      email,
      code: await requestCode(server, email),
      askForPassword: true,
    });
    const account = await server.request('GET', '/account', {
      token: body.token,
    });
    expect(account.body).toMatchObject({
      email,
      emailConfirmed: true,
      hasPassword: false,
    });
    expect(getHookNames(body.user.id)).toEqual(['emailConfirmed']);
    expect(await getSignInStatus(email, '')).toBe(401);
  });

  it('accepts a code once, also under concurrent use', async () => {
    const email = createTestEmail();
    const code = await requestCode(server, email);
    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyCode({email, code})),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  it('accepts separators and full-width digits', async () => {
    const email = createTestEmail();
    const code = await requestCode(server, email);
    const fullWidthDigits = code
      .slice(3)
      .replace(/\d/g, digit => String.fromCharCode(0xff10 + Number(digit)));
    expect(
      (
        await verifyCode({
          email,
          code: ` ${code.slice(0, 3)}-${fullWidthDigits} `,
        })
      ).status,
    ).toBe(200);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes returns %i', async (minuteCount, expectedStatus) => {
    const email = createTestEmail();
    const code = await requestCode(server, email);
    server.clock.advanceBy(minuteCount * MINUTE_MS);
    expect((await verifyCode({email, code})).status).toBe(expectedStatus);
  });

  it('rejects a code for another address, and one that a later request replaced', async () => {
    const email = createTestEmail();
    const code = await requestCode(server, email);
    expect((await verifyCode({email: createTestEmail(), code})).status).toBe(
      401,
    );
    await server.request('POST', '/auth/code/request', {body: {email}});
    expect((await verifyCode({email, code})).status).toBe(401);
  });

  it('invalidates a code after five wrong entries', async () => {
    const email = createTestEmail();
    const code = await requestCode(server, email);
    for (let attempt = 0; attempt < 5; attempt++) {
      await verifyCode({email, code: getIncorrectCode(code)});
    }
    expect((await verifyCode({email, code})).body.code).toBe('invalid_code');
    expect(
      (await verifyCode({email, code: await requestCode(server, email)}))
        .status,
    ).toBe(200);
  });

  it('keeps the password and sessions of a confirmed account', async () => {
    const {
      token,
      user: {email},
    } = await createTestUser(server);
    expect(
      (
        await verifyCode({
          email,
          code: await requestCode(server, email),
          askForPassword: true,
        })
      ).status,
    ).toBe(200);
    expect(await getTokenStatus(token)).toBe(200);
    expect(await getSignInStatus(email, TEST_PASSWORD)).toBe(200);
  });

  it('resets a password and revokes the other sessions, but no grants', async () => {
    const {
      token,
      user: {id, email},
    } = await createTestUser(server);
    const {body} = await verifyCode({
      email,
      code: await requestCode(server, email),
      newPassword: 'a new password',
    });
    expect(await getTokenStatus(body.token)).toBe(200);
    expect(await getTokenStatus(token)).toBe(401);
    expect(await getSignInStatus(email, TEST_PASSWORD)).toBe(401);
    expect(await getSignInStatus(email, 'a new password')).toBe(200);
    expect(getHookNames(id)).not.toContain('credentialsRevoked');
  });
});

describe('an unconfirmed account', () => {
  async function signUp() {
    const email = createTestEmail();
    const {body} = await server.request('POST', '/auth/signup', {
      body: {email, password: TEST_PASSWORD},
    });
    return {
      email,
      token: body.token,
      userId: body.user.id,
      code: await readCode(server, email),
    };
  }

  it('is confirmed with its token, which stays valid', async () => {
    const {email, token, userId, code} = await signUp();
    expect((await verifyCode({email, code}, token)).body).toMatchObject({
      token,
      user: {emailConfirmed: true},
    });
    expect(await getSignInStatus(email, TEST_PASSWORD)).toBe(200);
    expect(getHookNames(userId)).toEqual(['emailConfirmed']);
  });

  it('asks for its password without consuming the code', async () => {
    const {email, token, userId, code} = await signUp();
    expect(await verifyCode({email, code, askForPassword: true})).toMatchObject(
      {status: 401, body: {code: 'password_required'}},
    );
    expect((await verifyCode({email, code, password: 'wrong'})).body.code).toBe(
      'incorrect_password',
    );
    expect(
      (await verifyCode({email, code, password: TEST_PASSWORD})).status,
    ).toBe(200);
    expect(await getTokenStatus(token)).toBe(200);
    expect(getHookNames(userId)).toEqual(['emailConfirmed']);
  });

  it.each([{}, {newPassword: 'a new password', askForPassword: true}])(
    'loses every credential and grant when verified with %j',
    async fields => {
      const {email, token, userId, code} = await signUp();
      const otherAccount = await createTestUser(server);
      const {body} = await verifyCode(
        {email, code, ...fields},
        otherAccount.token,
      );
      expect(body.user).toMatchObject({id: userId, emailConfirmed: true});
      expect(await getTokenStatus(body.token)).toBe(200);
      expect(await getTokenStatus(token)).toBe(401);
      expect(await getSignInStatus(email, TEST_PASSWORD)).toBe(401);
      expect(getHookNames(userId)).toEqual([
        'credentialsRevoked',
        'emailConfirmed',
      ]);
    },
  );
});
