import { BUSINESS_SUMMARIES_MIGRATION } from './business-summaries-migration';

/** Append only: a file's `user_version` is the number of these scripts that it has run. */
export const MIGRATIONS = [
  `
  create table confirmed_records (
    type text not null,
    id text not null,
    data text,
    field_times text not null,
    primary key (type, id)
  );

  create table outbox_saves (
    sequence integer primary key autoincrement,
    id text not null unique,
    status text not null
  );

  create table outbox_changes (
    sequence integer primary key autoincrement,
    save_id text not null references outbox_saves (id) on delete cascade,
    type text not null,
    id text not null,
    fields text
  );
  create index outbox_changes_by_save on outbox_changes (save_id);
  create index outbox_changes_by_record on outbox_changes (type, id);

  -- What screens read: confirmed_records with outbox_changes applied.
  create table records (
    type text not null,
    id text not null,
    date text,
    data text not null,
    primary key (type, id)
  );
  create index records_by_date on records (type, date, id);

  create table sync_position (id integer primary key check (id = 1), position text not null);
  create table key_values (key text primary key, value text not null);
  create table query_cache (key text primary key, value text not null);
  `,
  BUSINESS_SUMMARIES_MIGRATION,
  `
  create table photos (id text primary key, status text not null);
  create index records_by_photo on records (data ->> 'photoId', date) where data ->> 'photoId' is not null;
  create index confirmed_records_by_photo on confirmed_records (data ->> 'photoId')
    where data ->> 'photoId' is not null;
  `,
];
