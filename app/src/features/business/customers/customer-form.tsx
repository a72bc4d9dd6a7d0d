import { formatPhone, parsePhone } from '@triada/domain/business/phone';
import { customerSchema, MAX_AMOUNT_CENTS } from '@triada/domain/business/records';
import { COUNTRY_CURRENCIES, type Country } from '@triada/domain/profile/country';
import { MAX_NAME_LENGTH } from '@triada/domain/profile/records';
import type { RecordData } from '@triada/domain/sync/record-registry';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '../../../forms/choice-field';
import { MoneyField } from '../../../forms/number-field';
import { TextField } from '../../../forms/text-field';
import { getLocale, useStrings } from '../../../i18n/strings';
import { getDeviceTime } from '../../../time/clock';
import { LANGUAGE_OPTIONS } from '../../profile/language-control';
import { customerStrings } from './strings';

const customerFieldsSchema = customerSchema.pick({ name: true, locale: true }).extend({
  phoneText: z.string().trim(),
  owedCents: z.int().min(0).max(MAX_AMOUNT_CENTS).optional(),
});
type CustomerFormValues = z.infer<typeof customerFieldsSchema>;

export type CardData = RecordData<'customer'>;

export function createCustomerFormSchema(country: Country): typeof customerFieldsSchema {
  return customerFieldsSchema.refine(
    ({ phoneText }) => phoneText === '' || parsePhone(phoneText, country) !== null,
    { path: ['phoneText'] },
  );
}

export function convertToFormValues({ name, phone, locale, openingBalance }: CardData): CustomerFormValues {
  return {
    name,
    phoneText: phone === undefined ? '' : formatPhone(phone),
    locale: locale ?? getLocale(),
    owedCents: openingBalance?.amountCents,
  };
}

/** An edited opening balance keeps the date and currency that it has on `previousCard`. */
export function convertToCard(
  { name, locale, phoneText, owedCents }: CustomerFormValues,
  country: Country,
  previousCard?: CardData,
): CardData {
  return {
    name,
    locale,
    phone: parsePhone(phoneText, country) ?? undefined,
    openingBalance: buildOpeningBalance(owedCents, country, previousCard),
  };
}

export function buildOpeningBalance(
  amountCents: number | undefined,
  country: Country,
  previousCard?: CardData,
): CardData['openingBalance'] {
  if (amountCents === undefined || amountCents === 0) return undefined;
  const defaults = { date: getDeviceTime().date, currency: COUNTRY_CURRENCIES[country] };
  return { ...defaults, ...previousCard?.openingBalance, amountCents };
}

export function ContactFields({ control }: { control: Control<CustomerFormValues> }): ReactNode {
  const t = useStrings(customerStrings);
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('name')}
        errorText={t('nameError')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        control={control}
        name="phoneText"
        label={t('phone')}
        hint={t('phoneHint')}
        errorText={t('phoneError')}
        inputMode="tel"
      />
      <ChoiceField
        control={control}
        name="locale"
        variant="segments"
        label={t('language')}
        options={LANGUAGE_OPTIONS}
      />
    </>
  );
}

export function OpeningBalanceField({ control }: { control: Control<CustomerFormValues> }): ReactNode {
  const t = useStrings(customerStrings);
  return (
    <MoneyField
      control={control}
      name="owedCents"
      label={t('openingBalance')}
      hint={t('openingBalanceHint')}
    />
  );
}
