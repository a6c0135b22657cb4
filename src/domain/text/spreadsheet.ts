import { strToU8 } from 'fflate';
import Papa from 'papaparse';

export type SpreadsheetCell = string | number | undefined;

/** A cell that a spreadsheet would evaluate. A signed decimal such as -35123.456 is a number, and stays one. */
const FORMULA = /^(?![+-]\d+(?:\.\d+)?$)[=+\-@\t\r]/;

/** CSV text with a byte order mark, which makes Excel read it as UTF-8. Formulas are escaped to text. */
export function formatSpreadsheetCsv(rows: SpreadsheetCell[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

export function encodeSpreadsheetCsv(rows: SpreadsheetCell[][]): Uint8Array {
  return strToU8(formatSpreadsheetCsv(rows));
}
