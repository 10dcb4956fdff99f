import { buildRequest, type Schema } from '@/lib/api/api-request';
import { i18n } from '@/lib/i18n/i18n';
import { defineEdit, type Collection } from '@/lib/sync/collection';

export type Profile = Schema<'Profile'>;
export type ProfilePatch = Schema<'ProfilePatch'>;

export const profileCollection: Collection<Profile> = {
  key: 'profile',
  fetchData: (api) => api.request('get', '/me'),
};

export const updateProfileEdit = defineEdit({
  kind: 'profile.update',
  getCollection: (_patch: ProfilePatch) => profileCollection,
  // Settings are independent, so a refused nickname must not hold back a new holiday.
  getRowId: (patch) => `profile.${Object.keys(patch).sort().join('.')}`,
  buildRequest: (patch) => buildRequest('patch', '/me', { body: patch }),
  applyEdit: (profile, patch) => ({ ...profile, ...patch }),
  applyReply: (_profile, reply) => reply,
  describeEdit: () => ({ label: i18n.t('sync:profileLabel'), route: '/profile' }),
});
