import { isDayComplete } from '@triada/domain/habits/completion';
import { HABIT_MODULES } from '@triada/domain/habits/records';
import { getLatestStreak } from '@triada/domain/invites/client-status';
import type { AppOpen } from '@triada/domain/sync/protocol';
import { getLocalDate } from '@triada/domain/time/calendar';
import { sql, type RawBuilder } from 'kysely';
import { createRecordListener, type SyncContext } from '../../sync/record-listener';

function selectCompleteDates(userId: string): RawBuilder<unknown> {
  return sql`select id from records where user_id = ${userId} and type = 'dayMarks' and data ?& ${HABIT_MODULES}`;
}

async function recomputeStreak({ tx, actor, now }: SyncContext): Promise<void> {
  const { timeZone, completeDates } = await tx
    .selectNoFrom((eb) => [
      eb.selectFrom('user_status').select('time_zone').where('user_id', '=', actor.id).as('timeZone'),
      sql<string[]>`array(${selectCompleteDates(actor.id)})`.as('completeDates'),
    ])
    .executeTakeFirstOrThrow();

  const { streak, lastCompleteDate } = getLatestStreak(completeDates, getLocalDate(now, timeZone ?? 'UTC'));
  const status = { streak, last_complete_date: lastCompleteDate };
  await tx
    .insertInto('user_status')
    .values({ user_id: actor.id, ...status })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(status))
    .execute();
}

/** Stores an open unless a later one is stored already. */
export async function recordOpen(context: SyncContext, open: AppOpen): Promise<void> {
  const { tx, actor, now } = context;
  const { rows } = await sql<{ hasUncountedDay: boolean }>`
    insert into user_status (user_id, last_open_at, time_zone)
    values (${actor.id}, ${new Date(now.getTime() - open.ageMs)}, resolve_time_zone(${open.timeZone}))
    on conflict (user_id) do update set last_open_at = excluded.last_open_at, time_zone = excluded.time_zone
      where user_status.last_open_at is null or user_status.last_open_at < excluded.last_open_at
    returning exists (
      ${selectCompleteDates(actor.id)} and id > coalesce(to_char(last_complete_date, 'YYYY-MM-DD'), '')
    ) as "hasUncountedDay"
  `.execute(tx);
  // A day that a wrong clock dated far ahead starts to count, with no further write, once its date is near.
  if (rows[0]?.hasUncountedDay) await recomputeStreak(context);
}

/** Marks are write-once, so an incomplete day can't change the streak. */
export const updateStreak = createRecordListener('dayMarks', async (context, days) => {
  if (days.some(({ data }) => data !== null && isDayComplete(data))) await recomputeStreak(context);
});
