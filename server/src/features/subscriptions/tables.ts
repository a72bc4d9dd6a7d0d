import type { Plan } from '@triada/domain/subscriptions/plans';
import type { StoreName } from '@triada/domain/subscriptions/subscription';
import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface UsersTable {
    trial_used: Generated<boolean>;
    ambassador_since: Date | null;
    upline_id: string | null;
    /** The owner of a valid code that found no free seat. Becomes the upline if the user has no coach. */
    referrer_id: string | null;
    /** The end of the coverage that remains after the user's coach deleted their account. */
    covered_until: Date | null;
  }

  interface Tables {
    purchases: {
      store: StoreName;
      /** Apple's original transaction id, or Google's purchase token. */
      id: string;
      user_id: string;
      plan: Plan;
      next_plan: Plan | null;
      is_trial: boolean;
      is_renewing: boolean;
      period_end: Date;
      billing_grace_end: Date | null;
      revoked_at: Date | null;
      /** When the purchase stops covering clients, or null if it never did. */
      coverage_end: Date | null;
      is_sandbox: boolean;
      replaces_id: string | null;
      is_replaced: Generated<boolean>;
      /** When the request that read this state from the store began. */
      fetched_at: Date;
      /** When reconciliation next fetches the purchase, or null for never. */
      reconcile_at: Date | null;
    };
    coach_links: {
      id: Generated<string>;
      client_id: string;
      ambassador_id: string;
      created_at: Date;
      /** Null while the link is live. */
      ended_at: Date | null;
      /** Set from the coach's removal of the client until the coach allows her to rejoin. */
      removal_status: 'removed' | 'rejoin_requested' | null;
    };
    own_coach: { client_id: string; name: string; coverage_end: Date | null; is_open_ended: boolean | null };
  }
}
