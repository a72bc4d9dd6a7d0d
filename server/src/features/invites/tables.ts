import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface UsersTable {
    has_removal_notice: Generated<boolean>;
    /** When the upline was set, if that was later than `ambassador_since`. */
    upline_since: Date | null;
  }

  interface Tables {
    invite_codes: { id: Generated<string>; user_id: string; code: string };
    user_status: {
      user_id: string;
      /** The streak as it stood on `last_complete_date`. */
      streak: Generated<number>;
      last_complete_date: string | null;
      last_open_at: Date | null;
      /** The device's zone at the last open. */
      time_zone: Generated<string>;
    };
    client_status: {
      id: string;
      name: string;
      opened_today: boolean;
      streak: number;
      days_since_last_open: number;
    };
  }
}
