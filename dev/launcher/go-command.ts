import { spawnSync } from 'node:child_process';

import { MAINTENANCE_DATABASE } from './database';
import { getDatabaseUrl, loadEnvironmentFile, SERVER_DIRECTORY } from './environment';

/** Runs `go` in server/, and gives its tests the database of `.env`. A failure fails this process. */
export function runGo(goArguments: string[]): void {
  loadEnvironmentFile();
  const { status, error } = spawnSync('go', goArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    env: { BUVARD_TEST_DATABASE_URL: getDatabaseUrl(MAINTENANCE_DATABASE), ...process.env },
  });
  if (error) throw error;
  if (status !== 0) process.exitCode = 1;
}
