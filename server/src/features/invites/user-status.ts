import { isDayComplete } from '@triada/domain/habits/completion';
import { HABIT_MODULES } from '@triada/domain/habits/records';
import { getLatestStreak } from '@triada/domain/invites/client-status';
import type { AppOpen } from '@triada/domain/sync/protocol';
import { getLocalDate } from '@triada/domain/time/calendar';
import { sql } from 'kysely';
import { DEFERRED } from '../../db/kysely-pool';
import { createRecordListener, type SyncContext } from '../../sync/record-listener';

/** Stores an open unless a later one is stored already. */
export async function recordOpen({ tx, actor, now }: SyncContext, open: AppOpen): Promise<void> {
  await sql`${DEFERRED}
    insert into user_status (user_id, last_open_at, time_zone)
    values (${actor.id}, ${new Date(now.getTime() - open.ageMs)}, resolve_time_zone(${open.timeZone}))
    on conflict (user_id) do update set last_open_at = excluded.last_open_at, time_zone = excluded.time_zone
      where user_status.last_open_at is null or user_status.last_open_at < excluded.last_open_at
  `.execute(tx);
}

/** Marks are write-once, so only a sync that writes a complete day can change the streak. */
export const updateStreak = createRecordListener('dayMarks', async ({ tx, actor, now }, days) => {
  if (!days.some(({ data }) => data !== null && isDayComplete(data))) return;

  const { timeZone, completeDates } = await tx
    .selectNoFrom((eb) => [
      eb.selectFrom('user_status').select('time_zone').where('user_id', '=', actor.id).as('timeZone'),
      sql<string[]>`array(
        select id from records where user_id = ${actor.id} and type = 'dayMarks' and data ?& ${HABIT_MODULES}
      )`.as('completeDates'),
    ])
    .executeTakeFirstOrThrow();

  const { streak, lastCompleteDate } = getLatestStreak(completeDates, getLocalDate(now, timeZone ?? 'UTC'));
  const status = { streak, last_complete_date: lastCompleteDate };
  await tx
    .insertInto('user_status')
    .values({ user_id: actor.id, ...status })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(status))
    .execute();
});
