import {
  actionNoteSchema,
  JOURNAL_LENGTH_LIMITS,
  journalEntrySchema,
} from '@triada/domain/programme/records';
import { buildEdit } from '@triada/domain/sync/changes';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../../forms/discard-guard';
import { TextField } from '../../../forms/text-field';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useDayLabel } from '../../../i18n/use-day-label';
import { DeleteRecordButton } from '../../../sync/delete-record-button';
import { RecordRoute } from '../../../sync/record-route';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { MODULE_STYLES } from '../../habits/module-styles';
import { CrisisHelpRow } from '../crisis-help-row';
import { useLesson, type LessonModule } from '../use-daily-lesson';
import { ENTRY_TYPES, type LessonEntry } from './entry-types';
import { JournalField } from './journal-field';
import { journalStrings } from './strings';

const FORM_SCHEMAS = {
  mental: journalEntrySchema.pick({ text: true }),
  financial: actionNoteSchema.pick({ text: true }),
};

function EntryForm({ module, entry }: { module: LessonModule; entry: LessonEntry }): ReactNode {
  const t = useStrings(journalStrings);
  const tCommon = useStrings(commonStrings);
  const getDayLabel = useDayLabel();
  const { store } = useSession();
  const { recordType } = ENTRY_TYPES[module];
  const { tone } = MODULE_STYLES[module];
  const lesson = useLesson(module, entry.programmeDay);
  const [initialValues] = useState({ text: entry.text });
  const form = useValidatedForm(FORM_SCHEMAS[module], initialValues);

  const saveEntry = form.handleSubmit(async (values) => {
    await store.saveChanges([buildEdit(recordType, entry.id, initialValues, values)]);
    navigateBack();
  });

  const deleteButton = <DeleteRecordButton type={recordType} id={entry.id} name={lesson.title} />;
  return (
    <Screen
      header={<Header title={getDayLabel(entry.date)} trailing={deleteButton} />}
      footer={<Button label={tCommon('save')} onPress={saveEntry} />}
    >
      <Card tone={tone}>
        <Text variant="caption" color={tone}>
          {lesson.title}
        </Text>
        <Text variant="strong">{lesson.task}</Text>
      </Card>
      {module === 'mental' ? (
        <JournalField control={form.control} />
      ) : (
        <TextField
          control={form.control}
          name="text"
          label={t('note')}
          errorText={t('noteError')}
          maxLength={JOURNAL_LENGTH_LIMITS.max}
          multiline
        />
      )}
      <SectionHeader title={t('reading')} />
      {lesson.paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      <ListCard>{module === 'mental' && <CrisisHelpRow />}</ListCard>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function EditJournalEntryScreen(): ReactNode {
  const t = useStrings(journalStrings);
  return (
    <RecordRoute
      type="journalEntry"
      title={t('title.mental')}
      renderScreen={(entry) => <EntryForm module="mental" entry={entry} />}
    />
  );
}

export function EditActionNoteScreen(): ReactNode {
  const t = useStrings(journalStrings);
  return (
    <RecordRoute
      type="actionNote"
      title={t('title.financial')}
      renderScreen={(entry) => <EntryForm module="financial" entry={entry} />}
    />
  );
}
