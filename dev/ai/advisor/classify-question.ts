import { CUSTOMER_PLACEHOLDER, type AdvisorAnswer } from '@triada/domain/advisor/contract';
import { foldText } from '@triada/domain/input/fold-text';
import {
  ACTIONS,
  COMPARISON,
  DEBT,
  INACTIVITY,
  LAST_MONTH,
  OTHER_PERIOD,
  PERSON,
  PRODUCT,
  REPURCHASE,
  SALES,
  SUPERLATIVE,
  THIS_MONTH,
  UNSUPPORTED,
} from './question-patterns';

const TOPIC_RULES: [AdvisorAnswer['topic'], RegExp[]][] = [
  ['debts', [DEBT]],
  ['repurchases', [REPURCHASE]],
  ['inactive', [INACTIVITY]],
  ['actions', [ACTIONS]],
  ['bestProduct', [SUPERLATIVE, PRODUCT]],
  ['bestCustomer', [SUPERLATIVE, PERSON]],
  ['sales', [SALES]],
];

function findPeriod(text: string): AdvisorAnswer['period'] {
  if (!LAST_MONTH.test(text)) return THIS_MONTH.test(text) ? 'thisMonth' : undefined;
  return COMPARISON.test(text) || THIS_MONTH.test(text.replace(LAST_MONTH, '')) ? 'thisMonth' : 'lastMonth';
}

export function classifyQuestion(question: string): AdvisorAnswer {
  if (question.includes(CUSTOMER_PLACEHOLDER)) return { topic: 'customer' };

  const text = foldText(question);
  const [topic] = TOPIC_RULES.find(([, patterns]) => patterns.every((pattern) => pattern.test(text))) ?? [];
  if (!topic || UNSUPPORTED.test(text) || (topic === 'sales' && OTHER_PERIOD.test(text)))
    return { topic: 'unknown' };
  return { topic, period: findPeriod(text) };
}
