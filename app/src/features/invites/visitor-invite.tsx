import { useQuery } from '@tanstack/react-query';
import { lookUpInviteEndpoint } from '@triada/domain/invites/endpoints';
import { inviteCodeSchema } from '@triada/domain/invites/invite-code';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';
import { sendRequest } from '../../api/send-request';
import { setLocale, useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { Ring } from '../../ui/ring';
import { Screen } from '../../ui/screen';
import { accountStrings } from '../accounts/strings';
import { LanguageControl } from '../profile/language-control';
import { INVITE_CHECK_OPTIONS, InviteFallback } from './invite-fallback';
import { InviteHeading } from './invite-heading';
import { joinStrings } from './join-strings';
import { usePendingInviteCode } from './pending-invite-code';

/** An invitation opened while signed out. It stores the code, which sign-up then fills in. */
export function VisitorInvite({ code }: { code: string }): ReactNode {
  const t = useStrings(joinStrings);
  const tAccounts = useStrings(accountStrings);
  const { apiConnection } = usePorts();
  const pendingCode = usePendingInviteCode();
  const lookupQuery = useQuery({
    ...INVITE_CHECK_OPTIONS,
    queryKey: ['inviteLookup', code],
    queryFn: () => sendRequest(apiConnection, lookUpInviteEndpoint, { input: { code } }),
  });

  // Stored before the server answers, so that a link opened offline isn't lost.
  useEffect(() => {
    const normalizedCode = inviteCodeSchema.safeParse(code).data;
    if (normalizedCode !== undefined) void pendingCode.set(normalizedCode);
  }, [code, pendingCode]);

  if (!lookupQuery.data) {
    return (
      <InviteFallback
        query={lookupQuery}
        onValidCode={(validCode) => router.setParams({ code: validCode })}
        onDiscard={() => {
          void pendingCode.clear();
          router.dismissTo('/welcome');
        }}
        onPostpone={() => router.dismissTo('/welcome')}
      />
    );
  }

  const name = lookupQuery.data.coachName;
  return (
    <Screen
      footer={
        <>
          <Button label={tAccounts('createAccount')} onPress={() => router.replace('/sign-up')} />
          <Button
            variant="text"
            label={tAccounts('haveAccount')}
            onPress={() => router.replace('/sign-in')}
          />
        </>
      }
    >
      <Column style={{ marginTop: 8 }}>
        <LanguageControl onChange={setLocale} />
      </Column>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <InviteHeading
          image={
            <Ring size={144}>
              <Avatar name={name} size={80} />
            </Ring>
          }
          title={t('title.link', { name })}
          detail={t('visitorDetail')}
        />
        <Footnote icon={Lock} text={t('visitorPrivacy')} />
      </Column>
    </Screen>
  );
}
