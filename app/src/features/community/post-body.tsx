import type { Post } from '@triada/domain/community/post';
import { medalCodeSchema, type MedalCode } from '@triada/domain/medals/medals';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CONTROL_RADIUS, createStyles } from '../../ui/theme';
import { MedalArt } from '../medals/medal-art';
import { medalStrings } from '../medals/strings';
import { PostPhotos } from './post-photos';
import { communityStrings } from './strings';
import { useInstantLabel } from './use-instant-label';

export function PostMedal({ code }: { code: MedalCode }): ReactNode {
  const t = useStrings(communityStrings);
  const tMedal = useStrings(medalStrings);
  return (
    <Row style={useStyles().medal}>
      <MedalArt code={code} size={72} />
      <Column fill gap={0}>
        <Text variant="label" color="streak">
          {t('earnedMedal')}
        </Text>
        <Text variant="subheading">{tMedal(`name.${code}`)}</Text>
      </Column>
    </Row>
  );
}

/** A post's author and content, as the feed and the moderation queue show them. */
export function PostBody({ post }: { post: Post }): ReactNode {
  const t = useStrings(communityStrings);
  const createdAtLabel = useInstantLabel(post.createdAt);
  // A newer server may send a medal that this release can't draw.
  const medalCode = medalCodeSchema.options.find((code) => code === post.medalCode);

  return (
    <Column>
      <Row>
        <Avatar name={post.authorName} />
        <Row fill wrap gap={4} justify="space-between">
          <Column gap={0} style={{ maxWidth: '100%' }}>
            <Text variant="strong">{post.authorName}</Text>
            <Text variant="caption">{createdAtLabel}</Text>
          </Column>
          {post.isAmbassador && <Badge tone="mind" label={t('ambassador')} />}
        </Row>
      </Row>
      {post.text !== '' && <Text>{post.text}</Text>}
      <PostPhotos postId={post.id} photoIds={post.photoIds} />
      {medalCode && <PostMedal code={medalCode} />}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  medal: { padding: 8, borderRadius: CONTROL_RADIUS, backgroundColor: colors.streakTint },
}));
