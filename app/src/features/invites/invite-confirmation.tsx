import { useQuery } from '@tanstack/react-query';
import { previewInviteEndpoint } from '@triada/domain/invites/endpoints';
import { useState, type ReactNode } from 'react';
import { useAccount, useSession } from '../../sync/session-context';
import { InviteDecisionScreen } from './invite-decision-screen';
import { INVITE_CHECK_OPTIONS, InviteFallback } from './invite-fallback';
import { usePendingInviteCode } from './pending-invite-code';

interface InviteConfirmationProps {
  initialCode: string;
  onClose: () => void;
}

/** Takes a signed-in user from a code to a decision. */
export function InviteConfirmation({ initialCode, onClose }: InviteConfirmationProps): ReactNode {
  const { api } = useSession();
  const pendingCode = usePendingInviteCode();
  const [code, setCode] = useState(initialCode);
  const previewQuery = useQuery({
    ...INVITE_CHECK_OPTIONS,
    queryKey: ['invitePreview', code],
    queryFn: () => api.callEndpoint(previewInviteEndpoint, { input: { code } }),
  });

  function finishInvite(): void {
    void pendingCode.clear();
    onClose();
  }

  if (previewQuery.data)
    return <InviteDecisionScreen code={code} preview={previewQuery.data} onClose={finishInvite} />;
  return (
    <InviteFallback
      query={previewQuery}
      onValidCode={setCode}
      onDiscard={finishInvite}
      onPostpone={onClose}
    />
  );
}

/** Asks about a code that arrived before sign-in, and then renders `children`. */
export function PendingInviteGate({ children }: { children: ReactNode }): ReactNode {
  const [code, setCode] = useState(usePendingInviteCode().get);
  const isModerator = useAccount().role === 'moderator';
  if (code === undefined || isModerator) return children;
  return <InviteConfirmation initialCode={code} onClose={() => setCode(undefined)} />;
}
