import {once} from 'node:events';
import {createId} from '@inkleaf/model/ids';
import {describe, expect, it} from 'vitest';
import WebSocket from 'ws';
import {getIncorrectCode, readCode} from '../testing/codes';
import {dumpDatabase} from '../testing/dumpDatabase';
import {
  createTestEmail,
  createTestUser,
  TEST_PASSWORD,
  useTestServer,
} from '../testing/testServer';

const FIREFOX_USER_AGENT =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';
const server = useTestServer();

const signIn = (email, password = TEST_PASSWORD) =>
  server.request('POST', '/auth/signin', {
    body: {email, password},
    headers: {'user-agent': FIREFOX_USER_AGENT},
  });

it('normalizes a display name and rejects a blank one', async () => {
  const {request} = await createTestUser(server);
  expect(
    (await request('PATCH', '/account', {displayName: ' Mei \0 Lin '})).body
      .displayName,
  ).toBe('Mei Lin');
  expect((await request('PATCH', '/account', {displayName: '  '})).status).toBe(
    400,
  );
  expect((await request('GET', '/account')).body).toMatchObject({
    displayName: 'Mei Lin',
    hasPassword: true,
  });
});

it.each([
  ['POST', '/account/password', {newPassword: 'a new password'}],
  [
    'POST',
    '/account/email/request',
    {email: createTestEmail(), password: 'wrong'},
  ],
  ['DELETE', '/account', undefined],
])(
  '%s %s returns 403 without the current password',
  async (method, path, body) => {
    const {request} = await createTestUser(server);
    expect(await request(method, path, body)).toMatchObject({
      status: 403,
      body: {code: 'incorrect_password'},
    });
  },
);

it('changes the password and revokes the other sessions', async () => {
  const {request, user} = await createTestUser(server);
  const {token} = (await signIn(user.email)).body;
  await request('POST', '/account/password', {
    password: TEST_PASSWORD,
    newPassword: 'a new password',
  });
  expect((await request('GET', '/account')).status).toBe(200);
  expect((await server.request('GET', '/account', {token})).status).toBe(401);
  expect((await signIn(user.email)).status).toBe(401);
  expect((await signIn(user.email, 'a new password')).status).toBe(200);
});

describe('changing the e-mail address', () => {
  async function requestChange() {
    const account = await createTestUser(server);
    const email = createTestEmail();
    await account.request('POST', '/account/email/request', {
      email,
      password: TEST_PASSWORD,
    });
    return {...account, email, code: await readCode(server, email)};
  }

  it('takes effect with the code and notifies the previous address', async () => {
    const {request, user, email, code} = await requestChange();
    expect(
      (
        await request('POST', '/account/email/verify', {
          email,
          code: getIncorrectCode(code),
        })
      ).status,
    ).toBe(403);
    expect(
      (await request('POST', '/account/email/verify', {email, code})).body,
    ).toEqual({...user, email});
    expect((await signIn(email)).status).toBe(200);
    expect((await signIn(user.email)).status).toBe(401);
    await server.runJobs();
    expect(server.outbox.listMails(user.email)[0].text).toContain(email);
  });

  it('rejects the code for another address, another account and sign-in', async () => {
    const {request, email, code} = await requestChange();
    const otherAccount = await createTestUser(server);
    expect(
      (
        await request('POST', '/account/email/verify', {
          email: createTestEmail(),
          code,
        })
      ).status,
    ).toBe(403);
    expect(
      (
        await otherAccount.request('POST', '/account/email/verify', {
          email,
          code,
        })
      ).status,
    ).toBe(403);
    expect(
      (await server.request('POST', '/auth/code/verify', {body: {email, code}}))
        .status,
    ).toBe(401);
  });

  it('returns 409 when the address was registered in the meantime', async () => {
    const {request, email, code} = await requestChange();
    await createTestUser(server, {email});
    expect(
      (await request('POST', '/account/email/verify', {email, code})).status,
    ).toBe(409);
    expect(
      (
        await request('POST', '/account/email/request', {
          email,
          password: TEST_PASSWORD,
        })
      ).status,
    ).toBe(409);
  });
});

it('lists sessions, and closes the sockets of one that its own user revokes', async () => {
  const {request, user} = await createTestUser(server);
  const {token} = (await signIn(user.email)).body;
  const socket = new WebSocket(`${server.url}/events`);
  await once(socket, 'open');
  socket.send(JSON.stringify({type: 'join', token}));
  await once(socket, 'message');
  const socketClosed = once(socket, 'close');

  const {sessions} = (await request('GET', '/account/sessions')).body;
  expect(sessions).toMatchObject([
    {deviceName: 'Firefox on Windows', isCurrent: false},
    {deviceName: 'Test device', isCurrent: true},
  ]);
  const sessionPath = `/account/sessions/${sessions[0].id}`;
  const otherAccount = await createTestUser(server);
  expect((await otherAccount.request('DELETE', sessionPath)).status).toBe(404);
  expect((await request('DELETE', sessionPath)).status).toBe(200);
  expect((await socketClosed)[0]).toBe(4401);
  expect((await server.request('GET', '/account', {token})).status).toBe(401);
});

it('deletes an account with its notes, and frees its address', async () => {
  const {request, user} = await createTestUser(server);
  const note = {
    id: createId(),
    spaceId: user.personalSpaceId,
    folderId: null,
    title: 'marker-title',
    format: 'markdown',
    body: 'marker-body',
  };
  expect((await request('POST', '/notes', note)).body.id).toBe(note.id);

  expect(
    (await request('DELETE', '/account', {password: TEST_PASSWORD})).status,
  ).toBe(200);
  await server.runJobs();
  expect((await request('GET', '/account')).status).toBe(401);
  const storedText = await dumpDatabase(server);
  expect(storedText).not.toContain(user.email);
  expect(storedText).not.toContain('marker-');
  expect((await createTestUser(server, {email: user.email})).user.id).not.toBe(
    user.id,
  );
});
