import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { useBackgroundSync } from '@/hooks/sync/use-background-sync';
import type { AccountStore } from '@/lib/sync/account-store';

import { useAuthState } from './auth-context';

const AccountContext = createContext<AccountStore | null>(null);

/** Renders its children only while an account is signed in, so that they can rely on one. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement | null {
  const state = useAuthState();
  const account = state.status === 'signedIn' ? state.account : null;
  useBackgroundSync(account?.editQueue);
  if (account === null) return null;

  return (
    <AccountContext key={account.accountId} value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): AccountStore {
  const account = useContext(AccountContext);
  if (account === null) throw new Error('useAccount was called outside AccountProvider');
  return account;
}
