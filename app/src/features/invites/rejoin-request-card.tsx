import type { RejoinRequest } from '@triada/domain/invites/endpoints';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';
import { inviteStrings } from './strings';
import { useAnswerRejoin } from './use-invite';

/** Lets a coach allow or decline a removed client's return. It needs a connection. */
export function RejoinRequestCard({ request: { id, name } }: { request: RejoinRequest }): ReactNode {
  const t = useStrings(inviteStrings);
  const answerRejoin = useAnswerRejoin();

  async function allowRejoin(): Promise<void> {
    await answerRejoin(id, { isAllowed: true });
    showToast({ message: t('rejoinAllowed', { name }) });
  }

  return (
    <Card>
      <Column gap={4}>
        <Text variant="strong">{t('rejoinTitle', { name })}</Text>
        <Text variant="caption">{t('rejoinDetail')}</Text>
      </Column>
      <Row wrap gap={12}>
        <Button variant="secondary" label={t('rejoinAllow')} onPress={allowRejoin} />
        <Button
          variant="text"
          label={t('rejoinDecline')}
          onPress={() => answerRejoin(id, { isAllowed: false })}
        />
      </Row>
    </Card>
  );
}
