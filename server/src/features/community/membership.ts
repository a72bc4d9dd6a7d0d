import {
  acceptRulesEndpoint,
  dismissHiddenNoticeEndpoint,
  getMembershipEndpoint,
  type Membership,
} from '@triada/domain/community/endpoints';
import { COMMUNITY_RULES_VERSION } from '@triada/domain/community/post';
import type { Transaction } from '../../db/database';
import type { Router } from '../../http/router';

export async function loadMembership(tx: Transaction, userId: string): Promise<Membership> {
  const member = await tx
    .selectFrom('community_members')
    .select(['rules_version', 'banned_at'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  const hiddenPost = await tx
    .selectFrom('posts')
    .select('id')
    .where('author_id', '=', userId)
    .where((eb) => eb.ref('has_hidden_notice'))
    .executeTakeFirst();

  return {
    hasAcceptedRules: member?.rules_version === COMMUNITY_RULES_VERSION,
    isBanned: Boolean(member?.banned_at),
    hasHiddenNotice: hiddenPost !== undefined,
  };
}

export function registerMembershipRoutes(router: Router): void {
  router.addUserRoute(getMembershipEndpoint, ({ userId, runAsUser }) =>
    runAsUser((tx) => loadMembership(tx, userId)),
  );

  router.addUserRoute(acceptRulesEndpoint, ({ input, now, runAsUser }) =>
    runAsUser(async (tx, actor) => {
      const acceptance = { rules_version: input.rulesVersion, rules_accepted_at: now };
      await tx
        .insertInto('community_members')
        .values({ user_id: actor.id, ...acceptance })
        .onConflict((conflict) => conflict.column('user_id').doUpdateSet(acceptance))
        .execute();
      return loadMembership(tx, actor.id);
    }),
  );

  router.addUserRoute(dismissHiddenNoticeEndpoint, ({ runAsUser }) =>
    runAsUser(async (tx, actor) => {
      await tx
        .updateTable('posts')
        .set({ has_hidden_notice: false })
        .where('author_id', '=', actor.id)
        .where((eb) => eb.ref('has_hidden_notice'))
        .execute();
      return {};
    }),
  );
}
