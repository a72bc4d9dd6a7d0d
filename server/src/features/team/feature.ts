import { getTeamEndpoint, type TeamMember } from '@triada/domain/team/endpoints';
import { countBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { ServerFeature } from '../../feature';
import { requireCapability } from '../subscriptions/access';

export const teamFeature: ServerFeature = {
  registerRoutes(router) {
    router.addUserRoute(getTeamEndpoint, ({ now, runAsUser }) =>
      runAsUser(async (tx, actor) => {
        await requireCapability(tx, actor.id, 'businessRead', now);

        // The planner overestimates a recursive query, and would spend longer compiling it than running it.
        await sql`set local jit = off`.execute(tx);
        const { rows: members } = await sql<TeamMember & { joinedMonth: string }>`
          select id, upline_id as "uplineId", name, active_client_count as "activeClientCount",
            joined_month as "joinedMonth"
          from team_members order by active_client_count desc, name, id
        `.execute(tx);

        const joinedCounts = Object.entries(countBy(members, (member) => member.joinedMonth)).sort();
        return {
          members,
          monthlyJoins: joinedCounts.map(([month, joinedCount]) => ({ month, joinedCount })),
        };
      }),
    );
  },
};
