import { sumNutrients } from '@triada/domain/foods/nutrients';
import { sumDayKcal, type PlannedMeal } from '@triada/domain/meal-plans/records';
import { KCAL_PER_GRAM } from '@triada/domain/meals/energy';
import type { Diet } from '@triada/domain/profile/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MACROS } from '../meals/macro-summary';
import { mealStrings } from '../meals/strings';
import { useDietLabels } from './use-diet-labels';

interface DaySummaryProps {
  label: string;
  meals: readonly PlannedMeal[];
  diet: Diet;
}

export function DaySummary({ label, meals, diet }: DaySummaryProps): ReactNode {
  const tMeals = useStrings(mealStrings);
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const dietLabels = useDietLabels(diet);
  const nutrients = sumNutrients(meals.flatMap((meal) => meal.items));

  return (
    <Card>
      <Row wrap gap={8} justify="space-between">
        <Column gap={0}>
          <Text variant="caption">{label}</Text>
          <Text variant="title">
            {formatNumber(sumDayKcal(meals))}
            <Text color="muted" style={styles.unit}>
              {' kcal'}
            </Text>
          </Text>
        </Column>
        <Row wrap gap={4} style={styles.badges}>
          {dietLabels.map((dietLabel) => (
            <Badge key={dietLabel} tone="body" label={dietLabel} />
          ))}
        </Row>
      </Row>
      <Row gap={4} aria-hidden>
        {MACROS.map(({ key, color }) => (
          <View
            key={key}
            style={[
              styles.segment,
              { flexGrow: nutrients[key] * KCAL_PER_GRAM[key], backgroundColor: colors[color] },
            ]}
          />
        ))}
      </Row>
      <Row wrap gap={4} justify="space-between">
        {MACROS.map(({ key }) => (
          <Text
            key={key}
            variant="caption"
          >{`${tMeals(key)} ${tMeals('grams', { grams: formatNumber(nutrients[key]) })}`}</Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
  badges: { flexShrink: 1 },
  segment: { height: 8, borderRadius: 4 },
});
