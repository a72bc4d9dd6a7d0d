import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { dateSchema } from '../time/calendar';

const teamMemberSchema = z.object({
  id: z.uuid(),
  uplineId: z.uuid(),
  name: z.string(),
  activeClientCount: z.int(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

/** `month` is the month's first date. */
const monthlyJoinsSchema = z.object({ month: dateSchema, joinedCount: z.int() });
export type MonthlyJoins = z.infer<typeof monthlyJoinsSchema>;

/** Returns the ambassador's whole downline, and how many of its members joined in each month. */
export const getTeamEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/team',
  output: z.object({ members: z.array(teamMemberSchema), monthlyJoins: z.array(monthlyJoinsSchema) }),
  errors: {},
});
export type Team = z.infer<typeof getTeamEndpoint.output>;
