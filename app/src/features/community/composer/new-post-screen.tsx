import { useQueryClient } from '@tanstack/react-query';
import { acceptRulesEndpoint } from '@triada/domain/community/endpoints';
import { COMMUNITY_RULES_VERSION } from '@triada/domain/community/post';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { RemoteFallback } from '../../../ui/remote-content';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { LockedFeature } from '../../subscriptions/locked-feature';
import { useAccess } from '../../subscriptions/use-access';
import { MEMBERSHIP_KEY, useMembership } from '../queries';
import { RuleList } from '../rule-list';
import { ruleStrings } from '../rule-strings';
import { PostForm } from './post-form';
import { composerStrings } from './strings';

function AcceptRulesScreen(): ReactNode {
  const t = useStrings(ruleStrings);
  const { api } = useSession();
  const queryClient = useQueryClient();

  async function acceptRules(): Promise<void> {
    await api.callEndpoint(acceptRulesEndpoint, { input: { rulesVersion: COMMUNITY_RULES_VERSION } });
    await queryClient.invalidateQueries({ queryKey: MEMBERSHIP_KEY }, { throwOnError: true });
  }

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button label={t('accept')} onPress={acceptRules} />}
    >
      <RuleList />
    </Screen>
  );
}

export function NewPostScreen(): ReactNode {
  const t = useStrings(composerStrings);
  const canPost = useAccess().capabilities.posting;
  const membershipQuery = useMembership();
  const membership = membershipQuery.data;

  if (canPost && membership && !membership.isBanned) {
    return membership.hasAcceptedRules ? <PostForm /> : <AcceptRulesScreen />;
  }
  return (
    <Screen header={<Header title={t('title')} />}>
      {membership?.isBanned ? (
        <EmptyState icon={Ban} tone="streak" title={t('bannedTitle')} message={t('bannedDetail')} />
      ) : (
        <LockedFeature capability="posting">
          <RemoteFallback query={membershipQuery} />
        </LockedFeature>
      )}
    </Screen>
  );
}
