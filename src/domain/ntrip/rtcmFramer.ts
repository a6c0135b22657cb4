import { concatBytes } from '../bytes';

// RTCM 10403.3 section 4: preamble, 6 zero bits, 10-bit payload length, payload, CRC-24Q.
const PREAMBLE = 0xd3;
const HEADER_LENGTH = 3;
const CRC_LENGTH = 3;
const CRC_POLYNOMIAL = 0x1864cfb;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte << 16;
  for (let bit = 0; bit < 8; bit += 1) crc = (crc << 1) ^ (crc & 0x800000 ? CRC_POLYNOMIAL : 0);
  return crc;
});

export function computeCrc24q(bytes: Uint8Array): number {
  let crc = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    crc = ((crc << 8) & 0xffffff) ^ CRC_TABLE[(crc >> 16) ^ bytes[index]];
  }
  return crc;
}

/**
 * Returns a function that accepts a stream in chunks of any size and returns the RTCM 3 frames that each chunk
 * completes. Bytes outside a valid frame are skipped: a caster's stream can begin in the middle of one.
 */
export function createRtcmFramer(): (bytes: Uint8Array) => Uint8Array[] {
  let remainder: Uint8Array = new Uint8Array(0);

  return function readFrames(bytes) {
    const buffer = concatBytes([remainder, bytes]);
    const frames: Uint8Array[] = [];
    let offset = buffer.indexOf(PREAMBLE);
    while (offset >= 0 && offset + HEADER_LENGTH <= buffer.length) {
      let nextOffset = offset + 1;
      if (buffer[offset + 1] >> 2 === 0) {
        const end = offset + HEADER_LENGTH + ((buffer[offset + 1] << 8) | buffer[offset + 2]) + CRC_LENGTH;
        if (end > buffer.length) break;
        // The CRC of a frame that includes its own CRC is zero.
        if (computeCrc24q(buffer.subarray(offset, end)) === 0) {
          frames.push(buffer.slice(offset, end));
          nextOffset = end;
        }
      }
      offset = buffer.indexOf(PREAMBLE, nextOffset);
    }
    remainder = buffer.subarray(offset < 0 ? buffer.length : offset);
    return frames;
  };
}
