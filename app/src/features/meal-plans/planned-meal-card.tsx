import type { PlannedMeal } from '@triada/domain/meal-plans/records';
import { sumKcal, type MealItem } from '@triada/domain/meals/records';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useLocale, useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { Action } from '../../ui/use-action';
import { mealStrings } from '../meals/strings';
import { useItemText } from '../meals/use-item-text';
import { mealPlanStrings } from './strings';

export function MealTitle({ meal }: { meal: PlannedMeal }): ReactNode {
  const tMeals = useStrings(mealStrings);
  const { formatTime } = useFormatters();
  return (
    <Text role="heading" variant="strong">
      {`${formatTime(meal.time)} · ${tMeals(`meal.${meal.name}`)}`}
    </Text>
  );
}

interface PlannedMealCardProps {
  meal: PlannedMeal;
  isLogged: boolean;
  /** The meal that is due now has the screen's primary button. */
  isNext: boolean;
  allowsItem: (item: MealItem) => boolean;
  /** Absent on days other than today. */
  onLog?: Action;
  onSwap: () => void;
}

export function PlannedMealCard({
  meal,
  isLogged,
  isNext,
  allowsItem,
  onLog,
  onSwap,
}: PlannedMealCardProps): ReactNode {
  const t = useStrings(mealPlanStrings);
  const locale = useLocale();
  const { formatNumber } = useFormatters();
  const { formatKcal, formatPortion } = useItemText();

  return (
    <Card>
      <Row wrap gap={4} justify="space-between">
        <MealTitle meal={meal} />
        {isLogged ? (
          <Badge tone="money" icon={Check} label={t('logged')} />
        ) : (
          <Text color="muted">{formatKcal(sumKcal(meal.items))}</Text>
        )}
      </Row>
      <View>
        {meal.items.map((item, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow title={item.name[locale]} subtitle={formatPortion(item)} value={formatNumber(item.kcal)}>
              {item.isEstimate && <Badge tone="streak" label={t('estimate')} />}
              {!allowsItem(item) && <Badge tone="danger" icon={TriangleAlert} label={t('forbiddenItem')} />}
            </ListRow>
          </Fragment>
        ))}
      </View>
      {!isLogged && (
        <Row wrap gap={8}>
          {onLog && meal.items.every(allowsItem) && (
            <View style={styles.action}>
              <Button variant={isNext ? 'primary' : 'secondary'} label={t('ateThis')} onPress={onLog} />
            </View>
          )}
          <View style={styles.action}>
            <Button variant="secondary" label={t('swap')} onPress={onSwap} />
          </View>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
