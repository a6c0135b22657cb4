import type { Size } from '@/domain/media/imageGeometry';
import type { PhotoView } from '@/types/records/photo';
import type { MarkerType } from '@/types/records/surveyPoint';
import { computeNoise, pairCoordinates, Raster, type Vertex } from './Raster';

const RED = 0xc8281e;
const MARKER_COLORS: Partial<Record<MarkerType, number>> = {
  stone: 0x9a9c98,
  plastic: 0xd9b02c,
  metal_plate: 0xc9d0d4,
  metal_pin: 0xc9a94e,
};
const WALL_COLORS = [0xe9e2d0, 0xcfd6d9, 0xd8c3a5, 0xf1eee8];
const ROOF_COLORS = [0x454b55, 0x6b4a3c, 0x37505e];

export interface MarkerScene {
  view: PhotoView;
  /** Varies the picture. */
  seed: number;
  markerType?: MarkerType;
}

function drawGrass(raster: Raster, [x, y]: Vertex, size: number, seed: number): void {
  for (let index = 0; index < 9; index += 1) {
    const tipX = x + size * 0.6 * computeNoise(seed, index);
    const tipY = y - size * (0.9 + 0.4 * computeNoise(index, seed));
    raster.fillPolygon(
      pairCoordinates(x - size / 14, y, x + size / 14, y, tipX, tipY),
      index % 2 ? 0x5c8238 : 0x7a9c48,
      10,
    );
  }
}

function drawCloseView(raster: Raster, { seed, markerType = 'concrete' }: MarkerScene): void {
  const isPaved = markerType.startsWith('metal');
  raster.fillRectangle([0, 0], [1, 1], isPaved ? 0x5d6064 : 0x806a50, 22);
  for (let index = 0; index < 260; index += 1) {
    const center: Vertex = [0.5 + computeNoise(seed, index) / 2, 0.5 + computeNoise(index, seed + 7) / 2];
    const vertices = raster.listRegularVertices(
      center,
      (isPaved ? 0.002 : 0.004) * (1 + (index % 4)),
      5,
      index,
    );
    raster.fillPolygon(vertices, [0x9d968a, 0x574d42, 0x857f76][index % 3], 10);
  }
  const kerbY = 0.2 + 0.08 * computeNoise(seed, 1);
  raster.fillPolygon(pairCoordinates(0, 0, 1, 0, 1, kerbY + 0.02, 0, 0.18), 0x3d3830, 8);
  raster.fillPolygon(pairCoordinates(0, 0, 1, 0, 1, kerbY, 0, 0.16), 0xb9b7ae, 14);

  const [x, y] = [0.5 + 0.04 * computeNoise(seed, 2), 0.55];
  const angle = Math.PI / 4 + 0.3 * computeNoise(seed, 3);
  const [radius, sideCount] = markerType === 'metal_pin' ? [0.11, 32] : [0.2, 4];
  raster.fillPolygon(
    raster.listRegularVertices([x + 0.012, y + 0.02], radius * 1.04, sideCount, angle),
    0x352f28,
    8,
  );
  raster.fillPolygon(
    raster.listRegularVertices([x, y], radius, sideCount, angle),
    MARKER_COLORS[markerType] ?? 0xcfcbc0,
    12,
  );
  for (const direction of [angle + Math.PI / 4, angle - Math.PI / 4]) {
    const [first, second] = [-0.1, 0.1].map((offset) =>
      raster.listRegularVertices([x, y], radius * 0.55, 2, direction + offset),
    );
    raster.fillPolygon([first[0], second[0], first[1], second[1]], RED, 14);
  }
  if (isPaved) return;
  for (const [index, left] of [0.08, 0.2, 0.82, 0.93].entries()) {
    drawGrass(raster, [left, 0.7 + 0.3 * computeNoise(seed, index + 9)], 0.16, seed + index);
  }
}

function drawHouse(raster: Raster, left: number, seed: number): void {
  const top = 0.27 + 0.06 * computeNoise(seed, 5);
  raster.fillPolygon(raster.listRegularVertices([left + 0.33, 0.45], 0.075, 11, seed), 0x466b3a, 26);
  raster.fillRectangle([left, top], [0.27, 0.3], WALL_COLORS[seed % WALL_COLORS.length], 3);
  const roof = pairCoordinates(
    left - 0.02,
    top,
    left + 0.06,
    top - 0.08,
    left + 0.21,
    top - 0.08,
    left + 0.29,
    top,
  );
  raster.fillPolygon(roof, ROOF_COLORS[seed % ROOF_COLORS.length], 6);
  for (const offset of [0.035, 0.165])
    raster.fillRectangle([left + offset, top + 0.05], [0.07, 0.07], 0x54707f, 4);
}

function drawWideView(raster: Raster, { seed }: MarkerScene): void {
  for (let band = 0; band < 26; band += 1)
    raster.fillRectangle([0, band / 50], [1, 0.021], 0x7fb2e2 + band * 0x040201);
  for (let index = 0; index < 4; index += 1)
    drawHouse(raster, 0.4 * index - 0.25 + 0.15 * computeNoise(seed, 4), seed + index);
  raster.fillRectangle([0, 0.49], [1, 0.12], 0x83827c);
  for (let index = 0; index < 45; index += 1) {
    const row = index % 3;
    raster.fillRectangle(
      [0.08 * Math.floor(index / 3) - 0.04 * row, 0.492 + 0.04 * row],
      [0.077, 0.036],
      0xb5b3aa,
      9,
    );
  }
  raster.fillRectangle([0, 0.61], [1, 0.39], seed % 2 ? 0x8d7a5c : 0x7d8452, 20);
  const roadY = 0.86 + 0.07 * computeNoise(seed, 6);
  for (const [offset, color] of [
    [0, 0xc4c2b9],
    [0.035, 0x585b60],
  ]) {
    raster.fillPolygon(pairCoordinates(0, 0.86 + offset, 1, roadY + offset, 1, 1, 0, 1), color, 12);
  }
  for (let index = 0; index < 16; index += 1) {
    drawGrass(
      raster,
      [0.5 + computeNoise(index, seed) / 2, 0.71 + 0.08 * computeNoise(seed, index)],
      0.035,
      index,
    );
  }
  const x = 0.5 + 0.12 * computeNoise(seed, 8);
  raster.fillRectangle([x - 0.018, 0.785], [0.036, 0.04], 0xdedad0, 8);
  for (let band = 0; band < 10; band += 1) {
    raster.fillRectangle([x - 0.005, 0.29 + 0.05 * band], [0.01, 0.05], band % 2 ? RED : 0xffffff);
  }
  raster.fillPolygon(
    pairCoordinates(x - 0.03, 0.295, x - 0.02, 0.265, x + 0.02, 0.265, x + 0.03, 0.295),
    0xf3c623,
  );
}

/** A boundary marker from above, or its surroundings with a survey pole. */
export function drawMarkerScene(scene: MarkerScene, { width, height }: Size): Raster {
  const raster = new Raster(width, height);
  (scene.view === 'close' ? drawCloseView : drawWideView)(raster, scene);
  return raster;
}
