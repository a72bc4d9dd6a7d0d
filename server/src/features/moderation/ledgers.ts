import { reportReasonSchema, type ReportReason } from '@triada/domain/community/post';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Ledger } from '../../db/ledger';

export function formatHiddenPostEntry(postId: string, reason: ReportReason): string {
  return `${postId}_${reason}`;
}

export const HIDDEN_POSTS_LEDGER: Ledger = {
  name: 'hidden-posts',
  entrySchema: z.templateLiteral([z.uuid(), '_', reportReasonSchema]),
  isPermanent: false,
  async applyEntries(tx, entries) {
    await sql`
      with hidden as (
        update posts set hidden_reason = split_part(entry, '_', 2), has_hidden_notice = true
        from unnest(${entries}::text[]) as entry
        where id = split_part(entry, '_', 1)::uuid and hidden_reason is null
        returning id
      )
      update post_reports set is_reviewed = true where post_id in (select id from hidden)
    `.execute(tx);
  },
};

export const BANS_LEDGER: Ledger = {
  name: 'bans',
  entrySchema: z.uuid(),
  isPermanent: false,
  async applyEntries(tx, authorIds, now) {
    // An author who first accepted the rules after the backup has no row. No rules have version 0.
    await sql`
      insert into community_members (user_id, rules_version, rules_accepted_at, banned_at)
      select id, 0, ${now}, ${now} from users where id = any (${authorIds}::uuid[]) order by id
      on conflict (user_id) do update set banned_at = excluded.banned_at
        where community_members.banned_at is null
    `.execute(tx);
  },
};
