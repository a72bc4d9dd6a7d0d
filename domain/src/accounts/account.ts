import { z } from 'zod';

export const roleSchema = z.enum(['member', 'client', 'ambassador', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

/** The server-owned state of an account. Every sync returns it, and the device keeps it for offline use. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  name: z.string(),
  role: roleSchema,
});
export type Account = z.infer<typeof accountSchema>;
