import {
  MAX_FOOD_NAME_LENGTH,
  MAX_ITEM_GRAMS,
  MAX_ITEM_KCAL,
  type CustomFood,
} from '@triada/domain/meals/records';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '../../../forms/number-field';
import { TextField } from '../../../forms/text-field';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { Row } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/section-header';
import { mealStrings } from '../strings';

const GRAM_UNIT = { symbol: 'g', metricFactor: 1 };
const KCAL_UNIT = { symbol: 'kcal', metricFactor: 1 };
const GRAM_FIELDS = [
  { name: 'grams', labelKey: 'servingWeight', min: 1 },
  { name: 'proteinG', labelKey: 'proteinG', min: 0 },
  { name: 'carbsG', labelKey: 'carbsG', min: 0 },
  { name: 'fatG', labelKey: 'fatG', min: 0 },
] as const;

export function CustomFoodFields({ control }: { control: Control<CustomFood> }): ReactNode {
  const t = useStrings(mealStrings);
  const { formatNumber } = useFormatters();

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('foodName')}
        errorText={t('foodNameError')}
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
      <NumberField
        control={control}
        name="kcal"
        label={t('servingCalories')}
        unit={KCAL_UNIT}
        errorText={t('caloriesError', { max: formatNumber(MAX_ITEM_KCAL) })}
      />
      <SectionHeader title={t('optionalFigures')} />
      <Row wrap align="flex-start">
        {GRAM_FIELDS.map(({ name, labelKey, min }) => (
          <View key={name} style={styles.field}>
            <NumberField
              control={control}
              name={name}
              label={t(labelKey)}
              unit={GRAM_UNIT}
              errorText={t('gramsError', { min, max: formatNumber(MAX_ITEM_GRAMS) })}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: '45%' } });
