import type { ParsedCustomer } from '@triada/domain/business/customer-line';
import {
  formatInvalidLines,
  MAX_LIST_LINES,
  parseCustomerList,
  type ListedLine,
} from '@triada/domain/business/customer-list';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { TextField } from '../../../forms/text-field';
import { SERVER_ERROR_TYPE } from '../../../forms/use-form-field';
import { useDraftForm } from '../../../forms/use-validated-form';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast-store';
import { EditGate } from '../fallback-screens';
import { useBusinessCountry } from '../queries';
import { buildOpeningBalance } from './customer-form';
import { ImportReview } from './import-review';
import { importStrings } from './import-strings';
import { savePastedCards } from './save-pasted-cards';

const listFormSchema = z.object({ text: z.string().regex(/\p{L}/u) });

export function ImportCustomersScreen(): ReactNode {
  const t = useStrings(importStrings);
  const { store } = useSession();
  const country = useBusinessCountry();
  const { form, draft } = useDraftForm('customerList', listFormSchema, { text: '' });
  const [lines, setLines] = useState<ListedLine[]>();
  const [hasRemainingLines, setHasRemainingLines] = useState(false);

  const reviewList = form.handleSubmit(async ({ text }) => {
    const cards = await store.listRecords('customer');
    const existingCustomers = cards.map((card) => ({ ...card, owedCents: card.openingBalance?.amountCents }));
    const parsedLines = parseCustomerList(text, country, existingCustomers);
    if (parsedLines) setLines(parsedLines);
    else form.setError('text', { type: SERVER_ERROR_TYPE, message: t('sizeError', { max: MAX_LIST_LINES }) });
  });

  async function saveCustomers(customers: ParsedCustomer[]): Promise<void> {
    const cards = customers.map(({ owedCents, ...contact }) => ({
      ...contact,
      openingBalance: buildOpeningBalance(owedCents, country),
    }));
    await savePastedCards(store, cards, (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text));
    showToast({ message: t('saved', { count: customers.length }) });

    const remainingText = formatInvalidLines(lines ?? []);
    if (remainingText !== '') {
      form.setValue('text', remainingText);
      setHasRemainingLines(true);
      setLines(undefined);
    } else {
      await draft.clear();
      navigateBack();
    }
  }

  return (
    <EditGate title={t('title')}>
      {lines ? (
        <ImportReview lines={lines} onSave={saveCustomers} onBack={() => setLines(undefined)} />
      ) : (
        <Screen
          header={<Header title={t('title')} />}
          footer={<Button label={t('review')} onPress={reviewList} />}
        >
          {hasRemainingLines ? (
            <Notice message={t('remainingNotice')} />
          ) : (
            <Text color="muted">{t('intro')}</Text>
          )}
          <TextField
            multiline
            autoCorrect={false}
            control={form.control}
            name="text"
            label={t('list')}
            hint={t('listHint')}
            placeholder={t('example')}
            errorText={t('emptyError')}
          />
        </Screen>
      )}
    </EditGate>
  );
}
