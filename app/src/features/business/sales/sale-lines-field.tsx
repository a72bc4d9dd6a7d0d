import type { Customer } from '@triada/domain/business/customers';
import {
  MAX_LINES_PER_SALE,
  QUANTITY_LIMITS,
  type BusinessSettings,
  type Product,
  type SaleLine,
} from '@triada/domain/business/records';
import { CURRENCY_COUNTRIES } from '@triada/domain/business/sale-figures';
import { buildSaleLine, getPriceForQuantity } from '@triada/domain/business/sale-lines';
import { findSupply } from '@triada/domain/business/supplies';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, type UseFormReturn } from 'react-hook-form';
import { MoneyField } from '../../../forms/number-field';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card, Divider } from '../../../ui/card';
import { FieldError } from '../../../ui/field';
import { Column, Row } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/section-header';
import { Sheet } from '../../../ui/sheet';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { ProductPicker } from '../products/product-picker';
import { productStrings } from '../products/strings';
import { hasValidPrice, type SaleFormValues } from './sale-form-values';
import { saleStrings } from './strings';

interface LineFieldsProps {
  form: UseFormReturn<SaleFormValues>;
  line: SaleLine;
  index: number;
  onRemove: () => void;
}

function LineFields({ form, line, index, onRemove }: LineFieldsProps): ReactNode {
  const t = useStrings(saleStrings);
  const tProducts = useStrings(productStrings);
  const { formatMoney } = useFormatters();
  const country = CURRENCY_COUNTRIES[form.getValues('currency')];

  function changeQuantity(qty: number): void {
    if (hasValidPrice(line))
      form.setValue(`lines.${index}.priceChargedCents`, getPriceForQuantity(line, qty));
    form.setValue(`lines.${index}.qty`, qty, { shouldDirty: true });
  }

  const priceLabel = t(line.taxPct === 0 ? 'price.untaxed' : `price.${country}`);
  const unitPrice = line.qty > 1 && hasValidPrice(line) && (
    <Text variant="caption">{t('unitPrice', { amount: formatMoney(getPriceForQuantity(line, 1)) })}</Text>
  );
  return (
    <Column gap={8}>
      <Row gap={8}>
        <Column fill gap={0}>
          <Text variant="strong">{line.productName}</Text>
          <Text variant="caption">
            {tProducts('summary', { price: formatMoney(line.listPriceCents), count: line.daysSupply })}
          </Text>
        </Column>
        <Stepper
          label={line.productName}
          value={line.qty}
          limits={QUANTITY_LIMITS}
          onChange={changeQuantity}
          removeAction={{ label: t('removeLine', { name: line.productName }), onPress: onRemove }}
        />
      </Row>
      <MoneyField
        control={form.control}
        name={`lines.${index}.priceChargedCents`}
        label={priceLabel}
        trailing={unitPrice}
      />
    </Column>
  );
}

interface SaleLinesFieldProps {
  form: UseFormReturn<SaleFormValues>;
  /** The form's current lines, on the terms that they will be saved with. */
  lines: SaleLine[];
  products: Product[];
  settings: BusinessSettings;
  customer: Customer;
}

export function SaleLinesField({
  form,
  lines,
  products,
  settings,
  customer,
}: SaleLinesFieldProps): ReactNode {
  const t = useStrings(saleStrings);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const { isSubmitted } = useFormState({ control: form.control });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addLine(product: Product): void {
    setIsPickerOpen(false);
    const previousLine = findSupply(customer.supplies, product.id)?.lastLine;
    append(buildSaleLine(product, settings, previousLine), { shouldFocus: false });
  }

  function openNewProduct(): void {
    setIsPickerOpen(false);
    router.navigate('/business/products/new');
  }

  const picker = <ProductPicker products={products} onSelect={addLine} onAddProduct={openNewProduct} />;
  if (fields.length === 0) {
    return (
      <>
        <SectionHeader title={t('pickProduct')} />
        {isSubmitted && <FieldError message={t('noLinesError')} />}
        {picker}
      </>
    );
  }

  return (
    <Card>
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          {index > 0 && <Divider />}
          <LineFields form={form} line={lines[index] ?? field} index={index} onRemove={() => remove(index)} />
        </Fragment>
      ))}
      {fields.length < MAX_LINES_PER_SALE && (
        <Row style={{ marginVertical: -8 }}>
          <Button
            variant="text"
            color="money"
            icon={Plus}
            label={t('addLine')}
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
      )}
      {isPickerOpen && (
        <Sheet title={t('pickProduct')} onClose={() => setIsPickerOpen(false)}>
          {picker}
        </Sheet>
      )}
    </Card>
  );
}
