import { useQuery } from '@tanstack/react-query';
import { listBlocksEndpoint } from '@triada/domain/community/endpoints';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { Header } from '../../ui/header';
import { EmptyState } from '../../ui/states';
import { AuthorListScreen } from './author-list-screen';
import { COMMUNITY_KEY, useUnblockAuthor } from './queries';
import { ruleStrings } from './rule-strings';

export function BlockedScreen(): ReactNode {
  const t = useStrings(ruleStrings);
  const { api } = useSession();
  const unblockAuthor = useUnblockAuthor();
  const query = useQuery({
    queryKey: [...COMMUNITY_KEY, 'blocks'],
    queryFn: () => api.callEndpoint(listBlocksEndpoint, {}),
  });

  return (
    <AuthorListScreen
      header={<Header title={t('blockedTitle')} />}
      query={query}
      emptyState={<EmptyState icon={Ban} title={t('noBlocks')} message={t('noBlocksDetail')} />}
      removeLabel={t('unblock')}
      onRemove={unblockAuthor}
    />
  );
}
