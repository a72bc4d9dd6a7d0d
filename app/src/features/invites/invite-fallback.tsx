import type { UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '@triada/domain/api/api-error';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { IconTile } from '../../ui/icon';
import { RemoteFallback } from '../../ui/remote-content';
import { Screen } from '../../ui/screen';
import { CodeEntryScreen } from './code-entry-screen';
import { InviteHeading } from './invite-heading';
import { joinStrings } from './join-strings';

/** A code's validity changes at any time, so the answer is never cached, nor refreshed under the user's eyes. */
export const INVITE_CHECK_OPTIONS = {
  gcTime: 0,
  staleTime: Infinity,
  retry: false,
  networkMode: 'always',
} as const;

interface InviteFallbackProps {
  query: UseQueryResult;
  onValidCode: (code: string) => void;
  /** Called when the user discards a code that the server refused. */
  onDiscard: () => void;
  /** Called when the user leaves before the server has answered. */
  onPostpone: () => void;
}

/** The screen of an invitation that is loading, unreachable or invalid. */
export function InviteFallback({
  query,
  onValidCode,
  onDiscard,
  onPostpone,
}: InviteFallbackProps): ReactNode {
  const t = useStrings(joinStrings);
  const isCodeInvalid =
    hasErrorCode(query.error, 'invalid_invite') || hasErrorCode(query.error, 'invalid_request');

  if (isCodeInvalid) {
    return (
      <CodeEntryScreen
        header={<Header title={t('title')} onBack={onDiscard} />}
        secondaryAction={<Button variant="text" label={t('skipCode')} onPress={onDiscard} />}
        onValidCode={onValidCode}
      >
        <InviteHeading
          image={<IconTile icon={MailX} tone="streak" size={64} />}
          title={t('invalidTitle')}
          detail={t('invalidDetail')}
        />
      </CodeEntryScreen>
    );
  }

  return (
    <Screen
      header={<Header title={t('title')} onBack={onPostpone} />}
      footer={<Button variant="text" label={t('notNow')} onPress={onPostpone} />}
    >
      <RemoteFallback query={query} />
    </Screen>
  );
}
