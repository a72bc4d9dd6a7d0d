import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { describeError } from '../../api/describe-error';
import { NetworkError } from '../../api/send-request';
import type { CancellableCall } from '../../api/use-cancellable-call';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { LoadingState } from '../../ui/states';
import type { Action } from '../../ui/use-action';

interface AiCallStatusProps {
  call: Omit<CancellableCall, 'runCall'>;
  pendingMessage: string;
  onRetry: Action;
  /** Messages for the endpoint's own error codes. */
  messagesByCode?: Record<string, string>;
}

/** The progress card of a running AI call, or the error card of a failed one. Otherwise nothing. */
export function AiCallStatus({
  call,
  pendingMessage,
  onRetry,
  messagesByCode,
}: AiCallStatusProps): ReactNode {
  const t = useStrings(commonStrings);
  if (call.isPending) {
    return (
      <Card>
        <LoadingState message={pendingMessage} />
        <Button variant="secondary" label={t('cancel')} onPress={call.cancelCall} />
      </Card>
    );
  }
  if (call.error === null) return null;

  const isOffline = call.error instanceof NetworkError;
  return (
    <Notice
      tone={isOffline ? 'streak' : 'danger'}
      icon={isOffline ? CloudOff : CircleAlert}
      message={describeError(call.error, messagesByCode)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
