import type { ApiClient } from '@/lib/api/api-client';
import type { ApiRequest } from '@/lib/api/api-request';

/** Server data that is fetched whole and kept on the phone under its own storage key. */
export type Collection<Data> = {
  key: string;
  /** How long a fetch stays fresh, in milliseconds. The default is one minute. */
  staleTime?: number;
  fetchData(api: ApiClient): Promise<Data>;
};

/** Names an edited row for the student, with the route where a refused edit is corrected. */
export type EditDescription = { label: string; route: string };

/** One kind of offline edit. `Payload` is stored as JSON, and every function is pure. */
export type EditDefinition<Payload = unknown, Data = unknown, Reply = unknown> = {
  /** Stored with each queued edit, so it never changes once released. */
  kind: string;
  getCollection(payload: Payload): Collection<Data>;
  /** A refused edit blocks the later edits that have the same row id. */
  getRowId(payload: Payload): string;
  buildRequest(payload: Payload): ApiRequest<Reply>;
  /** Shows the unsent edit. `data` may already hold it, when only the reply was lost. */
  applyEdit(data: Data, payload: Payload): Data;
  /** Stores the server's reply. */
  applyReply(data: Data, reply: Reply, payload: Payload): Data;
  /** `data` is the collection just before this edit. */
  describeEdit(payload: Payload, data: Data | undefined): EditDescription;
};

/** Infers an edit's data and reply types from its functions. */
export function defineEdit<Payload, Data, Reply>(
  definition: EditDefinition<Payload, Data, Reply>,
): EditDefinition<Payload, Data, Reply> {
  return definition;
}
