import {
  adviseSalesEndpoint,
  type AdvisorAction,
  type CustomerAction,
  type GeneralAction,
} from '@triada/domain/advisor/contract';
import { isActionOpen } from '@triada/domain/advisor/open-actions';
import type { Customer } from '@triada/domain/business/customers';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useCancellableCall, type CancellableCall } from '../../api/use-cancellable-call';
import { getLocale } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { callAiEndpoint } from '../ai/call-ai-endpoint';
import type { BusinessFigures } from './use-business-figures';

/** An action whose customer is identified by her card, so that it stays valid after the request. */
export type DailyAction = GeneralAction | { kind: CustomerAction['kind']; cardId: string };

interface DailyActions {
  actions: DailyAction[];
  call: CancellableCall;
  refreshActions: () => Promise<void>;
}

function resolveAction(action: AdvisorAction, customers: Customer[]): DailyAction[] {
  if (!('customerId' in action)) return [action];
  const customer = customers[action.customerId];
  return customer ? [{ kind: action.kind, cardId: customer.id }] : [];
}

/** Returns at once those of the last actions that are still open, and asks for new ones whenever the figures change. */
export function useDailyActions({ stats, customers }: BusinessFigures): DailyActions {
  const session = useSession();
  const call = useCancellableCall();
  const isFocused = useIsFocused();
  const storedActions = session.keyValues.getEntry<DailyAction[]>('advisorActions');
  const [actions, setActions] = useState(() => storedActions.get() ?? []);

  async function refreshActions(): Promise<void> {
    await call.runCall(async (signal) => {
      const advice = await callAiEndpoint(session, adviseSalesEndpoint, {
        input: { locale: getLocale(), stats },
        signal,
      });
      const newActions = advice.actions.flatMap((action) => resolveAction(action, customers));
      setActions(newActions);
      await storedActions.set(newActions);
    });
  }

  // Compared by value, because every refetch of the clients rebuilds equal figures.
  const statsJson = useMemo(() => JSON.stringify(stats), [stats]);
  const startRefresh = useEffectEvent(() => void refreshActions());
  useEffect(() => {
    if (isFocused) startRefresh();
  }, [statsJson, isFocused]);

  function isOpen(action: DailyAction): boolean {
    if (!('cardId' in action)) return isActionOpen(action, stats);
    const customerId = customers.findIndex(({ id }) => id === action.cardId);
    return isActionOpen({ kind: action.kind, customerId }, stats);
  }

  return { actions: actions.filter(isOpen), call, refreshActions };
}
