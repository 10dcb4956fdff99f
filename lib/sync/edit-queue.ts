import type { ApiClient } from '@/lib/api/api-client';
import { toApiError, type ApiError } from '@/lib/api/api-error';
import { IDEMPOTENT_REQUEST } from '@/lib/api/http-client';

import type { AccountStorage } from './account-storage';
import type { Collection, EditDefinition, EditDescription } from './collection';
import type { CollectionCache } from './collection-cache';
import {
  appendEdit,
  findNextEdit,
  getRemainingUndoMs,
  removeAcceptedEdit,
  removeDiscardedEdit,
  type QueuedEdit,
} from './queued-edit';

const STORAGE_KEY = 'edits';
const RETRY_INTERVAL_MS = 30_000;
/** After these 4xx statuses the same edit can succeed later, so it stays queued. */
const TRANSIENT_STATUSES = [401, 408, 429];

type EditQueueDependencies = {
  api: ApiClient;
  cache: CollectionCache;
  storage: AccountStorage;
  definitions: readonly EditDefinition[];
  createId: () => string;
  getCurrentTime: () => Date;
};

function isDefiniteRefusal({ status }: ApiError): boolean {
  return status !== null && status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
}

function isRowGone(edit: QueuedEdit, { status }: ApiError): boolean {
  return status === 410 || (status === 404 && edit.request.method === 'delete');
}

