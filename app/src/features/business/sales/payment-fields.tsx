import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { MoneyField } from '../../../forms/number-field';
import { useStrings } from '../../../i18n/strings';
import { SegmentedControl } from '../../../ui/segmented-control';
import { PAYMENT_KINDS, type SaleFormValues } from './sale-form-values';
import { saleStrings } from './strings';

/** Belongs in the footer: scrolled out of view, its default would save a credit sale as paid. */
export function PaymentFields({ form }: { form: UseFormReturn<SaleFormValues> }): ReactNode {
  const t = useStrings(saleStrings);
  const paymentKind = useWatch({ control: form.control, name: 'paymentKind' });

  function changePaymentKind(kind: SaleFormValues['paymentKind']): void {
    if (kind === paymentKind) return;
    // Unparsed text in the hidden field would block saving.
    form.setValue('downPaymentCents', 0);
    form.setValue('paymentKind', kind, { shouldDirty: true });
  }

  return (
    <>
      <SegmentedControl
        label={t('paymentKind')}
        options={PAYMENT_KINDS.map((value) => ({ value, label: t(`paymentKind.${value}`) }))}
        value={paymentKind}
        onChange={changePaymentKind}
      />
      {paymentKind === 'partial' && (
        <MoneyField
          control={form.control}
          name="downPaymentCents"
          label={t('downPayment')}
          errorText={t('downPaymentError')}
        />
      )}
    </>
  );
}
