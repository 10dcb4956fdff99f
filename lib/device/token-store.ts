import * as SecureStore from 'expo-secure-store';

export type Credentials = { accountId: string; token: string };

/** Keeps the signed-in account's credentials between launches. */
export type TokenStore = {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
};

const CREDENTIALS_KEY = 'buvard.credentials';

export const secureTokenStore: TokenStore = {
  async readCredentials() {
    const json = await SecureStore.getItemAsync(CREDENTIALS_KEY);
    return json === null ? null : (JSON.parse(json) as Credentials);
  },
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
};
