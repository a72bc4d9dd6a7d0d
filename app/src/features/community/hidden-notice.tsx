import { useQueryClient } from '@tanstack/react-query';
import { dismissHiddenNoticeEndpoint } from '@triada/domain/community/endpoints';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { Notice } from '../../ui/notice';
import { refetchCommunity, useMembership } from './queries';
import { communityStrings } from './strings';

/** Tells an author that a post was hidden, and leads to it. */
export function HiddenNotice(): ReactNode {
  const t = useStrings(communityStrings);
  const { api } = useSession();
  const queryClient = useQueryClient();
  const { data: membership } = useMembership();

  async function openOwnPosts(): Promise<void> {
    router.setParams({ view: 'own' });
    await api.callEndpoint(dismissHiddenNoticeEndpoint, {});
    await refetchCommunity(queryClient);
  }

  if (!membership?.hasHiddenNotice) return null;
  return (
    <Notice
      icon={EyeOff}
      message={t('hiddenNotice')}
      action={{ label: t('seeWhy'), onPress: openOwnPosts }}
    />
  );
}
