import type {ServerFeature} from '../core/feature';
import {getBearerToken} from '../core/http/bearerToken';
import {purgeExpiredCodes, sendCodeMail} from './codes';
import {registerAuthRoutes} from './routes';
import {authenticateToken, purgeExpiredSessions} from './sessions';
import {AUTH_MIGRATIONS} from './tables';

declare module '../core/jobs' {
  interface JobPayloads {
    purgeExpiredCredentials: object;
  }
}

export const authFeature: ServerFeature = {
  migrations: AUTH_MIGRATIONS,
  registerFeature(server, context) {
    server.decorateRequest('session');
    server.addHook('onRequest', async request => {
      if (!request.is404 && !request.routeOptions.config.isPublic) {
        request.session = await authenticateToken(
          context,
          getBearerToken(request),
        );
      }
    });
    registerAuthRoutes(server, context);
    context.jobs.registerJob('sendCodeMail', job => sendCodeMail(context, job));
    context.jobs.registerJob(
      'purgeExpiredCredentials',
      () =>
        Promise.all([
          purgeExpiredSessions(context),
          purgeExpiredCodes(context),
        ]),
      {cron: '17 3 * * *'},
    );
  },
};
