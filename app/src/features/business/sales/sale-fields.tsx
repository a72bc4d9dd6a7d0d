import { REPURCHASE_NOTICE_DAYS } from '@triada/domain/business/alerts';
import type { Customer } from '@triada/domain/business/customers';
import type { SaleLine } from '@triada/domain/business/records';
import { getLineTotals, getSaleTotals } from '@triada/domain/business/sale-figures';
import { listSupplies } from '@triada/domain/business/supplies';
import Calendar from 'lucide-react-native/icons/calendar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { useDayLabel } from '../../../i18n/use-day-label';
import { useToday } from '../../../time/clock';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { DateTimeDialog } from '../../../ui/date-time-input';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { customerStrings } from '../customers/strings';
import { FiguresCard } from './figures-card';
import { hasValidPrice, type SaleFormValues } from './sale-form-values';
import { saleStrings } from './strings';

interface CustomerAndDateProps {
  form: UseFormReturn<SaleFormValues>;
  customer: Customer;
  onChangeCustomer: () => void;
}

export function CustomerAndDateFields({ form, customer, onChangeCustomer }: CustomerAndDateProps): ReactNode {
  const t = useStrings(saleStrings);
  const tCustomers = useStrings(customerStrings);
  const getDayLabel = useDayLabel();
  const today = useToday();
  const date = useWatch({ control: form.control, name: 'date' }) ?? today;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card>
      <Row style={{ marginVertical: -8 }}>
        <Touchable
          aria-label={t('changeCustomer', { name: customer.name })}
          onPress={onChangeCustomer}
          style={{ flex: 1 }}
        >
          <Row>
            <Avatar name={customer.name} />
            <Column fill gap={0}>
              <Text variant="caption">{tCustomers('customer')}</Text>
              <Text variant="strong">{customer.name}</Text>
            </Column>
          </Row>
        </Touchable>
        <Button
          variant="text"
          color="muted"
          icon={Calendar}
          label={getDayLabel(date)}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      {isPickerOpen && (
        <DateTimeDialog
          mode="date"
          label={t('date')}
          value={date}
          maxDate={today}
          onChange={(value) => form.setValue('date', value, { shouldDirty: true })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

interface CheckoutFieldsProps {
  form: UseFormReturn<SaleFormValues>;
  lines: SaleLine[];
  paidLaterCents: number;
}

/** The live figures of `lines`, what remains owed, and when its first product runs out. */
export function CheckoutFields({ form, lines, paidLaterCents }: CheckoutFieldsProps): ReactNode {
  const t = useStrings(saleStrings);
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const [currency, paymentKind, downPaymentCents, date = today] = useWatch({
    control: form.control,
    name: ['currency', 'paymentKind', 'downPaymentCents', 'date'],
  });

  const pricedLines = lines.filter(hasValidPrice);
  const hasLoss = pricedLines.some((line) => getLineTotals(line, currency).profitCents < 0);
  const paidCents = (typeof downPaymentCents === 'number' ? downPaymentCents : 0) + paidLaterCents;
  const remainingCents = getSaleTotals({ lines: pricedLines, currency }).totalCents - paidCents;
  const [firstSupply] = listSupplies([{ date, currency, lines }]);

  return (
    <>
      <FiguresCard lines={pricedLines} currency={currency} />
      {hasLoss && <Notice icon={TriangleAlert} message={t('lossWarning')} />}
      {paidLaterCents > 0 && (
        <Text align="center">{t('paidLaterNote', { amount: formatMoney(paidLaterCents) })}</Text>
      )}
      {paymentKind !== 'paid' && remainingCents > 0 && (
        <Text variant="strong" color="streak" align="center">
          {t('remainder', { amount: formatMoney(remainingCents) })}
        </Text>
      )}
      {firstSupply && (
        <Text variant="caption" align="center">
          {t('runOutNote', {
            date: formatDate(firstSupply.runOutDate, 'long'),
            count: REPURCHASE_NOTICE_DAYS,
          })}
        </Text>
      )}
    </>
  );
}
