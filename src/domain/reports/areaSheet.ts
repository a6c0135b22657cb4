import { formatLegalArea, truncateArea } from '../parcel/area';
import type { LotSurvey } from '../parcel/lot';
import { formatLotNumber } from '../parcel/lotNumbers';
import { checkArea, formatAccuracyClass, formatTolerance } from '../parcel/tolerances';
import { buildLotSketch } from '../sketch/sketches';
import { formatMeters, formatSigned, toMillimeters } from '../text/numbers';
import {
  formatFitWarning,
  formatJudgement,
  type PointLabels,
  type Sheet,
  type SheetBlock,
  type SheetPoint,
  type SheetTable,
} from './sheet';

/** Formats `value` × 10^−`decimalCount` without passing through floating point. */
function formatScaledInteger(value: bigint, decimalCount: number): string {
  const digits = String(value < 0 ? -value : value).padStart(decimalCount + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** 座標法: 倍面積 = |Σ Xn (Yn+1 − Yn−1)|. Each term is exact, so the printed column adds up to the printed sum. */
function buildAreaTable(
  { feature: { lot }, corners, sides, area }: LotSurvey,
  labels: PointLabels,
): SheetTable {
  let sum = BigInt(0);
  const rows = corners.map(({ name, x, y, marker_type }, index) => {
    const previous = corners[(index + corners.length - 1) % corners.length];
    const differenceMm = toMillimeters(sides[index].to.y) - toMillimeters(previous.y);
    const term = BigInt(toMillimeters(x)) * BigInt(differenceMm);
    sum += term;
    return [
      name,
      marker_type ? labels.markerTypes[marker_type] : '',
      ...[x, y, sides[index].length, differenceMm / 1000].map(formatMeters),
      formatScaledInteger(term, 6),
    ];
  });
  const doubleArea = sum < 0 ? -sum : sum;
  return {
    type: 'table',
    title: `地番 ${formatLotNumber(lot.lot_number)}${lot.land_category ? `　地目 ${lot.land_category}` : ''}`,
    columns: [
      { title: '点名', kind: 'name' },
      { title: '境界標', kind: 'text' },
      ...['Xn', 'Yn', '次点への辺長', 'Yn+1 − Yn−1', 'Xn・(Yn+1 − Yn−1)'].map((title) => ({ title })),
    ],
    rows,
    totals: [
      ['倍面積', formatScaledInteger(doubleArea, 6)],
      ['面積', formatScaledInteger(doubleArea * BigInt(5), 7)],
      ['地積', formatLegalArea(area, lot.land_category)],
    ],
  };
}

function buildCheckBlocks(
  { feature: { lot }, area, areaCheck, sides, accuracyClass }: LotSurvey,
  isSubdivided = false,
): SheetBlock[] {
  const rows = sides.flatMap(({ from, to, length, recordedLength, check }) => {
    if (check === undefined) return [];
    const values = [formatMeters(recordedLength), formatMeters(length), formatSigned(check.difference, 3)];
    return [
      [
        `辺長 ${from.name}－${to.name}`,
        ...values,
        formatTolerance(check.tolerance, 3),
        formatJudgement(check.isWithinTolerance),
      ],
    ];
  });
  if (areaCheck && lot.registered_area !== undefined) {
    const values = [
      lot.registered_area.toFixed(2),
      formatLegalArea(area, lot.land_category),
      formatSigned(areaCheck.difference, 2),
    ];
    rows.unshift([
      isSubdivided ? '地積（分筆後の合計）' : '地積',
      ...values,
      formatTolerance(areaCheck.tolerance, 2),
      formatJudgement(areaCheck.isWithinTolerance),
    ]);
  }
  if (rows.length === 0) return [];
  return [
    {
      type: 'table',
      title: `${isSubdivided ? '分筆前 ' : ''}${formatLotNumber(lot.lot_number)} の公差の点検（精度区分 ${formatAccuracyClass(accuracyClass)}、国土調査法施行令 別表第四）`,
      columns: [
        { title: '項目', kind: 'name' },
        ...['公簿・図面値', '計算値', '差', '公差'].map((title) => ({ title })),
        { title: '判定', kind: 'text' },
      ],
      rows,
    },
  ];
}

/** The registry compares the total of the pieces with the registered area of the undivided lot. */
function buildSubdivisionCheckBlocks(parent: LotSurvey, totalArea: number): SheetBlock[] {
  const { registered_area, land_category } = parent.feature.lot;
  const areaCheck =
    registered_area === undefined
      ? undefined
      : checkArea(registered_area, truncateArea(totalArea, land_category), parent.accuracyClass);
  return buildCheckBlocks({ ...parent, area: totalArea, areaCheck }, true);
}

/** 求積表 of one or more lots, with one figure of them all. `parent` is the lot that they were split from. */
export function buildAreaSheet(
  surveys: readonly LotSurvey[],
  labels: PointLabels,
  parent?: LotSurvey,
): Sheet {
  const totalArea = surveys.reduce((sum, { area }) => sum + area, 0);
  const legend = surveys.length > 1 ? `合計面積 ${totalArea.toFixed(7)} m²` : undefined;
  const corners: SheetPoint[] = surveys.flatMap((survey) => survey.corners);
  return {
    title: '求積表',
    warning: formatFitWarning(corners),
    blocks: [
      { type: 'figure', sketch: buildLotSketch(surveys), legend },
      {
        type: 'notes',
        lines: [
          '単位は m、m²。ミリメートルに丸めた座標による座標法。地積は不動産登記規則第100条の位未満を切り捨て。',
          ...(parent ? ['分筆後の合計は、切り捨て前の面積を合計してから切り捨てた値。'] : []),
          ...new Set(corners.flatMap(({ name, remark }) => (remark ? `${name}：${remark}` : []))),
        ],
      },
      ...surveys.flatMap((survey) => [buildAreaTable(survey, labels), ...buildCheckBlocks(survey)]),
      ...(parent ? buildSubdivisionCheckBlocks(parent, totalArea) : []),
    ],
  };
}
