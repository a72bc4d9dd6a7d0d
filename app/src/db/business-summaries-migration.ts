const IS_LEDGER_TYPE = `in ('sale', 'payment', 'customer')`;

function buildInvalidation(row: 'new' | 'old'): string {
  return `when ${row}.type ${IS_LEDGER_TYPE} begin
    replace into business_summaries (scope, key)
    select scope, key from business_summary_keys where type = ${row}.type and id = ${row}.id;
  end;`;
}

/**
 * A cache of each customer's and each month's totals. Triggers invalidate a summary in the transaction that
 * changes its records, so the cache stays correct if the app is killed.
 */
export const BUSINESS_SUMMARIES_MIGRATION = `
  -- A null summary is stale, and is recomputed by the next read.
  create table business_summaries (
    scope text not null,
    key text not null,
    summary text,
    primary key (scope, key)
  );
  create index stale_business_summaries on business_summaries (scope, key) where summary is null;

  create index records_by_customer on records (data ->> 'customerId') where type in ('sale', 'payment');
  create index cards_by_customer on records (coalesce(data ->> 'joinedToId', id)) where type = 'customer';

  -- The summaries that each record contributes to.
  create view business_summary_keys as
    select type, id, 'month' as scope, substr(date, 1, 8) || '01' as key
    from records where type = 'sale' and key is not null
    union all
    select type, id, 'customer', coalesce(data ->> 'customerId', data ->> 'joinedToId', id)
    from records where type ${IS_LEDGER_TYPE};

  -- REPLACE fires no delete trigger, so the replaced row is read before the insert.
  create trigger invalidate_replaced_summaries before insert on records ${buildInvalidation('new')}
  create trigger invalidate_inserted_summaries after insert on records ${buildInvalidation('new')}
  create trigger invalidate_deleted_summaries before delete on records ${buildInvalidation('old')}

  replace into business_summaries (scope, key) select scope, key from business_summary_keys;
`;
