import { execFileSync, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { DATA_DIRECTORY, SERVER_DIRECTORY } from './environment';

const BINARY_DIRECTORY = path.join(DATA_DIRECTORY, 'bin');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export const CLI_BINARY = path.join(BINARY_DIRECTORY, 'buvard');

/** Where a running dev server and its database are. */
export type ServerAddresses = { apiUrl: string; databaseUrl: string };

type ServerOptions = ServerAddresses & {
  listenAddress: string;
  mediaDirectory: string;
  flags: string[];
  stdio: StdioOptions;
};

/** Builds the server's dev entry and the `buvard` command. */
export function buildServer(): void {
  execFileSync('go', ['build', '-o', BINARY_DIRECTORY + path.sep, './dev', './cmd/buvard'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

async function isHealthy(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/healthz`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts the dev entry, which creates and migrates its database, and waits until it answers. */
export async function startServer(options: ServerOptions): Promise<ChildProcess> {
  const server = spawn(path.join(BINARY_DIRECTORY, 'dev'), options.flags, {
    stdio: options.stdio,
    env: {
      // The seed and the tests create many accounts from one address.
      RATE_LIMIT_MULTIPLIER: '1000',
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      LISTEN_ADDRESS: options.listenAddress,
      MEDIA_DIRECTORY: options.mediaDirectory,
    },
  });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(options.apiUrl))) {
    if (server.exitCode !== null || Date.now() > deadline) {
      server.kill();
      throw new Error(`The server did not start on ${options.listenAddress}: see its log.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return server;
}
