import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table purchases add reconcile_at timestamptz;
    update purchases set reconcile_at = period_end;
    create index on purchases (store, reconcile_at) where not is_replaced;
    drop index purchases_period_end_idx;
  `.execute(db);
}
