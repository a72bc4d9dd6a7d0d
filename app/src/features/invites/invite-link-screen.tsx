import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SessionContext } from '../../sync/session-context';
import { navigateBack } from '../../ui/navigation';
import { useAuthState } from '../accounts/auth-context';
import { InviteConfirmation } from './invite-confirmation';
import { VisitorInvite } from './visitor-invite';

/** The deep link. Its route is outside the signed-in layout, so it provides the contexts that it needs. */
export function InviteLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { session } = useAuthState();
  const [queryClient] = useState(() => new QueryClient());

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>
        {session ? (
          <InviteConfirmation key={code} initialCode={code} onClose={navigateBack} />
        ) : (
          <VisitorInvite code={code} />
        )}
      </SessionContext>
    </QueryClientProvider>
  );
}
