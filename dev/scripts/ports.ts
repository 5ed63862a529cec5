import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/**
 * Returns `port` if it is free, or any free port when `port` is 0.
 * Rejects when another process listens on it.
 */
export async function requireFreePort(port: number): Promise<number> {
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    throw new Error(`port ${port} is in use; stop the process that holds it`, {
      cause: error,
    });
  } finally {
    server.close();
  }
}
