import type { LogEntry } from '@triada/domain/moderation/endpoints';
import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    moderation_log: {
      id: Generated<number>;
      action: LogEntry['action'];
      moderator_id: string | null;
      author_id: string;
      post_id: string | null;
      created_at: Date;
    };
  }
}
