import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Text } from '../../ui/text';
import { MODULE_STYLES } from './module-styles';
import { habitStrings } from './strings';
import type { HabitDay } from './use-habit-day';

interface DayStatusProps {
  day: HabitDay;
  align?: 'center';
}

/** One sentence about what is left today, with each module's name in its colour. */
export function DayStatus({ day: { missingModules, streak }, align }: DayStatusProps): ReactNode {
  const t = useStrings(habitStrings);
  const tonesByName = new Map(
    missingModules.map((module) => [t(`module.${module}`), MODULE_STYLES[module].tone]),
  );
  const [first = '', second = ''] = tonesByName.keys();
  const values = { first, second, next: streak.current + 1 };

  function getSentence(): string {
    if (missingModules.length === 0) return t('dayComplete');
    if (missingModules.length === 1) return t('oneLeft', values);
    if (missingModules.length === 2) return t('twoLeft', values);
    return streak.current === 0 ? t('startStreak') : t('threeLeft', values);
  }

  const words = getSentence().split(/( )/);
  return (
    <Text align={align}>
      {words.map((word) =>
        tonesByName.has(word) ? (
          <Text key={word} variant="strong" color={tonesByName.get(word)}>
            {word}
          </Text>
        ) : (
          word
        ),
      )}
    </Text>
  );
}
