import {StartupError} from '@inkleaf/server/core/errors';
import {runEntryPoint} from '@inkleaf/server/core/process';
import {loadDevConfig} from '../server/loadDevConfig';
import {SimulatedFollower} from './SimulatedFollower';

function runCommand(
  follower: SimulatedFollower,
  [command, ...values]: string[],
) {
  const [url = '', ...titleWords] = values;
  switch (command) {
    case 'follow':
      return follower.sendEvent('subscribe');
    case 'unfollow':
      return follower.sendEvent('unsubscribe');
    case 'text':
      return follower.sendText(values.join(' '));
    case 'article':
      return follower.sendArticle(url, titleWords.join(' '));
    default:
      throw new StartupError(
        'Usage: npm run dev:account -- follow | unfollow | text TEXT | article URL [TITLE]',
      );
  }
}

await runEntryPoint(async environment => {
  const {port, officialAccount} = loadDevConfig(environment);
  if (!officialAccount) {
    throw new StartupError('OFFICIAL_ACCOUNT_TOKEN must not be empty');
  }
  const follower = new SimulatedFollower(
    `http://127.0.0.1:${port}`,
    officialAccount,
    'dev-follower',
  );
  console.log(
    (await runCommand(follower, process.argv.slice(2))) ?? '(no reply)',
  );
});
