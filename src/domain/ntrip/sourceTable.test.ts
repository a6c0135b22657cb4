import { expect, it } from 'vitest';
import { listMountpoints } from './sourceTable';

const TABLE = [
  'CAS;caster.example;2101;Test;Test;0;JPN;36;140',
  'STR;VRS;仮想基準点;RTCM 3.2;1077;2;GNSS;N;JPN;0.00;0.00;1;1;x;none;B;N;9600;{"a":"b;c"}',
  'STR;HAWAII;;RTCM 3.2;1077;2;GNSS;N;USA;21.30;202.10;0',
  'STR;NORTH;;RTCM 3.2;1077;2;GNSS;N;JPN;37.00;140.00;0',
  'STR;SHORT',
  'ENDSOURCETABLE',
].join('\r\n');

it('sorts by distance, and lists mountpoints without a position last', () => {
  const mountpoints = listMountpoints(TABLE, { lat: 36, lon: 140 });
  expect(mountpoints.map(({ name }) => name)).toEqual(['NORTH', 'HAWAII', 'VRS', 'SHORT']);
  expect(mountpoints[0].distanceKm).toBeCloseTo(111.2, 1);
  expect(mountpoints[2]).toEqual({
    name: 'VRS',
    description: '仮想基準点',
    format: 'RTCM 3.2',
    requiresGga: true,
  });
});

it("keeps the table's order without a rover position", () => {
  expect(listMountpoints(TABLE, undefined).map(({ name }) => name)).toEqual([
    'VRS',
    'HAWAII',
    'NORTH',
    'SHORT',
  ]);
});
