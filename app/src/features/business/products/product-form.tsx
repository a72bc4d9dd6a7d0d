import { DAYS_SUPPLY_LIMITS, productSchema, type BusinessSettings } from '@triada/domain/business/records';
import { CURRENCY_COUNTRIES, removeIva } from '@triada/domain/business/sale-figures';
import { MAX_NAME_LENGTH } from '@triada/domain/profile/records';
import type { RecordData } from '@triada/domain/sync/record-registry';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { MoneyField, NumberField } from '../../../forms/number-field';
import { TextField } from '../../../forms/text-field';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { ListCard } from '../../../ui/card';
import { CheckRow } from '../../../ui/check-row';
import { TaxRateField } from '../tax-rate-field';
import { productStrings } from './strings';

export const productFormSchema = productSchema.extend({ includesIva: z.boolean() });
export type ProductFormValues = z.infer<typeof productFormSchema>;

export function convertToProduct(
  { includesIva, ...product }: ProductFormValues,
  settings: BusinessSettings,
): RecordData<'product'> {
  if (!includesIva) return product;
  return { ...product, listPriceCents: removeIva(product.listPriceCents, product.taxPct ?? settings.taxPct) };
}

interface ProductFieldsProps {
  form: UseFormReturn<ProductFormValues>;
  settings: BusinessSettings;
}

export function ProductFields({ form, settings }: ProductFieldsProps): ReactNode {
  const t = useStrings(productStrings);
  const { formatMoney } = useFormatters();
  const { control } = form;
  const [currency, typedPrice, typedTaxPct, includesIva] = useWatch({
    control,
    name: ['currency', 'listPriceCents', 'taxPct', 'includesIva'],
  });

  const country = CURRENCY_COUNTRIES[currency];
  const priceCents = productSchema.shape.listPriceCents.safeParse(typedPrice).data ?? 0;
  const taxPct = productSchema.shape.taxPct.safeParse(typedTaxPct).data ?? settings.taxPct;
  const isPricedAsPaid = country === 'MX' && settings.taxPct === 0 && taxPct === 0;

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('name')}
        errorText={t('nameError')}
        maxLength={MAX_NAME_LENGTH}
      />
      <MoneyField
        control={control}
        name="listPriceCents"
        label={t('listPrice')}
        hint={t(isPricedAsPaid ? 'listPriceHint.asPaid' : 'listPriceHint.beforeTax')}
      />
      {country === 'MX' && taxPct > 0 && (
        <ListCard>
          <CheckRow
            role="checkbox"
            label={t('includesIva')}
            description={
              includesIva
                ? t('savedWithoutIva', { price: formatMoney(removeIva(priceCents, taxPct)) })
                : undefined
            }
            isChecked={includesIva}
            onPress={() => form.setValue('includesIva', !includesIva, { shouldDirty: true })}
          />
        </ListCard>
      )}
      <NumberField
        control={control}
        name="daysSupply"
        inputMode="numeric"
        label={t('daysSupply')}
        errorText={t('daysSupplyError', DAYS_SUPPLY_LIMITS)}
      />
      <TaxRateField control={control} name="taxPct" country={country} hint={t('taxHint', settings)} />
    </>
  );
}
