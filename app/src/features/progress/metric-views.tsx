import { hasCircumference } from '@triada/domain/progress/entries';
import { CIRCUMFERENCES, type Circumference } from '@triada/domain/progress/records';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { ChipGroup } from '../../ui/chip';
import { SCREEN_PADDING } from '../../ui/theme';
import { ChartCard } from './chart-card';
import { EmptyView } from './empty-view';
import { EntryList } from './entry-list';
import { progressStrings } from './strings';
import type { BodyEntries } from './use-body-entries';

export function WeightView({ entries }: { entries: BodyEntries }): ReactNode {
  const hasWeight = entries.some((entry) => entry.weightKg !== undefined);
  return (
    <EntryList entries={entries} metric="weightKg">
      {hasWeight ? <ChartCard entries={entries} metric="weightKg" /> : <EmptyView view="weight" />}
    </EntryList>
  );
}

export function MeasuresView({ entries }: { entries: BodyEntries }): ReactNode {
  const t = useStrings(progressStrings);
  const [selectedMetric, setSelectedMetric] = useState<Circumference>();
  const latestEntry = entries.find(hasCircumference);
  const metric =
    selectedMetric ?? CIRCUMFERENCES.find((candidate) => latestEntry?.[candidate] !== undefined) ?? 'waistCm';

  return (
    <EntryList entries={entries} metric={metric}>
      {latestEntry ? (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={{ marginHorizontal: -SCREEN_PADDING }}
            contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
          >
            <ChipGroup
              label={t('view.measures')}
              options={CIRCUMFERENCES.map((value) => ({ value, label: t(`metric.${value}`) }))}
              value={metric}
              onChange={setSelectedMetric}
            />
          </ScrollView>
          <ChartCard entries={entries} metric={metric} />
        </>
      ) : (
        <EmptyView view="measures" />
      )}
    </EntryList>
  );
}
