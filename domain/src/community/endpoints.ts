import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from './page';
import {
  COMMUNITY_RULES_VERSION,
  feedPostSchema,
  likeStateSchema,
  postContentSchema,
  reportReasonSchema,
} from './post';

/** PUT takes the bytes of an image for a post that is about to be created. */
export const POST_PHOTO_UPLOAD_ROUTE = '/v1/community/photos/:photoId';

/** GET returns a JPEG while the post is visible to the caller. */
export const POST_PHOTO_ROUTE = '/v1/community/posts/:postId/photos/:photoId';

export const postParamsSchema = z.object({ postId: z.uuid().lowercase() });
export const authorParamsSchema = z.object({ authorId: z.uuid().lowercase() });

const feedScopeSchema = z.enum(['all', 'own']);
export type FeedScope = z.infer<typeof feedScopeSchema>;

/** Lists posts, newest first. Only the `own` scope includes the caller's hidden posts. */
export const listPostsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/community/posts',
  input: pageQuerySchema.extend({ scope: feedScopeSchema.default('all') }),
  output: createPageSchema(feedPostSchema),
  errors: {},
});

/** The device chooses `postId`, and repeating it changes nothing. */
export const createPostEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/community/posts/:postId',
  params: postParamsSchema,
  input: postContentSchema,
  output: z.object({}),
  errors: {
    rules_not_accepted: 403,
    posting_banned: 403,
    medal_not_earned: 403,
    abusive_text: 422,
    abusive_name: 422,
    photo_missing: 422,
  },
});

export const deletePostEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/community/posts/:postId',
  params: postParamsSchema,
  output: z.object({}),
  errors: {},
});

export const setLikeEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/community/posts/:postId/like',
  params: postParamsSchema,
  input: likeStateSchema.pick({ isLiked: true }),
  output: likeStateSchema,
  errors: {},
});

export const reportPostEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/community/posts/:postId/report',
  params: postParamsSchema,
  input: z.object({ reason: reportReasonSchema, shouldBlockAuthor: z.boolean().default(false) }),
  output: z.object({}),
  errors: {},
});

export const listBlocksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/community/blocks',
  output: z.object({ authors: z.array(z.object({ id: z.uuid(), name: z.string() })) }),
  errors: {},
});

export const setBlockEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/community/blocks/:authorId',
  params: authorParamsSchema,
  input: z.object({ isBlocked: z.boolean() }),
  output: z.object({}),
  errors: {},
});

export const getMembershipEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/community/membership',
  output: z.object({
    hasAcceptedRules: z.boolean(),
    isBanned: z.boolean(),
    /** True from when a moderator hides one of the caller's posts until the caller dismisses the notice. */
    hasHiddenNotice: z.boolean(),
  }),
  errors: {},
});
export type Membership = z.infer<typeof getMembershipEndpoint.output>;

export const acceptRulesEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/community/membership',
  input: z.object({ rulesVersion: z.literal(COMMUNITY_RULES_VERSION) }),
  output: getMembershipEndpoint.output,
  errors: {},
});

export const dismissHiddenNoticeEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/community/hidden-notice',
  output: z.object({}),
  errors: {},
});
