import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Account, AccountState } from './account';
import type { AppRuntime, Session } from './runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useSession(): Session {
  return useStore(useRuntime().sessionStore);
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (account === null) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

/** `selector` must return the same reference for the same state. Wrap one that builds an object in `useShallow`. */
export function useAccountState<Selected>(selector: (state: AccountState) => Selected): Selected {
  return useStore(useAccount().store, selector);
}
