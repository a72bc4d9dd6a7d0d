import type { FeedPost } from '@triada/domain/community/post';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useAccount } from '../../sync/session-context';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PostBody } from './post-body';
import { useLike } from './queries';
import { communityStrings } from './strings';

function LikeButton({ post }: { post: FeedPost }): ReactNode {
  const t = useStrings(communityStrings);
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const color = isLiked ? 'body' : 'muted';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={t('likeLabel', { count: likeCount })}
      disabled={post.hiddenReason !== null}
      onPress={toggleLike}
      style={styles.like}
    >
      <Heart aria-hidden size={22} color={colors[color]} fill={isLiked ? colors.body : 'none'} />
      <Text variant="strong" color={color}>
        {likeCount > 0 ? formatNumber(likeCount) : t('like')}
      </Text>
    </Touchable>
  );
}

interface PostCardProps {
  post: FeedPost;
  onOpenOptions: (post: FeedPost) => void;
}

export const PostCard = memo(function PostCard({ post, onOpenOptions }: PostCardProps): ReactNode {
  const t = useStrings(communityStrings);
  const isOwn = useAccount().id === post.authorId;
  const name = post.authorName;

  return (
    <View role="article" aria-label={t('postBy', { name })}>
      <Card>
        <PostBody post={post} />
        {post.hiddenReason && (
          <Notice icon={EyeOff} message={t('hiddenPost', { reason: t(`reason.${post.hiddenReason}`) })} />
        )}
        <Row justify="space-between" style={styles.actions}>
          <LikeButton post={post} />
          <IconButton
            icon={isOwn ? Trash : Ellipsis}
            color="muted"
            label={isOwn ? t('deletePost') : t('options', { name })}
            onPress={() => onOpenOptions(post)}
          />
        </Row>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  // Aligns the icons with the content, although their touch targets are larger.
  actions: { marginTop: -4, marginBottom: -10, marginHorizontal: -10 },
  like: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
  },
});
