import type { QueueName } from '@triada/domain/moderation/endpoints';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { useAccount } from '../../sync/session-context';
import { Header } from '../../ui/header';
import { HeaderFrame } from '../../ui/header-frame';
import { SegmentedControl } from '../../ui/segmented-control';
import { EmptyState } from '../../ui/states';
import { SCREEN_PADDING } from '../../ui/theme';
import { AuthorListScreen } from '../community/author-list-screen';
import { PagedListScreen } from '../community/paged-list-screen';
import { HidePostSheet } from './hide-post-sheet';
import { LogEntryCard } from './log-entry-card';
import { useBans, useLog, useModerationActions, useQueue } from './queries';
import { ReportedPostCard } from './reported-post-card';
import { moderationStrings } from './strings';

const VIEWS = ['reported', 'hidden', 'bans', 'log'] as const;

interface ViewProps {
  emptyState: ReactNode;
}

function QueueView({ queue, ...props }: ViewProps & { queue: QueueName }): ReactNode {
  const posts = useQueue(queue);
  const [selectedPostId, setSelectedPostId] = useState<string>();
  const closeSheet = (): void => setSelectedPostId(undefined);

  return (
    <>
      <PagedListScreen
        {...props}
        {...posts}
        renderItem={(post) => <ReportedPostCard post={post} onHide={() => setSelectedPostId(post.id)} />}
      />
      {selectedPostId !== undefined && <HidePostSheet postId={selectedPostId} onClose={closeSheet} />}
    </>
  );
}

function BansView(props: ViewProps): ReactNode {
  const t = useStrings(moderationStrings);
  const { setBan } = useModerationActions();
  return (
    <AuthorListScreen
      {...props}
      query={useBans()}
      removeLabel={t('unban')}
      onRemove={(authorId) => setBan(authorId, false)}
    />
  );
}

function LogView(props: ViewProps): ReactNode {
  return <PagedListScreen {...props} {...useLog()} renderItem={(entry) => <LogEntryCard entry={entry} />} />;
}

export function ModerationScreen(): ReactNode {
  const t = useStrings(moderationStrings);
  const parameters = useLocalSearchParams<{ view?: string }>();
  const view = VIEWS.find((candidate) => candidate === parameters.view) ?? 'reported';
  if (useAccount().role !== 'moderator') return <Redirect href="/community" />;

  const header = (
    <>
      <Header title={t('title')} />
      <View style={styles.views}>
        <SegmentedControl
          label={t('title')}
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      </View>
    </>
  );
  const emptyState = (
    <EmptyState
      icon={ShieldCheck}
      tone="money"
      title={t(`emptyTitle.${view}`)}
      message={t(`emptyDetail.${view}`)}
    />
  );

  return (
    <HeaderFrame header={header}>
      {(view === 'reported' || view === 'hidden') && (
        <QueueView key={view} queue={view} emptyState={emptyState} />
      )}
      {view === 'bans' && <BansView emptyState={emptyState} />}
      {view === 'log' && <LogView emptyState={emptyState} />}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 } });
