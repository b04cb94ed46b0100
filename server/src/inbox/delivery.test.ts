import {generateKeyPairSync} from 'node:crypto';
import {PLAN_LIMITS} from '@inkleaf/model/limits';
import {expect, it, vi} from 'vitest';
import {
  createTestGroup,
  pullPage,
  requestBody,
} from '../notes/testing/fixtures';
import {getIncorrectCode, readCode} from '../testing/codes';
import {createTestEmail, createTestUser} from '../testing/testServer';
import {useInboxServer} from './testing/inboxServer';

const {server, txtRecords, sendMail} = await useInboxServer();

const createMail = ({user}, fields = {}) => ({
  from: user.email,
  to: user.inboxAddress,
  subject: 'Subject',
  text: 'Text',
  ...fields,
});
const listMailedNotes = async account =>
  (await pullPage(account)).notes.filter(note => note.source === 'email');

async function createGroupInbox() {
  const group = await createTestGroup(server);
  const {spaces} = await pullPage(group.owner);
  return {
    ...group,
    to: spaces.find(space => space.id === group.spaceId).inboxAddress,
  };
}

it('takes personal mail from confirmed accounts only, and records each result', async () => {
  const [owner, colleague] = [
    await createTestUser(server),
    await createTestUser(server),
  ];
  const unconfirmed = await createTestUser(server, {emailConfirmed: false});
  const sendFrom = from =>
    sendMail(
      createMail(owner, {from, to: owner.user.inboxAddress.toUpperCase()}),
    );
  expect(
    await sendFrom(`Colleague <${colleague.user.email.toUpperCase()}>`),
  ).toMatch(/^250/);
  expect(await sendFrom('stranger@example.test')).toMatch(/^550/);
  expect(await sendFrom(unconfirmed.user.email)).toMatch(/^550/);

  const {notes, inboxImports} = await pullPage(owner);
  expect(notes).toHaveLength(1);
  expect(
    inboxImports.toSorted((left, right) => left.id.localeCompare(right.id)),
  ).toMatchObject([
    {
      status: 'ok',
      noteId: notes[0].id,
      fromAddress: colleague.user.email,
      subject: 'Subject',
    },
    {
      status: 'rejected',
      noteId: null,
      reason: expect.stringContaining('not a registered'),
    },
    {status: 'rejected', fromAddress: unconfirmed.user.email},
  ]);
});

it('takes group mail from members who may create notes', async () => {
  const {owner, editor, reader, to} = await createGroupInbox();
  expect(await sendMail(createMail(editor, {to}))).toMatch(/^250/);
  expect(await sendMail(createMail(reader, {to}))).toMatch(/^550.*reader/);
  expect(
    await sendMail(createMail(await createTestUser(server), {to})),
  ).toMatch(/^550.*not a member/);
  expect(await listMailedNotes(owner)).toMatchObject([
    {createdBy: editor.user.id},
  ]);
});

it('delivers once to each inbox that takes the message, however often it is sent', async () => {
  const {editor, to} = await createGroupInbox();
  const otherGroup = await createGroupInbox();
  const mail = createMail(editor, {
    to: [to, otherGroup.to, editor.user.inboxAddress],
    messageId: '<one@example.test>',
    attachments: [{filename: 'a.txt', content: 'a'}],
  });
  for (const reply of await Promise.all([sendMail(mail), sendMail(mail)])) {
    expect(reply).toMatch(/^250/);
  }
  expect(await listMailedNotes(editor)).toHaveLength(2);
  expect((await pullPage(editor)).attachments).toHaveLength(2);
  expect((await pullPage(otherGroup.owner)).inboxImports[0].status).toBe(
    'rejected',
  );

  await sendMail({...mail, text: 'Other text with the same Message-ID'});
  expect(await listMailedNotes(editor)).toHaveLength(4);
});

