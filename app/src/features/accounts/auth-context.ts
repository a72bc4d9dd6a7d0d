import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Auth, AuthState } from './auth';

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error('useAuth was called outside AuthContext');
  return auth;
}

export function useAuthState(): AuthState {
  return useStore(useAuth().state);
}
