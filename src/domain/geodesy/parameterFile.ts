import { AppError } from '@/domain/AppError';
import { decodeText } from '@/domain/text/encoding';
import type { DeformationGrid, DeformationNode } from './deformationGrid';

/** A SemiDyna (セミ・ダイナミック補正) or POS2JGD (定常時地殻変動補正) file of GSI. */
export interface ParameterFile {
  validFrom: number;
  /** Exclusive. */
  validUntil: number;
  grid: DeformationGrid;
}

/** GSI's files are below 1 MB. */
export const MAX_PARAMETER_FILE_BYTES = 4_000_000;

const FORMATS = [
  {
    signature: /^\s*for SemiDynaEXE/m,
    period: /適用期間\s*:\s*(\d{4})年\s*(\d\d?)月\s*(\d\d?)日\D{1,5}(\d{4})年\s*(\d\d?)月\s*(\d\d?)日/,
  },
  {
    signature: /^\s*GRIDDED CORRECTION PARAMETER FOR POS2JGD/m,
    period:
      /START_OF_APPLICABLE_PERIOD\s*=\s*(\d{4})(\d\d)(\d\d)\s+END_OF_APPLICABLE_PERIOD\s*=\s*(\d{4})(\d\d)(\d\d)/,
  },
];

const RECORD_START = /^\s*\d{8}\s/;
/** GSI writes five decimals, so fewer mean that the line was truncated. Values of 10 or more are not displacements. */
const RECORD = /^(\d{4}[0-7]{2}[05]{2})\s+(-?\d\.\d{5})\s+(-?\d\.\d{5})\s+(-?\d\.\d{5})$/;
const DAY_MS = 86_400_000;
const JAPAN_UTC_OFFSET_MS = 9 * 3_600_000;

/** Midnight in Japan, or NaN for a date that does not exist. */
function getStartOfDay([year, month, day]: number[]): number {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.getTime() - JAPAN_UTC_OFFSET_MS : NaN;
}

function parseValidityPeriod(header: string): Omit<ParameterFile, 'grid'> {
  const format = FORMATS.find(({ signature }) => signature.test(header));
  if (!format) throw new AppError('coordinates:unknownParameterFile');
  const numbers = format.period.exec(header)?.slice(1).map(Number) ?? [];
  const validFrom = getStartOfDay(numbers.slice(0, 3));
  const validUntil = getStartOfDay(numbers.slice(3)) + DAY_MS;
  if (!(validFrom < validUntil)) throw new AppError('coordinates:missingValidityPeriod');
  return { validFrom, validUntil };
}

/** Reads untrusted bytes. Any damaged record rejects the whole file, with its line number. */
export function parseParameterFile(bytes: Uint8Array): ParameterFile {
  const lines = decodeText(bytes).split(/\r\n|\r|\n/);
  const firstRecordIndex = lines.findIndex((line) => RECORD_START.test(line));
  if (firstRecordIndex < 0) throw new AppError('coordinates:unknownParameterFile');
  const period = parseValidityPeriod(lines.slice(0, firstRecordIndex).join('\n').normalize('NFKC'));

  const grid = new Map<number, DeformationNode>();
  for (let index = firstRecordIndex; index < lines.length; index++) {
    const line = lines[index].trim();
    if (line === '') continue;
    const match = RECORD.exec(line);
    if (!match || grid.has(Number(match[1]))) {
      throw new AppError('coordinates:invalidParameterRecord', { line: index + 1 });
    }
    grid.set(Number(match[1]), [Number(match[2]), Number(match[3]), Number(match[4])]);
  }
  return { ...period, grid };
}

/** The calendar date in Japan, in which GSI states a file's period, whatever the device's time zone. */
export function formatJapanDate(timestamp: number): string {
  return new Date(timestamp + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 10).replaceAll('-', '/');
}
