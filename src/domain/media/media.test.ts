import { expect, test } from 'vitest';
import { buildStoragePath, parseStoragePath } from './storagePath';
import { NO_ZOOM, panZoom, scaleZoom, toContentPosition } from './zoom';

test.each(['o/s/a/photos/r/m/original.jpg', 'o/s/_/messages/r/m/image.jpg'])(
  '%s is a storage path',
  (path) => {
    expect(buildStoragePath(parseStoragePath(path)!)).toBe(path);
  },
);

test.each([
  '',
  'o/s/a/photos/r/m/../n/original.jpg',
  'o/s/a/photos/r/../original.jpg',
  'o/s/a/photos/r/%2e%2e/original.jpg',
  'o/s/a/photos/r/m/original.jpg?acl',
  'o/s/a/photos/r/m/original.jpg\n',
  'o/s/_/photos/r/m/original.jpg',
  'o/s/a/messages/r/m/image.jpg',
  'o/s/a/points/r/m/image.jpg',
])('%j is not a storage path', (path) => {
  expect(parseStoragePath(path)).toBeUndefined();
});

test('zooming keeps the focus in position, and panning stops at the edge', () => {
  const frame = { width: 400, height: 200 };
  const zoom = scaleZoom(NO_ZOOM, frame, 2, { x: 300, y: 50 });
  expect(zoom).toEqual({ scale: 2, translateX: -100, translateY: 50 });
  expect(toContentPosition(zoom, frame, { x: 320, y: 50 })).toEqual({ x: 310, y: 50 });
  expect(panZoom(zoom, frame, -999, 999)).toEqual({ scale: 2, translateX: -200, translateY: 100 });
});
