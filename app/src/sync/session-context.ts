import type { Account } from '@triada/domain/accounts/account';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session, SessionState } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useSession().state, selector);
}

export function useAccount(): Account {
  return useSessionState((state) => state.account);
}
