import { HABIT_MODULES, type HabitModule } from '@triada/domain/habits/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { CheckMark } from '../../ui/check-mark';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDailyLesson } from '../programme/use-daily-lesson';
import { MODULE_STYLES } from './module-styles';
import { habitStrings } from './strings';
import type { HabitDay } from './use-habit-day';
import { usePhysicalSummary } from './use-physical-summary';

export function ModuleCards({ day, isCompact }: { day: HabitDay; isCompact: boolean }): ReactNode {
  const t = useStrings(habitStrings);
  const physicalSummary = usePhysicalSummary(day);
  const lessons = { mental: useDailyLesson('mental', day), financial: useDailyLesson('financial', day) };

  function getSummary(module: HabitModule, isDone: boolean): string {
    if (module === 'physical') return physicalSummary;
    const { title } = lessons[module];
    return isDone ? title : t(`${module}Goal`, { title });
  }

  return HABIT_MODULES.map((module) => {
    const isDone = !day.missingModules.includes(module);
    const name = t(`module.${module}`);
    const summary = getSummary(module, isDone);
    return (
      <Card
        key={module}
        accessibilityLabel={`${name}. ${t(isDone ? 'done' : 'notDone')}. ${summary}`}
        onPress={() => router.navigate(`/${module}`)}
      >
        <Row style={isCompact && { marginVertical: -6 }}>
          <IconTile {...MODULE_STYLES[module]} />
          <Column fill gap={0}>
            <Text variant="strong">{name}</Text>
            <Text variant="caption">{summary}</Text>
          </Column>
          <CheckMark isChecked={isDone} color={MODULE_STYLES[module].tone} />
        </Row>
      </Card>
    );
  });
}
