import type { AccountStorage } from './account-storage';

/** One account's unfinished work, such as an unconfirmed scan. It survives restarts. */
export class DraftStore {
  private drafts = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: AccountStorage) {}

  /** `relocateUri` updates the URIs of the drafts' photos. */
  async restore(relocateUri = (text: string): string => text): Promise<void> {
    this.drafts = await this.storage.readAll((_key, value) =>
      typeof value === 'string' ? relocateUri(value) : value,
    );
  }

  getDraft<Draft>(name: string): Draft | undefined {
    return this.drafts.get(name) as Draft | undefined;
  }

  subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Shows the draft at once, so that typing never waits for the disk. `undefined` deletes it. */
  async setDraft(name: string, draft: unknown): Promise<void> {
    this.drafts.set(name, draft);
    this.listeners.forEach((listener) => listener());
    await (draft === undefined
      ? this.storage.deleteValue(name)
      : this.storage.writeValue(name, draft));
  }
}
