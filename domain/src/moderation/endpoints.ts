import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { authorParamsSchema, listBlocksEndpoint, postParamsSchema } from '../community/endpoints';
import { createPageSchema, pageQuerySchema } from '../community/page';
import { postSchema, reportReasonSchema } from '../community/post';
import { instantSchema } from '../time/calendar';

const reportedPostSchema = postSchema.extend({
  isAuthorBanned: z.boolean(),
  /** Most frequent first. Reporters are never identified. */
  reasons: z.array(z.object({ reason: reportReasonSchema, reportCount: z.int() })),
});
export type ReportedPost = z.infer<typeof reportedPostSchema>;

const queueNameSchema = z.enum(['reported', 'hidden']);
export type QueueName = z.infer<typeof queueNameSchema>;

/** Lists the visible posts that have unreviewed reports, or the hidden posts, newest first. */
export const listQueueEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/moderation/posts',
  input: pageQuerySchema.extend({ queue: queueNameSchema }),
  output: createPageSchema(reportedPostSchema),
  errors: {},
});

/** `dismiss` closes a post's reports and leaves it visible. */
export const reviewPostEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/moderation/posts/:postId/review',
  params: postParamsSchema,
  input: z.discriminatedUnion('action', [
    z.object({ action: z.literal('hide'), reason: reportReasonSchema }),
    z.object({ action: z.enum(['restore', 'dismiss']) }),
  ]),
  output: z.object({}),
  errors: {},
});
export type Review = z.infer<typeof reviewPostEndpoint.input>;

export const listBansEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/moderation/bans',
  output: listBlocksEndpoint.output,
  errors: {},
});

export const setBanEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/moderation/bans/:authorId',
  params: authorParamsSchema,
  input: z.object({ isBanned: z.boolean() }),
  output: z.object({}),
  errors: {},
});

const logEntrySchema = z.object({
  id: z.int(),
  action: z.enum(['hide', 'restore', 'dismiss', 'ban', 'unban']),
  /** Null once the moderator's account is deleted. */
  moderatorName: z.string().nullable(),
  authorName: z.string(),
  /** Null for a ban, and once the post is deleted. */
  postText: z.string().nullable(),
  createdAt: instantSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const listLogEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/moderation/log',
  input: pageQuerySchema,
  output: createPageSchema(logEntrySchema),
  errors: {},
});
