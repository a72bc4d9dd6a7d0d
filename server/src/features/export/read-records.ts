import type { RecordOf, RecordType } from '@triada/domain/sync/record-registry';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { UserSession } from '../../http/router';

const RECORDS_PER_PAGE = 200;

/**
 * Yields the user's live records of one type, oldest first. Each page has its own transaction, so that a slow
 * download holds no connection. The ids are sorted once, because no index orders records by date.
 */
export async function* readRecords<Type extends RecordType>(
  { userId, runAsUser }: UserSession,
  type: Type,
): AsyncGenerator<RecordOf<Type>> {
  const selectIds = sql<{ ids: string[] | null }>`
    select json_agg(id order by data ->> 'date',
      coalesce(data ->> 'time', data ->> 'startedAt', data ->> 'measuredAt', data ->> 'recordedAt'), version) as ids
    from records where user_id = ${userId} and type = ${type} and data is not null
  `;
  const { rows: idRows } = await runAsUser((tx) => selectIds.execute(tx));

  for (const ids of chunk(idRows[0]?.ids ?? [], RECORDS_PER_PAGE)) {
    // The limit forces an index lookup per id.
    const selectPage = sql<{ record: RecordOf<Type> }>`
      select data || jsonb_build_object('id', page.id) as record
      from unnest(${ids}::text[]) with ordinality as page (id, row_number),
      lateral (select data from records where user_id = ${userId} and type = ${type} and id = page.id limit 1) as stored
      where data is not null
      order by row_number
    `;
    const { rows } = await runAsUser((tx) => selectPage.execute(tx));
    for (const { record } of rows) yield record;
  }
}
