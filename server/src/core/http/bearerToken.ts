import type {FastifyRequest} from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts the route from bearer authentication, and leaves `request.session` unset. */
    isPublic?: boolean;
  }
}

/** Returns an empty string if the request has no bearer token. */
export function getBearerToken(
  request: Pick<FastifyRequest, 'headers'>,
): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}
