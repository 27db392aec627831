import getPort from 'get-port';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

/** Yields random ports below the ephemeral range, where outgoing connections cannot take them first. */
function* generatePorts(): Generator<number> {
  while (true) yield randomInt(10_000, 32_000);
}

/** Binds UDP `port` until this process exits, as a lock between processes on the same TCP port. */
async function tryLockPort(port: number): Promise<boolean> {
  const socket = createSocket('udp4').unref();
  try {
    await once(socket.bind(port, '127.0.0.1'), 'listening');
    return true;
  } catch (error) {
    socket.close();
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
}

/** Returns a free TCP port that no other test process receives, even while its server is down. */
export async function reservePort(): Promise<number> {
  while (true) {
    const port = await getPort({ port: generatePorts(), host: '127.0.0.1' });
    if (await tryLockPort(port)) return port;
  }
}
