import type {FastifyRequest} from 'fastify';
import {Logger as JobLogger} from 'graphile-worker';
import {pino, type DestinationStream, type Logger} from 'pino';

/**
 * The serializers are allow-lists: a URL can hold a search query or a public link, and the other
 * properties of a database error can hold the row that was refused.
 */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
        err: ({name, code, message, stack}: NodeJS.ErrnoException) => ({
          name,
          code,
          message,
          stack,
        }),
      },
    },
    destination,
  );
}

/** Forwards graphile-worker's messages without their metadata, which holds job payloads. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') {
      logger.error(message);
    } else {
      logger.debug(message);
    }
  });
}
