import { accessSync, constants } from 'node:fs';
import path from 'node:path';

import { MAINTENANCE_DATABASE, runSql } from './database';
import { getDatabaseUrl } from './environment';

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export function findProgram(name: string): string | undefined {
  const fileName = process.platform === 'win32' ? `${name}.exe` : name;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, fileName)).find(isExecutable);
}

/** Rejects with one line that names the first missing prerequisite. */
export async function checkPrerequisites(): Promise<void> {
  if (!findProgram('go')) throw new Error('Go 1.26 is missing: install it from https://go.dev/dl.');

  const databaseUrl = getDatabaseUrl(MAINTENANCE_DATABASE);
  try {
    await runSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at ${host} is unavailable to the role "${username}" (${message || code}): start it and set DATABASE_URL in .env, as the README shows.`,
    );
  }
}
