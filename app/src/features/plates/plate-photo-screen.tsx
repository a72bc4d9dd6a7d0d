import { findFoodChoices, type PlateItem } from '@triada/domain/plates/plate-items';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useStrings } from '../../i18n/strings';
import { Screen } from '../../ui/screen';
import { NewMealHeader } from '../meals/new-meal-header';
import { useNewMeal } from '../meals/use-new-meal';
import { LockedFeature } from '../subscriptions/locked-feature';
import { AnalysisStep } from './analysis-step';
import { CaptureStep } from './capture-step';
import { ReviewStep } from './review-step';
import { plateStrings } from './strings';
import { usePlateAnalysis } from './use-plate-analysis';

export function PlatePhotoScreen(): ReactNode {
  const t = useStrings(plateStrings);
  const { form, pastDate, saveMeal } = useNewMeal('plate');
  const [photoId, plateItems] = useWatch({ control: form.control, name: ['photoId', 'plateItems'] });
  const analysis = usePlateAnalysis(startReview);

  function startAnalysis(pickedPhotoId: string): void {
    form.setValue('photoId', pickedPhotoId);
    void analysis.analyzePhoto(pickedPhotoId);
  }

  function startReview(detectedItems: PlateItem[]): void {
    form.setValue('addedItems', [...detectedItems.map(({ item }) => item), ...form.getValues('addedItems')]);
    form.setValue('plateItems', detectedItems);
  }

  /** Keeps the foods that the user added. */
  function removePhoto(): void {
    const userItems = form
      .getValues('addedItems')
      .filter((item) => findFoodChoices(plateItems ?? [], item).length === 0);
    form.setValue('addedItems', userItems);
    form.setValue('plateItems', null);
    form.setValue('photoId', null);
  }

  const header = <NewMealHeader title={t('title')} pastDate={pastDate} />;
  if (!photoId) {
    return (
      <Screen header={header}>
        <LockedFeature capability="platePhoto">
          <CaptureStep onPicked={startAnalysis} />
        </LockedFeature>
      </Screen>
    );
  }

  const stepProps = { header, photoId, onChangePhoto: removePhoto };
  if (!plateItems)
    return <AnalysisStep {...stepProps} analysis={analysis} onEnterManually={() => startReview([])} />;

  const source = plateItems.length > 0 ? 'photo' : 'manual';
  return (
    <ReviewStep
      {...stepProps}
      form={form}
      plateItems={plateItems}
      onSave={(meal) => saveMeal({ ...meal, source, photoId })}
    />
  );
}
