import { convertFromMetric, convertToMetric } from '@triada/domain/profile/units';
import { findNearestWeight, type PhotoEntry } from '@triada/domain/progress/entries';
import { buildSeries } from '@triada/domain/progress/series';
import type { PhotoSize } from '@triada/domain/photos/photo';
import { getEpochDay } from '@triada/domain/time/calendar';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Photo } from '../photos/photo';
import { ChangeBadge } from './change-badge';
import { progressStrings } from './strings';
import type { BodyEntries } from './use-body-entries';
import { useMetricFormat } from './use-metric-format';

const ASPECT_RATIOS: Record<PhotoSize, number> = { thumbnail: 3 / 4, full: 3 / 5 };

interface WeightReading {
  date: string;
  value: number;
}

interface ComparedPhotoProps {
  title: string;
  entry: PhotoEntry;
  weight: WeightReading | undefined;
  size: PhotoSize;
}

function ComparedPhoto({ title, entry, weight, size }: ComparedPhotoProps): ReactNode {
  const t = useStrings(progressStrings);
  const { formatDate } = useFormatters();
  const { formatValue } = useMetricFormat();
  const approximationSign = weight?.date === entry.date ? '' : '≈ ';

  return (
    <Column fill gap={8}>
      <Photo photoId={entry.photoId} size={size} label={title} style={{ aspectRatio: ASPECT_RATIOS[size] }} />
      <Column gap={0}>
        <Text variant="subheading" color={weight ? 'ink' : 'muted'} align="center">
          {weight ? approximationSign + formatValue('weightKg', weight.value) : t('noWeight')}
        </Text>
        <Text variant="caption" align="center">
          {formatDate(entry.date, 'withYear')}
        </Text>
      </Column>
    </Column>
  );
}

interface BeforeAfterProps {
  before: PhotoEntry;
  after: PhotoEntry;
  /** Supplies the weight of a photo that was saved without one. */
  entries: BodyEntries;
  size: PhotoSize;
}

/** Two photos side by side, with their dates, their weights and the change between them. */
export function BeforeAfter({ before, after, entries, size }: BeforeAfterProps): ReactNode {
  const t = useStrings(progressStrings);
  const unit = useMetricFormat().getUnit('weightKg');

  function findWeight({ date, weightKg }: PhotoEntry): WeightReading | undefined {
    if (weightKg !== undefined) return { date, value: weightKg };
    return findNearestWeight(buildSeries(entries, 'weightKg'), date);
  }

  /** Rounding first makes the change equal the difference between the two displayed weights. */
  function roundWeight({ value }: WeightReading): number {
    return convertToMetric(convertFromMetric(value, unit), unit);
  }

  const [beforeWeight, afterWeight] = [findWeight(before), findWeight(after)];
  const dayCount = getEpochDay(after.date) - getEpochDay(before.date);
  return (
    <Column gap={8}>
      <Row gap={8} align="flex-start">
        <ComparedPhoto title={t('before')} entry={before} weight={beforeWeight} size={size} />
        <ComparedPhoto title={t('after')} entry={after} weight={afterWeight} size={size} />
      </Row>
      {beforeWeight && afterWeight && dayCount > 0 && (
        <Row justify="center">
          <ChangeBadge
            metric="weightKg"
            change={roundWeight(afterWeight) - roundWeight(beforeWeight)}
            dayCount={dayCount}
          />
        </Row>
      )}
    </Column>
  );
}
