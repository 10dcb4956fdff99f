// Runs `go` in server/ with the given arguments, and gives its tests the database of `.env`.
import { spawnSync } from 'node:child_process';

import { MAINTENANCE_DATABASE } from './database';
import { getDatabaseUrl, loadEnvironmentFile, SERVER_DIRECTORY } from './environment';

loadEnvironmentFile();
const { status, error } = spawnSync('go', process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
  env: { BUVARD_TEST_DATABASE_URL: getDatabaseUrl(MAINTENANCE_DATABASE), ...process.env },
});
if (error) throw error;
process.exitCode = status ?? 1;
