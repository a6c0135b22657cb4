import type { SurveyPoint } from '@/types/records/surveyPoint';
import { MAX_ACCEPTED_SIGMA_H_METERS } from '../measurement/acceptance';
import { getPointFitStatus } from '../parcel/lot';
import { judgeStake, STAKE_TOLERANCE_MM } from '../stakeout/guidance';
import { computeStakeError, type StakedPoint } from '../stakeout/stakeoutList';
import { formatDateTime } from '../text/dates';
import { formatMeters, formatSigned } from '../text/numbers';
import { sortByName } from '../text/search';
import { formatFitRemark, formatFitWarning, formatJudgement, type PointLabels, type Sheet } from './sheet';

/** 座標一覧表, in order of point name. */
export function buildCoordinateSheet(points: readonly SurveyPoint[], labels: PointLabels): Sheet {
  const rows = sortByName(points).map((point) => [
    point.name,
    ...[point.x, point.y, point.h].map(formatMeters),
    labels.kinds[point.kind],
    point.marker_type ? labels.markerTypes[point.marker_type] : '',
    point.is_computed ? '計算' : labels.fixes[point.fix],
    [formatFitRemark(getPointFitStatus(point)), point.note].filter(Boolean).join(' '),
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
          ...['種別', '境界標', '測位', '備考'].map((title) => ({ title, kind: 'text' as const })),
        ],
        rows,
      },
    ],
  };
}

function listStakeRows(stake: StakedPoint, labels: PointLabels): string[][] {
  const { design, marker_type, measured_at } = stake;
  const { northMm, eastMm, distanceMm } = computeStakeError(stake);
  const judgement = judgeStake(design, stake);
  const errorCells = [
    formatSigned(northMm, 0),
    formatSigned(eastMm, 0),
    String(distanceMm),
    judgement === 'unreliable' ? '判定不可' : formatJudgement(judgement === 'acceptable'),
  ];
  return [
    [
      design.name,
      '設計',
      formatMeters(design.x),
      formatMeters(design.y),
      ...errorCells.map(() => ''),
      '',
      '',
      formatFitRemark(design.fit_status),
    ],
    [
      stake.name,
      '実測',
      formatMeters(stake.x),
      formatMeters(stake.y),
      ...errorCells,
      formatDateTime(measured_at),
      marker_type ? labels.markerTypes[marker_type] : '',
      labels.fixes[stake.fix],
    ],
  ];
}

/** 杭打ち記録: the design and the measured position of each stake, in order of time. */
export function buildStakingSheet(stakes: readonly StakedPoint[], labels: PointLabels): Sheet {
  const ascendingStakes = [...stakes].sort((left, right) => left.measured_at - right.measured_at);
  return {
    title: '杭打ち記録',
    warning: formatFitWarning(stakes),
    blocks: [
      {
        type: 'table',
        columns: [
          { title: '点名', kind: 'name' },
          { title: '区分', kind: 'text' },
          ...['X座標 (m)', 'Y座標 (m)', 'ΔX (mm)', 'ΔY (mm)', '較差 (mm)'].map((title) => ({ title })),
          ...['判定', '設置日時', '境界標', '備考'].map((title) => ({ title, kind: 'text' as const })),
        ],
        rows: ascendingStakes.flatMap((stake) => listStakeRows(stake, labels)),
      },
      {
        type: 'notes',
        lines: [
          `ΔX、ΔY は実測 − 設計。判定は較差 ${STAKE_TOLERANCE_MM} mm を目安としたもので、法令の公差ではない。`,
          `Fix で水平精度 ${formatMeters(MAX_ACCEPTED_SIGMA_H_METERS)} m 以内の実測だけを判定する。`,
        ],
      },
    ],
  };
}
