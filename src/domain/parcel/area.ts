import type { PlanePosition } from '@/types/primitives';
import { toMillimeterGrid } from '../geometry/ring';

export const DOUBLE_MM2_PER_M2 = 2_000_000;

/** 地目 whose area is registered to 0.01 m² at any size (不動産登記規則 第100条). */
const FINE_LAND_CATEGORIES = ['宅地', '鉱泉地'];
const MAX_FINE_AREA_M2 = 10;

/**
 * Double area (倍面積) in mm² by the coordinate method, on coordinates rounded to millimetres. Positive for a
 * ring that runs clockwise on the map. The arithmetic is exact for a ring up to 60 km across.
 */
export function computeSignedDoubleArea(ring: readonly PlanePosition[]): number {
  const vertices = toMillimeterGrid(ring);
  let sum = 0;
  vertices.forEach(({ x, y }, index) => {
    const next = vertices[(index + 1) % vertices.length];
    sum += x * next.y - next.x * y;
  });
  return sum;
}

/** Area in m², not truncated. `ring` does not repeat its first vertex and must not intersect itself. */
export function computeRingArea(ring: readonly PlanePosition[]): number {
  return Math.abs(computeSignedDoubleArea(ring)) / DOUBLE_MM2_PER_M2;
}

function getDecimalCount(area: number, landCategory: string | undefined): number {
  const isFineCategory = landCategory === undefined || FINE_LAND_CATEGORIES.includes(landCategory);
  return isFineCategory || area <= MAX_FINE_AREA_M2 ? 2 : 0;
}

/**
 * 地積 by 不動産登記規則 第100条: `area` truncated to 0.01 m², or to 1 m² above 10 m² when `landCategory` is
 * neither 宅地 nor 鉱泉地. An unknown category keeps two decimals.
 */
export function truncateArea(area: number, landCategory?: string): number {
  const unitsPerM2 = 10 ** getDecimalCount(area, landCategory);
  const doubleArea = Math.round(area * DOUBLE_MM2_PER_M2);
  return Math.floor(doubleArea / (DOUBLE_MM2_PER_M2 / unitsPerM2)) / unitsPerM2;
}

export function computeLegalArea(ring: readonly PlanePosition[], landCategory?: string): number {
  return truncateArea(computeRingArea(ring), landCategory);
}

/** `area` in m² as the register writes it (see `truncateArea`), without a unit. */
export function formatLegalArea(area: number, landCategory?: string): string {
  return truncateArea(area, landCategory).toFixed(getDecimalCount(area, landCategory));
}
