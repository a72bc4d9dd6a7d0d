import type { Role } from '@triada/domain/accounts/account';
import type { Fields } from '@triada/domain/sync/protocol';
import type { Generated } from 'kysely';

/** A feature adds its columns by augmenting this interface. */
export interface UsersTable {
  id: Generated<string>;
  email: string;
  /** Null if a restored backup held a password that has been replaced since. */
  password_hash: string | null;
  /** Random, and changes with the password, so that a ledger can name a password without its hash. */
  password_id: Generated<string>;
  name: string;
  role: Generated<Role>;
  created_at: Date;
}

/** The core tables. A feature adds its own by augmenting this interface in its `tables.ts`. */
export interface Tables {
  users: UsersTable;
  sessions: { id: Generated<string>; user_id: string; refresh_token_hash: Buffer; expires_at: Date };
  rate_limits: { key_hash: Buffer; request_count: number; expires_at: Date };
  records: {
    user_id: string;
    type: string;
    id: string;
    data: Fields | null;
    field_times: Record<string, number>;
    version: number;
  };
  sync_log: { user_id: string; save_id: string; version: number; token: string };
}
