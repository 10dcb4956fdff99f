import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Returns `port` if nothing listens on it, or any free port for 0. It rejects otherwise. */
export async function findFreePort(port = 0): Promise<number> {
  const listener = createServer().listen(port);
  await once(listener, 'listening');
  const freePort = (listener.address() as AddressInfo).port;
  await once(listener.close(), 'close');
  return freePort;
}
