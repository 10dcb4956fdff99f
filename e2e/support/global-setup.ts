import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { DATA_DIRECTORY, ROOT_DIRECTORY } from '@/dev/launcher/environment';
import { startTestServer } from '@/dev/launcher/test-server';

const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, 'web');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

function exportBrowserPreview() {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves the export's files, and its single page for every route. */
async function serveBrowserPreview() {
  const server = createServer((request, response) => {
    // An empty page of the same origin, from which a test fills the app's storage.
    if (request.url === '/blank') return response.setHeader('Content-Type', 'text/html').end();
    const requestedPath = path.join(
      EXPORT_DIRECTORY,
      new URL(request.url, 'http://localhost').pathname,
    );
    const isFile = path.extname(requestedPath) !== '' && existsSync(requestedPath);
    const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    createReadStream(filePath).pipe(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.BUVARD_PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return server;
}

export default async function setUp() {
  if (!process.env.E2E_REUSE_EXPORT) exportBrowserPreview();
  const stopTestServer = await startTestServer();
  const previewServer = await serveBrowserPreview();
  return async () => {
    previewServer.close();
    await stopTestServer();
  };
}
