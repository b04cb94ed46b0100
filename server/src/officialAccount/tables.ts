import {createSqlMigration} from '../core/migrations';

interface OfficialAccountLinksTable {
  userId: string;
  /** The follower's id on the platform; null until they have sent their code. */
  openId: string | null;
  codeHash: Buffer | null;
  codeExpiresAt: string | null;
  /** Null for the personal space. */
  spaceId: string | null;
  folderId: string | null;
}

declare module '../core/database' {
  interface Database {
    officialAccountLinks: OfficialAccountLinksTable;
    /** One row for each handled message. `reply` is a fixed text, never the user's. */
    officialAccountReceipts: {
      keyHash: Buffer;
      reply: string | null;
      createdAt: string;
    };
  }
}

export const officialAccountMigration = createSqlMigration(`
  CREATE TABLE official_account_links (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    open_id text UNIQUE,
    code_hash bytea UNIQUE,
    code_expires_at timestamptz,
    space_id uuid REFERENCES spaces ON DELETE SET NULL,
    folder_id uuid REFERENCES folders ON DELETE SET NULL
  );

  CREATE TABLE official_account_receipts (
    key_hash bytea PRIMARY KEY,
    reply text,
    created_at timestamptz NOT NULL
  );
`);

/** Without them, deleting a folder or a space scans the table. */
export const linkLocationIndexesMigration = createSqlMigration(`
  CREATE INDEX ON official_account_links (space_id);
  CREATE INDEX ON official_account_links (folder_id);
`);
