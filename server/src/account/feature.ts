import {replacePassword} from '../auth/passwords';
import {getCommandAccount} from '../auth/users';
import type {AdminCommand, ServerFeature} from '../core/feature';
import {registerAccountRoutes} from './routes';
import {registerSessionRoutes} from './sessionRoutes';

const resetCredentialsCommand: AdminCommand = {
  usage: 'reset-credentials EMAIL',
  async runCommand(context, [email = '']) {
    const credentials = await getCommandAccount(context.db, email);
    await context.db
      .transaction()
      .execute(transaction =>
        replacePassword(context, transaction, credentials.id, null),
      );
    return `Revoked the password and sessions of ${credentials.email}, who can still sign in with a code.`;
  },
};

export const accountFeature: ServerFeature = {
  commands: {'reset-credentials': resetCredentialsCommand},
  registerFeature(server, context) {
    registerAccountRoutes(server, context);
    registerSessionRoutes(server, context);
  },
};
