import { fromByteArray } from 'base64-js';

export type NtripVersion = 1 | 2;

export interface CasterAccount {
  host: string;
  port: number;
  user: string;
  password: string;
}

export const DEFAULT_CASTER_PORT = 2101;

/** An empty `mountpoint` requests the source table. */
export function buildNtripRequest(
  { host, port, user, password }: CasterAccount,
  mountpoint: string,
  version: NtripVersion,
): Uint8Array {
  const encoder = new TextEncoder();
  const lines = [
    `GET /${mountpoint.replace(/^\//, '')} HTTP/${version === 2 ? '1.1' : '1.0'}`,
    ...(version === 2 ? [`Host: ${host}:${port}`, 'Ntrip-Version: Ntrip/2.0', 'Connection: close'] : []),
    'User-Agent: NTRIP Kuimori/1.0',
  ];
  if (user || password) {
    lines.push(`Authorization: Basic ${fromByteArray(encoder.encode(`${user}:${password}`))}`);
  }
  return encoder.encode(`${lines.join('\r\n')}\r\n\r\n`);
}
