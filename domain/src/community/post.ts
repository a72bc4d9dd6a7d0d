import { z } from 'zod';
import { createTextSchema } from '../input/text';
import { medalCodeSchema } from '../medals/medals';
import { photoIdSchema } from '../photos/photo';
import { instantSchema } from '../time/calendar';

export const MAX_POST_LENGTH = 500;
export const MAX_POSTS_PER_DAY = 10;

/** Increment it when the rules' text changes, so that every author accepts them again. */
export const COMMUNITY_RULES_VERSION = 1;

export const REPORT_REASONS = [
  'abuse',
  'sexual',
  'healthClaim',
  'earningsClaim',
  'selling',
  'privacy',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const postContentSchema = z
  .object({
    text: createTextSchema(0, MAX_POST_LENGTH),
    /** One photo, or a before-and-after pair in that order. */
    photoIds: z.array(photoIdSchema).max(2),
    medalCode: medalCodeSchema.nullish(),
  })
  .refine(({ text, photoIds, medalCode }) => text !== '' || photoIds.length > 0 || Boolean(medalCode), {
    path: ['text'],
  });
export type PostContent = z.infer<typeof postContentSchema>;

export const postSchema = z.object({
  id: z.uuid(),
  authorId: z.uuid(),
  authorName: z.string(),
  isAmbassador: z.boolean(),
  text: z.string(),
  photoIds: z.array(photoIdSchema),
  medalCode: medalCodeSchema.nullable(),
  /** Null unless a moderator has hidden the post. */
  hiddenReason: reportReasonSchema.nullable(),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

export const likeStateSchema = z.object({ likeCount: z.int(), isLiked: z.boolean() });
export type LikeState = z.infer<typeof likeStateSchema>;

export const feedPostSchema = postSchema.extend(likeStateSchema.shape);
export type FeedPost = z.infer<typeof feedPostSchema>;
