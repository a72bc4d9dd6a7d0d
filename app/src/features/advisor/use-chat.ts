import { adviseSalesEndpoint, type AdvisorAnswer } from '@triada/domain/advisor/contract';
import { redactQuestion } from '@triada/domain/advisor/redact-question';
import type { Customer } from '@triada/domain/business/customers';
import { useState } from 'react';
import { useCancellableCall, type CancellableCall } from '../../api/use-cancellable-call';
import { useFormatters } from '../../i18n/formatters';
import { getLocale, useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { callAiEndpoint } from '../ai/call-ai-endpoint';
import { loadMonthSummaries } from '../business/summary-store';
import { useAmountFormat } from '../business/use-amount-format';
import { answerStrings } from './answer-strings';
import {
  buildBestCustomerReply,
  buildCustomerReply,
  buildDebtsReply,
  buildInactiveReply,
  buildRepurchasesReply,
} from './customer-replies';
import type { Reply, ReplyContext } from './reply';
import { buildBestProductReply, buildSalesReply } from './sales-replies';
import type { BusinessFigures } from './use-business-figures';

const REPLY_BUILDERS: Record<AdvisorAnswer['topic'], (context: ReplyContext) => Reply> = {
  debts: buildDebtsReply,
  repurchases: buildRepurchasesReply,
  inactive: buildInactiveReply,
  sales: buildSalesReply,
  bestProduct: buildBestProductReply,
  bestCustomer: buildBestCustomerReply,
  customer: buildCustomerReply,
  actions: ({ t }) => ({ sentences: [t('actions')] }),
  unknown: ({ t }) => ({ sentences: [t('unknown')] }),
};

export interface Exchange {
  question: string;
  /** Absent while the question is pending, or after it failed. */
  reply?: Reply;
}

interface Chat {
  exchanges: Exchange[];
  call: CancellableCall;
  /** Replaces an unanswered question, if there is one. With a `topic`, it needs no connection. */
  askQuestion: (question: string, topic?: AdvisorAnswer['topic']) => Promise<void>;
}

export function useChat({ stats, customers, alerts }: BusinessFigures): Chat {
  const session = useSession();
  const call = useCancellableCall();
  const wording = {
    t: useStrings(answerStrings),
    formatDate: useFormatters().formatDate,
    formatAmount: useAmountFormat(),
  };
  const [exchanges, setExchanges] = useState<Exchange[]>([]);

  async function buildReply(
    { topic, period }: AdvisorAnswer,
    mentionedCustomers: Customer[] = [],
  ): Promise<Reply> {
    const months = await loadMonthSummaries(session.database);
    const today = getDeviceTime().date;
    return REPLY_BUILDERS[topic]({
      ...wording,
      period,
      today,
      customers,
      mentionedCustomers,
      alerts,
      months,
    });
  }

  async function requestReply(question: string, signal: AbortSignal): Promise<Reply> {
    const { text, mentionedCustomers } = redactQuestion(question, customers);
    const input = { locale: getLocale(), stats, question: text };
    const { answer } = await callAiEndpoint(session, adviseSalesEndpoint, { input, signal });
    return buildReply(answer ?? { topic: 'unknown' }, mentionedCustomers);
  }

  async function askQuestion(question: string, topic?: AdvisorAnswer['topic']): Promise<void> {
    const answeredExchanges = exchanges.filter((exchange) => exchange.reply);
    setExchanges([...answeredExchanges, { question }]);
    const reply = await call.runCall((signal) =>
      topic ? buildReply({ topic }) : requestReply(question, signal),
    );
    if (reply) setExchanges([...answeredExchanges, { question, reply }]);
  }

  return { exchanges, call, askQuestion };
}
