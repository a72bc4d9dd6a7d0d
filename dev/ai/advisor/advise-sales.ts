import type { Advice, AdviceRequest } from '@triada/domain/advisor/contract';
import { classifyQuestion } from './classify-question';
import { selectActions } from './select-actions';

export function adviseSales({ stats, question }: AdviceRequest): Advice {
  return {
    actions: selectActions(stats),
    answer: question === undefined ? undefined : classifyQuestion(question),
  };
}
