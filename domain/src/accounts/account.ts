import { z } from 'zod';
import { subscriptionSchema } from '../subscriptions/subscription';
import { instantSchema } from '../time/calendar';

export const roleSchema = z.enum(['member', 'client', 'ambassador', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

/** The server-owned state of an account. Every sync returns it, and the device keeps it for offline use. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  trialUsed: z.boolean(),
  /** When the user's first ambassador plan started. */
  ambassadorSince: instantSchema.nullable(),
  subscriptions: z.array(subscriptionSchema),
  /** The name of the linked ambassador. */
  coachName: z.string().nullable(),
  /** True from when a coach removes the user until the user dismisses the notice. */
  hasRemovalNotice: z.boolean(),
  /** A seat in a coach's subscription, which may have ended. `endsAt` is null while no end is known. */
  coverage: z.object({ endsAt: instantSchema.nullable() }).nullable(),
});
export type Account = z.infer<typeof accountSchema>;
