import { expect, it } from 'vitest';
import { formatSpreadsheetCsv } from './spreadsheet';

it('escapes formulas and leaves signed numbers unchanged', () => {
  const csv = formatSpreadsheetCsv([['=1+1', '-35123.456', '+12', '-A1', '杭,1', undefined, -3]]);
  expect(csv).toBe(`\ufeff"'=1+1",-35123.456,+12,"'-A1","杭,1",,-3\r\n`);
});
