import { convertLimits } from '@triada/domain/profile/units';
import {
  CIRCUMFERENCE_LIMITS_CM,
  CIRCUMFERENCES,
  POSES,
  type BodyMetric,
} from '@triada/domain/progress/records';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '../../forms/choice-field';
import { NumberField } from '../../forms/number-field';
import { useFormField } from '../../forms/use-form-field';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { Photo } from '../photos/photo';
import { PhotoSourceButtons } from '../photos/photo-source-buttons';
import { useDisplayUnits } from '../profile/profile-context';
import { LockedFeature } from '../subscriptions/locked-feature';
import type { EntryFormValues } from './entry-form-values';
import { progressStrings } from './strings';
import { useBodyEntries } from './use-body-entries';
import { useMetricFormat } from './use-metric-format';
import { WeightField } from './weight-field';

interface SectionProps {
  control: Control<EntryFormValues>;
  isNewEntry: boolean;
}

/** Returns a function that describes the latest reading of a metric, as a hint for a new entry. */
function useLatestReadingHint(isNewEntry: boolean): (metric: BodyMetric) => string | undefined {
  const t = useStrings(progressStrings);
  const entries = useBodyEntries();
  const { formatValue } = useMetricFormat();

  return (metric) => {
    const value = entries?.find((entry) => entry[metric] !== undefined)?.[metric];
    return isNewEntry && value !== undefined
      ? t('lastTime', { value: formatValue(metric, value) })
      : undefined;
  };
}

export function WeightSection({ control, isNewEntry }: SectionProps): ReactNode {
  const getHint = useLatestReadingHint(isNewEntry);
  return (
    <WeightField
      control={control}
      name="weightKg"
      unit={useDisplayUnits().weight}
      hint={getHint('weightKg')}
    />
  );
}

export function MeasuresSection({ control, isNewEntry }: SectionProps): ReactNode {
  const t = useStrings(progressStrings);
  const unit = useDisplayUnits().length;
  const getHint = useLatestReadingHint(isNewEntry);

  return (
    <>
      <SectionHeader title={t('view.measures')} />
      <Row wrap align="flex-start">
        {CIRCUMFERENCES.map((name) => (
          <View key={name} style={styles.circumference}>
            <NumberField
              control={control}
              name={name}
              unit={unit}
              label={t(`metric.${name}`)}
              hint={getHint(name)}
              errorText={t('circumferenceError', {
                ...convertLimits(CIRCUMFERENCE_LIMITS_CM[name], unit),
                unit: unit.symbol,
              })}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

export function PhotoSection({ control }: SectionProps): ReactNode {
  const t = useStrings(progressStrings);
  const { value: photoId, onChange } = useFormField({ control, name: 'photoId', label: t('photo') });
  const hasPhoto = typeof photoId === 'string';

  return (
    <>
      <SectionHeader
        title={t('photo')}
        trailing={
          hasPhoto && (
            <Button variant="text" color="danger" label={t('removePhoto')} onPress={() => onChange(null)} />
          )
        }
      />
      {hasPhoto && (
        <Photo photoId={photoId} size="full" contentFit="contain" label={t('photo')} style={styles.photo} />
      )}
      {hasPhoto && (
        <ChoiceField
          control={control}
          name="pose"
          variant="segments"
          label={t('pose')}
          options={POSES.map((value) => ({ value, label: t(`pose.${value}`) }))}
        />
      )}
      <LockedFeature variant="card" capability="newProgressPhoto">
        <PhotoSourceButtons onPicked={onChange} />
      </LockedFeature>
    </>
  );
}

const styles = StyleSheet.create({
  circumference: { flexGrow: 1, flexBasis: '40%' },
  photo: { aspectRatio: 5 / 4 },
});
