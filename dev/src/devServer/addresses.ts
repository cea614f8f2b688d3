import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

/** The address to open for a server that listens on `host`. */
export function reachableOrigin(host: string, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? localNetworkAddress() : host;
  if (name === '127.0.0.1') return `http://localhost:${port}`;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? '127.0.0.1';
}
