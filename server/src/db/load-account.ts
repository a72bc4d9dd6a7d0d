import type { Account } from '@triada/domain/accounts/account';
import { getAccessEnd, type Subscription } from '@triada/domain/subscriptions/subscription';
import { sql } from 'kysely';
import type { Transaction } from './database';

function formatInstant(expression: string): string {
  return `to_char(${expression} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const SELECT_ACCOUNT = `
  select users.id, email, users.name, role, trial_used as "trialUsed", coach.name as "coachName",
    has_removal_notice as "hasRemovalNotice",
    ${formatInstant('ambassador_since')} as "ambassadorSince",
    ${formatInstant('greatest(coach.coverage_end, covered_until)')} as "coverageEnd",
    coach.is_open_ended is true as "isCoverageOpenEnded",
    (select coalesce(json_agg(json_build_object(
        'store', store, 'plan', plan, 'nextPlan', next_plan, 'isTrial', is_trial, 'isRenewing', is_renewing,
        'periodEnd', ${formatInstant('period_end')},
        'billingGraceEnd', ${formatInstant('billing_grace_end')},
        'revokedAt', ${formatInstant('revoked_at')}
      ) order by period_end, purchases.id), '[]')
      from purchases where user_id = users.id and not is_replaced) as subscriptions
  from users left join own_coach as coach on coach.client_id = users.id
`;

export interface AccountRow extends Omit<Account, 'coverage'> {
  coverageEnd: string | null;
  isCoverageOpenEnded: boolean;
}

/** A device keeps a renewing plan open, so the server has to report a renewal that never came. */
function clearOverdueRenewal(subscription: Subscription, now: Date): Subscription {
  return now < getAccessEnd(subscription) ? subscription : { ...subscription, isRenewing: false };
}

/** Selects the current user's `AccountRow` as JSON. Every sync's state query includes it, so it must stay cheap. */
export const OWN_ACCOUNT_QUERY = `
  select to_json(account) from (${SELECT_ACCOUNT} where users.id = (select current_user_id())) as account
`;

export async function loadAccount(tx: Transaction, userId: string, now: Date): Promise<Account> {
  const { rows } = await sql<AccountRow>`${sql.raw(SELECT_ACCOUNT)} where users.id = ${userId}`.execute(tx);
  if (!rows[0]) throw new Error(`No visible account for userId=${userId}`);
  return convertAccountRow(rows[0], now);
}

export function convertAccountRow(row: AccountRow, now: Date): Account {
  const { coverageEnd, isCoverageOpenEnded, subscriptions, ...account } = row;
  return {
    ...account,
    subscriptions: subscriptions.map((subscription) => clearOverdueRenewal(subscription, now)),
    coverage:
      coverageEnd === null
        ? null
        : { endsAt: isCoverageOpenEnded && now < new Date(coverageEnd) ? null : coverageEnd },
  };
}
