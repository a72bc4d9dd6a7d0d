import type { ColumnType } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    deleted_accounts: {
      id: string;
      /** After a restore from backup, this is when the ledger was replayed. */
      deleted_at: ColumnType<Date, Date, never>;
    };
  }
}
