import {existsSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {StartupError} from '../errors';
import type {HttpServer} from '../feature';

export const WEB_APP_PATH = '/app/';
export const WEB_ROUTE_OPTIONS = {
  config: {isPublic: true},
  schema: {hide: true},
};

/** Files here have a content hash in their name. */
const ASSET_DIRECTORY = 'assets/';
const INDEX_FILE = 'index.html';

export function registerWebAppRedirects(server: HttpServer): void {
  for (const url of ['/', '/app']) {
    server.get(url, WEB_ROUTE_OPTIONS, (_request, reply) =>
      reply.redirect(WEB_APP_PATH),
    );
  }
}

/** Serves the built web app. A path that names no file is a screen, and gets index.html. */
export async function registerWebApp(
  server: HttpServer,
  webDirectory: string,
): Promise<void> {
  if (!existsSync(path.join(webDirectory, INDEX_FILE))) {
    throw new StartupError(
      `${webDirectory} has no ${INDEX_FILE}. Run \`npm run build\`, or set WEB_DIRECTORY.`,
    );
  }
  const fileNames = new Set(await readdir(webDirectory, {recursive: true}));
  await server.register(fastifyStatic, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  registerWebAppRedirects(server);
  server.get<{Params: {'*': string}}>(
    `${WEB_APP_PATH}*`,
    WEB_ROUTE_OPTIONS,
    (request, reply) => {
      const fileName = request.params['*'];
      const isFile =
        path.extname(fileName) !== '' &&
        fileNames.has(path.normalize(fileName));
      const isAsset = fileName.startsWith(ASSET_DIRECTORY);
      if (isAsset && !isFile) {
        return reply.callNotFound();
      }
      return reply
        .header(
          'cache-control',
          isAsset ? 'public, max-age=31536000, immutable' : 'no-cache',
        )
        .sendFile(isFile ? fileName : INDEX_FILE);
    },
  );
}
