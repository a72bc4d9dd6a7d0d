import { buildMark } from '@triada/domain/habits/marks';
import { createTextSchema } from '@triada/domain/input/text';
import { JOURNAL_LENGTH_LIMITS } from '@triada/domain/programme/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '../../forms/text-field';
import { useDraftForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { useRecords } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { navigateBack } from '../../ui/navigation';
import { useHabitDay, type HabitDay } from '../habits/use-habit-day';
import { EntryCard } from './journal/entry-card';
import { EntryListRow } from './journal/entry-list-row';
import { LessonScreen } from './lesson-screen';
import { MoneyOverview } from './money/money-overview';
import { programmeStrings } from './strings';
import { useDailyLesson } from './use-daily-lesson';

const actionFormSchema = z.object({ text: createTextSchema(0, JOURNAL_LENGTH_LIMITS.max) });

function FinancialLesson({ day }: { day: HabitDay }): ReactNode {
  const t = useStrings(programmeStrings);
  const { store } = useSession();
  const lesson = useDailyLesson('financial', day);
  const notes = useRecords('actionNote', { dates: [day.today] });
  const { form, draft } = useDraftForm('actionNote', actionFormSchema, { text: '' });
  const hasText = useWatch({ control: form.control, name: 'text', compute: (text) => text.trim() !== '' });
  const isDone = !day.missingModules.includes('financial');
  const canSubmit = !isDone || hasText;

  const saveAction = form.handleSubmit(async ({ text }) => {
    const now = getDeviceTime();
    const note = { date: now.date, programmeDay: lesson.programmeDay, text };
    await store.saveChanges([
      ...(text === '' ? [] : [buildCreate('actionNote', randomUUID(), note)]),
      ...(isDone ? [] : [buildMark('financial', now)]),
    ]);
    await draft.clear();
    if (isDone) form.reset({ text: '' });
    else navigateBack();
  });

  return (
    <LessonScreen
      module="financial"
      lesson={lesson}
      isDone={isDone}
      footer={canSubmit && <Button label={t(isDone ? 'saveNote' : 'confirmAction')} onPress={saveAction} />}
    >
      {notes?.map((note) => (
        <EntryCard key={note.id} module="financial" entry={note} />
      ))}
      {(canSubmit || notes?.length === 0) && (
        <TextField
          control={form.control}
          name="text"
          label={t('actionNote')}
          placeholder={t('actionNotePlaceholder')}
          maxLength={JOURNAL_LENGTH_LIMITS.max}
          multiline
        />
      )}
      <ListCard>
        <EntryListRow module="financial" />
      </ListCard>
      <MoneyOverview />
    </LessonScreen>
  );
}

export function FinancialScreen(): ReactNode {
  const day = useHabitDay();
  return day && <FinancialLesson day={day} />;
}
