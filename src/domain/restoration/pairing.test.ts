import { expect, it } from 'vitest';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { buildPoint } from '../../../tests/support/boundaryRecords';
import { applyPairChoice, buildControlPairs, canBeControlPoint, type PairChoice } from './pairing';

const RECORDED_POINTS = [
  { name: 'K1', x: 0, y: 0 },
  { name: 'K11', x: 10, y: 0 },
];

function listPairIds(candidates: SurveyPoint[], choices: PairChoice[] = []) {
  return buildControlPairs(RECORDED_POINTS, candidates, choices).map((pair) => [
    pair.recorded_id,
    pair.measured_id,
  ]);
}

it('pairs the latest point of the same name, whatever its width, case or padding', () => {
  const candidates = [
    buildPoint('k1', 5, 5),
    buildPoint('Ｋ－０１', 5, 5, { measured_at: 1 }),
    buildPoint('K1-1', 15, 5),
  ];
  expect(listPairIds(candidates)).toEqual([['K1', 'Ｋ－０１']]);
});

it('does not pair a plan with its own coordinates imported as points', () => {
  const copies = RECORDED_POINTS.map(({ name, x, y }) =>
    buildPoint(name, x, y, { id: `copy-${name}`, fix: 'manual', measured_at: 1 }),
  );
  expect(listPairIds([...copies, buildPoint('K1', 0.01, 0)])).toEqual([['K1', 'K1']]);
});

it('lets a choice override the name, and uses each measured point once', () => {
  const candidates = [buildPoint('K1', 5, 5), buildPoint('K11', 15, 5)];
  const choices = applyPairChoice([{ recordedName: 'K1', measuredId: 'K1', isIncluded: true }], {
    recordedName: 'K11',
    measuredId: 'K1',
    isIncluded: true,
  });
  expect(listPairIds(candidates, choices)).toEqual([['K11', 'K1']]);
  expect(listPairIds(candidates, [{ recordedName: 'K1', measuredId: null, isIncluded: true }])).toEqual([
    ['K11', 'K11'],
  ]);
});

it('pairs a new measurement of a marker whose chosen point was deleted', () => {
  const choices = [{ recordedName: 'K1', measuredId: 'deleted', isIncluded: false }];
  expect(buildControlPairs(RECORDED_POINTS, [buildPoint('K1', 5, 5)], choices)).toMatchObject([
    { measured_id: 'K1', is_included: true },
  ]);
});

it('refuses a point that was computed or staked from a fit as a control point', () => {
  const points = [
    {},
    { fit_status: 'passed' },
    { design: { name: 'K1', x: 0, y: 0, fit_status: 'passed' } },
  ] as const;
  expect(points.map((fields) => canBeControlPoint(buildPoint('K1', 0, 0, fields)))).toEqual([
    true,
    false,
    false,
  ]);
});
