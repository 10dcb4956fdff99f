import { AxiosError, getAdapter } from 'axios';

import { getTestServer } from '@/dev/launcher/test-server';
import { createHttpClient } from '@/lib/api/http-client';

/** `dropReplies` lets each request reach the server, then loses its reply. */
export type NetworkMode = 'online' | 'offline' | 'dropReplies';

/** Returns the app's HTTP client for the test server, over a network that the test can cut. */
export function createTestNetwork() {
  const network = {
    mode: 'online' as NetworkMode,
    httpClient: createHttpClient(getTestServer().apiUrl),
  };
  const sendOverHttp = getAdapter('http');
  network.httpClient.defaults.adapter = async (config) => {
    if (network.mode === 'online') return sendOverHttp(config);
    if (network.mode === 'dropReplies') await sendOverHttp(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  return network;
}
