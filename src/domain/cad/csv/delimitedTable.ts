import Papa from 'papaparse';
import { AppError } from '../../AppError';
import { runTaskSync, type Task } from '../../task';
import { abbreviateValue } from '../../text/abbreviation';
import { parseDecimal } from '../../text/numbers';
import { requirePlainText } from '../../text/plainText';
import { checkDrawingSize } from '../limits';

export interface TableRow {
  /** 1-based line of the text on which the row starts. */
  lineNumber: number;
  /** Trimmed, without the empty cells at the end. */
  cells: string[];
}

export interface DelimitedTable {
  /** Every row with content, titles and headers included. */
  rows: TableRow[];
  columnCount: number;
}

const SPACE = ' ';
/** In order of precedence: a comma or a space can also occur inside a number. */
const DELIMITERS = ['\t', ';', '|', ',', '，', '、', SPACE];
const SAMPLE_LENGTH = 8_000;
const BLOCK_LENGTH = 32_000;
/** The formula by which a CSV file keeps a name such as 12-3 as text in Excel. */
const TEXT_FORMULA = /^="([^"]*)"$/;
const PLAIN_INTEGER = /^-?\d+$/;
const NUMBER_LIKE = /^[-+−‐‑‒–—―ー△▲(]?\s*\.?\d[\d\s.,]*(?:e[+-]?\d+)?[-)]?$/i;

/** True for a number in any notation, including those that `readNumberCell` refuses as ambiguous. */
export function isNumberLike(cell: string | undefined): boolean {
  return cell !== undefined && NUMBER_LIKE.test(cell.normalize('NFKC'));
}

/** Returns undefined for an empty cell. Throws AppError, naming the line and value, for any other non-number. */
export function readNumberCell(row: TableRow, columnIndex: number): number | undefined {
  const cell = row.cells[columnIndex];
  if (!cell) return undefined;
  // Nearly every number of a large file needs no normalization. A decimal point excludes notations such as 0x10.
  const plainValue = cell.includes('.') || PLAIN_INTEGER.test(cell) ? Number(cell) : NaN;
  const value = Number.isFinite(plainValue) ? plainValue : parseDecimal(cell);
  if (value !== undefined) return value;
  throw new AppError(isNumberLike(cell) ? 'tables:ambiguousNumber' : 'tables:invalidNumber', {
    line: row.lineNumber,
    column: columnIndex + 1,
    value: abbreviateValue(cell),
  });
}

function parseBlock(text: string, delimiter: string): Papa.ParseResult<string[]> {
  const block = delimiter === SPACE ? text.replace(/[^\S\n]+/g, SPACE).replace(/^ /gm, '') : text;
  return Papa.parse<string[]>(block, { delimiter, newline: '\n' });
}

/** Papa's own guess counts fields, which title rows and thousands separators mislead; this one counts numbers. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(
    (delimiter) =>
      parseBlock(sample, delimiter).data.filter(
        (cells) => cells.filter((cell) => isNumberLike(cell.trim())).length >= 2,
      ).length,
  );
  const explicitScore = Math.max(...scores.slice(0, -1));
  if (explicitScore > 0 && explicitScore * 2 >= scores[scores.length - 1]) {
    return DELIMITERS[scores.indexOf(explicitScore)];
  }
  if (scores[scores.length - 1] > 0) return SPACE;
  return DELIMITERS.find((delimiter) => sample.includes(delimiter)) ?? ',';
}

/** The first line end after `start + BLOCK_LENGTH` that is outside quotes. */
function findBlockEnd(text: string, start: number): number {
  let end = start;
  let quoteCount = 0;
  do {
    const lineEnd = text.indexOf('\n', end + BLOCK_LENGTH);
    if (lineEnd === -1) return text.length;
    quoteCount += text.slice(end, lineEnd).split('"').length - 1;
    end = lineEnd;
  } while (quoteCount % 2 === 1);
  return end;
}

export function* scanDelimitedTable(source: string): Task<DelimitedTable> {
  const text = requirePlainText(source).replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const table: DelimitedTable = { rows: [], columnCount: 0 };
  let lineNumber = 1;
  for (let start = 0; start < text.length;) {
    const end = findBlockEnd(text, start);
    const block = text.slice(start, end);
    const canCellsSpanLines = block.includes('"');
    const { data, errors } = parseBlock(block, delimiter);
    const malformedRowIndex = errors.find(({ type }) => type === 'Quotes')?.row;
    data.forEach((rawCells, rowIndex) => {
      if (rowIndex === malformedRowIndex) throw new AppError('tables:unclosedQuote', { line: lineNumber });
      const cells = rawCells.map((cell) =>
        (cell[0] === '=' ? cell.replace(TEXT_FORMULA, '$1') : cell).trim(),
      );
      while (cells[cells.length - 1] === '') cells.pop();
      if (cells.length > 0) table.rows.push({ lineNumber, cells });
      table.columnCount = Math.max(table.columnCount, cells.length);
      lineNumber += canCellsSpanLines ? rawCells.join('').split('\n').length : 1;
    });
    checkDrawingSize({ entityCount: table.rows.length, vertexCount: 0 });
    start = end + 1;
    yield end / text.length;
  }
  return table;
}

/** Splits typed, pasted or saved text into cells, whichever separator and line ends it uses. */
export function parseDelimitedTable(text: string): DelimitedTable {
  return runTaskSync(scanDelimitedTable(text));
}

export function joinCells(rows: readonly TableRow[]): string {
  return rows.flatMap(({ cells }) => cells).join(' ');
}
