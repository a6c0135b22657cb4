import { expect, it } from 'vitest';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { buildEnvelope, buildIndex, buildJob, buildPoint } from '../../../tests/support/boundaryRecords';
import { REPORT_CONTEXT } from '../../../tests/support/reportContext';
import { surveyLot } from '../parcel/lot';
import { createOutdatedCheck } from '../parcel/outdatedPoints';
import { isStakedPoint } from '../stakeout/stakeoutList';
import { formatSpreadsheetCsv } from '../text/spreadsheet';
import { buildAreaSheet } from './areaSheet';
import { buildObservationSheet } from './observationSheet';
import { buildCoordinateSheet, buildStakingSheet } from './pointSheets';
import { listSheetRows, renderSheetHtml } from './renderSheet';
import { buildRestorationSheet } from './restorationSheet';
import type { PointLabels, Sheet } from './sheet';

const LABELS = {
  kinds: { boundary: '境界点' },
  fixes: { fix: 'Fix', imported: '取込' },
  markerTypes: {},
} as PointLabels;
const formatCsv = (sheet: Sheet, context = REPORT_CONTEXT) =>
  formatSpreadsheetCsv(listSheetRows(sheet, context));
const buildStakeRecord = (points: SurveyPoint[]) =>
  buildStakingSheet(points.filter(isStakedPoint), LABELS, buildIndex({ points }), () => false);

function buildLotSheet(corners: SurveyPoint[]) {
  const lot = { lot_number: '12-3', land_category: '宅地', registered_area: 198.5 };
  return buildAreaSheet(
    [
      surveyLot(
        { ...buildEnvelope('lot'), name: '12-3', type: 'polygon', layer: '', vertex_ids: [], lot },
        corners,
        'ko2',
      ),
    ],
    LABELS,
  );
}

const buildRectangleSheet = (firstName: string) =>
  buildLotSheet([
    buildPoint(firstName, -35123.456, -6789.012),
    buildPoint('B', -35113.456, -6789.012),
    buildPoint('C', -35113.456, -6769.012),
    buildPoint('D', -35123.456, -6769.012),
  ]);

it('lists every term of the area exactly, and the tolerance check', () => {
  const csv = formatCsv(buildRectangleSheet('A'));
  expect(csv).toContain('A,,-35123.456,-6789.012,10.000,-20.000,702469.120000');
  expect(csv).toContain('倍面積,400.000000\r\n面積,200.0000000\r\n地積,200.00');
  expect(csv).toContain('地積,198.50,200.00,+1.50,1.23,超過');
});

it('draws the figure at 1/250, so that 20 m is 80 mm on paper', () => {
  const html = renderSheetHtml(buildRectangleSheet('A'), REPORT_CONTEXT);
  const [, left, right] = /<path d="M[\d.]+ [\d.]+L([\d.]+) [\d.]+L([\d.]+)/.exec(html)!.map(Number);
  expect(((right - left) * 25.4) / 96).toBeCloseTo(80, 1);
  expect(html).toContain('縮尺 1/250');
});

it('labels a short side in the figure when the names of its corners take the space outside', () => {
  const ring = [
    [-27.392, 3.365],
    [-10.156, 24.646],
    [-6.211, 5.264],
    [-15.614, -6.342],
    [-17.281, -5.016],
  ];
  const corners = ring.map(([x, y], index) => buildPoint(`K${index}F`, x, y));
  expect(renderSheetHtml(buildLotSheet(corners), REPORT_CONTEXT)).toContain('>2.130</text>');
});

it('keeps names as text in HTML and in a spreadsheet', () => {
  expect(
    renderSheetHtml(buildRectangleSheet('<img src=x>'), { ...REPORT_CONTEXT, siteName: '<img>' }),
  ).not.toContain('<img');
  const csv = formatCsv(buildCoordinateSheet([buildPoint('=1+1', 1, 2), buildPoint('12-3', 3, 4)], LABELS));
  expect(csv).toContain(`"'=1+1",1.000,2.000`);
  expect(csv).toContain('"=""12-3""",3.000,4.000');
});

it('claims no zone or datum for a site in local coordinates', () => {
  const csv = formatCsv(buildRectangleSheet('A'), { ...REPORT_CONTEXT, isLocalFrame: true });
  expect(csv).toContain('座標系,任意座標系');
  expect(csv).not.toMatch(/平面直角|測地成果/);
});

it('warns on each sheet that shows the result of a fit that did not pass', () => {
  const job = buildJob([
    [0, 0, 0, 0],
    [10, 0, 10, 0],
    [5, 5],
  ]);
  expect(formatCsv(buildRestorationSheet(job, buildIndex({ jobs: [job] })))).toContain('判定：未検証');
  const stakes = [
    buildPoint('K3S', 5.03, 4.96, {
      sigma_h: 0.01,
      design: { name: 'K3', x: 5, y: 5, fit_status: 'failed' },
    }),
  ].filter(isStakedPoint);
  for (const buildSheet of [buildCoordinateSheet, buildObservationSheet, buildStakeRecord]) {
    expect(renderSheetHtml(buildSheet(stakes, LABELS), REPORT_CONTEXT)).toContain(
      '「不合格」の復元計算による点を含む：K3S',
    );
  }
  expect(formatCsv(buildStakeRecord(stakes))).toContain('K3S,実測,5.030,4.960,+30,-40,50,超過');
});

