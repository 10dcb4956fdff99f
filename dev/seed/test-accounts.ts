import { randomBytes } from 'node:crypto';

import { getTestServer } from '@/dev/launcher/test-server';

import {
  createAccount,
  createModerator,
  type AccountFields,
  type SeedAccount,
} from './create-account';

/** Tests share one server, so each account gets a login of its own. */
export function createUniqueLogin(): string {
  return `test-${randomBytes(6).toString('hex')}`;
}

export function createTestStudent(fields: Partial<AccountFields> = {}): Promise<SeedAccount> {
  return createAccount(getTestServer(), { login: createUniqueLogin(), ...fields });
}

export function createTestParent(fields: Partial<AccountFields> = {}): Promise<SeedAccount> {
  return createTestStudent({ role: 'parent', display_name: 'Parent de Plume', ...fields });
}

export function createTestModerator(): Promise<SeedAccount> {
  return createModerator(getTestServer(), createUniqueLogin());
}
