import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '@triada/dev/devices/upload-photo';
import { createImage } from '@triada/dev/testing/images';
import {
  acceptRulesEndpoint,
  createPostEndpoint,
  reportPostEndpoint,
  setLikeEndpoint,
} from '@triada/domain/community/endpoints';
import { COMMUNITY_RULES_VERSION, reportReasonSchema } from '@triada/domain/community/post';
import { buildCreate } from '@triada/domain/sync/changes';
import { createEmailCode } from '../../accounts/email-codes';

const jpeg = await createImage().jpeg().toBuffer();

export async function addProgressPhoto(server, user) {
  const photoId = randomUUID();
  const entry = { date: '2027-03-09', measuredAt: '2027-03-09T15:00:00Z', photoId, pose: 'front' };
  await server.pushChanges(user, [buildCreate('bodyEntry', randomUUID(), entry)]);
  await uploadPhoto(server.url, user, photoId, jpeg);
  return photoId;
}

async function addPost(server, user) {
  const [postId, photoId] = [randomUUID(), randomUUID()];
  await server.callEndpoint(acceptRulesEndpoint, { user, input: { rulesVersion: COMMUNITY_RULES_VERSION } });
  await server.fastify.inject({
    method: 'PUT',
    url: `/v1/community/photos/${photoId}`,
    headers: { authorization: `Bearer ${user.accessToken}`, 'content-type': 'image/jpeg' },
    body: jpeg,
  });
  const input = { text: `A post by ${user.account.name}`, photoIds: [photoId] };
  await server.callEndpoint(createPostEndpoint, { user, params: { postId }, input });
  return { postId, photoId };
}

/** Creates an ambassador who has photos and a row in every table. Needs `startRelationshipServer`. */
export async function createPopulatedAccount(server) {
  const [user, upline] = [
    await server.createCoach({ name: `Coach ${Date.now()}` }),
    await server.createCoach(),
  ];
  const { id: userId, email } = user.account;
  await server.redeemCode(user, upline.inviteCode);
  await server.redeemCode(await server.createCoach(), user.inviteCode);
  await server.createClient(user);
  await createEmailCode(server.db, server.context, { email, purpose: 'password_reset' });
  const progressPhotoId = await addProgressPhoto(server, user);

  const [post, uplinePost] = [await addPost(server, user), await addPost(server, upline)];
  const params = { postId: uplinePost.postId };
  const report = { reason: reportReasonSchema.options[0], shouldBlockAuthor: true };
  await server.callEndpoint(setLikeEndpoint, { user: upline, params: post, input: { isLiked: true } });
  await server.callEndpoint(setLikeEndpoint, { user, params, input: { isLiked: true } });
  await server.callEndpoint(reportPostEndpoint, { user, params, input: report });

  const logEntry = { action: 'ban', author_id: userId, created_at: new Date() };
  await server.db.insertInto('moderation_log').values(logEntry).execute();
  await server.db
    .insertInto('user_status')
    .values({ user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { user, progressPhotoId, post, uplinePost };
}
