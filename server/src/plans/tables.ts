import {createSqlMigration} from '../core/migrations';

interface SubscriptionsTable {
  store: string;
  subscriptionId: string;
  userId: string;
  /** Null, like `expiresAt`, for an operator's grant. */
  receipt: string | null;
  expiresAt: string | null;
  isActive: boolean;
  /** When the store last answered. */
  verifiedAt: string;
}

declare module '../core/database' {
  interface Database {
    subscriptions: SubscriptionsTable;
  }
}

export const subscriptionsMigration = createSqlMigration(`
  CREATE TABLE subscriptions (
    store text,
    subscription_id text,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    receipt text,
    expires_at timestamptz,
    is_active boolean NOT NULL,
    verified_at timestamptz NOT NULL,
    PRIMARY KEY (store, subscription_id)
  );
  CREATE INDEX ON subscriptions (user_id);
`);
