import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '@/dev/seed/demo-accounts';
import { EXPIRED_PARENT_CODE } from '@/dev/seed/parent-links';
import { seedDemoData } from '@/dev/seed/seed-demo-data';

import { DATA_DIRECTORY, getDatabaseUrl, loadEnvironmentFile, ROOT_DIRECTORY } from './environment';
import { findFreePort } from './ports';
import { checkPrerequisites } from './prerequisites';
import { buildServer, startServer } from './server-process';

const DEFAULT_PORTS = { API_PORT: 8080, EXPO_PORT: 8081 };

const childProcesses: ChildProcess[] = [];

function stopChildProcesses(): void {
  childProcesses.forEach((child) => child.kill());
}

/** When either the server or Expo ends, the other one ends too. */
function superviseProcess(child: ChildProcess): void {
  childProcesses.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
}

async function getPort(name: keyof typeof DEFAULT_PORTS): Promise<number> {
  const port = Number(process.env[name] ?? DEFAULT_PORTS[name]);
  return findFreePort(port).catch(() => {
    throw new Error(`Port ${port} is in use: stop that program or set ${name} in .env.`);
  });
}

function printInstructions(apiUrl: string, expoPort: number): void {
  const logins = Object.values(DEMO_ACCOUNTS).map(
    ({ login, description }) => `  ${login.padEnd(12)} ${description}`,
  );
  console.log(`
Buvard is ready. Ctrl-C stops the app and the server.

  Phone        scan Expo's QR code from the same network
  Browser      http://localhost:${expoPort}
  API          ${apiUrl}
  Photos       dev/samples/
  Expired code ${EXPIRED_PARENT_CODE}

Logins, all with the password "${DEMO_PASSWORD}":

${logins.join('\n')}
`);
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { 'fake-ai': { type: 'boolean' }, reseed: { type: 'boolean' } },
  });
  loadEnvironmentFile();
  await checkPrerequisites();
  const apiPort = await getPort('API_PORT');
  const expoPort = await getPort('EXPO_PORT');

  console.log('Building the server…');
  buildServer();
  const addresses = { apiUrl: `http://localhost:${apiPort}`, databaseUrl: getDatabaseUrl() };
  superviseProcess(
    await startServer({
      ...addresses,
      listenAddress: `:${apiPort}`,
      mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
      flags: flags['fake-ai'] ? ['--fake-ai'] : [],
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
  await seedDemoData(addresses, { isForced: flags.reseed ?? false });
  printInstructions(addresses.apiUrl, expoPort);

  const expoArguments = [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--port',
    String(expoPort),
  ];
  superviseProcess(
    spawn(process.execPath, expoArguments, {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: {
        // The lock file pins the versions, so Expo has nothing to look up online.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
    }),
  );
}

process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);
main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
  stopChildProcesses();
});
