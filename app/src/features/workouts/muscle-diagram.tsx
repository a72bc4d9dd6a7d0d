import {
  getVolumeBand,
  VOLUME_BANDS,
  type SetCounts,
  type VolumeBand,
} from '@triada/domain/workouts/muscle-volume';
import { MUSCLE_GROUPS, type MuscleGroup } from '@triada/domain/workouts/records';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import { useStrings } from '../../i18n/strings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MAX_CONTENT_WIDTH, useColors } from '../../ui/theme';
import { useProfile } from '../profile/profile-context';
import { muscleStrings } from './muscle-strings';

const UNSCALED_FIGURE_WIDTH = 200;
const FIGURE_SHARE_OF_SCREEN = 0.38;
const QUARTER_OPACITY_HEX = '40';
const HALF_OPACITY_HEX = '80';
const SIDES = ['front', 'back'] as const;

const SLUGS_BY_MUSCLE_GROUP: Record<MuscleGroup, Slug[]> = {
  chest: ['chest'],
  back: ['upper-back'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  quadriceps: ['quadriceps'],
  glutes: ['gluteal'],
  hamstrings: ['hamstring'],
  calves: ['calves'],
  abs: ['abs', 'obliques'],
  lowerBack: ['lower-back'],
  traps: ['trapezius'],
  forearms: ['forearm'],
  adductors: ['adductors'],
};

/** The library's artwork has its own dark fills, which override `defaultFill`, so every part needs a colour. */
const UNTRACKED_SLUGS: Slug[] = ['ankles', 'feet', 'hair', 'hands', 'head', 'knees', 'neck', 'tibialis'];

function useBandColors(): Record<VolumeBand, string> {
  const colors = useColors();
  return {
    none: `${colors.muted}${QUARTER_OPACITY_HEX}`,
    moderate: `${colors.body}${HALF_OPACITY_HEX}`,
    high: colors.body,
  };
}

export function BandSwatch({ band }: { band: VolumeBand }): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: useBandColors()[band] }]} />;
}

export function MuscleDiagram({ setCounts }: { setCounts: SetCounts }): ReactNode {
  const t = useStrings(muscleStrings);
  const { sex } = useProfile();
  const bandColors = useBandColors();
  const screenWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const scale = (screenWidth * FIGURE_SHARE_OF_SCREEN) / UNSCALED_FIGURE_WIDTH;
  const bodyParts = [
    ...UNTRACKED_SLUGS.map((slug) => ({ slug, color: bandColors.none })),
    ...MUSCLE_GROUPS.flatMap((muscleGroup) => {
      const color = bandColors[getVolumeBand(setCounts.get(muscleGroup) ?? 0)];
      return SLUGS_BY_MUSCLE_GROUP[muscleGroup].map((slug) => ({ slug, color }));
    }),
  ];

  return (
    <Column>
      <Row accessible role="img" aria-label={t('diagram')} gap={0} justify="space-evenly">
        {SIDES.map((side) => (
          <Column key={side} aria-hidden gap={0} align="center" style={styles.figure}>
            <Body data={bodyParts} side={side} gender={sex} scale={scale} border="none" />
            <Text variant="caption">{t(`side.${side}`)}</Text>
          </Column>
        ))}
      </Row>
      <Row wrap justify="center">
        {VOLUME_BANDS.map((band) => (
          <Row key={band} gap={4}>
            <BandSwatch band={band} />
            <Text variant="caption">{t(`band.${band}`)}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { pointerEvents: 'none' },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
