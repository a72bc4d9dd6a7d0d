import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../i18n/strings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DayStatus } from './day-status';
import { ModuleCards } from './module-cards';
import { StreakRing } from './streak-ring';
import { habitStrings } from './strings';
import type { HabitDay } from './use-habit-day';
import { WeekStrip } from './week-strip';

/** The height of the regular layout with Today's header and the tab bar. */
const REGULAR_LAYOUT_HEIGHT = 720;
/** Above this text scale, the status has too little width beside the ring. */
const MAX_COMPACT_FONT_SCALE = 1.3;

function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeAreaHeight = height - insets.top - insets.bottom;
  return safeAreaHeight < REGULAR_LAYOUT_HEIGHT && fontScale <= MAX_COMPACT_FONT_SCALE;
}

/** The ring, the week and the module cards. A short screen gets a compact layout, so that all three cards fit. */
export function DayOverview({ day }: { day: HabitDay }): ReactNode {
  const t = useStrings(habitStrings);
  const isCompact = useIsCompact();

  return (
    <Column gap={isCompact ? 8 : 12}>
      {isCompact ? (
        <Row gap={16}>
          <StreakRing day={day} isCompact />
          <Column fill gap={0}>
            <Text aria-hidden variant="subheading">
              {t('streakUnit', { count: day.streak.current })}
            </Text>
            <DayStatus day={day} />
          </Column>
        </Row>
      ) : (
        <>
          <StreakRing day={day} />
          <DayStatus day={day} align="center" />
        </>
      )}
      <WeekStrip day={day} />
      <ModuleCards day={day} isCompact={isCompact} />
    </Column>
  );
}
