import { expect, it } from 'vitest';
import type { Feature } from '@/types/records/feature';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import {
  computeEnclosedArea,
  computeGradePerMille,
  computeLength,
  computeSlopeLength,
  resolveFeature,
} from './featureGeometry';

const TRIANGLE = [
  { id: 'a', x: 0, y: 0, h: 0 },
  { id: 'b', x: 3, y: 0, h: 4 },
  { id: 'c', x: 3, y: 4, h: 1 },
] as SurveyPoint[];

it('closes a polygon and leaves a line open', () => {
  expect(computeLength('line', TRIANGLE)).toBe(7);
  expect(computeLength('polygon', TRIANGLE)).toBe(12);
  expect(computeLength('polygon', TRIANGLE.slice(0, 2))).toBe(3);
  expect(computeEnclosedArea(TRIANGLE)).toBe(6);
});

it('gives slope lengths and grades only from known heights', () => {
  const pointWithoutHeight = { name: 'D', x: 9, y: 9 };
  expect(computeSlopeLength(TRIANGLE)).toBe(10);
  expect(computeGradePerMille(TRIANGLE[1], TRIANGLE[2])).toBe(-750);
  expect(computeSlopeLength([...TRIANGLE, pointWithoutHeight])).toBeUndefined();
  expect(computeGradePerMille(TRIANGLE[0], pointWithoutHeight)).toBeUndefined();
});

it('resolves a feature again only when one of its points changes, and not while one is missing', () => {
  const feature = { vertex_ids: ['a', 'b'] } as Feature;
  const points = new Map(TRIANGLE.map((point) => [point.id, point]));
  const resolveCurrentFeature = () => resolveFeature(feature, (id) => points.get(id));
  const firstResult = resolveCurrentFeature();
  points.delete('c');
  expect(resolveCurrentFeature()).toBe(firstResult);
  points.set('b', { ...TRIANGLE[1], x: 8 });
  expect(resolveCurrentFeature()?.points[1].x).toBe(8);
  points.delete('b');
  expect(resolveCurrentFeature()).toBeUndefined();
});
