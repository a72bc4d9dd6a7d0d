import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@triada/app/api/api-client';
import { createPostClient } from '@triada/app/features/community/post-client';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { acceptRulesEndpoint, reportPostEndpoint, setLikeEndpoint } from '@triada/domain/community/endpoints';
import { COMMUNITY_RULES_VERSION, type LikeState, type ReportReason } from '@triada/domain/community/post';
import type { MedalCode } from '@triada/domain/medals/medals';

export interface PostOptions {
  postId?: string;
  text?: string;
  medalCode?: MedalCode;
  images?: Buffer[];
}

function connectApi(apiUrl: string, user: Credentials): ApiClient {
  return createApiClient({ ...user, apiConnection: { apiUrl, fetch } });
}

export async function acceptRules(apiUrl: string, user: Credentials): Promise<void> {
  await connectApi(apiUrl, user).callEndpoint(acceptRulesEndpoint, {
    input: { rulesVersion: COMMUNITY_RULES_VERSION },
  });
}

/** Creates a post through the app's client, and returns its id. */
export async function createPost(
  apiUrl: string,
  author: Credentials,
  options: PostOptions = {},
): Promise<string> {
  const { postId = randomUUID(), text = 'I walked today', medalCode, images = [] } = options;
  const photos = images.map((image) => ({ photoId: randomUUID(), jpeg: new Uint8Array(image) }));
  await createPostClient({ apiUrl, fetch }, connectApi(apiUrl, author)).createPost({
    postId,
    text,
    medalCode,
    photos,
  });
  return postId;
}

export function setLike(
  apiUrl: string,
  user: Credentials,
  postId: string,
  isLiked = true,
): Promise<LikeState> {
  return connectApi(apiUrl, user).callEndpoint(setLikeEndpoint, { params: { postId }, input: { isLiked } });
}

export async function reportPost(
  apiUrl: string,
  user: Credentials,
  postId: string,
  reason: ReportReason,
): Promise<void> {
  const input = { reason, shouldBlockAuthor: false };
  await connectApi(apiUrl, user).callEndpoint(reportPostEndpoint, { params: { postId }, input });
}
