import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Ignored by git: built binaries, uploaded media and the browser export. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/buvard_dev?sslmode=disable';

/** Adds the variables of `.env` that are not already set. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

/** Returns `DATABASE_URL`, pointed at `databaseName` on the same server when one is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (url.username === '') url.username = process.env.PGUSER ?? userInfo().username;
  if (databaseName !== undefined) url.pathname = databaseName;
  return url.href;
}
