import { expect, it } from 'vitest';
import { buildEnvelope, buildJob, buildPoint } from '../../../tests/support/boundaryRecords';
import { REPORT_CONTEXT } from '../../../tests/support/reportContext';
import { surveyLot } from '../parcel/lot';
import { isStakedPoint } from '../stakeout/stakeoutList';
import { formatSpreadsheetCsv } from '../text/spreadsheet';
import { buildAreaSheet } from './areaSheet';
import { buildObservationSheet } from './observationSheet';
import { buildCoordinateSheet, buildStakingSheet } from './pointSheets';
import { listSheetRows, renderSheetHtml } from './renderSheet';
import { buildRestorationSheet } from './restorationSheet';
import type { PointLabels, Sheet } from './sheet';

const LABELS = { kinds: { boundary: '境界点' }, fixes: { fix: 'Fix' }, markerTypes: {} } as PointLabels;
const formatCsv = (sheet: Sheet, context = REPORT_CONTEXT) =>
  formatSpreadsheetCsv(listSheetRows(sheet, context));

function buildRectangleSheet(firstName: string) {
  const corners = [
    buildPoint(firstName, -35123.456, -6789.012),
    buildPoint('B', -35113.456, -6789.012),
    buildPoint('C', -35113.456, -6769.012),
    buildPoint('D', -35123.456, -6769.012),
  ];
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
  expect(
    formatCsv(
      buildRestorationSheet(
        buildJob([
          [0, 0, 0, 0],
          [10, 0, 10, 0],
          [5, 5],
        ]),
      ),
    ),
  ).toContain('判定：未検証');
  const stakes = [
    buildPoint('K3S', 5.03, 4.96, {
      sigma_h: 0.01,
      design: { name: 'K3', x: 5, y: 5, fit_status: 'failed' },
    }),
  ].filter(isStakedPoint);
  for (const buildSheet of [buildCoordinateSheet, buildObservationSheet, buildStakingSheet]) {
    expect(renderSheetHtml(buildSheet(stakes, LABELS), REPORT_CONTEXT)).toContain(
      '「不合格」の復元計算による点を含む：K3S',
    );
  }
  expect(formatCsv(buildStakingSheet(stakes, LABELS))).toContain('K3S,実測,5.030,4.960,+30,-40,50,超過');
});

it.each([
  [{ fix: 'fix', sigma_h: 0.01 }, '範囲内'],
  [{ fix: 'fix', sigma_h: 0.08 }, '判定不可'],
  [{ fix: 'float', sigma_h: 0.04 }, '判定不可'],
  [{ fix: 'single', sigma_h: 3 }, '判定不可'],
] as const)('judges a stake 5 mm from its design, measured with %o, as %s', (quality, expectedJudgement) => {
  const stake = { ...buildPoint('K3S', 5.003, 4.996, quality), design: { name: 'K3', x: 5, y: 5 } };
  expect(formatCsv(buildStakingSheet([stake], LABELS))).toContain(`+3,-4,5,${expectedJudgement}`);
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
