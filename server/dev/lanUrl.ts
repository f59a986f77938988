import { isIPv6 } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';
import type { Config } from '../src/config/config.js';

/** Returns the server's address for a phone on the same network, or `localhost` with no network. */
export function getLanUrl(
  { HOST, PORT }: Pick<Config, 'HOST' | 'PORT'>,
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string {
  const lanAddress = Object.values(interfaces)
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  const host = HOST === '0.0.0.0' || HOST === '::' ? (lanAddress ?? 'localhost') : HOST;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${PORT}`;
}
