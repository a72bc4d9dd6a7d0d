import { REFERENCES } from '@triada/domain/legal/references';
import type { EnergyLimit, EnergyTarget } from '@triada/domain/meals/energy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { mealStrings } from '../meals/strings';
import { mealPlanStrings } from './strings';

const SOURCE_TOPICS = ['energy', 'limits', 'foods', 'pregnancy'] as const;

/** The target, the safety limit that set it, the disclaimer and the sources. */
export function PlanSources({ target: { kcal, appliedLimit } }: { target: EnergyTarget }): ReactNode {
  const t = useStrings(mealPlanStrings);
  const tMeals = useStrings(mealStrings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const targetText = t('target', { kcal: useFormatters().formatNumber(kcal) });

  const describeLimit = (limit: EnergyLimit): string =>
    limit === 'deficitKcalCap' || limit === 'deficitFractionCap'
      ? t(`limit.${limit}`)
      : tMeals(`limit.${limit}`);

  return (
    <>
      <Notice
        tone="money"
        icon={ShieldCheck}
        message={appliedLimit ? `${targetText} ${describeLimit(appliedLimit)}` : targetText}
      />
      <Row wrap gap={0} justify="center" style={{ columnGap: 8 }}>
        <Text variant="caption" align="center">
          {t('disclaimer')}
        </Text>
        <Button variant="text" color="body" label={t('sources')} onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && (
        <Sheet title={t('sources')} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {SOURCE_TOPICS.map((topic) => (
              <ListRow
                key={topic}
                title={t(`source.${topic}`)}
                subtitle={REFERENCES[topic].label}
                onPress={() => Linking.openURL(REFERENCES[topic].url)}
              />
            ))}
          </ListCard>
          <Text color="muted">{t('sourcesNote')}</Text>
        </Sheet>
      )}
    </>
  );
}
