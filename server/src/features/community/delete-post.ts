import { createCommonError } from '@triada/domain/api/api-error';
import { sql } from 'kysely';
import { z } from 'zod';
import { appendToLedger, type Ledger } from '../../db/ledger';
import type { ServerContext } from '../../feature';
import type { UserSession } from '../../http/router';
import { detachPhotos, tryDeletePhoto } from './post-photos';
import { lockPost } from './visible-posts';

/** Keeps a restored backup from publishing a post that its author deleted. The sweep purges its photos. */
export const DELETED_POSTS_LEDGER: Ledger = {
  name: 'deleted-posts',
  entrySchema: z.uuid(),
  isPermanent: true,
  async applyEntries(tx, postIds) {
    await sql`delete from posts where id = any (${postIds}::uuid[])`.execute(tx);
  },
};

export async function deletePost(
  context: ServerContext,
  { runAsUser }: UserSession,
  postId: string,
): Promise<void> {
  const photoLocations = await runAsUser(async (tx, actor) => {
    await lockPost(tx, postId);
    const post = await tx
      .selectFrom('visible_posts')
      .select('author_id')
      .where('id', '=', postId)
      .executeTakeFirst();
    // Authors always see their own posts. Another user's invisible post must not reach the ledger.
    if (!post) return [];
    if (post.author_id !== actor.id) throw createCommonError('not_allowed');

    const locations = await detachPhotos(tx, postId);
    await tx.deleteFrom('posts').where('id', '=', postId).execute();
    await appendToLedger(context.config, DELETED_POSTS_LEDGER, postId, context.ports.getNow());
    return locations;
  });
  for (const location of photoLocations) await tryDeletePhoto(context, location);
}
