import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {StartupError} from '@inkleaf/server/core/errors';
import {runEntryPoint} from '@inkleaf/server/core/process';
import {loadDevConfig} from '../server/loadDevConfig';
import {deliverMail} from './deliverMail';

const FROM_HEADER = /^From:.*(?:\r?\n[ \t].*)*/im;

await runEntryPoint(async environment => {
  const {
    positionals: [filePath],
    values: {from, to},
  } = parseArgs({
    allowPositionals: true,
    options: {
      from: {type: 'string', default: 'ana@example.com'},
      to: {type: 'string'},
    },
  });
  if (!filePath || !to) {
    throw new StartupError(
      'Usage: npm run dev:mail -- FILE.eml --to INBOX_ADDRESS [--from ADDRESS]',
    );
  }
  try {
    // Latin-1 maps each byte to one character, so the rest of the message is unchanged.
    const message = (await readFile(filePath, 'latin1')).replace(
      FROM_HEADER,
      () => `From: ${from}`,
    );
    const {response} = await deliverMail(
      loadDevConfig(environment).inboxSmtpPort,
      {envelope: {from, to}, raw: Buffer.from(message, 'latin1')},
    );
    console.log(response);
  } catch (error) {
    throw new StartupError((error as Error).message);
  }
});
