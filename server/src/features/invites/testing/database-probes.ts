import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

/** Literals by `pg_type.typcategory`, or by type name for the category of user-defined types. */
const PROBE_LITERALS = {
  A: '{}',
  B: 'false',
  D: 'now',
  N: '1',
  S: 'probe',
  bytea: 'probe',
  json: '{}',
  jsonb: '{}',
};

/** Lists every table and view of which the application's role may select a column. */
export async function listReadableRelations(db) {
  const { rows } = await sql`
    select relname as name, relkind = 'r' as "isTable",
      coalesce('security_barrier=true' = any(reloptions), false) as "isBarrier",
      array_agg(attname::text order by attnum) as "columnNames"
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')
      and has_column_privilege('triada_user', pg_class.oid, attnum, 'select')
    group by pg_class.oid order by relname
  `.execute(db);
  return rows;
}

async function insertProbeRow(tx, tableName, ownerId) {
  const { rows: columns } = await sql`
    select attname as name, typname as "typeName", typcategory as "typeCategory",
      attnotnull and not atthasdef and attidentity = '' as "isRequired",
      exists (select from pg_constraint
        where conrelid = attrelid and attnum = any(conkey) and confrelid = 'users'::regclass) as "isUserId"
    from pg_attribute join pg_type on pg_type.oid = atttypid
    where attrelid = ${tableName}::regclass and attnum > 0
  `.execute(tx);
  const { rows: constraints } = await sql`
    select conname as name from pg_constraint
    where conrelid = ${tableName}::regclass and contype in ('c', 'f')
  `.execute(tx);
  for (const { name } of constraints) {
    await sql`alter table ${sql.id(tableName)} drop constraint ${sql.id(name)}`.execute(tx);
  }

  const row = {};
  for (const { name, typeName, typeCategory, isRequired, isUserId } of columns) {
    if (isUserId) row[name] = ownerId;
    else if (isRequired) row[name] = PROBE_LITERALS[typeCategory] ?? PROBE_LITERALS[typeName] ?? randomUUID();
  }
  await sql`truncate ${sql.id(tableName)} cascade`.execute(tx);
  await tx.insertInto(tableName).values(row).execute();
}

/**
 * Replaces a table's rows with one in which every user is `ownerId`, and returns those of `userIds` who can
 * select it under the application's role. It drops the table's constraints to do so, and rolls everything back.
 */
export async function listProbeRowReaders(db, tableName, ownerId, userIds) {
  const tx = await db.startTransaction().execute();
  try {
    await insertProbeRow(tx, tableName, ownerId);
    const readerIds = [];
    for (const userId of userIds) {
      await sql`select set_config('triada.user_id', ${userId}, true), set_config('role', 'triada_user', true)`.execute(
        tx,
      );
      const { rows } = await sql`select from ${sql.id(tableName)}`.execute(tx);
      if (rows.length > 0) readerIds.push(userId);
    }
    return readerIds;
  } finally {
    await tx.rollback().execute();
  }
}
