import compress from '@fastify/compress';
import type {TypeBoxTypeProvider} from '@fastify/type-provider-typebox';
import websocket from '@fastify/websocket';
import {MAX_REQUEST_BYTES} from '@inkleaf/model/limits';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type {ServerContext} from '../context';
import {createNotFoundError, toHttpError} from '../errors';
import type {HttpServer} from '../feature';
import {registerInputHandling} from './input';
import {registerMonitoring} from './monitoring';
import {registerOpenApi} from './openApi';
import {registerSecurityHeaders} from './securityHeaders';

const IDLE_CHECK_INTERVAL_MS = 100;
/** The default `closeTimeout` would let one unresponsive socket outlast the shutdown timeout. */
const SOCKET_OPTIONS = {maxPayload: MAX_REQUEST_BYTES, closeTimeout: 10_000};

function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const httpError = toHttpError(error);
  if (httpError.status >= 500) {
    request.log.error({err: error, req: request}, 'request failed');
  }
  reply
    .status(httpError.status)
    .headers(httpError.headers)
    .type('application/json')
    .send(httpError.toBody());
}

/** Node keeps a connection that was busy when shutdown began open until its keep-alive timeout. */
function closeIdleConnectionsOnShutdown(server: HttpServer): void {
  server.addHook('preClose', async () => {
    const timer = setInterval(
      () => server.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    ).unref();
    server.server.once('close', () => clearInterval(timer));
  });
}

/** Creates the Fastify instance with the behaviour that every route shares. */
export async function createHttpServer(
  context: ServerContext,
): Promise<HttpServer> {
  const {config} = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = Fastify({
    loggerInstance,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_REQUEST_BYTES,
    trustProxy: config.trustedProxies,
    frameworkErrors: sendError,
  }).withTypeProvider<TypeBoxTypeProvider>();

  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) =>
    sendError(createNotFoundError(), request, reply),
  );
  server.addHook('onRequest', async (_request, reply) => {
    // A route that may be cached sets its own value.
    reply.header('cache-control', 'no-store');
  });
  closeIdleConnectionsOnShutdown(server);
  registerInputHandling(server);
  await registerSecurityHeaders(server, config);
  await server.register(websocket, {options: SOCKET_OPTIONS});
  await server.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  await registerOpenApi(server, config);
  registerMonitoring(server, context);
  return server;
}
