import { PROFILE_ID } from '@triada/domain/profile/records';
import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../sync/record-queries';
import { useAccount, useSessionState } from '../../sync/session-context';
import { SessionProvider } from '../../sync/session-provider';
import { STACK_OPTIONS } from '../../ui/navigation';
import { useAuthState } from '../accounts/auth-context';
import { PendingInviteGate } from '../invites/invite-confirmation';
import { OnboardingScreen } from '../profile/onboarding-screen';
import { ProfileContext, useOptionalProfile } from '../profile/profile-context';
import { FirstPullScreen } from './first-pull-screen';
import { SessionEffects } from './session-effects';

/** Guards the routes under `(member)`. They need a profile, which a moderator may not have. */
function MemberGuard({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const isAllowed = useOptionalProfile() !== null || !routeName.startsWith('(member)');
  return isAllowed ? children : <Redirect href="/me" />;
}

function ProfileGate(): ReactNode {
  const profile = useRecord('profile', PROFILE_ID);
  const { role } = useAccount();

  if (profile === undefined) return null;
  if (profile === null && role !== 'moderator') return <OnboardingScreen />;
  return (
    <ProfileContext value={profile}>
      <Stack
        screenOptions={STACK_OPTIONS}
        screenLayout={({ route, children }) => <MemberGuard routeName={route.name}>{children}</MemberGuard>}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <SessionEffects />
    </ProfileContext>
  );
}

/** Until the first pull, a missing profile doesn't mean that the user is new. */
function FirstPullGate(): ReactNode {
  return useSessionState((state) => state.hasPulled) ? <ProfileGate /> : <FirstPullScreen />;
}

export function SignedInLayout(): ReactNode {
  const { session } = useAuthState();
  if (!session) return null;
  return (
    <SessionProvider session={session}>
      <PendingInviteGate>
        <FirstPullGate />
      </PendingInviteGate>
    </SessionProvider>
  );
}
