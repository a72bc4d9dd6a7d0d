import {
  getVolumeBand,
  VOLUME_BANDS,
  type SetCounts,
  type VolumeBand,
} from '@triada/domain/workouts/muscle-volume';
import { MUSCLE_GROUPS } from '@triada/domain/workouts/records';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useStrings } from '../../i18n/strings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MAX_CONTENT_WIDTH, useColors } from '../../ui/theme';
import { useProfile } from '../profile/profile-context';
import { buildMusclePath, buildOutlinePath } from './body-paths';
import { BODY_SIDES, BODY_VIEW_BOX, MUSCLE_SHAPES, type BodySide } from './body-shapes';
import { muscleStrings } from './muscle-strings';

const FIGURE_SHARE_OF_SCREEN = 0.38;
const QUARTER_OPACITY_HEX = '40';
const HALF_OPACITY_HEX = '80';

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

function BodyFigure({ side, setCounts }: { side: BodySide; setCounts: SetCounts }): ReactNode {
  const { sex } = useProfile();
  const colors = useColors();
  const bandColors = useBandColors();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) * FIGURE_SHARE_OF_SCREEN;

  return (
    <Svg viewBox={BODY_VIEW_BOX} width={width} height={2 * width}>
      <Path d={buildOutlinePath(sex)} fill={colors.muted} fillOpacity={0.12} />
      {MUSCLE_GROUPS.map((muscleGroup) => {
        const shapes = MUSCLE_SHAPES[side][muscleGroup];
        if (!shapes) return null;
        const fill = bandColors[getVolumeBand(setCounts.get(muscleGroup) ?? 0)];
        return <Path key={muscleGroup} id={muscleGroup} d={buildMusclePath(shapes, sex)} fill={fill} />;
      })}
    </Svg>
  );
}

export function MuscleDiagram({ setCounts }: { setCounts: SetCounts }): ReactNode {
  const t = useStrings(muscleStrings);

  return (
    <Column>
      <Row accessible role="img" aria-label={t('diagram')} gap={0} justify="space-evenly">
        {BODY_SIDES.map((side) => (
          <Column key={side} aria-hidden gap={0} align="center">
            <BodyFigure side={side} setCounts={setCounts} />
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
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
