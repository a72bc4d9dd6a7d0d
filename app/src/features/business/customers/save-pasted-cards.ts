import { foldText } from '@triada/domain/input/fold-text';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import type { RecordData } from '@triada/domain/sync/record-registry';
import type { RecordStore } from '../../../sync/record-store';

/** Short enough for an alert's id, which joins a card's id and a product's. */
const HASH_LENGTH = 24;

/** Skips the ids of deleted and renamed cards, because a deletion is final and an id is never reused. */
function findUnusedId(contentHash: string, usedIds: ReadonlySet<string>): string {
  for (let index = 0; ; index += 1) {
    const id = `pasted-${contentHash}-${index}`;
    if (!usedIds.has(id)) return id;
  }
}

/**
 * Derives each card's id from its content, so that a list pasted on two offline devices creates each customer
 * once. The amount is part of the content, so that two namesakes with different debts keep both.
 */
export async function savePastedCards(
  store: RecordStore,
  cards: RecordData<'customer'>[],
  hashText: (text: string) => Promise<string>,
): Promise<void> {
  const usedIds = new Set(await store.listUsedIds('customer'));

  async function buildChange(card: RecordData<'customer'>): Promise<Change> {
    const content = JSON.stringify([foldText(card.name), card.phone, card.openingBalance?.amountCents]);
    const contentHash = (await hashText(content)).slice(0, HASH_LENGTH);
    return buildCreate('customer', findUnusedId(contentHash, usedIds), { ...card, source: 'pastedList' });
  }

  await store.saveChanges(await Promise.all(cards.map(buildChange)));
}
