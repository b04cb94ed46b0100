import type {DatabaseTransaction} from './database';

/** Payloads by event name. Features add entries with `declare module '../core/hooks'`. */
export interface HookEvents {
  /** A handler creates the personal space with this id. */
  userCreated: {userId: string; personalSpaceId: string};
  /** A field of `User` changed. */
  userUpdated: {userId: string};
  /** The user verified `email`, at sign-up or after changing it. */
  emailConfirmed: {userId: string; email: string};
  /** The account may have been registered by someone else: handlers revoke every grant that it has. */
  credentialsRevoked: {userId: string};
  /** Runs before the row in `users` is deleted. A handler can refuse by throwing an `HttpError`. */
  userDeleting: {userId: string};
}

type HookHandler<Name extends keyof HookEvents> = (
  transaction: DatabaseTransaction,
  payload: HookEvents[Name],
) => Promise<unknown>;

/** Lets a feature take part in the transaction of a feature that does not import it. */
export class Hooks {
  private readonly handlers: {
    [Name in keyof HookEvents]?: HookHandler<Name>[];
  } = {};

  addHandler<Name extends keyof HookEvents>(
    name: Name,
    handler: HookHandler<Name>,
  ): void {
    const handlers: HookHandler<Name>[] = (this.handlers[name] ??= []);
    handlers.push(handler);
  }

  /** Runs the handlers in registration order. An error rolls back the caller's transaction. */
  async runHandlers<Name extends keyof HookEvents>(
    transaction: DatabaseTransaction,
    name: Name,
    payload: HookEvents[Name],
  ): Promise<void> {
    for (const handler of this.handlers[name] ?? []) {
      await handler(transaction, payload);
    }
  }
}
