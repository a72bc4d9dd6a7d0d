import type { Currency } from '@triada/domain/profile/country';
import { MAX_MONEY_NOTE_LENGTH, moneyEntrySchema } from '@triada/domain/programme/records';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { ChoiceField } from '../../../forms/choice-field';
import { MoneyField } from '../../../forms/number-field';
import { TextField } from '../../../forms/text-field';
import { useStrings } from '../../../i18n/strings';
import { useToday } from '../../../time/clock';
import { DateTimeInput } from '../../../ui/date-time-input';
import { Field } from '../../../ui/field';
import { Text } from '../../../ui/text';
import { moneyStrings } from './strings';

/** A new entry has no date until the user picks one, so that an old draft is dated on the day it is saved. */
export const moneyFormSchema = moneyEntrySchema.omit({ currency: true }).partial({ date: true });

interface MoneyEntryFieldsProps {
  control: Control<z.infer<typeof moneyFormSchema>>;
  currency: Currency;
}

export function MoneyEntryFields({ control, currency }: MoneyEntryFieldsProps): ReactNode {
  const t = useStrings(moneyStrings);
  const today = useToday();
  const { field: dateField } = useController({ control, name: 'date' });

  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        variant="segments"
        label={t('kind')}
        options={moneyFormSchema.shape.kind.options.map((value) => ({ value, label: t(`kind.${value}`) }))}
      />
      <MoneyField
        control={control}
        name="amountCents"
        label={t('amount')}
        trailing={<Text color="muted">{currency}</Text>}
      />
      <TextField control={control} name="note" label={t('note')} maxLength={MAX_MONEY_NOTE_LENGTH} />
      <Field label={t('date')}>
        <DateTimeInput
          mode="date"
          label={t('date')}
          maxDate={today}
          value={dateField.value ?? today}
          onChange={dateField.onChange}
        />
      </Field>
    </>
  );
}