it('refuses to relay, and refuses an address that was replaced', async () => {
  const account = await createTestUser(server);
  const {version} = await pullPage(account);
  const {inboxAddress} = await requestBody(
    account,
    'POST',
    `/spaces/${account.user.personalSpaceId}/inbox-address`,
  );
  expect(await pullPage(account, version)).toMatchObject({
    user: {inboxAddress},
    spaces: [{inboxAddress}],
  });
  expect(await sendMail(createMail(account))).toMatch(/^550.*no inbox/);
  expect(
    await sendMail(createMail(account, {to: 'someone@example.test'})),
  ).toMatch(/^550.*relay/);
  expect(await sendMail(createMail(account, {to: inboxAddress}))).toMatch(
    /^250/,
  );
});

it('takes mail from a further address between its confirmation and its removal', async () => {
  const {editor, to} = await createGroupInbox();
  const email = createTestEmail();
  const sendFromAddress = () => sendMail(createMail(editor, {from: email, to}));
  await requestBody(editor, 'POST', '/inbox/senders/request', {email});
  const code = await readCode(server, email);
  await editor.request('POST', '/inbox/senders/verify', {
    email,
    code: getIncorrectCode(code),
  });
  expect(await sendFromAddress()).toMatch(/^550/);
  await requestBody(editor, 'POST', '/inbox/senders/verify', {email, code});
  expect(await sendFromAddress()).toMatch(/^250/);
  await requestBody(editor, 'DELETE', '/inbox/senders', {email});
  expect(await sendFromAddress()).toMatch(/^550/);
});

it('requires one From address with an aligned SPF or DKIM pass', async () => {
  const account = await createTestUser(server, {email: 'ada@strict.test'});
  const mail = createMail(account);
  const {privateKey, publicKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: {type: 'spki', format: 'der'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  txtRecords.set('strict.test', 'v=spf1 -all');
  function sendSignedMail(domainName) {
    txtRecords.set(
      `key._domainkey.${domainName}`,
      `v=DKIM1; p=${publicKey.toString('base64')}`,
    );
    return sendMail({
      ...mail,
      dkim: {domainName, keySelector: 'key', privateKey},
    });
  }

  expect(await sendMail(mail)).toMatch(/^550.*verified/);
  expect(
    await sendMail({...mail, envelope: {from: 'a@other.test', to: mail.to}}),
  ).toMatch(/^550.*verified/);
  expect(await sendSignedMail('other.test')).toMatch(/^550.*verified/);
  const raw = `From: a@other.test\r\nFrom: ${mail.from}\r\n\r\nText`;
  expect(
    await sendMail({envelope: {from: 'a@other.test', to: mail.to}, raw}),
  ).toMatch(/^550.*one From/);
  expect(await listMailedNotes(account)).toEqual([]);

  expect(await sendSignedMail('strict.test')).toMatch(/^250/);
  expect(
    await sendMail({
      ...mail,
      envelope: {from: 'bounce@mail.strict.test', to: mail.to},
    }),
  ).toMatch(/^250/);
});

it('answers 451 and records nothing while DNS or storage is unavailable', async () => {
  const account = await createTestUser(server, {email: 'ada@flaky.test'});
  const mail = createMail(account, {
    attachments: [{filename: 'a.txt', content: 'a'}],
  });
  txtRecords.set(
    'flaky.test',
    Object.assign(new Error('SERVFAIL'), {code: 'ESERVFAIL'}),
  );
  expect(await sendMail(mail)).toMatch(/^451/);
  txtRecords.delete('flaky.test');
  vi.spyOn(server.context.blobStore, 'writeBlob').mockRejectedValueOnce(
    new Error('disk full'),
  );
  expect(await sendMail(mail)).toMatch(/^451/);
  expect(await pullPage(account)).toMatchObject({notes: [], inboxImports: []});
  expect(await sendMail(mail)).toMatch(/^250/);
});

it('refuses the whole message when its files exceed the plan', async () => {
  const account = await createTestUser(server);
  await server.context.db
    .updateTable('users')
    .set({storageUsedBytes: PLAN_LIMITS.free.storageBytes - 5})
    .where('id', '=', account.user.id)
    .execute();
  const attachments = ['a.txt', 'b.txt'].map(filename => ({
    filename,
    content: 'four',
  }));
  expect(await sendMail(createMail(account, {attachments}))).toMatch(
    /^552.*Storage full/,
  );
  expect(await pullPage(account)).toMatchObject({
    notes: [],
    attachments: [],
    inboxImports: [{reason: 'Storage full'}],
  });
});
