import {normalizeEmail} from '@inkleaf/model/names';
import {replacePassword} from '../auth/passwords';
import {findCredentials} from '../auth/users';
import {StartupError} from '../core/errors';
import type {AdminCommand, ServerFeature} from '../core/feature';
import {registerAccountRoutes} from './routes';
import {registerSessionRoutes} from './sessionRoutes';

const resetCredentialsCommand: AdminCommand = {
  usage: 'reset-credentials EMAIL',
  async runCommand(context, [email = '']) {
    const credentials = await findCredentials(
      context.db,
      normalizeEmail(email),
    );
    if (!credentials) {
      throw new StartupError(`No account has the address "${email}".`);
    }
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
