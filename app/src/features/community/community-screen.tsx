import { useQueryClient } from '@tanstack/react-query';
import type { FeedScope } from '@triada/domain/community/endpoints';
import type { Post } from '@triada/domain/community/post';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount } from '../../sync/session-context';
import { Button, IconButton } from '../../ui/button';
import { TabHeader } from '../../ui/header';
import { HeaderFrame } from '../../ui/header-frame';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { EmptyState } from '../../ui/states';
import { useOptionalProfile } from '../profile/profile-context';
import { HiddenNotice } from './hidden-notice';
import { PagedListScreen } from './paged-list-screen';
import { PostCard } from './post-card';
import { PostOptions } from './post-options';
import { COMMUNITY_KEY, usePosts } from './queries';
import { ruleStrings } from './rule-strings';
import { communityStrings } from './strings';

const SCOPES: FeedScope[] = ['all', 'own'];

function openComposer(): void {
  router.navigate('/community/new');
}

function CommunityHeader({ scope }: { scope: FeedScope }): ReactNode {
  const t = useStrings(communityStrings);
  const tRules = useStrings(ruleStrings);
  const hasProfile = useOptionalProfile() !== null;
  const openRules = (): void => router.navigate('/community/rules');

  return (
    <TabHeader
      title={t('title')}
      trailing={
        <Row gap={8}>
          <IconButton variant="outlined" icon={ShieldCheck} label={tRules('title')} onPress={openRules} />
          {hasProfile && (
            <IconButton variant="outlined" icon={Plus} label={t('newPost')} onPress={openComposer} />
          )}
        </Row>
      }
    >
      {hasProfile && (
        <SegmentedControl
          label={t('scope')}
          options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
          value={scope}
          onChange={(view) => router.setParams({ view })}
        />
      )}
      <HiddenNotice />
    </TabHeader>
  );
}

function Feed({ scope }: { scope: FeedScope }): ReactNode {
  const t = useStrings(communityStrings);
  const queryClient = useQueryClient();
  const isModerator = useAccount().role === 'moderator';
  const posts = usePosts(scope);
  const [selectedPost, setSelectedPost] = useState<Post>();

  // A tab stays mounted, so returning to it would not refetch.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY }, { cancelRefetch: false });
    }, [queryClient]),
  );

  return (
    <>
      <PagedListScreen
        {...posts}
        footer={
          isModerator && <Button label={t('openModeration')} onPress={() => router.navigate('/moderation')} />
        }
        emptyState={
          <EmptyState
            icon={Users}
            tone="mind"
            title={t(`emptyTitle.${scope}`)}
            message={t(`emptyDetail.${scope}`)}
            action={scope === 'own' ? { label: t('newPost'), onPress: openComposer } : undefined}
          />
        }
        renderItem={(post) => <PostCard post={post} onOpenOptions={setSelectedPost} />}
      />
      {selectedPost && <PostOptions post={selectedPost} onClose={() => setSelectedPost(undefined)} />}
    </>
  );
}

export function CommunityScreen(): ReactNode {
  const { view, newPostId = '' } = useLocalSearchParams<{ view?: string; newPostId?: string }>();
  const scope = view === 'own' ? 'own' : 'all';
  return (
    <HeaderFrame header={<CommunityHeader scope={scope} />}>
      {/* A new key starts the list at its top. */}
      <Feed key={scope + newPostId} scope={scope} />
    </HeaderFrame>
  );
}
