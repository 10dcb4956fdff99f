// Exports the iOS and Android bundles, and checks what a release must and must not hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { DATA_DIRECTORY, ROOT_DIRECTORY } from './launcher/environment';
import { DEMO_PASSWORD } from './seed/demo-accounts';

const MAX_EXPORT_BYTES = 8_000_000;

function exportRelease(platform: string): string[] {
  const outputDirectory = path.join(DATA_DIRECTORY, platform);
  const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  // Hermes's compiler is not built for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, BUVARD_API_URL: 'https://api.example.org' },
  });
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map((fileName) => path.join(outputDirectory, fileName))
    .filter((filePath) => statSync(filePath).isFile());
}

for (const platform of ['ios', 'android']) {
  const filePaths = exportRelease(platform);
  const sourceMapPath = filePaths.find((filePath) => filePath.endsWith('.map'));
  assert(sourceMapPath, `the ${platform} export has no source map`);
  const sourceMap = readFileSync(sourceMapPath, 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  const shippedPaths = filePaths.filter((filePath) => filePath !== sourceMapPath);
  const byteCount = shippedPaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  assert(sources.includes('/start-app.tsx'), 'source paths are not relative to the project root');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests|e2e)\//.test(source)),
    [],
  );
  assert(!sourceMap.includes(DEMO_PASSWORD), `the ${platform} export holds the demo password`);
  assert(byteCount < MAX_EXPORT_BYTES, `the ${platform} export exceeds ${MAX_EXPORT_BYTES} bytes`);
}
