import { HABIT_MODULES } from '@triada/domain/habits/records';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Confetti } from '../../ui/confetti';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';
import { MODULE_STYLES } from './module-styles';
import { habitStrings } from './strings';
import type { HabitDay } from './use-habit-day';

const RING_SIZE = 168;
const COMPACT_RING_SIZE = 100;
const MAX_FONT_SCALE = 1.6;

/** A compact ring has no room for the streak's unit, and keeps it only in its accessibility label. */
export function StreakRing({ day, isCompact = false }: { day: HabitDay; isCompact?: boolean }): ReactNode {
  const t = useStrings(habitStrings);
  const { fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();

  // Modules are finished on other screens. The ring updates on return, so that the user sees its arc fill.
  const [shown, setShown] = useState({ day, hasProgressed: false });
  if (isFocused && shown.day !== day) {
    setShown({ day, hasProgressed: day.missingModules.length < shown.day.missingModules.length });
  }

  const { missingModules, streak } = shown.day;
  const isComplete = missingModules.length === 0;
  useEffect(() => {
    if (shown.hasProgressed) void (isComplete ? notificationAsync() : impactAsync());
  }, [shown, isComplete]);

  const streakUnit = t('streakUnit', { count: streak.current });
  const arcs = HABIT_MODULES.map((module) => ({
    tone: MODULE_STYLES[module].tone,
    isFilled: !missingModules.includes(module),
  }));
  const baseSize = isCompact ? COMPACT_RING_SIZE : RING_SIZE;

  return (
    <Column align="center" accessible role="img" aria-label={`${streak.current} ${streakUnit}`}>
      <Ring arcs={arcs} size={baseSize * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)}>
        <Icon icon={Flame} color="streak" />
        <Text variant={isCompact ? 'title' : 'figure'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {streak.current}
        </Text>
        {!isCompact && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {streakUnit}
          </Text>
        )}
      </Ring>
      {shown.hasProgressed && isComplete && <Confetti />}
    </Column>
  );
}
