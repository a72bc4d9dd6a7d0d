import type { ReportReason } from '@triada/domain/community/post';
import type { MedalCode } from '@triada/domain/medals/medals';
import type { Generated, Selectable } from 'kysely';

interface PostsTable {
  id: string;
  sequence_number: Generated<number>;
  author_id: string;
  text: string;
  medal_code: MedalCode | null;
  like_count: Generated<number>;
  hidden_reason: ReportReason | null;
  has_hidden_notice: Generated<boolean>;
  created_at: Date;
}

declare module '../../db/tables' {
  interface Tables {
    community_members: {
      user_id: string;
      rules_version: number;
      rules_accepted_at: Date;
      banned_at: Date | null;
    };
    posts: PostsTable;
    post_photos: {
      author_id: string;
      id: string;
      /** Null before the post is created and after it is deleted. The sweep purges such photos. */
      post_id: string | null;
      photo_number: number | null;
      is_stored: Generated<boolean>;
      uploaded_at: Date;
    };
    post_likes: { user_id: string; post_id: string };
    post_reports: {
      reporter_id: string;
      post_id: string;
      reason: ReportReason;
      is_reviewed: Generated<boolean>;
      created_at: Date;
    };
    user_blocks: { blocker_id: string; blocked_id: string };
    visible_posts: Omit<Selectable<PostsTable>, 'has_hidden_notice'> & {
      author_name: string;
      is_ambassador: boolean;
      photo_ids: string[];
      is_liked: boolean;
    };
    blocked_users: { id: string; name: string };
  }
}
