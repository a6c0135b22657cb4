import type { ReceiverProfile } from '@/types/receiverProfile';

// These builders share no code with the parsers that they test.

export const NTRIP_PROFILE: ReceiverProfile = {
  transport_id: 'fake',
  device_id: 'AA:BB',
  name: 'RZS',
  mode: 'ntrip',
  coordinate_epoch: 'reference',
  ntrip_host: 'caster.example',
  port: 2101,
  mountpoint: 'VRS',
  user: 'user',
};

export const encodeText = (text: string) => new TextEncoder().encode(text);
export const joinBytes = (parts: Uint8Array[]) => new Uint8Array(Buffer.concat(parts));

export function buildSentence(body: string) {
  const checksum = encodeText(body).reduce((parity, byte) => parity ^ byte, 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

/** hhmmss.ss, counted from 03:00:00. */
function formatTime(second: number) {
  return new Date(3 * 3_600_000 + Math.round(second * 1000)).toISOString().slice(11, 22).replaceAll(':', '');
}

export function buildGga({
  second = 0,
  position = '3606.0000000,N,14005.2500000,E',
  quality = '4',
  hdop = '0.8',
  altitude = '15.000',
  separation = '37.000',
  age = '1.2',
} = {}) {
  return buildSentence(
    `GNGGA,${formatTime(second)},${position},${quality},18,${hdop},${altitude},M,${separation},M,${age},0000`,
  );
}

export function buildGst(second = 0, sigmas = '0.008,0.006,0.015') {
  return buildSentence(`GNGST,${formatTime(second)},1.1,,,,${sigmas}`);
}

export function buildRtcmFrame(payload: Uint8Array) {
  const message = [0xd3, payload.length >> 8, payload.length & 0xff, ...payload];
  let crc = 0;
  for (const byte of message) {
    crc ^= byte << 16;
    for (let bit = 0; bit < 8; bit += 1) {
      crc <<= 1;
      if (crc & 0x1000000) crc ^= 0x1864cfb;
    }
  }
  return Uint8Array.of(...message, crc >> 16, crc >> 8, crc);
}

export function splitBytes(bytes: Uint8Array, chunkLength: number) {
  return Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.subarray(index * chunkLength, (index + 1) * chunkLength),
  );
}
