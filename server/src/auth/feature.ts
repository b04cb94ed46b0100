import type {ServerFeature} from '../core/feature';
import {getBearerToken} from '../core/http/bearerToken';
import {authenticateToken} from './sessions';
import {AUTH_MIGRATIONS} from './tables';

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
  },
};
