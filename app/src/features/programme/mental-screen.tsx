import { buildMark } from '@triada/domain/habits/marks';
import { journalEntrySchema } from '@triada/domain/programme/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { useRecords } from '../../sync/record-queries';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { navigateBack } from '../../ui/navigation';
import { useHabitDay, type HabitDay } from '../habits/use-habit-day';
import { CrisisHelpRow } from './crisis-help-row';
import { EntryCard } from './journal/entry-card';
import { EntryListRow } from './journal/entry-list-row';
import { JournalField } from './journal/journal-field';
import { LessonScreen } from './lesson-screen';
import { programmeStrings } from './strings';
import { useDailyLesson } from './use-daily-lesson';

const journalFormSchema = journalEntrySchema.pick({ text: true });

function MentalLesson({ day }: { day: HabitDay }): ReactNode {
  const t = useStrings(programmeStrings);
  const { store } = useSession();
  const lesson = useDailyLesson('mental', day);
  const entries = useRecords('journalEntry', { dates: [day.today] });
  const { form, draft } = useDraftForm('journal', journalFormSchema, { text: '' });
  const hasText = useWatch({ control: form.control, name: 'text', compute: (text) => text !== '' });
  const isDone = !day.missingModules.includes('mental');
  // Text in progress stays editable if another device finishes the module meanwhile.
  const isEditing = !isDone || entries?.length === 0 || Boolean(draft.get()?.text);

  const saveEntry = form.handleSubmit(async ({ text }) => {
    const now = getDeviceTime();
    await store.saveChanges([
      buildCreate('journalEntry', randomUUID(), { date: now.date, programmeDay: lesson.programmeDay, text }),
      buildMark('mental', now),
    ]);
    await draft.clear();
    navigateBack();
  });

  // On a small phone the lesson pushes the text field out of view, so the button leads to it first.
  const mainButton = hasText ? (
    <Button label={t('saveAndFinish')} onPress={saveEntry} />
  ) : (
    <Button label={t('startWriting')} onPress={() => form.setFocus('text')} />
  );

  return (
    <LessonScreen module="mental" lesson={lesson} isDone={isDone} footer={isEditing && mainButton}>
      {isEditing ? (
        <JournalField control={form.control} />
      ) : (
        entries?.map((entry) => <EntryCard key={entry.id} module="mental" entry={entry} />)
      )}
      <ListCard>
        <EntryListRow module="mental" />
        <CrisisHelpRow />
      </ListCard>
    </LessonScreen>
  );
}

export function MentalScreen(): ReactNode {
  const day = useHabitDay();
  return day && <MentalLesson day={day} />;
}
