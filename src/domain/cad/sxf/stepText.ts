import dayjs from 'dayjs';
import { AppError } from '../../AppError';
import { abbreviateValue } from '../../text/abbreviation';
import { formatFixed } from '../../text/numbers';
import type { WriteOptions } from '../drawing';

/** The parts of ISO 10303-21 that SFC and P21 share. */

const END_KEYWORD = 'END-ISO-10303-21';
const ESCAPE = /''|\\\\|\\X2\\([\dA-F]*)\\X0\\|\\X4\\([\dA-F]*)\\X0\\|\\X\\([\dA-F]{2})/gi;
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_CODE_POINT = 0x10ffff;

function decodeHexCharacters(hex: string, digitGroup: RegExp): string {
  return hex.replace(digitGroup, (digits) =>
    String.fromCodePoint(Math.min(Number.parseInt(digits, 16), MAX_CODE_POINT)),
  );
}

/** `text` is the content between the quotes. */
export function decodeStepString(text: string): string {
  return text
    .replace(/[\r\n]/g, '')
    .replace(ESCAPE, (escape, utf16?: string, utf32?: string, latin1?: string) => {
      if (utf16 !== undefined) return decodeHexCharacters(utf16, /.{4}/g);
      if (utf32 !== undefined) return decodeHexCharacters(utf32, /.{8}/g);
      return latin1 === undefined ? escape[0] : decodeHexCharacters(latin1, /../g);
    });
}

export function formatStepString(text: string): string {
  const formatUnit = (unit: string): string => unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  const escaped = text
    .replace(/['\\]/g, '$&$&')
    .replace(/[^ -~]+/g, (run) => `\\X2\\${run.split('').map(formatUnit).join('')}\\X0\\`);
  return `'${escaped}'`;
}

export function formatLength(millimeters: number): string {
  return formatFixed(millimeters, 6);
}

/** An angle, a scale or a direction ratio: 15 digits in all, never with an exponent. */
export function formatRatio(value: number): string {
  const integerDigitCount = String(Math.trunc(Math.abs(value))).length;
  return formatFixed(value, SIGNIFICANT_DIGIT_COUNT - integerDigitCount);
}

export function formatStepFile(format: 'sfc' | 'p21', options: WriteOptions, dataLines: string[]): string {
  const header = [
    'ISO-10303-21;',
    'HEADER;',
    `FILE_DESCRIPTION(('SCADEC level2 ${format === 'sfc' ? 'feature' : 'AP202'}_mode'),`,
    "        '2;1');",
    `FILE_NAME(${formatStepString(`${options.title}.${format}`)},`,
    `        '${dayjs(options.createdAt).format('YYYY-M-DTH:mm:ss')}',`,
    "        (''),",
    "        (''),",
    // Receiving programs take the SXF version from the text after $$.
    "        'SCADEC_API_Ver3.30$$3.1',",
    "        'Kuimori',",
    "        '');",
    "FILE_SCHEMA(('ASSOCIATIVE_DRAUGHTING'));",
    'ENDSEC;',
    'DATA;',
  ];
  return header.concat(dataLines, 'ENDSEC;', `${END_KEYWORD};`, '').join('\r\n');
}

export function checkStepFileEnd(text: string): void {
  if (text.lastIndexOf(END_KEYWORD) === -1) throw new AppError('formats:truncatedFile');
}

export function createMalformedError(text: string, offset: number, value: string): AppError {
  const line = text.slice(0, offset).split(/\r\n?|\n/).length;
  return new AppError('sxf:malformed', { line, value: abbreviateValue(value) });
}
