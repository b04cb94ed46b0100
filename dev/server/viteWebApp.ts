import path from 'node:path';
import {
  registerWebAppRedirects,
  WEB_APP_PATH,
  WEB_ROUTE_OPTIONS,
} from '@inkleaf/server/core/http/webApp';
import type {Server} from '@inkleaf/server/createServer';
import {createServer as createViteServer} from 'vite';

/** Serves the web app from source, with hot reloading, on the API's port. */
export async function registerViteWebApp({
  httpServer,
  context,
}: Server): Promise<void> {
  const vite = await createViteServer({
    configFile: path.join(import.meta.dirname, '../web/vite.config.ts'),
    clearScreen: false,
    server: {
      middlewareMode: true,
      headers: {'x-frame-options': 'DENY'},
      ws: {server: httpServer.server},
      allowedHosts: [new URL(context.config.publicUrl).hostname],
    },
  });
  httpServer.addHook('preClose', async () => vite.close());
  registerWebAppRedirects(httpServer);
  httpServer.get(`${WEB_APP_PATH}*`, {
    ...WEB_ROUTE_OPTIONS,
    // The CSP would block the inline script that enables hot reloading.
    helmet: false,
    async onRequest(request, reply) {
      // Vite's own upgrade listener has accepted this socket.
      if (request.ws) {
        reply.hijack();
      }
    },
    handler(request, reply) {
      reply.hijack();
      vite.middlewares(request.raw, reply.raw);
    },
  });
}
