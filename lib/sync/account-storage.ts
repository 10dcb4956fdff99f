import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'
>;

/** One area of one account's phone storage. It holds JSON values and sees no other key. */
export class AccountStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
    area: 'cache' | 'queue' | 'drafts',
  ) {
    this.keyPrefix = `${accountId}/${area}/`;
  }

  /** `reviver` is that of `JSON.parse`. */
  async readAll(reviver?: (key: string, value: unknown) => unknown): Promise<Map<string, unknown>> {
    const entries = await this.storage.multiGet(await this.listKeys());
    return new Map(
      entries.map(([key, json]) => [
        key.slice(this.keyPrefix.length),
        JSON.parse(json ?? 'null', reviver),
      ]),
    );
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    await this.storage.setItem(this.keyPrefix + key, JSON.stringify(value));
  }

  async deleteValue(key: string): Promise<void> {
    await this.storage.multiRemove([this.keyPrefix + key]);
  }

  async deleteAll(): Promise<void> {
    const keys = await this.listKeys();
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix));
  }
}
