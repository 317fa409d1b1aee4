import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server is not listening on a TCP port');
  return address.port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const port = getListeningPort(server);
  await once(server.close(), 'close');
  return port;
}