/** One account's unsent edits: stored on disk first, then sent in order. */
export class EditQueue {
  private edits: readonly QueuedEdit[] = [];
  private readonly changeListeners = new Set<() => void>();
  private readonly replyListeners = new Set<(reply: unknown) => void>();
  private lastWrite: Promise<void> = Promise.resolve();
  private lastFlush: Promise<void> = Promise.resolve();
  private isFlushScheduled = false;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly dependencies: EditQueueDependencies) {}

  async restore(): Promise<void> {
    const values = await this.dependencies.storage.readAll();
    this.edits = (values.get(STORAGE_KEY) as QueuedEdit[] | undefined) ?? [];
  }

  /** The array is replaced on each change, as `useSyncExternalStore` requires. */
  getEdits = (): readonly QueuedEdit[] => this.edits;

  subscribeToChanges = (listener: () => void): (() => void) => {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  };

  /** `listener` gets the reply to each accepted edit, once it is stored. */
  subscribeToReplies(listener: (reply: unknown) => void): () => void {
    this.replyListeners.add(listener);
    return () => this.replyListeners.delete(listener);
  }

  /** Resolves to the edit's id once it is on disk, and rejects if it could not be stored. */
  async enqueueEdit<Payload, Data, Reply>(
    definition: EditDefinition<Payload, Data, Reply>,
    payload: Payload,
    { undoWindowMs = 0 }: { undoWindowMs?: number } = {},
  ): Promise<string> {
    const edit: QueuedEdit = {
      id: this.dependencies.createId(),
      kind: this.getDefinition(definition).kind,
      collectionKey: definition.getCollection(payload).key,
      rowId: definition.getRowId(payload),
      payload,
      request: definition.buildRequest(payload),
      editedAt: this.dependencies.getCurrentTime().toISOString(),
      undoWindowMs,
    };
    await this.updateEdits((edits) => appendEdit(edits, edit));
    void this.flushEditQueue();
    return edit.id;
  }

  /** Undoes an edit inside its undo window, or gives up a refused one. */
  async discardEdit(editId: string): Promise<void> {
    await this.updateEdits((edits) => removeDiscardedEdit(edits, editId));
    void this.flushEditQueue();
  }

  /** Sends every edit again, the refused ones too: the cause of a refusal, such as a limit, may be gone. */
  async retryEdits(): Promise<void> {
    await this.updateEdits((edits) => edits.map((edit) => ({ ...edit, refusalCode: undefined })));
    void this.flushEditQueue();
  }

  /** Returns `data` as the student sees it: with the collection's unsent edits applied. */
  applyQueuedEdits<Data>(collectionKey: string, data: Data, edits = this.edits): Data {
    return edits
      .filter((edit) => edit.collectionKey === collectionKey)
      .reduce(
        (edited, edit) => this.getDefinition(edit).applyEdit(edited, edit.payload) as Data,
        data,
      );
  }

  describeEdit(edit: QueuedEdit): EditDescription {
    const definition = this.getDefinition(edit);
    const collection = definition.getCollection(edit.payload);
    const data = this.dependencies.cache.getData(collection);
    const earlierEdits = this.edits.slice(0, this.edits.indexOf(edit));
    return definition.describeEdit(
      edit.payload,
      data === undefined ? undefined : this.applyQueuedEdits(collection.key, data, earlierEdits),
    );
  }

  /** Sends what can be sent now. It never rejects: what fails stays queued and is tried later. */
  flushEditQueue(): Promise<void> {
    if (!this.isFlushScheduled) {
      this.isFlushScheduled = true;
      this.lastFlush = this.lastFlush.then(() => {
        this.isFlushScheduled = false;
        return this.sendEdits();
      });
    }
    return this.lastFlush;
  }

  /** Stops sending and storing. The edits stay on disk for the account's next sign-in. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.flushTimer);
    await this.lastWrite;
  }

  private getDefinition({ kind }: { kind: string }): EditDefinition {
    const definition = this.dependencies.definitions.find((candidate) => candidate.kind === kind);
    if (!definition) throw new Error(`edit kind "${kind}" is missing from EDIT_DEFINITIONS`);
    return definition;
  }

  private async sendEdits(): Promise<void> {
    clearTimeout(this.flushTimer);
    try {
      while (!this.isClosed) {
        const nowMs = this.dependencies.getCurrentTime().getTime();
        const edit = findNextEdit(this.edits, nowMs);
        if (!edit) return this.scheduleFlushAfterUndo(nowMs);
        await this.sendEdit(edit);
      }
    } catch {
      this.scheduleFlush(RETRY_INTERVAL_MS);
    }
  }

  private async sendEdit(edit: QueuedEdit): Promise<void> {
    const { api, cache } = this.dependencies;
    const definition = this.getDefinition(edit);
    const collection = definition.getCollection(edit.payload);
    const headers = { 'Edit-Id': edit.id, 'Edited-At': edit.editedAt };
    let reply: unknown;
    try {
      reply = await api.sendRequest(edit.request, { ...IDEMPOTENT_REQUEST, headers });
    } catch (error) {
      return this.handleFailure(edit, collection, toApiError(error));
    }
    await cache.updateData(collection, (data) => definition.applyReply(data, reply, edit.payload));
    await this.updateEdits((edits) => removeAcceptedEdit(edits, edit));
    this.replyListeners.forEach((listener) => listener(reply));
  }

  /** Rejects when the outcome is unknown or the failure is temporary. */
  private async handleFailure(
    failedEdit: QueuedEdit,
    collection: Collection<unknown>,
    error: ApiError,
  ): Promise<void> {
    if (!isDefiniteRefusal(error)) throw error;
    if (isRowGone(failedEdit, error)) {
      // The fetch takes the deleted row off the screen. It fails when the parent row is gone too.
      await this.dependencies.cache.fetchCollection(collection).catch(() => undefined);
      return this.updateEdits((edits) => removeAcceptedEdit(edits, failedEdit));
    }
    return this.updateEdits((edits) =>
      edits.map((edit) =>
        edit.id === failedEdit.id ? { ...edit, refusalCode: error.code } : edit,
      ),
    );
  }

  private scheduleFlushAfterUndo(nowMs: number): void {
    const delaysMs = this.edits.map((edit) => getRemainingUndoMs(edit, nowMs)).filter(Boolean);
    if (delaysMs.length > 0) this.scheduleFlush(Math.min(...delaysMs));
  }

  private scheduleFlush(delayMs: number): void {
    if (!this.isClosed) this.flushTimer = setTimeout(() => void this.flushEditQueue(), delayMs);
  }

  /** Runs updates one at a time, and publishes each only once it is on disk. */
  private updateEdits(update: (edits: readonly QueuedEdit[]) => QueuedEdit[]): Promise<void> {
    if (this.isClosed) return Promise.reject(new Error('the edit queue is closed'));
    const write = this.lastWrite.then(async () => {
      const edits = update(this.edits);
      await this.dependencies.storage.writeValue(STORAGE_KEY, edits);
      this.edits = edits;
      this.changeListeners.forEach((listener) => listener());
    });
    this.lastWrite = write.catch(() => undefined);
    return write;
  }
}
