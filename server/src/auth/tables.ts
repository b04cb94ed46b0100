import type {Plan} from '@inkleaf/model/entities';
import type {Generated} from 'kysely';
import {createSqlMigration} from '../core/migrations';

export interface UsersTable {
  id: string;
  /** As `normalizeEmail` returns it. */
  email: string;
  emailConfirmed: Generated<boolean>;
  /** Null for an account that signs in by code only. */
  passwordHash: string | null;
  displayName: string;
  plan: Generated<Plan>;
  storageUsedBytes: Generated<number>;
  encPublicKey: string | null;
  encPrivateKeyWrapped: string | null;
  certificateSuspended: Generated<boolean>;
  personalSpaceId: string;
  createdAt: string;
  /** A trigger sets it on every update. */
  changeXid: Generated<string>;
}

interface SessionsTable {
  id: string;
  userId: string;
  tokenHash: Buffer;
  deviceName: string;
  createdAt: string;
  lastUsedAt: string;
}

interface EmailCodesTable {
  id: string;
  /** A scope has one valid code: the one that was requested last. */
  scope: string;
  email: string;
  /** Null until the mail job has generated the code. */
  codeHash: string | null;
  attemptCount: number;
  expiresAt: string;
}

declare module '../core/database' {
  interface Database {
    users: UsersTable;
    sessions: SessionsTable;
    emailCodes: EmailCodesTable;
  }
}

export const AUTH_MIGRATIONS = {
  '002_accounts': createSqlMigration(`
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      email text NOT NULL UNIQUE,
      email_confirmed boolean NOT NULL DEFAULT false,
      password_hash text,
      display_name text NOT NULL,
      plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'premium')),
      storage_used_bytes bigint NOT NULL DEFAULT 0,
      enc_public_key text,
      enc_private_key_wrapped text,
      personal_space_id uuid NOT NULL,
      created_at timestamptz NOT NULL,
      change_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
    );
    CREATE TRIGGER set_change_xid BEFORE UPDATE ON users
      FOR EACH ROW EXECUTE FUNCTION set_change_xid();

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash bytea NOT NULL UNIQUE,
      device_name text NOT NULL,
      created_at timestamptz NOT NULL,
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE email_codes (
      id uuid PRIMARY KEY,
      scope text NOT NULL UNIQUE,
      email text NOT NULL,
      code_hash text,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `),
};
