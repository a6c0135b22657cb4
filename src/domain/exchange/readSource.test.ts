import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { runTaskSync } from '../task';
import { encodeCp932 } from '../text/encoding';
import { checkFileSize, readSource, resolveSourceDrawings, type TableSettings } from './readSource';

const DXF = '999\ncomment\n  0\nSECTION\n2\nENTITIES\n0\nPOINT\n8\n境界\n10\n2\n20\n1\n0\nENDSEC\n0\nEOF\n';
const LANDXML =
  '<!-- <a> --><x:LandXML xmlns:x="urn:x"><x:CgPoints><x:CgPoint name="K1">1 2</x:CgPoint></x:CgPoints></x:LandXML>';
const CSV = '点名,X,Y\nK1,1.000,2.000\n';
const SIMA = 'Z00,座標,\r\nA00,\r\nA01,1,K1,1.000,2.000,,\r\nA99\r\n';

function encodeUtf16(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text, 'utf16le'));
}

function readDrawings(bytes: Uint8Array, settings?: TableSettings) {
  return runTaskSync(resolveSourceDrawings(runTaskSync(readSource(bytes)), settings));
}

it.each([
  ['dxf', encodeCp932(DXF)],
  [
    'dxf',
    zipSync({ 'list.csv': strToU8(CSV), 'plan.pdf': strToU8('%PDF-1.7'), 'a.dxf': strToU8(`\ufeff${DXF}`) }),
  ],
  ['landxml', strToU8(LANDXML)],
  ['sima', encodeCp932(SIMA)],
  ['sima', encodeCp932(SIMA.replaceAll(',', ';'))],
  ['sima', encodeCp932(SIMA.padEnd(128, '\0'))],
  ['sima', encodeUtf16(`\ufeff${SIMA.replaceAll(',', '\t')}`.padEnd(128, '\0'))],
  ['csv', encodeCp932(CSV.padEnd(128, '\0'))],
  ['csv', encodeCp932(CSV.trimEnd().padEnd(128, '\x1a'))],
  ['csv', strToU8('A00,1.000,2.000\nA01,3.000,4.000\n')],
  ['csv', encodeUtf16(`\ufeff${CSV.replaceAll(',', '\t')}`)],
])('detects %s by its content', (format, bytes) => {
  const [source] = readDrawings(bytes);
  expect(source.format).toBe(format);
  expect(source.drawing.entities[0]).toMatchObject({ x: 1, y: 2 });
});

it.each([
  ['formats:binaryDxf', strToU8('AutoCAD Binary DXF\r\n\x1a\0')],
  ['cad:dwg', strToU8('AC1032\0\0\0\0\0')],
  ['cad:jww', strToU8('JwwData.\xbc\x02\0\0')],
  ['cad:jww', zipSync({ 'readme.txt': strToU8('2027'), 'a.jww': strToU8('JwwData.') })],
  ['cad:workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['cad:emptyFile', new Uint8Array()],
  ['cad:unknownFormat', strToU8('<?xml version="1.0"?><kml/>')],
  ['cad:unknownFormat', strToU8("ISO-10303-21;\nFILE_SCHEMA(('IFC4'));")],
  ['cad:unknownFormat', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13)],
  ['cad:onlySkippedEntities', strToU8(DXF.replace('POINT', 'IMAGE'))],
  ['tables:noCoordinates', strToU8('Dear colleague,\nthe plan is attached.')],
  ['formats:truncatedFile', strToU8(DXF.slice(0, -16))],
  ['tables:simaFieldOrder', strToU8(',,,,,A00\n3.5,2.5,1.5,K1,1,A01\n,,,,,A99\n')],
  ['tables:simaFieldOrder', strToU8('1,A00\n2,A01,1,101,1.5,2.5,3.5\n3,A99\n')],
  ['tables:escapeCharacter', strToU8(CSV.replace('K1', '\x1b[31m境界'))],
  ['tables:nulCharacter', encodeUtf16('K1,1.000,2.000\n')],
  ['tables:nulCharacter', strToU8(`${CSV.repeat(2000)}K2,1.000,2\0\0\0\0`)],
])('refuses with %s', (code, bytes) => {
  expect(() => readDrawings(bytes)).toThrow(code);
});

it('allows 50 MB and no more', () => {
  expect(() => checkFileSize(52_428_800)).not.toThrow();
  expect(() => checkFileSize(52_428_801)).toThrow('cad:fileTooLarge');
});

it('decodes a file as CP932 when only its last part shows that it is not UTF-8', () => {
  // The CP932 bytes of ﾃｽ are also valid UTF-8.
  const [{ drawing }] = readDrawings(
    encodeCp932(`ﾃｽ,1.5,2.5\n${'K,1.5,2.5\n'.repeat(10_000)}境界,1.5,2.5\n`),
  );
  expect([drawing.entities[0], drawing.entities.at(-1)]).toMatchObject([{ name: 'ﾃｽ' }, { name: '境界' }]);
});

it('reads a table with chosen columns and unit, and a name that Excel keeps as text', () => {
  const bytes = strToU8('-6000456,-35000123,"=""12-3"""\n');
  const [{ drawing }] = readDrawings(bytes, { mapping: { y: 0, x: 1, name: 2 }, unit: 'mm' });
  expect(drawing.entities).toMatchObject([{ name: '12-3', x: -35000.123, y: -6000.456 }]);
  expect(() => readDrawings(bytes, { mapping: { x: 1 } })).toThrow('cad:columnsRequired');
});
