import {afterAll, describe, expect, it} from 'vitest';
import {SimulatedFollower} from '../../../dev/capture/SimulatedFollower';
import {loopbackDnsResolver} from '../../../dev/server/loopbackDnsResolver';
import {createPng, startTestSite} from '../clips/testing/testSite';
import {
  createTestFolder,
  createTestGroup,
  pullPage,
  requestBody,
  setTestRole,
} from '../notes/testing/fixtures';
import {dumpDatabase} from '../testing/dumpDatabase';
import {createTestUser, useTestServer} from '../testing/testServer';
import {CALLBACK_PATH} from './callbackRoutes';
import {REPLIES} from './handleMessage';
import {computeSignature} from './messageCrypto';

const site = await startTestSite();

afterAll(site.close);

describe.each([
  ['plaintext', ''],
  ['safe', 'A'.repeat(43)],
])('in %s mode', (_mode, aesKeys) => {
  const server = useTestServer({
    environment: {
      CLIP_ALLOWED_HOSTS: site.host,
      OFFICIAL_ACCOUNT_NAME: 'Inkleaf',
      OFFICIAL_ACCOUNT_TOKEN: 'token',
      OFFICIAL_ACCOUNT_APP_ID: 'wx1',
      OFFICIAL_ACCOUNT_AES_KEYS: aesKeys,
    },
    dependencies: {dnsResolver: loopbackDnsResolver},
  });
  const createFollower = (openId?) =>
    new SimulatedFollower(
      server.url,
      server.context.config.officialAccount,
      openId,
    );
  const requestCode = async account =>
    (await requestBody(account, 'POST', '/official-account/link-code')).code;

  async function linkNewFollower(account) {
    const follower = createFollower();
    expect(
      await follower.sendText(
        ` ${(await requestCode(account)).toLowerCase()} `,
      ),
    ).toBe(REPLIES.linked);
    return follower;
  }

  it('echoes the verification string of a signed request only', async () => {
    const timestamp = String(Math.floor(Date.now() / 1000));
    const verifyUrl = token =>
      server.request(
        'GET',
        `${CALLBACK_PATH}?timestamp=${timestamp}&nonce=1&echostr=007&signature=${computeSignature([token, timestamp, '1'])}`,
      );
    expect((await verifyUrl('token')).body).toBe('007');
    expect((await verifyUrl('other')).status).toBe(403);
  });

  it('links by a code that works once and expires, and forgets a follower who unfollows', async () => {
    const account = await createTestUser(server);
    const follower = createFollower('openid-5521');
    expect(await follower.sendEvent('subscribe')).toBe(REPLIES.notLinked);
    server.clock.advanceBy(-3_600_000);
    const expiredCode = await requestCode(account);
    server.clock.advanceBy(3_600_000);
    expect(await follower.sendText(expiredCode)).toBe(REPLIES.invalidCode);
    const code = await requestCode(account);
    expect(await follower.sendText(code)).toBe(REPLIES.linked);
    expect(await createFollower().sendText(code)).toBe(REPLIES.invalidCode);
    expect(
      (await requestBody(account, 'GET', '/official-account')).isLinked,
    ).toBe(true);

    expect(await follower.sendEvent('unsubscribe')).toBeUndefined();
    expect(await follower.sendText('Text')).toBe(REPLIES.notLinked);
    expect(await dumpDatabase(server)).not.toContain('openid-5521');
    expect((await pullPage(account)).notes).toEqual([]);
  });

  it('answers before fetching an article, then saves it with its images in the chosen folder', async () => {
    const account = await createTestUser(server);
    const {id: folderId, spaceId} = await createTestFolder(account, 'Reading');
    await requestBody(account, 'PUT', '/official-account/location', {
      spaceId,
      folderId,
    });
    site.addResource('/640', await createPng(), 'image/png');
    const url = site.addResource(
      '/s/abc',
      '<div id="js_content" style="visibility: hidden"><p>正文</p><img data-src="/640"></div>',
    );
    expect(
      await (await linkNewFollower(account)).sendArticle(url, '周刊'),
    ).toBe(REPLIES.saved);
    await server.runJobs();
    expect(await pullPage(account)).toMatchObject({
      notes: [
        {
          title: '周刊',
          source: 'account',
          sourceUrl: url,
          folderId,
          bodyText: expect.stringContaining('正文'),
        },
      ],
      attachments: [{kind: 'image'}],
    });
  });

  it('K1: saves a retried message once, and keeps none of its text', async () => {
    const account = await createTestUser(server);
    const follower = await linkNewFollower(account);
    const messageIds = [
      '9007199254740992',
      '9007199254740992',
      '9007199254740993',
    ];
    const replies = await Promise.all(
      messageIds.map(MsgId =>
        follower.sendMessage({MsgId, MsgType: 'text', Content: 'marker8802'}),
      ),
    );
    expect(new Set(replies)).toEqual(new Set([REPLIES.saved]));
    const expectedNote = {bodyText: 'marker8802', source: 'account'};
    expect((await pullPage(account)).notes).toMatchObject([
      expectedNote,
      expectedNote,
    ]);
    expect(await dumpDatabase(server)).not.toMatch(
      /^(public\.official_|graphile_worker\.).*marker8802/m,
    );
  });

  it('saves to the personal space once the chosen group is read-only', async () => {
    const {editor, spaceId} = await createTestGroup(server);
    const follower = await linkNewFollower(editor);
    await requestBody(editor, 'PUT', '/official-account/location', {
      spaceId,
      folderId: null,
    });
    await setTestRole(server, spaceId, editor, 'reader');
    expect(await follower.sendMessage({MsgType: 'voice'})).toBe(
      REPLIES.unsupported,
    );
    await follower.sendText('Idea');
    const {notes} = await pullPage(editor);
    expect(notes.filter(note => note.source === 'account')).toMatchObject([
      {title: 'Idea', spaceId: editor.user.personalSpaceId},
    ]);
  });
});
