import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {connect} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createTransport} from 'nodemailer';
import {afterAll, expect, it} from 'vitest';
import {pullPage, waitUntil} from '../notes/testing/fixtures';
import {createTestUser} from '../testing/testServer';
import {MAX_MESSAGE_BYTES} from './receiveMessage';
import {MAX_CONNECTIONS_PER_ADDRESS} from './smtpListener';
import {useInboxServer} from './testing/inboxServer';

const directory = mkdtempSync(path.join(tmpdir(), 'inkleaf-tls-'));
const certificateFile = path.join(directory, 'certificate.pem');
execFileSync(
  'openssl',
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=inkleaf.test -keyout key.pem -out certificate.pem'.split(
    ' ',
  ),
  {cwd: directory, stdio: 'ignore'},
);
const {server, port, sendMail} = await useInboxServer({
  INBOX_TLS_CERTIFICATE_FILE: certificateFile,
  INBOX_TLS_KEY_FILE: path.join(directory, 'key.pem'),
});

afterAll(() => rmSync(directory, {recursive: true}));

async function createEnvelope() {
  const account = await createTestUser(server);
  return {
    account,
    envelope: {from: account.user.email, to: account.user.inboxAddress},
  };
}

async function openConnection() {
  const socket = connect(port, '127.0.0.1');
  return {socket, greeting: String(await once(socket, 'data'))};
}

it('offers STARTTLS with the configured certificate', async () => {
  const {envelope} = await createEnvelope();
  const tls = {ca: readFileSync(certificateFile), servername: 'inkleaf.test'};
  const transport = createTransport({
    host: '127.0.0.1',
    port,
    requireTLS: true,
    tls,
  });
  expect(
    (await transport.sendMail({...envelope, text: 'Text'})).response,
  ).toMatch(/^250/);
});

it('refuses and records a message above the size or part limit', async () => {
  const {account, envelope} = await createEnvelope();
  const sendBody = body =>
    sendMail({
      envelope,
      raw: `From: ${envelope.from}\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n${body}`,
    });
  expect(
    await sendBody(`${'a'.repeat(510)}\r\n`.repeat(MAX_MESSAGE_BYTES / 512)),
  ).toMatch(/^552.*larger than/);
  expect(await sendBody('--b\r\n\r\na\r\n'.repeat(1100))).toMatch(
    /^552.*too many parts/,
  );
  expect(await pullPage(account)).toMatchObject({
    notes: [],
    inboxImports: [{status: 'rejected'}, {status: 'rejected'}],
  });
});

it('saves nothing of a message whose connection drops', async () => {
  const {account, envelope} = await createEnvelope();
  const {socket} = await openConnection();
  for (const command of [
    'HELO client.test',
    `MAIL FROM:<${envelope.from}>`,
    `RCPT TO:<${envelope.to}>`,
    'DATA',
  ]) {
    socket.write(`${command}\r\n`);
    await once(socket, 'data');
  }
  await once(
    socket.end(`From: ${envelope.from}\r\n\r\nHalf`).resume(),
    'close',
  );
  await sendMail({...envelope, text: 'Whole'});
  expect((await pullPage(account)).notes).toMatchObject([{bodyText: 'Whole'}]);
});

it('limits the connections of one address', async () => {
  const {envelope} = await createEnvelope();
  const connections = await Promise.all(
    Array.from({length: MAX_CONNECTIONS_PER_ADDRESS + 1}, openConnection),
  );
  connections.forEach(({socket}) => socket.destroy());
  expect(connections.map(({greeting}) => greeting.slice(0, 3))).toContain(
    '421',
  );
  await waitUntil(async () =>
    expect(await sendMail({...envelope, text: 'Text'})).toMatch(/^250/),
  );
});
