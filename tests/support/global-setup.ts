import { startTestServer } from '../../dev/launcher/test-server';

export default async function setUp() {
  globalThis.stopTestServer = await startTestServer();
}
