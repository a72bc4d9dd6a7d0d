import type { Customer } from '@triada/domain/business/customers';
import type { CustomerCard } from '@triada/domain/business/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useBusinessCountry } from '../queries';
import { ContactFields, convertToCard, convertToFormValues, createCustomerFormSchema } from './customer-form';
import { customerStrings } from './strings';

interface CardSheetProps {
  /** Set to confirm a linked client's card, and omitted for a new customer. */
  clientCardId?: string;
  initialName: string;
  onSaved?: (card: CustomerCard) => unknown;
  onClose: () => void;
}

/** A linked client's name belongs to her account until the seller confirms it on a card of her own. */
export function needsConfirmation({ client, card }: Customer): boolean {
  return client !== undefined && card === undefined;
}

/** Creates a customer card without leaving the current screen. */
export function CardSheet({ clientCardId, initialName, onSaved, onClose }: CardSheetProps): ReactNode {
  const t = useStrings(customerStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const country = useBusinessCountry();
  const form = useValidatedForm(
    createCustomerFormSchema(country),
    convertToFormValues({ name: initialName }),
  );
  const isClient = clientCardId !== undefined;

  const saveCard = form.handleSubmit(async (values) => {
    const id = clientCardId ?? randomUUID();
    const card = convertToCard(values, country);
    await store.saveChanges([buildCreate('customer', id, card)]);
    await onSaved?.({ id, ...card });
  });

  return (
    <Sheet title={t(isClient ? 'confirmTitle' : 'addCustomer')} onClose={onClose}>
      {isClient && <Text color="muted">{t('confirmMessage')}</Text>}
      <ContactFields control={form.control} />
      <Button label={tCommon('continue')} onPress={saveCard} />
    </Sheet>
  );
}
