import type { AdvisorAnswer } from '@triada/domain/advisor/contract';
import type { Alert } from '@triada/domain/business/alerts';
import type { Customer } from '@triada/domain/business/customers';
import type { MonthSummary } from '@triada/domain/business/sales-summary';
import type { Currency } from '@triada/domain/profile/country';
import type { Formatters } from '../../i18n/formatters';
import type { Translator } from '../../i18n/strings';
import type { answerStrings } from './answer-strings';

export interface Reply {
  sentences: string[];
  /** Customers to list below the sentences, most relevant first. */
  rows?: { customer: Customer; detail?: string; value?: string }[];
}

export interface ReplyContext {
  period: AdvisorAnswer['period'];
  today: string;
  customers: Customer[];
  mentionedCustomers: Customer[];
  alerts: Alert[];
  months: MonthSummary[];
  t: Translator<keyof typeof answerStrings.en>;
  formatDate: Formatters['formatDate'];
  formatAmount: (cents: number, currency: Currency) => string;
}
