import { indexCustomers, listCustomers } from '@triada/domain/business/customers';
import type { CustomerCard } from '@triada/domain/business/records';
import { getLineTotals, getSaleTotals } from '@triada/domain/business/sale-figures';
import type { Locale } from '@triada/domain/i18n/locale';
import { getMealUnitLabel } from '@triada/domain/meals/units';
import { getPhotoFileName } from '@triada/domain/photos/photo';
import type { RecordOf, RecordType } from '@triada/domain/sync/record-registry';
import { isSoftDeleted } from '@triada/domain/sync/soft-deletion';
import type { UserSession } from '../../http/router';
import type { ColumnName, StoredValue } from './columns';
import { readRecords } from './read-records';
import { WORKBOOK_STRINGS, type WorkbookStrings } from './strings';

interface RowContext {
  locale: Locale;
  findCustomerName: (cardId: string) => string | undefined;
}

interface Sheet {
  name: keyof WorkbookStrings['sheets'];
  columnNames: ColumnName[];
  readRows: (
    session: UserSession,
    context: RowContext,
  ) => AsyncIterable<Partial<Record<ColumnName, StoredValue>>>;
}

function defineSheet<Type extends RecordType, Name extends ColumnName>(definition: {
  name: Sheet['name'];
  recordType: Type;
  columnNames: Name[];
  buildRows: (record: RecordOf<Type>, context: RowContext) => Record<NoInfer<Name>, StoredValue>[];
}): Sheet {
  const { name, recordType, columnNames, buildRows } = definition;
  return {
    name,
    columnNames,
    async *readRows(session, context) {
      for await (const record of readRecords(session, recordType)) {
        if (!isSoftDeleted(record)) yield* buildRows(record, context);
      }
    },
  };
}

export async function loadRowContext(session: UserSession, locale: Locale): Promise<RowContext> {
  const cards: CustomerCard[] = [];
  for await (const card of readRecords(session, 'customer')) cards.push(card);
  const customersByCardId = indexCustomers(
    listCustomers({ cards, clients: [], summariesById: new Map(), fallbackName: '' }),
  );
  return { locale, findCustomerName: (cardId) => customersByCardId.get(cardId)?.name };
}

export const SHEETS: Sheet[] = [
  defineSheet({
    name: 'body',
    recordType: 'bodyEntry',
    columnNames: ['date', 'weight', 'waist', 'hips', 'chest', 'arm', 'photo'],
    buildRows: (entry) => [
      {
        date: entry.date,
        weight: entry.weightKg,
        waist: entry.waistCm,
        hips: entry.hipCm,
        chest: entry.chestCm,
        arm: entry.armCm,
        photo: entry.photoId && getPhotoFileName(entry.photoId, 'full'),
      },
    ],
  }),
  defineSheet({
    name: 'meals',
    recordType: 'mealLog',
    columnNames: ['date', 'time', 'food', 'quantity', 'unit', 'grams', 'kcal', 'protein', 'carbs', 'fat'],
    buildRows: ({ date, time, items }, { locale }) =>
      items.map((item) => ({
        date,
        time,
        food: item.name[locale],
        quantity: item.qty,
        unit: getMealUnitLabel(item.unit, item.qty, locale),
        grams: item.grams > 0 ? item.grams : undefined,
        kcal: Math.round(item.kcal),
        protein: item.proteinG,
        carbs: item.carbsG,
        fat: item.fatG,
      })),
  }),
  defineSheet({
    name: 'workouts',
    recordType: 'workout',
    columnNames: ['date', 'activity', 'minutes', 'distance'],
    buildRows: ({ date, activity, minutes, distanceKm }, { locale }) => [
      { date, activity: WORKBOOK_STRINGS[locale].activities[activity], minutes, distance: distanceKm },
    ],
  }),
  defineSheet({
    name: 'sets',
    recordType: 'workout',
    columnNames: ['date', 'exercise', 'setNumber', 'reps', 'load'],
    buildRows: ({ date, exercises = [] }, { locale }) =>
      exercises.flatMap(({ name, sets }) =>
        sets.map(({ reps, loadKg }, index) => ({
          date,
          exercise: name[locale],
          setNumber: index + 1,
          reps,
          load: loadKg,
        })),
      ),
  }),
  defineSheet({
    name: 'journal',
    recordType: 'journalEntry',
    columnNames: ['date', 'programmeDay', 'text'],
    buildRows: (entry) => [entry],
  }),
  defineSheet({
    name: 'money',
    recordType: 'moneyEntry',
    columnNames: ['date', 'kind', 'currency', 'amount', 'note'],
    buildRows: ({ date, kind, currency, amountCents, note }, { locale }) => [
      { date, kind: WORKBOOK_STRINGS[locale].moneyKinds[kind], currency, amount: amountCents, note },
    ],
  }),
  defineSheet({
    name: 'sales',
    recordType: 'sale',
    columnNames: [
      'date',
      'customer',
      'product',
      'quantity',
      'currency',
      'total',
      'tax',
      'cost',
      'profit',
      'paidAtSale',
    ],
    buildRows: (sale, { findCustomerName }) =>
      sale.lines.map((line, index) => {
        const totals = getLineTotals(line, sale.currency);
        return {
          date: sale.date,
          customer: findCustomerName(sale.customerId),
          product: line.productName,
          quantity: line.qty,
          currency: sale.currency,
          total: totals.totalCents,
          tax: totals.taxCents,
          cost: totals.costCents,
          profit: totals.profitCents,
          // On a sale's first line only, so that the column can be summed.
          paidAtSale: index === 0 ? (sale.downPaymentCents ?? getSaleTotals(sale).totalCents) : undefined,
        };
      }),
  }),
  defineSheet({
    name: 'payments',
    recordType: 'payment',
    columnNames: ['date', 'customer', 'currency', 'amount'],
    buildRows: ({ date, customerId, currency, amountCents }, { findCustomerName }) => [
      { date, customer: findCustomerName(customerId), currency, amount: amountCents },
    ],
  }),
];
