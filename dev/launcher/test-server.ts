import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAINTENANCE_DATABASE, runSql } from './database';
import { DATA_DIRECTORY, getDatabaseUrl, loadEnvironmentFile } from './environment';
import { findFreePort } from './ports';
import { checkPrerequisites } from './prerequisites';
import { buildServer, startServer, type ServerAddresses } from './server-process';

/** Holds the test server's log, and the mail that it prints. */
export const TEST_SERVER_LOG = path.join(DATA_DIRECTORY, 'test-server.log');

/**
 * Starts the real server on a new database, and publishes its addresses to the test workers.
 * The returned function stops it and drops that database.
 */
export async function startTestServer(): Promise<() => Promise<void>> {
  loadEnvironmentFile();
  await checkPrerequisites();
  buildServer();

  const databaseName = `buvard_test_${randomBytes(6).toString('hex')}`;
  const listenAddress = `127.0.0.1:${await findFreePort()}`;
  const addresses = {
    apiUrl: `http://${listenAddress}`,
    databaseUrl: getDatabaseUrl(databaseName),
  };
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'buvard-media-'));
  const log = openSync(TEST_SERVER_LOG, 'w');
  const server = await startServer({
    ...addresses,
    listenAddress,
    mediaDirectory,
    flags: [],
    stdio: ['ignore', log, log],
  });
  const exit = once(server, 'exit');
  process.env.BUVARD_TEST_SERVER = JSON.stringify(addresses);

  return async () => {
    server.kill();
    await exit;
    await runSql(getDatabaseUrl(MAINTENANCE_DATABASE), `DROP DATABASE ${databaseName}`);
    rmSync(mediaDirectory, { recursive: true });
  };
}

/** Returns the addresses of the server that the test runner started. */
export function getTestServer(): ServerAddresses {
  const json = process.env.BUVARD_TEST_SERVER;
  if (json === undefined)
    throw new Error('BUVARD_TEST_SERVER is unset: startTestServer has not run');
  return JSON.parse(json) as ServerAddresses;
}
