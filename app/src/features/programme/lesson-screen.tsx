import type { DailyLesson } from '@triada/domain/programme/daily-lesson';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MODULE_STYLES } from '../habits/module-styles';
import { habitStrings } from '../habits/strings';
import { PreviousEntryCard, usePreviousEntry } from './journal/previous-entry';
import { programmeStrings } from './strings';
import type { LessonModule } from './use-daily-lesson';

interface LessonScreenProps {
  module: LessonModule;
  lesson: DailyLesson;
  isDone: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout that the Mind and Money screens share. */
export function LessonScreen({ module, lesson, isDone, footer, children }: LessonScreenProps): ReactNode {
  const t = useStrings(programmeStrings);
  const tHabits = useStrings(habitStrings);
  const { tone } = MODULE_STYLES[module];
  const badge = (
    <Badge tone={tone} label={t('dayAndTheme', { day: lesson.programmeDay, theme: lesson.theme })} />
  );
  const header = <Header title={tHabits(`module.${module}`)} trailing={badge} />;

  // The content waits for the previous entry, so that its card doesn't push the text field down on arrival.
  const previousEntry = usePreviousEntry(module, lesson.programmeDay);
  if (previousEntry === undefined) return <Screen header={header} />;

  return (
    <Screen header={header} footer={footer}>
      {isDone && <Notice tone="money" icon={CircleCheck} message={t('doneToday')} />}
      <Text role="heading" variant="title">
        {lesson.title}
      </Text>
      {lesson.paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="reading">
          {paragraph}
        </Text>
      ))}
      <Card tone={tone}>
        <Text variant="caption" color={tone}>
          {t(`task.${module}`)}
        </Text>
        <Text variant="strong">{lesson.task}</Text>
      </Card>
      {previousEntry && <PreviousEntryCard entry={previousEntry} />}
      {children}
    </Screen>
  );
}
