import { camelCase, mapKeys } from 'es-toolkit';
import { sql } from 'kysely';
import { loadAccount } from '../../db/load-account';
import type { Tables } from '../../db/tables';
import type { ServerContext } from '../../feature';
import type { UserSession } from '../../http/router';
import { locatePostPhoto } from '../community/post-photos';
import type { PhotoLocation } from '../photos/photo-files';
import { listPhotos } from '../photos/photo-references';

const ROWS_PER_PAGE = 500;

/** The server-owned tables that are exported row by row, each with a column that is unique within one user. */
export const EXPORTED_TABLE_KEYS = {
  coach_links: 'id',
  community_members: 'user_id',
  post_likes: 'post_id',
  post_photos: 'id',
  post_reports: 'post_id',
  posts: 'sequence_number',
  user_blocks: 'blocked_id',
  user_status: 'user_id',
} satisfies { [Name in keyof Tables]?: keyof Tables[Name] };

/** Yields the rows of a table that row-level security shows to the user. */
export async function* readTableRows(
  { runAsUser }: UserSession,
  tableName: string,
  keyColumn: string,
): AsyncGenerator<object> {
  let condition = sql`true`;
  for (;;) {
    const selectPage = sql<Record<string, unknown>>`
      select * from ${sql.table(tableName)} where ${condition} order by ${sql.ref(keyColumn)} limit ${ROWS_PER_PAGE}
    `;
    const { rows } = await runAsUser((tx) => selectPage.execute(tx));
    for (const row of rows) yield mapKeys(row, (_value, columnName) => camelCase(columnName));
    if (rows.length < ROWS_PER_PAGE) return;
    condition = sql`${sql.ref(keyColumn)} > ${rows.at(-1)?.[keyColumn]}`;
  }
}

/** Adds to the account what the application's role can't read. It names no moderator. */
export function readAccount({ runAsSystem, ports }: ServerContext, userId: string): Promise<object> {
  return runAsSystem('export-account', async (tx) => {
    const details = await tx
      .selectFrom('users')
      .leftJoin('invite_codes', 'user_id', 'users.id')
      .select([
        'created_at as createdAt',
        'upline_id as uplineId',
        'referrer_id as referrerId',
        'code as inviteCode',
      ])
      .where('users.id', '=', userId)
      .executeTakeFirstOrThrow();
    const moderationActions = await tx
      .selectFrom('moderation_log')
      .select(['action', 'post_id as postId', 'created_at as createdAt'])
      .where('author_id', '=', userId)
      .orderBy('id')
      .execute();
    return { ...(await loadAccount(tx, userId, ports.getNow())), ...details, moderationActions };
  });
}

export function listAccountPhotos({ userId, runAsUser }: UserSession): Promise<PhotoLocation[]> {
  return runAsUser(async (tx) => {
    const postPhotos = await tx
      .selectFrom('post_photos')
      .select('id')
      .where('post_id', 'is not', null)
      .execute();
    return [...(await listPhotos(tx, userId)), ...postPhotos.map(({ id }) => locatePostPhoto(userId, id))];
  });
}
