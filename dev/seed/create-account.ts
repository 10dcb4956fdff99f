import { ApiClient } from '@/lib/api/api-client';
import type { Schema } from '@/lib/api/api-request';
import { createHttpClient } from '@/lib/api/http-client';
import { execFileSync } from 'node:child_process';

import { CLI_BINARY, type ServerAddresses } from '@/dev/launcher/server-process';

import { DEMO_PASSWORD } from './demo-accounts';

/** A signed-in account, with a client that calls the API as that account. */
export type SeedAccount = Schema<'AuthReply'> & {
  api: ApiClient;
  password: string;
  server: ServerAddresses;
};

export type AccountFields = Partial<Schema<'SignUpRequest'>> & { login: string };

const DEFAULT_SUBJECTS = [
  'Français',
  'Mathématiques',
  'Histoire-Géographie',
  'Anglais',
  'Espagnol',
  'SVT',
  'Physique-Chimie',
  'Technologie',
  'EPS',
  'Arts plastiques',
  'Éducation musicale',
];

function toSeedAccount(server: ServerAddresses, reply: Schema<'AuthReply'>): SeedAccount {
  const api = new ApiClient(createHttpClient(server.apiUrl), { token: reply.token });
  return { ...reply, api, password: DEMO_PASSWORD, server };
}

/** Signs up a student of 4e in Paris, unless `fields` says otherwise. */
export async function createAccount(
  server: ServerAddresses,
  fields: AccountFields,
): Promise<SeedAccount> {
  const studentFields = { grade: '4e', subjects: DEFAULT_SUBJECTS } as const;
  const reply = await new ApiClient(createHttpClient(server.apiUrl)).request(
    'post',
    '/auth/signup',
    {
      body: {
        role: 'student',
        display_name: 'Plume',
        time_zone: 'Europe/Paris',
        ...(fields.role === 'parent' ? {} : studentFields),
        ...fields,
        password: DEMO_PASSWORD,
      },
    },
  );
  return toSeedAccount(server, reply);
}

/** Runs `buvard create-moderator`, since sign-up never gives that role. */
export async function createModerator(
  server: ServerAddresses,
  login: string,
): Promise<SeedAccount> {
  execFileSync(CLI_BINARY, ['create-moderator', '--login', login, '--display-name', 'Modération'], {
    input: `${DEMO_PASSWORD}\n`,
    stdio: 'pipe',
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
  const reply = await new ApiClient(createHttpClient(server.apiUrl)).request(
    'post',
    '/auth/login',
    {
      body: { login, password: DEMO_PASSWORD },
    },
  );
  return toSeedAccount(server, reply);
}