it.each([
  [{ fix: 'fix', sigma_h: 0.01 }, '範囲内'],
  [{ fix: 'fix', sigma_h: 0.08 }, '判定不可'],
  [{ fix: 'float', sigma_h: 0.04 }, '判定不可'],
  [{ fix: 'single', sigma_h: 3 }, '判定不可'],
] as const)('judges a stake 5 mm from its design, measured with %o, as %s', (quality, expectedJudgement) => {
  const stake = { ...buildPoint('K3S', 5.003, 4.996, quality), design: { name: 'K3', x: 5, y: 5 } };
  expect(formatCsv(buildStakeRecord([stake]))).toContain(`+3,-4,5,${expectedJudgement}`);
});

it('compares a stake, with its height, with the current design and keeps the design that was staked', () => {
  const design = { name: 'D1', x: 5, y: 5, h: 20, point_id: 'D1' };
  const tin_correction = { correction_id: 'correction', offset: 0.08 };
  const stake = buildPoint('D1S', 5.003, 5, { h: 20.03, sigma_h: 0.01, design, tin_correction });
  expect(formatCsv(buildStakeRecord([buildPoint('D1', 5.1, 5, { h: 20.01, fix: 'manual' }), stake]))).toMatch(
    /D1,設計,5.100,5.000,20.010.*\r\nD1S,実測,5.003,5.000,20.030,-97,0,\+20,97,超過.*TIN補正 \+0.080\r\n,変更前,5.000,5.000,20.000/,
  );
});

it.each([
  { targetOffset: 0, stakeOffset: 0.08, expected: /設計,5.000,5.000,20.080.*\r\n.*20.085,0,0,\+5,/ },
  { targetOffset: 0.08, stakeOffset: 0, expected: /設計,5.000,5.000,20.000.*\r\n.*20.005,0,0,\+5,/ },
])(
  'compares a stake and a measured target under one TIN correction: %o',
  ({ targetOffset, stakeOffset, expected }) => {
    const addOffset = (h: number, offset: number) => ({
      h: h + offset,
      tin_correction: offset ? { correction_id: 'correction', offset } : undefined,
    });
    const design = { name: 'M1', x: 5, y: 5, h: 20 + stakeOffset, point_id: 'M1' };
    const target = buildPoint('M1', 5, 5, addOffset(20, targetOffset));
    const stake = buildPoint('M1S', 5, 5, { ...addOffset(20.005, stakeOffset), sigma_h: 0.01, design });
    expect(formatCsv(buildStakeRecord([target, stake]))).toMatch(expected);
  },
);

it('prints a stake that has the plan’s name under its renamed corner, and as staked once no job is left', () => {
  const job = buildJob([
    [0, 0, 0, 0],
    [20, 0, 20, 0],
    [20, 20, 20, 20],
    [0, 20],
  ]);
  const design = { name: 'K4', x: 0, y: 20, restoration_job_id: job.id, fit_status: 'passed' } as const;
  const markers = job.control_pairs.map(({ measured_id, measured: { x, y } }) =>
    buildPoint(measured_id, x, y),
  );
  const points = [
    ...markers,
    buildPoint('K4', 0.3, 20),
    buildPoint('K4S', 0.003, 19.996, { sigma_h: 0.01, design }),
  ];
  for (const [jobs, designName] of [
    [[job], 'K4R'],
    [[], 'K4'],
  ] as const) {
    const index = buildIndex({ jobs, points });
    const sheet = buildStakingSheet(
      points.filter(isStakedPoint),
      LABELS,
      index,
      createOutdatedCheck(index, []),
    );
    expect(sheet.warning).toBeUndefined();
    expect(formatCsv(sheet)).toContain(`${designName},設計,0.000,20.000`);
    expect(formatCsv(sheet)).toContain('K4S,実測,0.003,19.996,+3,-4,5,範囲内');
  }
});

it('does not list an imported point as typed', () => {
  const point = buildPoint('A', 1, 2, { fix: 'manual', import_id: 'import' });
  expect(formatCsv(buildCoordinateSheet([point], LABELS))).toContain('境界点,,取込');
});

it('records both sets, their difference and the adopted mean', () => {
  const first = { x: 1, y: 2, h: 3, epochs: 10, measured_at: 0, quality: {} };
  const sets = {
    first,
    second: { ...first, x: 1.022, h: 2.99 },
    horizontal_tolerance_mm: 20,
    vertical_tolerance_mm: 30,
  };
  const csv = formatCsv(buildObservationSheet([buildPoint('K1', 1.011, 2, { h: 2.995, sets })], LABELS));
  expect(csv).toMatch(
    /K1,第1セット,1.000,2.000,3.000.*\r\n,第2セット,1.022,2.000,2.990.*\r\n,セット間較差,\+0.022,0.000,-0.010,,,,超過.*\r\n,採用値,1.011,2.000,2.995/,
  );
});
