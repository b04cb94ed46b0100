import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, it, onTestFinished} from 'vitest';
import {findFreePorts} from '../testing/findFreePorts';
import {createTestEmail, startTestServer} from '../testing/testServer';
import {HOUR_MS} from './clock';
import {createSmtpTransport} from './mail';

it('delivers a valid code by SMTP once an unreachable mail server is back', async () => {
  const [port] = await findFreePorts(1);
  const mailTransport = createSmtpTransport({
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mailFrom: 'Inkleaf <no-reply@inkleaf.test>',
  });
  const server = await startTestServer({
    environment: {LOG_LEVEL: 'silent'},
    dependencies: {mailTransport},
  });
  onTestFinished(() => server.close());
  const email = createTestEmail();
  expect(
    (await server.request('POST', '/auth/code/request', {body: {email}}))
      .status,
  ).toBe(200);
  await server.runJobs();

  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, callback) {
      messages.push({
        recipient: envelope.rcptTo[0].address,
        source: await text(stream),
      });
      callback();
    },
  });
  await new Promise(resolve => smtpServer.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  server.clock.advanceBy(HOUR_MS);
  await server.runJobs();

  expect(messages).toEqual([
    {
      recipient: email,
      source: expect.stringContaining('From: Inkleaf <no-reply@inkleaf.test>'),
    },
  ]);
  const [, code] = messages[0].source.match(/Your code is (\d{6})/);
  expect(
    (await server.request('POST', '/auth/code/verify', {body: {email, code}}))
      .status,
  ).toBe(200);
});
