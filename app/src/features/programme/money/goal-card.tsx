import type { Currency } from '@triada/domain/profile/country';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { useLocalQuery } from '../../../sync/record-queries';
import type { Session } from '../../../sync/session';
import { Card } from '../../../ui/card';
import { Icon, IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { useProfile } from '../../profile/profile-context';
import { moneyStrings } from './strings';
import { useHomeCurrency } from './use-currency';

interface Savings {
  savedCents: number;
  targetCents: number | undefined;
}

async function loadSavings({ store, database }: Session, currency: Currency): Promise<Savings> {
  const target = await store.getRecord('savingsTarget', currency);
  const [row] = await database.selectRows<{ savedCents: number }>(
    `select total(data ->> 'amountCents') as savedCents from records
    where type = 'moneyEntry' and date >= ? and data ->> 'kind' = 'saving' and data ->> 'currency' = ?`,
    [target?.startDate ?? '', currency],
  );
  return { savedCents: row?.savedCents ?? 0, targetCents: target?.amountCents };
}

function SavingsProgress({ savedCents, targetCents }: Savings): ReactNode {
  const t = useStrings(moneyStrings);
  const { formatMoney } = useFormatters();
  const saved = formatMoney(savedCents);

  if (targetCents === undefined) {
    return (
      <Row wrap gap={4} justify="space-between">
        <Text>{t('savedSoFar', { saved })}</Text>
        <Text variant="label" color="money">
          {t('addTarget')}
        </Text>
      </Row>
    );
  }

  const remainingCents = targetCents - savedCents;
  return (
    <>
      <ProgressBar color="money" label={t('saved')} fraction={savedCents / targetCents} />
      <Row wrap gap={4} justify="space-between">
        <Text>{t('savedOfTarget', { saved, target: formatMoney(targetCents) })}</Text>
        <Text variant="label" color="money">
          {remainingCents > 0 ? t('remaining', { amount: formatMoney(remainingCents) }) : t('targetReached')}
        </Text>
      </Row>
    </>
  );
}

export function GoalCard(): ReactNode {
  const t = useStrings(moneyStrings);
  const { moneyGoal } = useProfile();
  const currency = useHomeCurrency();
  const savings = useLocalQuery({
    key: ['savings', currency],
    recordTypes: ['moneyEntry', 'savingsTarget'],
    load: (session) => loadSavings(session, currency),
  });

  return (
    <Card onPress={() => router.navigate('/money/goal')}>
      <Row style={{ marginBottom: 4 }}>
        <IconTile icon={Target} tone="money" />
        <Column fill>
          <Text variant="strong">{moneyGoal || t('goalPrompt')}</Text>
        </Column>
        <Icon icon={Pencil} color="muted" size={16} />
      </Row>
      {savings && <SavingsProgress {...savings} />}
    </Card>
  );
}
