import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {StartupError} from '@inkleaf/server/core/errors';
import {runEntryPoint} from '@inkleaf/server/core/process';
import {loadDevConfig} from '../server/loadDevConfig';
import {deliverMail} from './deliverMail';
import {replaceSender} from './replaceSender';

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
    const raw = replaceSender(await readFile(filePath), from);
    const {response} = await deliverMail(
      loadDevConfig(environment).inboxSmtpPort,
      {envelope: {from, to}, raw},
    );
    console.log(response);
  } catch (error) {
    throw new StartupError((error as Error).message);
  }
});
