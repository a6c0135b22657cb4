/** A sentence with a valid checksum. Field 0 is the address. The view is valid only during the callback. */
export interface NmeaSentence {
  /** Such as `GN`. */
  talker: string;
  /** Such as `GGA`. Empty for a proprietary sentence. */
  type: string;
  fieldCount: number;
  /** Undefined for a field that is missing, empty or not a plain decimal number. */
  getNumber(fieldIndex: number): number | undefined;
  /** The number of digits after the decimal point. */
  getDecimalCount(fieldIndex: number): number;
  /** The text of a one-character field, or else an empty string. */
  getCharacter(fieldIndex: number): string;
  /** The whole sentence, from `$` to the checksum. */
  getText(): string;
}

/** The standard's limit is 82, but real GGA reaches 94 characters and proprietary sentences exceed 200. */
const MAX_BODY_LENGTH = 512;
const ADDRESS_LENGTH = 5;

const SPACE = 0x20;
const DOLLAR = 0x24;
const ASTERISK = 0x2a;
const PLUS = 0x2b;
const COMMA = 0x2c;
const MINUS = 0x2d;
const PERIOD = 0x2e;
const DIGIT_ZERO = 0x30;
const PROPRIETARY_PREFIX = 0x50;
const TILDE = 0x7e;

/** The value of each byte as a hexadecimal digit, or NaN. */
const HEX_DIGIT_VALUES = Array.from({ length: 256 }, (_, code) => parseInt(String.fromCharCode(code), 16));

/** Adds `$` and the checksum to the comma-separated fields in `body`. */
export function formatNmeaSentence(body: string): string {
  let checksum = 0;
  for (let index = 0; index < body.length; index += 1) checksum ^= body.charCodeAt(index);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}`;
}

/** `separators[i]` and `separators[i + 1]` are the offsets of the bytes that enclose field i. */
function createSentenceView(body: Uint8Array, separators: Int16Array): NmeaSentence {
  const sentence: NmeaSentence = {
    talker: '',
    type: '',
    fieldCount: 0,
    getNumber(fieldIndex) {
      if (fieldIndex >= sentence.fieldCount) return undefined;
      let offset = separators[fieldIndex] + 1;
      const end = separators[fieldIndex + 1];
      const sign = body[offset] === MINUS ? -1 : 1;
      if (sign < 0 || body[offset] === PLUS) offset += 1;
      let mantissa: number | undefined;
      let divisor = 0;
      for (; offset < end; offset += 1) {
        const digit = body[offset] - DIGIT_ZERO;
        if (digit >= 0 && digit <= 9) {
          mantissa = (mantissa ?? 0) * 10 + digit;
          divisor *= 10;
        } else if (body[offset] === PERIOD && divisor === 0) divisor = 1;
        else return undefined;
      }
      if (mantissa === undefined || mantissa === Infinity) return undefined;
      return (sign * mantissa) / (divisor || 1);
    },
    getDecimalCount(fieldIndex) {
      if (fieldIndex >= sentence.fieldCount) return 0;
      const end = separators[fieldIndex + 1];
      const periodOffset = body.lastIndexOf(PERIOD, end - 1);
      return periodOffset > separators[fieldIndex] ? end - periodOffset - 1 : 0;
    },
    getCharacter(fieldIndex) {
      const start = separators[fieldIndex] + 1;
      const isCharacter = fieldIndex < sentence.fieldCount && separators[fieldIndex + 1] === start + 1;
      return isCharacter ? String.fromCharCode(body[start]) : '';
    },
    getText: () =>
      formatNmeaSentence(String.fromCharCode(...body.subarray(0, separators[sentence.fieldCount]))),
  };
  return sentence;
}

/**
 * Returns a function that accepts an untrusted byte stream in chunks of any size. It resynchronises at each `$`
 * and abandons a sentence at the first byte that is not printable ASCII, so UBX and RTCM frames are skipped.
 * Fields are read in place, without a string per field.
 */
export function createNmeaFramer(onSentence: (sentence: NmeaSentence) => void): (bytes: Uint8Array) => void {
  const body = new Uint8Array(MAX_BODY_LENGTH);
  const separators = new Int16Array(MAX_BODY_LENGTH + 2).fill(-1);
  const sentence = createSentenceView(body, separators);
  let state: 'search' | 'body' | 'checksum_high' | 'checksum_low' = 'search';
  let bodyLength = 0;
  let checksum = 0;

  /** Returns the index after the last consumed byte. This loop sees every byte, so it works on locals. */
  function readBody(bytes: Uint8Array, startIndex: number): number {
    const endIndex = Math.min(bytes.length, startIndex + MAX_BODY_LENGTH - bodyLength);
    let index = startIndex;
    let length = bodyLength;
    let parity = checksum;
    for (; index < endIndex; index += 1) {
      const byte = bytes[index];
      if (byte <= COMMA || byte > TILDE) {
        if (byte === COMMA) separators[sentence.fieldCount++] = length;
        else if (byte === ASTERISK || byte === DOLLAR || byte < SPACE || byte > TILDE) break;
      }
      parity ^= byte;
      body[length++] = byte;
    }
    bodyLength = length;
    checksum = parity;
    if (index === bytes.length) return index;
    state = bytes[index] === ASTERISK ? 'checksum_high' : 'search';
    return state === 'search' ? index : index + 1;
  }

  function emitSentence(): void {
    separators[sentence.fieldCount] = bodyLength;
    const isStandard = separators[1] === ADDRESS_LENGTH && body[0] !== PROPRIETARY_PREFIX;
    sentence.talker = isStandard ? String.fromCharCode(body[0], body[1]) : '';
    sentence.type = isStandard ? String.fromCharCode(body[2], body[3], body[4]) : '';
    onSentence(sentence);
  }

  return function pushBytes(bytes) {
    let index = 0;
    while (index < bytes.length) {
      if (state === 'body') {
        index = readBody(bytes, index);
        continue;
      }
      const byte = bytes[index++];
      if (byte === DOLLAR) {
        state = 'body';
        bodyLength = 0;
        checksum = 0;
        sentence.fieldCount = 1;
      } else if (state === 'checksum_high') {
        state = HEX_DIGIT_VALUES[byte] === checksum >> 4 ? 'checksum_low' : 'search';
      } else if (state === 'checksum_low') {
        state = 'search';
        if (HEX_DIGIT_VALUES[byte] === (checksum & 0x0f)) emitSentence();
      }
    }
  };
}
