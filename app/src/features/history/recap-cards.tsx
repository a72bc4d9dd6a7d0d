import type { HabitModule } from '@triada/domain/habits/records';
import type { WeekRecap } from '@triada/domain/history/week-recap';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MODULE_STYLES } from '../habits/module-styles';
import { habitStrings } from '../habits/strings';
import { MoneyTotalsRow } from '../programme/money/money-totals-row';
import { historyStrings } from './strings';

interface ModuleCardProps {
  module: HabitModule;
  recap: WeekRecap;
  children: ReactNode;
}

function ModuleCard({ module, recap, children }: ModuleCardProps): ReactNode {
  const t = useStrings(historyStrings);
  const tHabits = useStrings(habitStrings);
  return (
    <Card>
      <Row>
        <IconTile {...MODULE_STYLES[module]} size={36} />
        <Row fill wrap gap={4} justify="space-between">
          <Text role="heading" variant="subheading">
            {tHabits(`module.${module}`)}
          </Text>
          <Badge
            tone={MODULE_STYLES[module].tone}
            label={t('doneDays', { dayCount: recap.doneDayCounts[module] })}
          />
        </Row>
      </Row>
      {children}
    </Card>
  );
}

function Figure({ value, label }: { value: number; label: string }): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <Column accessible gap={0}>
      <Text variant="heading">{formatNumber(value)}</Text>
      <Text variant="caption">{label}</Text>
    </Column>
  );
}

interface RecapCardsProps {
  recap: WeekRecap;
  latestEntry: RecordOf<'journalEntry'> | undefined;
}

export function RecapCards({ recap, latestEntry }: RecapCardsProps): ReactNode {
  const t = useStrings(historyStrings);
  const { formatDate } = useFormatters();
  const { activeMinutes, workoutCount, mealCount, moneySummaries } = recap;

  return (
    <>
      <ModuleCard module="physical" recap={recap}>
        <Row wrap justify="space-between">
          <Figure value={activeMinutes} label={t('activeMinutes')} />
          <Figure value={workoutCount} label={t('workouts', { count: workoutCount })} />
          <Figure value={mealCount} label={t('meals', { count: mealCount })} />
        </Row>
      </ModuleCard>
      <ModuleCard module="mental" recap={recap}>
        {latestEntry ? (
          <>
            <Text variant="reading" numberOfLines={5}>
              “{latestEntry.text}”
            </Text>
            <Text variant="caption">
              {t('inYourWords', { weekday: formatDate(latestEntry.date, 'weekday') })}
            </Text>
          </>
        ) : (
          <Text color="muted">{t('noReflections')}</Text>
        )}
      </ModuleCard>
      <ModuleCard module="financial" recap={recap}>
        {moneySummaries.length === 0 && <Text color="muted">{t('noMoneyEntries')}</Text>}
        {moneySummaries.map((summary) => (
          <MoneyTotalsRow key={summary.currency} summary={summary} />
        ))}
      </ModuleCard>
    </>
  );
}
