import { strToU8 } from 'fflate';
import Papa from 'papaparse';

export type SpreadsheetCell = string | number | undefined;

/** A cell that a spreadsheet would evaluate, other than a signed decimal or a result of `toTextCell`. */
const FORMULA = /^(?![+-]\d+(?:\.\d+)?$|="\d[\d\-/:.eE ]*"$)[=+\-@\t\r]/;
/** Text that Excel would turn into a date or into a number with another spelling. */
const NUMBER_LIKE_TEXT = /^(?![1-9]\d{0,10}$)\d[\d\-/:.eE ]*$/;

/** Keeps a name such as 12-3, 001 or 1E5 as text in Excel. */
export function toTextCell(text: string): string {
  return NUMBER_LIKE_TEXT.test(text) ? `="${text}"` : text;
}

/** CSV text with a byte order mark, which makes Excel read it as UTF-8. Formulas are escaped to text. */
export function formatSpreadsheetCsv(rows: SpreadsheetCell[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

export function encodeSpreadsheetCsv(rows: SpreadsheetCell[][]): Uint8Array {
  return strToU8(formatSpreadsheetCsv(rows));
}
