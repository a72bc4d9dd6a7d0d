import { isEntryEmpty } from '@triada/domain/progress/entries';
import { sortBy } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { Button } from '../../ui/button';
import { DateTimeInput } from '../../ui/date-time-input';
import { Field, FieldError } from '../../ui/field';
import { navigateBack } from '../../ui/navigation';
import { Footnote } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import type { EntryFormValues } from './entry-form-values';
import { MeasuresSection, PhotoSection, WeightSection } from './entry-sections';
import { progressStrings } from './strings';
import { useViewParameter } from './views';

const SECTIONS = [
  { view: 'weight', Section: WeightSection },
  { view: 'measures', Section: MeasuresSection },
  { view: 'photos', Section: PhotoSection },
];

/** Disappears as soon as the entry has a value. A cleared field holds null. */
function EmptyEntryError({ control }: { control: Control<EntryFormValues> }): ReactNode {
  const t = useStrings(progressStrings);
  const values = omitBy(useWatch({ control }), (value: unknown) => value === null);
  return isEntryEmpty(values) && <FieldError message={t('emptyEntry')} />;
}

interface EntryFormProps {
  form: UseFormReturn<EntryFormValues>;
  header: ReactNode;
  isNewEntry: boolean;
  onSave: (values: EntryFormValues) => Promise<void>;
}

/** The screen that adds or edits a body entry. The section for the route's `view` parameter comes first. */
export function EntryForm({ form, header, isNewEntry, onSave }: EntryFormProps): ReactNode {
  const t = useStrings(progressStrings);
  const tCommon = useStrings(commonStrings);
  const today = useToday();
  const firstView = useViewParameter();
  const { control } = form;
  const { value: date = today, onChange: setDate } = useController({ control, name: 'date' }).field;
  const { errors } = useFormState({ control });

  const saveEntry = form.handleSubmit(async ({ pose, ...values }) => {
    if (isEntryEmpty(values)) {
      form.setError('root', { type: 'empty' });
      return;
    }
    await onSave(values.photoId === undefined ? values : { ...values, pose });
    navigateBack();
  });

  return (
    <Screen
      header={header}
      footer={
        <>
          {errors.root && <EmptyEntryError control={control} />}
          <Button label={tCommon('save')} onPress={saveEntry} />
        </>
      }
    >
      <Field label={t('date')}>
        <DateTimeInput mode="date" label={t('date')} maxDate={today} value={date} onChange={setDate} />
      </Field>
      {sortBy(SECTIONS, [({ view }) => (view === firstView ? 0 : 1)]).map(({ view, Section }) => (
        <Section key={view} control={control} isNewEntry={isNewEntry} />
      ))}
      <Footnote icon={Lock} text={tCommon('private')} />
    </Screen>
  );
}
