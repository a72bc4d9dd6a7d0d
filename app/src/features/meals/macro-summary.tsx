import type { Nutrients } from '@triada/domain/foods/food';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { mealStrings } from './strings';

export const MACROS = [
  { key: 'proteinG', color: 'body' },
  { key: 'carbsG', color: 'streak' },
  { key: 'fatG', color: 'mind' },
] as const;

/** Protein, carbohydrate and fat side by side, with progress bars if there is a `target`. */
export function MacroSummary({ nutrients, target }: { nutrients: Nutrients; target?: Nutrients }): ReactNode {
  const t = useStrings(mealStrings);
  const { formatNumber } = useFormatters();

  return (
    <Row wrap align="flex-start">
      {MACROS.map(({ key, color }) => {
        const grams = formatNumber(nutrients[key]);
        return (
          <Column key={key} gap={4} style={styles.macro}>
            <Text variant="label" color={color}>
              {t(key)}
            </Text>
            {target && <ProgressBar label={t(key)} color={color} fraction={nutrients[key] / target[key]} />}
            <Text variant="caption">
              {target ? t('gramsOfTarget', { grams, target: target[key] }) : t('grams', { grams })}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ macro: { flexGrow: 1, flexBasis: 80 } });
