import type { Credentials, TokenStore } from '@/lib/device/token-store';

export const CREDENTIALS_KEY = 'buvard.credentials';

export const browserTokenStore: TokenStore = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null,
  writeCredentials: async (credentials) =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
