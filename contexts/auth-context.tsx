import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { AuthSession, type AuthState } from '@/lib/account/auth-session';

import { useServices } from './services-context';

const AuthContext = createContext<AuthSession | null>(null);

export function AuthProvider({ children }: { children: ReactNode }): ReactElement {
  const { httpClient, tokenStore, fileStore } = useServices();
  const [session] = useState(
    () =>
      new AuthSession({
        httpClient,
        tokenStore,
        storage: AsyncStorage,
        relocateUri: fileStore.relocateUri,
        createId: randomUUID,
        getCurrentTime: () => new Date(),
      }),
  );

  useEffect(() => {
    void session.restore();
    return () => void session.suspend();
  }, [session]);

  return <AuthContext value={session}>{children}</AuthContext>;
}

export function useAuthSession(): AuthSession {
  const session = useContext(AuthContext);
  if (session === null) throw new Error('useAuthSession was called outside AuthProvider');
  return session;
}

export function useAuthState(): AuthState {
  const session = useAuthSession();
  return useSyncExternalStore(session.subscribeToChanges, session.getState);
}
