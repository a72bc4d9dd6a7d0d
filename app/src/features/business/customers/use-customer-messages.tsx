import type { Balance } from '@triada/domain/business/balances';
import type { Customer } from '@triada/domain/business/customers';
import type { Supply } from '@triada/domain/business/supplies';
import { getGreetingName } from '@triada/domain/profile/greeting-name';
import { useState, type ReactNode } from 'react';
import { getTranslator } from '../../../i18n/strings';
import { usePorts } from '../../../ports/ports';
import { useAmountFormat } from '../use-amount-format';
import { CardSheet, needsConfirmation } from './card-sheet';
import type { CardData } from './customer-form';
import { customerStrings } from './strings';

/** An `Alert` is also a topic. */
export type MessageTopic =
  | { kind: 'greeting' | 'inactivity' }
  | { kind: 'repurchase'; supply: Supply }
  | { kind: 'balance'; balance: Balance };

interface CustomerMessages {
  /** Opens WhatsApp, or the share sheet if there is no phone, with a draft in the customer's language. */
  sendMessage: (customer: Customer, topic: MessageTopic) => Promise<void>;
  /** Must be rendered. It confirms a linked client's card before her first message. */
  confirmationSheet: ReactNode;
}

export function useCustomerMessages(): CustomerMessages {
  const { share } = usePorts();
  const formatAmount = useAmountFormat();
  const [pendingMessage, setPendingMessage] = useState<{ customer: Customer; topic: MessageTopic }>();

  function openDraft({ name, phone, locale }: CardData, topic: MessageTopic): Promise<void> {
    const t = getTranslator(customerStrings, locale);
    const text = t(`draft.${topic.kind}`, {
      name: getGreetingName(name),
      ...(topic.kind === 'repurchase' && { product: topic.supply.lastLine.productName }),
      ...(topic.kind === 'balance' && {
        amount: formatAmount(topic.balance.owedCents, topic.balance.currency),
      }),
    });
    return phone === undefined ? share.shareText(text) : share.openWhatsApp(phone, text);
  }

  return {
    async sendMessage(customer, topic) {
      if (needsConfirmation(customer)) setPendingMessage({ customer, topic });
      else await openDraft(customer.card ?? { name: customer.name }, topic);
    },
    confirmationSheet: pendingMessage && (
      <CardSheet
        clientCardId={pendingMessage.customer.id}
        initialName={pendingMessage.customer.name}
        // iOS can't present the share sheet while a modal is closing, so this one closes afterwards.
        onSaved={(card) => openDraft(card, pendingMessage.topic).finally(() => setPendingMessage(undefined))}
        onClose={() => setPendingMessage(undefined)}
      />
    ),
  };
}
