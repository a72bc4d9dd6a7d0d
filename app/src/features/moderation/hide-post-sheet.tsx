import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ReasonList } from '../community/reason-list';
import { useModerationActions } from './queries';
import { moderationStrings } from './strings';

export function HidePostSheet({ postId, onClose }: { postId: string; onClose: () => void }): ReactNode {
  const t = useStrings(moderationStrings);
  const { reviewPost } = useModerationActions();
  return (
    <Sheet title={t('hideTitle')} onClose={onClose}>
      <Text color="muted">{t('hideDetail')}</Text>
      <ReasonList onSelect={(reason) => reviewPost(postId, { action: 'hide', reason }).then(onClose)} />
    </Sheet>
  );
}
