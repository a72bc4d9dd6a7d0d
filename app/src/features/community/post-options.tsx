import { useQueryClient } from '@tanstack/react-query';
import { deletePostEndpoint, reportPostEndpoint, setBlockEndpoint } from '@triada/domain/community/endpoints';
import type { Post, ReportReason } from '@triada/domain/community/post';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useAccount, useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';
import { HidePostSheet } from '../moderation/hide-post-sheet';
import { clearPublishAttempt } from './composer/publish-draft';
import { removeCachedPosts, useUnblockAuthor } from './queries';
import { ReasonList } from './reason-list';
import { communityStrings } from './strings';

interface PostOptionsProps {
  post: Post;
  onClose: () => void;
}

function DeleteSheet({ post, onClose }: PostOptionsProps): ReactNode {
  const t = useStrings(communityStrings);
  const tCommon = useStrings(commonStrings);
  const session = useSession();
  const queryClient = useQueryClient();

  async function deletePost(): Promise<void> {
    await session.api.callEndpoint(deletePostEndpoint, { params: { postId: post.id } });
    await clearPublishAttempt(session, post.id);
    removeCachedPosts(queryClient, ({ id }) => id === post.id);
    onClose();
    showToast({ message: tCommon('deleted') });
  }

  return (
    <Sheet title={t('deleteTitle')} onClose={onClose}>
      <Text color="muted">{t('deleteDetail')}</Text>
      <Button label={tCommon('delete')} onPress={deletePost} />
      <Button variant="text" label={tCommon('cancel')} onPress={onClose} />
    </Sheet>
  );
}

function ReportForm({ post, onClose }: PostOptionsProps): ReactNode {
  const t = useStrings(communityStrings);
  const { api } = useSession();
  const queryClient = useQueryClient();
  const [reason, setReason] = useState<ReportReason>();
  const [shouldBlockAuthor, setShouldBlockAuthor] = useState(false);

  async function sendReport(): Promise<void> {
    if (!reason) return;
    await api.callEndpoint(reportPostEndpoint, {
      params: { postId: post.id },
      input: { reason, shouldBlockAuthor },
    });
    removeCachedPosts(queryClient, ({ id, authorId }) =>
      shouldBlockAuthor ? authorId === post.authorId : id === post.id,
    );
    onClose();
    showToast({ message: t('reported') });
  }

  if (!reason) {
    return (
      <>
        <Text color="muted">{t('reportReason')}</Text>
        <ReasonList onSelect={setReason} />
      </>
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          title={t(`reason.${reason}`)}
          leading={<IconTile icon={Flag} tone="streak" />}
          onPress={() => setReason(undefined)}
        />
        <CheckRow
          role="checkbox"
          label={t('alsoBlock', { name: post.authorName })}
          isChecked={shouldBlockAuthor}
          onPress={() => setShouldBlockAuthor(!shouldBlockAuthor)}
        />
      </ListCard>
      <Text color="muted">{t('reportDetail')}</Text>
      <Button label={t('sendReport')} onPress={sendReport} />
    </>
  );
}

function SafetySheet({ post, onClose }: PostOptionsProps): ReactNode {
  const t = useStrings(communityStrings);
  const tCommon = useStrings(commonStrings);
  const { api } = useSession();
  const queryClient = useQueryClient();
  const unblockAuthor = useUnblockAuthor();
  const [isReporting, setIsReporting] = useState(false);
  const { authorId, authorName: name } = post;

  async function blockAuthor(): Promise<void> {
    await api.callEndpoint(setBlockEndpoint, { params: { authorId }, input: { isBlocked: true } });
    removeCachedPosts(queryClient, (cachedPost) => cachedPost.authorId === authorId);
    onClose();
    showToast({
      message: t('blocked', { name }),
      action: { label: tCommon('undo'), onPress: () => unblockAuthor(authorId) },
    });
  }

  return (
    <Sheet title={isReporting ? t('report') : t('postBy', { name })} onClose={onClose}>
      {isReporting ? (
        <ReportForm post={post} onClose={onClose} />
      ) : (
        <ListCard>
          <ListRow
            title={t('report')}
            subtitle={t('reportDetail')}
            leading={<IconTile icon={Flag} tone="streak" />}
            onPress={() => setIsReporting(true)}
          />
          <ListRow
            title={t('block', { name })}
            subtitle={t('blockDetail')}
            leading={<IconTile icon={Ban} tone="danger" />}
            onPress={blockAuthor}
          />
        </ListCard>
      )}
    </Sheet>
  );
}

/** An author can delete the post, a moderator can hide it, and anyone else can report it or block its author. */
export function PostOptions(props: PostOptionsProps): ReactNode {
  const { id, role } = useAccount();
  if (id === props.post.authorId) return <DeleteSheet {...props} />;
  if (role === 'moderator') return <HidePostSheet postId={props.post.id} onClose={props.onClose} />;
  return <SafetySheet {...props} />;
}
