import { expect, it } from 'vitest';
import { formatSpreadsheetCsv, toTextCell } from './spreadsheet';

it('escapes formulas and leaves signed numbers unchanged', () => {
  const csv = formatSpreadsheetCsv([['=1+1', '-35123.456', '+12', '-A1', '杭,1', undefined, -3]]);
  expect(csv).toBe(`\ufeff"'=1+1",-35123.456,+12,"'-A1","杭,1",,-3\r\n`);
});

it('protects names that Excel would convert', () => {
  const csv = formatSpreadsheetCsv([['12-3', '001', '12', 'K1', '="1"&A1'].map(toTextCell)]);
  expect(csv).toBe(`\ufeff"=""12-3""","=""001""",12,K1,"'=""1""&A1"\r\n`);
});
