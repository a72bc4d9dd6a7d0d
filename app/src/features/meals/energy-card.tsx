import { sumNutrients } from '@triada/domain/foods/nutrients';
import type { EnergyLimit } from '@triada/domain/meals/energy';
import { sumKcal } from '@triada/domain/meals/records';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useRecords } from '../../sync/record-queries';
import { useToday } from '../../time/clock';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { MacroSummary } from './macro-summary';
import { mealStrings } from './strings';
import { useEnergyTarget } from './use-energy-target';

/** Every weight-loss target has one of the two deficit caps, so only the other limits need explaining here. */
function LimitNote({ limit }: { limit: EnergyLimit }): ReactNode {
  const t = useStrings(mealStrings);
  if (limit === 'deficitKcalCap' || limit === 'deficitFractionCap') return null;
  return <Text variant="caption">{t(`limit.${limit}`)}</Text>;
}

function RemainderBadge({ remainingKcal, date }: { remainingKcal: number; date: string }): ReactNode {
  const t = useStrings(mealStrings);
  const isPastDay = date < useToday();
  const kcal = useFormatters().formatNumber(Math.abs(remainingKcal));
  return remainingKcal >= 0 ? (
    <Badge tone="money" label={t(isPastDay ? 'kcalUnder' : 'kcalLeft', { kcal })} />
  ) : (
    <Badge tone="streak" label={t('kcalOver', { kcal })} />
  );
}

/** The energy and macros eaten on `date`, against the user's target. */
export function EnergyCard({ date }: { date: string }): ReactNode {
  const t = useStrings(mealStrings);
  const { formatNumber } = useFormatters();
  const target = useEnergyTarget(date);
  const meals = useRecords('mealLog', { dates: [date] });
  if (!meals || target === undefined) return null;

  const items = meals.flatMap((meal) => meal.items);
  const kcal = sumKcal(items);
  return (
    <Card>
      <Row wrap gap={4} justify="space-between">
        <Text variant="title">
          {formatNumber(kcal)}
          <Text color="muted" style={{ letterSpacing: 0 }}>
            {` ${target ? t('ofTarget', { kcal: formatNumber(target.kcal) }) : 'kcal'}`}
          </Text>
        </Text>
        {target && <RemainderBadge remainingKcal={target.kcal - kcal} date={date} />}
      </Row>
      <Column gap={16}>
        {target && <ProgressBar label={t('calories')} fraction={kcal / target.kcal} />}
        <MacroSummary nutrients={sumNutrients(items)} target={target ?? undefined} />
      </Column>
      {target?.appliedLimit && <LimitNote limit={target.appliedLimit} />}
    </Card>
  );
}
