import { ApiClient } from '@/lib/api/api-client';
import type { Schema } from '@/lib/api/api-request';
import type { Credentials, TokenStore } from '@/lib/device/token-store';
import {
  openAccountStore,
  type AccountStore,
  type AccountStoreOptions,
} from '@/lib/sync/account-store';

import { EDIT_DEFINITIONS } from './edit-definitions';
import { profileCollection, type Profile } from './profile-collection';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; role: Profile['role']; account: AccountStore };

export type AuthSessionDependencies = Pick<
  AccountStoreOptions,
  'httpClient' | 'storage' | 'createId' | 'getCurrentTime' | 'relocateUri'
> & { tokenStore: TokenStore };

/** Which account is open on this phone. */
export class AuthSession {
  private state: AuthState = { status: 'restoring' };
  private readonly listeners = new Set<() => void>();
  /** Calls the routes that need no account. */
  readonly anonymousApi: ApiClient;

  constructor(private readonly dependencies: AuthSessionDependencies) {
    this.anonymousApi = new ApiClient(dependencies.httpClient);
  }

  getState = (): AuthState => this.state;

  subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the last account from the phone's storage, with no network request. */
  async restore(): Promise<void> {
    // A keychain entry that can no longer be decrypted means signing in again.
    const credentials = await this.dependencies.tokenStore.readCredentials().catch(() => null);
    const account = credentials && (await this.openAccount(credentials));
    // iOS keeps the keychain after an uninstall, but not the cached profile.
    const profile = account?.cache.getData(profileCollection);
    this.setState(
      account && profile
        ? { status: 'signedIn', role: profile.role, account }
        : { status: 'signedOut' },
    );
  }

  /** Stops every timer when the app unmounts, as Android may do while its process lives on. */
  async suspend(): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { editQueue, queryClient } = this.state.account;
    await editQueue.close();
    queryClient.clear();
  }

  async signIn(body: Schema<'LogInRequest'>): Promise<void> {
    await this.startSession(await this.anonymousApi.request('post', '/auth/login', { body }));
  }

  async signUp(body: Schema<'SignUpRequest'>): Promise<void> {
    await this.startSession(await this.anonymousApi.request('post', '/auth/signup', { body }));
  }

  async confirmPasswordReset(body: Schema<'PasswordResetConfirmation'>): Promise<void> {
    await this.startSession(
      await this.anonymousApi.request('post', '/auth/password-reset/confirm', { body }),
    );
  }

  /** Works offline too: the server then expires the unused session by itself. */
  async signOut(): Promise<void> {
    const account = await this.endSession();
    void account?.api.request('post', '/auth/logout').catch(() => undefined);
  }

  /** Signs out and removes the account's unsent edits and drafts, once it has been deleted. */
  async forgetAccount(account: AccountStore): Promise<void> {
    await this.endSession();
    await account.deleteUnsentData();
  }

  private async startSession({ token, profile }: Schema<'AuthReply'>): Promise<void> {
    const credentials = { accountId: profile.id, token };
    const account = await this.openAccount(credentials);
    await account.cache.setData(profileCollection, profile);
    await this.dependencies.tokenStore.writeCredentials(credentials);
    this.setState({ status: 'signedIn', role: profile.role, account });
  }

  private async endSession(): Promise<AccountStore | undefined> {
    if (this.state.status !== 'signedIn') return undefined;
    const { account } = this.state;
    this.setState({ status: 'signedOut' });
    await Promise.all([this.dependencies.tokenStore.deleteCredentials(), account.close()]);
    return account;
  }

  private async openAccount(credentials: Credentials): Promise<AccountStore> {
    const account: AccountStore = await openAccountStore({
      ...this.dependencies,
      credentials,
      definitions: EDIT_DEFINITIONS,
      onUnauthorized: () => {
        // A late 401 for a closed account must not sign out the next one.
        if (this.state.status === 'signedIn' && this.state.account === account)
          void this.endSession();
      },
    });
    return account;
  }

  private setState(state: AuthState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
