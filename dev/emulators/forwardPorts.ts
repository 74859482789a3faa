import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST, PORTS } from './settings';

export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

/** Opens the three ports that the app uses on `host`. The debugger and the hub stay on loopback. */
export function forwardPorts(host: string): void {
  for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions]) {
    createServer((socket) => pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => socket.destroy()))
      .listen(port, host)
      .unref();
  }
}
