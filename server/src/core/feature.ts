import type {TypeBoxTypeProvider} from '@fastify/type-provider-typebox';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {Migration} from 'kysely';
import type {ServerContext} from './context';

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  TypeBoxTypeProvider
>;

/** A subcommand of `npm run admin`. */
export interface AdminCommand {
  usage: string;
  /** Returns the text to print. */
  runCommand(
    context: ServerContext,
    commandArguments: string[],
  ): Promise<string>;
}

/** One directory under server/src: its tables, routes, jobs and hook handlers. */
export interface ServerFeature {
  /** Keyed by `NNN_name`. The migrations of all features run in key order. */
  migrations?: Record<string, Migration>;
  commands?: Record<string, AdminCommand>;
  registerFeature(
    server: HttpServer,
    context: ServerContext,
  ): void | Promise<void>;
}
