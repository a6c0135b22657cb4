import type { StakeDesign } from '@/types/records/surveyPoint';
import { getPositionKey } from '../geometry/vector';
import { MAX_ACCEPTED_SIGMA_H_METERS } from '../measurement/acceptance';
import { getPointSource } from '../measurement/pointSource';
import { getPointFitStatus } from '../parcel/lot';
import type { OutdatedCheck } from '../parcel/outdatedPoints';
import type { RestorationIndex } from '../restoration/RestorationIndex';
import { resolveStakeDesign } from '../stakeout/currentDesign';
import {
  computeDisplacement,
  computeHeightErrorMm,
  judgeStake,
  STAKE_TOLERANCE_MM,
} from '../stakeout/guidance';
import { type StakedPoint } from '../stakeout/stakeoutList';
import { formatDateTime } from '../text/dates';
import { formatMeters, formatSigned } from '../text/numbers';
import { sortByName } from '../text/search';
import {
  formatFitRemark,
  formatFitWarning,
  formatJudgement,
  type PointLabels,
  type Sheet,
  type SheetPoint,
} from './sheet';

/** 座標一覧表, in order of point name. */
export function buildCoordinateSheet(points: readonly SheetPoint[], labels: PointLabels): Sheet {
  const rows = sortByName(points).map((point) => [
    point.name,
    ...[point.x, point.y, point.h].map(formatMeters),
    labels.kinds[point.kind],
    point.marker_type ? labels.markerTypes[point.marker_type] : '',
    labels.fixes[getPointSource(point)],
    [point.remark, point.isOutdated ? '未更新の座標' : formatFitRemark(getPointFitStatus(point)), point.note]
      .filter(Boolean)
      .join(' '),
  ]);
  return {
    title: '座標一覧表',
    warning: formatFitWarning(points),
    blocks: [
      {
        type: 'table',
        columns: [
          { title: '点名', kind: 'name' },
          ...['X座標 (m)', 'Y座標 (m)', '標高 (m)'].map((title) => ({ title })),
          ...['種別', '境界標', '測位'].map((title) => ({ title, kind: 'text' as const })),
          { title: '備考', kind: 'remark' },
        ],
        rows,
      },
    ],
  };
}

interface StakeRecord {
  stake: StakedPoint;
  /** As it is now; `stake.design` is as it was staked. */
  design: StakeDesign;
}

function listStakeRows(
  { stake, design }: StakeRecord,
  { labels, hasHeights, isLatest }: { labels: PointLabels; hasHeights: boolean; isLatest: boolean },
): string[][] {
  const { marker_type, measured_at, tin_correction } = stake;
  const { northMm, eastMm, distanceMm } = computeDisplacement(design, stake);
  const judgement = judgeStake(design, stake);
  const axisCount = hasHeights ? 3 : 2;
  const formatAxes = ({ x, y, h }: StakeDesign): string[] => [x, y, h].slice(0, axisCount).map(formatMeters);
  const resultCells = [
    ...[northMm, eastMm, computeHeightErrorMm(design, stake)]
      .slice(0, axisCount)
      .map((errorMm) => (errorMm === undefined ? '—' : formatSigned(errorMm, 0))),
    String(distanceMm),
    judgement === 'unreliable' ? '判定不可' : formatJudgement(judgement === 'acceptable'),
    formatDateTime(measured_at),
    marker_type ? labels.markerTypes[marker_type] : '',
  ];
  const emptyCells = resultCells.map(() => '');
  const remarks = [
    labels.fixes[stake.fix],
    hasHeights && tin_correction && `TIN補正 ${formatSigned(tin_correction.offset, 3)}`,
    !isLatest && '再記録あり',
  ];
  const rows = [
    [design.name, '設計', ...formatAxes(design), ...emptyCells, formatFitRemark(design.fit_status)],
    [stake.name, '実測', ...formatAxes(stake), ...resultCells, remarks.filter(Boolean).join('、')],
  ];
  const stakedAxes = formatAxes(stake.design);
  return stakedAxes.join() === formatAxes(design).join()
    ? rows
    : [...rows, ['', '変更前', ...stakedAxes, ...emptyCells, '設置時の設計']];
}

/** 杭打ち記録: each stake against its current design, in order of time. Heights appear when a design has one. */
export function buildStakingSheet(
  stakes: readonly StakedPoint[],
  labels: PointLabels,
  index: RestorationIndex,
  isOutdated: OutdatedCheck,
): Sheet {
  const records = [...stakes]
    .sort((left, right) => left.measured_at - right.measured_at)
    .map((stake) => ({ stake, design: resolveStakeDesign(stake, index) }));
  const latestRecords = new Set(
    new Map(records.map((record) => [getPositionKey(record.design), record])).values(),
  );
  const hasHeights = records.some(({ design }) => design.h !== undefined);
  const numberTitles = hasHeights
    ? ['X座標 (m)', 'Y座標 (m)', '標高 (m)', 'ΔX (mm)', 'ΔY (mm)', 'ΔH (mm)', '較差 (mm)']
    : ['X座標 (m)', 'Y座標 (m)', 'ΔX (mm)', 'ΔY (mm)', '較差 (mm)'];
  return {
    title: '杭打ち記録',
    warning: formatFitWarning(
      records.map(({ stake, design }) => ({ ...stake, design, isOutdated: isOutdated(design) })),
    ),
    blocks: [
      {
        type: 'table',
        columns: [
          { title: '点名', kind: 'name' },
          { title: '区分', kind: 'text' },
          ...numberTitles.map((title) => ({ title })),
          ...['判定', '設置日時', '境界標'].map((title) => ({ title, kind: 'text' as const })),
          { title: '備考', kind: 'remark' },
        ],
        rows: records.flatMap((record) =>
          listStakeRows(record, { labels, hasHeights, isLatest: latestRecords.has(record) }),
        ),
      },
      {
        type: 'notes',
        lines: [
          `Δ は実測 − 設計、較差はその水平距離。判定は較差 ${STAKE_TOLERANCE_MM} mm を目安としたもので、法令の公差ではない。`,
          `Fix で水平精度 ${formatMeters(MAX_ACCEPTED_SIGMA_H_METERS)} m 以内の実測だけを判定する。`,
        ],
      },
    ],
  };
}
