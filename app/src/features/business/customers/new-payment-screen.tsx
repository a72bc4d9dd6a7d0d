import { listOwedBalances, type Customer } from '@triada/domain/business/customers';
import { paymentSchema } from '@triada/domain/business/records';
import { COUNTRY_CURRENCIES, type Currency } from '@triada/domain/profile/country';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../forms/choice-field';
import { DateTimeField } from '../../../forms/date-time-field';
import { DiscardGuard } from '../../../forms/discard-guard';
import { MoneyField } from '../../../forms/number-field';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { useToday } from '../../../time/clock';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { ListRow } from '../../../ui/list-row';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { showToast } from '../../../ui/toast-store';
import { AmountRow } from '../amount-row';
import { EditGate } from '../fallback-screens';
import { useBusinessCountry } from '../queries';
import { useAmountFormat } from '../use-amount-format';
import { CustomerGate } from './customer-gate';
import { customerStrings } from './strings';

function getOwedCents(customer: Customer, currency: Currency): number {
  return customer.balances.find((balance) => balance.currency === currency)?.owedCents ?? 0;
}

function PaymentForm({ customer }: { customer: Customer }): ReactNode {
  const t = useStrings(customerStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const formatAmount = useAmountFormat();
  const today = useToday();
  const country = useBusinessCountry();
  const balances = listOwedBalances(customer);
  const form = useValidatedForm(paymentSchema, {
    customerId: customer.id,
    date: today,
    currency: balances[0]?.currency ?? COUNTRY_CURRENCIES[country],
    amountCents: balances[0]?.owedCents,
  });
  const [currency, typedAmount] = useWatch({ control: form.control, name: ['currency', 'amountCents'] });
  const owedCents = getOwedCents(customer, currency);
  const remainingCents = owedCents - (paymentSchema.shape.amountCents.safeParse(typedAmount).data ?? 0);

  const savePayment = form.handleSubmit(async (payment) => {
    await store.saveChanges([buildCreate('payment', randomUUID(), payment)]);
    showToast({ message: t('paymentSaved') });
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('recordPayment')} />}
      footer={<Button label={tCommon('save')} onPress={savePayment} />}
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={t('owes', { amount: formatAmount(Math.max(owedCents, 0), currency) })}
        />
      </ListCard>
      {balances.length > 1 && (
        <ChoiceField
          control={form.control}
          name="currency"
          variant="segments"
          label={t('currency')}
          options={balances.map((balance) => ({ value: balance.currency, label: balance.currency }))}
          onSelect={(value) => form.setValue('amountCents', getOwedCents(customer, value))}
        />
      )}
      <MoneyField
        control={form.control}
        name="amountCents"
        label={t('paymentAmount')}
        hint={t('paymentHint')}
      />
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('paymentDate')}
        maxDate={today}
      />
      <Card tone="money">
        <AmountRow
          label={t(remainingCents < 0 ? 'balanceCredit' : 'stillOwes')}
          amount={formatAmount(Math.abs(remainingCents), currency)}
        />
      </Card>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function NewPaymentScreen(): ReactNode {
  const title = useStrings(customerStrings)('recordPayment');
  return (
    <EditGate title={title}>
      <CustomerGate title={title}>{(customer) => <PaymentForm customer={customer} />}</CustomerGate>
    </EditGate>
  );
}
