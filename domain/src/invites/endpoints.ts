import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { clientStatusSchema } from './client-status';
import { inviteCodeSchema } from './invite-code';

/** A removed client who asks to link again. */
const rejoinRequestSchema = z.object({ id: z.uuid(), name: z.string() });
export type RejoinRequest = z.infer<typeof rejoinRequestSchema>;

const ownInviteSchema = z.object({
  code: z.string(),
  url: z.string(),
  seatCount: z.int(),
  /** Exceeds `seatCount` after a downgrade. */
  usedSeatCount: z.int(),
  /** How many people entered the code while no seat was free, and have not linked since. */
  waitingCount: z.int(),
  rejoinRequests: z.array(rejoinRequestSchema),
});
export type OwnInvite = z.infer<typeof ownInviteSchema>;

/** Returns the ambassador's invitation. The first call creates its code. */
export const getInviteEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/invite',
  output: ownInviteSchema,
  errors: {},
});

/** Invalidates the ambassador's code and creates another. Linked clients stay linked. */
export const replaceInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/invite/replace',
  output: ownInviteSchema,
  errors: {},
});

// A code is sent in a request's body, which proxies don't log.
const codeInputSchema = z.object({ code: inviteCodeSchema });

/** Checks a code before sign-up. */
export const lookUpInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/invite/lookup',
  isPublic: true,
  input: codeInputSchema,
  output: z.object({ coachName: z.string() }),
  errors: { invalid_invite: 404 },
});

const inviteEffectSchema = z.enum([
  'link',
  'move',
  'request_rejoin',
  'set_upline',
  'already_linked',
  'own_code',
  'has_upline',
]);
export type InviteEffect = z.infer<typeof inviteEffectSchema>;

/** Says what redeeming a code would do for the signed-in user, and changes nothing. */
export const previewInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/invite/preview',
  input: codeInputSchema,
  output: z.object({ coachName: z.string(), effect: inviteEffectSchema }),
  errors: { invalid_invite: 404 },
});
export type InvitePreview = z.infer<typeof previewInviteEndpoint.output>;

/**
 * Links the user to the code's owner, asks an owner who removed the user, or sets an ambassador's upline.
 * Repeating it changes nothing.
 */
export const redeemInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/invite/redeem',
  input: codeInputSchema,
  output: z.object({ outcome: z.enum(['linked', 'no_seat', 'rejoin_requested', 'upline_set']) }),
  errors: { invalid_invite: 404, own_code: 409, has_upline: 409, upline_cycle: 409 },
});
export type RedeemOutcome = z.infer<typeof redeemInviteEndpoint.output>['outcome'];

/** Returns the user's own row as their coach sees it, or null if they have no coach. */
export const getOwnStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/coach/status',
  output: z.object({ status: clientStatusSchema.nullable() }),
  errors: {},
});

export const leaveCoachEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/coach',
  output: z.object({}),
  errors: {},
});

/** Clears the account's `hasRemovalNotice`. */
export const dismissRemovalNoticeEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/coach/removal-notice',
  output: z.object({}),
  errors: {},
});

/** Lists the ambassador's linked clients by descending days since their last open. */
export const listClientsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/clients',
  output: z.object({ clients: z.array(clientStatusSchema) }),
  errors: {},
});

/** Answers `not_allowed` for a user who was never the caller's client. */
export const removeClientEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/clients/:userId',
  params: z.object({ userId: z.uuid() }),
  output: z.object({}),
  errors: {},
});

/** Closes a removed client's request. If it is allowed, the caller's code links her again when she enters it. */
export const answerRejoinEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/clients/:userId/rejoin',
  params: z.object({ userId: z.uuid() }),
  input: z.object({ isAllowed: z.boolean() }),
  output: z.object({}),
  errors: {},
});
