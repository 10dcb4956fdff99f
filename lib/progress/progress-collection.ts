import type { Schema } from '@/lib/api/api-request';
import type { Collection } from '@/lib/sync/collection';

export type Progress = Schema<'Progress'>;

export const progressCollection: Collection<Progress> = {
  key: 'progress',
  fetchData: (api) => api.request('get', '/progress'),
};
