import { AppError } from '../AppError';
import { decodeText } from '../text/encoding';
import { findControlCharacterError, trimPadding } from '../text/plainText';
import { sliceEncodedText } from '../text/slicedEncoding';

export type ImportFormat = 'dxf' | 'sfc' | 'p21' | 'landxml' | 'mojxml' | 'jsima' | 'sima' | 'csv';

const SIGNATURE_BYTE_COUNT = 24;
const REFUSED_SIGNATURES = [
  { pattern: /^AutoCAD Binary DXF/, code: 'formats:binaryDxf' },
  { pattern: /^AC10\d\d\0/, code: 'cad:dwg' },
  { pattern: /^JwwData\.|^jw_cad\(c\)data/, code: 'cad:jww' },
  { pattern: /^%PDF-/, code: 'cad:pdf' },
  { pattern: /^\xd0\xcf\x11\xe0/, code: 'cad:workbook' },
] as const;

const XML_FORMATS = new Map<string | undefined, ImportFormat>([
  ['LandXML', 'landxml'],
  ['地図', 'mojxml'],
  ['GI', 'jsima'],
]);
const XML_COMMENT = /<!--[^]*?(?:-->|$)/g;
const XML_ROOT = /<(?![?!])(?:[\w.-]+:)?([^\s<>/]+)/;
/** A block delimiter in any column, alone or after a row number, or the header with its version. */
const SIMA_RECORD =
  /^(?:(?:\d+[,;\t])?[ ,;"\t]*[AD](?:00|99)[ ,;"\t]*$|[ "]{0,8}G00"?[,;\t] ?"?0\d"?[,;\t])/m;
const BINARY_CHARACTER = /[\x01-\x08\x0e-\x1a]/;

function detectTextFormat(head: string): ImportFormat | undefined {
  if (head.startsWith('ISO-10303-21')) {
    if (head.includes('/*SXF') || head.includes('feature_mode')) return 'sfc';
    return /AP202_mode|ASSOCIATIVE_DRAUGHTING/i.test(head) ? 'p21' : undefined;
  }
  if (/^<[?!\w地]/.test(head)) return XML_FORMATS.get(XML_ROOT.exec(head.replace(XML_COMMENT, ''))?.[1]);
  if (/^(0|999)\s/.test(head) && /0[ \t]*[\r\n]+[ \t]*SECTION\s/.test(head)) return 'dxf';
  return SIMA_RECORD.test(head) ? 'sima' : 'csv';
}

/**
 * Decides by content, never by name. Any other plain text is a coordinate table. Returns the refusal for a file
 * that has no reader, so that an archive can hold such files beside a readable one.
 */
export function detectFormat(bytes: Uint8Array): ImportFormat | AppError {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const refusal = REFUSED_SIGNATURES.find(({ pattern }) => pattern.test(signature));
  if (refusal) return new AppError(refusal.code);
  const head = bytes.length > 0 ? trimPadding(decodeText(sliceEncodedText(bytes, 0))) : '';
  if (head.trim() === '') return new AppError('cad:emptyFile');
  if (!head.includes('\0')) return detectTextFormat(head.trimStart()) ?? new AppError('cad:unknownFormat');
  const isBinary = BINARY_CHARACTER.test(signature + head);
  return isBinary ? new AppError('cad:unknownFormat') : findControlCharacterError(head)!;
}

export function isParcelMap(format: ImportFormat): boolean {
  return format === 'mojxml' || format === 'jsima';
}

export function isSxf(format: ImportFormat): boolean {
  return format === 'sfc' || format === 'p21';
}
