import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { photoTable } from '@/types/records/photo';
import { buildPhoto, encodeCells } from '../../../tests/support/photoFixtures';
import type { GnssEpoch } from '../gnss/gnssEpoch';
import { formatSpreadsheetCsv } from '../text/spreadsheet';
import { diffCaptions, getSharedCaption } from './photoCaptions';
import { applyCropRatio, buildEdits, FULL_CROP, moveCrop, resizeCrop } from './photoEdits';
import { listIndexRows } from './photoIndex';
import { buildGridRows, filterPhotos, getPeriodRange } from './photoList';
import { getPhotoPosition } from './photoPosition';
import { buildAddedPhoto, selectSolution } from './photoSource';

const SYSTEM = { zone: 9, frame: 'jgd' } as const;

describe('crop', () => {
  test('the top half of a picture rotated clockwise is the left half of the original', () => {
    expect(buildEdits(90, { ...FULL_CROP, height: 0.5 }).crop).toEqual({ ...FULL_CROP, width: 0.5 });
    expect(buildEdits(90, FULL_CROP).crop).toBeUndefined();
  });

  test('any drags keep the ratio, stay inside the picture and give a valid record', () => {
    const distance = fc.double({ min: -2, max: 2, noNaN: true });
    const sign = fc.constantFrom(-1, 1);
    const drag = fc.record({
      corner: fc.option(fc.record({ signX: sign, signY: sign })),
      x: distance,
      y: distance,
    });
    fc.assert(
      fc.property(fc.array(drag), fc.constantFrom(undefined, 0.75, 16 / 9), (drags, ratio) => {
        const crop = drags.reduce(
          (previous, { corner, x, y }) =>
            corner ? resizeCrop(previous, corner, { x, y }, ratio) : moveCrop(previous, x, y),
          ratio ? applyCropRatio(FULL_CROP, ratio) : FULL_CROP,
        );
        expect(
          Math.min(crop.left, crop.top, 1 - crop.left - crop.width, 1 - crop.top - crop.height),
        ).toBeGreaterThan(-1e-9);
        if (ratio) expect(crop.width / crop.height).toBeCloseTo(ratio, 9);
        photoTable.fields.parse(buildPhoto(buildEdits(270, crop)));
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

test('the position is the receiver’s, else a recent one of the phone, else none', () => {
  const receiver: GnssEpoch = {
    source: 'receiver',
    status: 'fix',
    timestamp: 0,
    position: { lat: 36, lon: 140 },
  };
  const phone: GnssEpoch = { ...receiver, source: 'phone', status: 'single' };
  expect(selectSolution(receiver, phone, 0)).toBe(receiver);
  expect(selectSolution({ ...receiver, status: 'none' }, phone, 5_000)).toBe(phone);
  expect(selectSolution(undefined, phone, 5_001)).toBeUndefined();
});

test('an added file without EXIF keeps its bytes and claims no time or position', () => {
  const { bytes } = encodeCells([[0]]);
  expect(buildAddedPhoto(bytes, 'a.jpg', 5)).toEqual({
    bytes,
    fields: { taken_at: 5, is_time_unknown: true, exif: {}, file_name: 'a.jpg' },
  });
});

test('stored plane coordinates apply only in the system that they were measured in', () => {
  const plane = { x: 0.412, y: -0.733, h: 20, ...SYSTEM };
  // The origin of zone 9.
  const photo = buildPhoto({ lat: 36, lon: 139 + 50 / 60, location: { source: 'receiver', plane } });
  expect(getPhotoPosition(photo, SYSTEM)).toEqual({ x: 0.412, y: -0.733, h: 20, isApproximate: false });
  expect(getPhotoPosition(photo, { zone: 9, frame: 'local' })).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
    isApproximate: true,
  });
  expect(getPhotoPosition(buildPhoto({ lat: 0, lon: 50 }), SYSTEM)).toBeUndefined();
});

test('on a Sunday, last week is the previous Monday to Sunday, listed newest first by day', () => {
  const times = ['03T23:59', '04T00:00', '10T08:00', '10T09:00', '10T23:59', '11T00:00'];
  const photos = times.map((id) => buildPhoto({ id, taken_at: Date.parse(`2026-05-${id}`) }));
  const matches = filterPhotos(photos, getPeriodRange('lastWeek', Date.parse('2026-05-17T12:00')));
  expect(
    buildGridRows(matches, 2).map((row) =>
      row.type === 'heading' ? new Date(row.day).getDate() : row.photos.map(({ id }) => id),
    ),
  ).toEqual([10, ['10T23:59', '10T09:00'], ['10T08:00'], 4, ['04T00:00']]);
});

test('editing several captions changes only the fields that the user changed', () => {
  const shared = getSharedCaption([
    { title: 'North', point_id: 'K1', view: 'close' },
    { title: 'South', point_id: 'K1', view: 'wide' },
  ]);
  expect(shared).toEqual({ title: '', point_id: 'K1' });
  expect(diffCaptions(shared, { ...shared, process_id: 'P1' })).toStrictEqual({ process_id: 'P1' });
  expect(diffCaptions(shared, { title: '' })).toStrictEqual({ point_id: undefined });
});

test('the index keeps titles and point names as text', () => {
  const entry = {
    photo: buildPhoto({ title: '=1+1' }),
    pointName: '12-3',
    photographerName: 'Endo',
    fileName: 'a.jpg',
  };
  const csv = formatSpreadsheetCsv(listIndexRows([entry], 'original', SYSTEM));
  expect(csv).toContain(`"'=1+1"`);
  expect(csv).toContain('"=""12-3"""');
});
