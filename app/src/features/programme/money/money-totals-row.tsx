import type { MoneySummary } from '@triada/domain/programme/money-summary';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { KIND_STYLES } from './kind-styles';
import { moneyStrings } from './strings';
import { useAmountFormatter } from './use-currency';

export function MoneyTotalsRow({ summary }: { summary: MoneySummary }): ReactNode {
  const t = useStrings(moneyStrings);
  const formatAmount = useAmountFormatter();
  const totals = [
    { ...KIND_STYLES.saving, label: t('saved'), cents: summary.savingCents },
    { ...KIND_STYLES.expense, label: t('spent'), cents: summary.expenseCents },
  ];

  return (
    <Row wrap>
      {totals.map(({ tone, icon, label, cents }) => (
        <Column key={tone} accessible gap={0} style={{ flexGrow: 1 }}>
          <Row gap={4}>
            <Icon icon={icon} color={tone} size={14} />
            <Text variant="label" color={tone}>
              {label}
            </Text>
          </Row>
          <Text variant="heading">{formatAmount(cents, summary.currency)}</Text>
        </Column>
      ))}
    </Row>
  );
}
