import { z } from 'zod';

/** The health platform that a record was imported from. */
export const healthSourceSchema = z.enum(['healthKit', 'healthConnect']);
export type HealthSource = z.infer<typeof healthSourceSchema>;
