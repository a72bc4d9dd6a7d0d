import type { Alert } from '@triada/domain/business/alerts';
import { listOwedBalances, type Customer } from '@triada/domain/business/customers';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Avatar } from '../../../ui/avatar';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { Action } from '../../../ui/use-action';
import { RunOutBadge } from '../alerts/run-out-badge';
import { openCustomer } from '../navigation';
import { useAmountFormat } from '../use-amount-format';
import { StreakCount, useLastOpenLabel } from './client-status';
import { MessageButton } from './message-button';
import { customerStrings } from './strings';

interface CustomerRowProps {
  customer: Customer;
  /** The customer's most urgent alert. */
  alert?: Alert;
  /** Omitted while the console is read-only. */
  onMessage?: Action;
}

export function CustomerRow({ customer, alert, onMessage }: CustomerRowProps): ReactNode {
  const t = useStrings(customerStrings);
  const formatAmount = useAmountFormat();
  const lastOpenLabel = useLastOpenLabel(customer);
  const debtLabels = listOwedBalances(customer).map(({ owedCents, currency }) =>
    t('owes', { amount: formatAmount(owedCents, currency) }),
  );
  const { name, client } = customer;

  return (
    <Row gap={8} align="flex-start" style={{ paddingVertical: 12 }}>
      <Touchable onPress={() => openCustomer(customer.id)} style={{ flex: 1 }}>
        <Row align="flex-start">
          <Avatar name={name} />
          <Column fill gap={0}>
            <Row gap={4} align="flex-start">
              <Column fill gap={0}>
                <Text variant="strong">{name}</Text>
                <Text variant="caption">{lastOpenLabel}</Text>
                {debtLabels.length > 0 && <Text variant="label">{debtLabels.join(' · ')}</Text>}
              </Column>
              {client && (
                <Row style={{ height: MIN_TARGET_SIZE }}>
                  <StreakCount streak={client.streak} />
                </Row>
              )}
            </Row>
            {alert?.kind === 'repurchase' && <RunOutBadge daysLeft={alert.daysLeft} />}
          </Column>
        </Row>
      </Touchable>
      {onMessage && <MessageButton name={name} onPress={onMessage} />}
    </Row>
  );
}
