import type { ObservationQuality, ObservationSet } from '@/types/records/pointObservation';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { compareSets } from '../measurement/positionDifference';
import { formatDateTimeWithSeconds } from '../text/dates';
import { formatMeters, formatSigned } from '../text/numbers';
import { formatFitWarning, formatJudgement, type PointLabels, type Sheet, type SheetTable } from './sheet';

const MISSING_VALUE = '—';

type Observation = Omit<ObservationSet, 'quality'> & { quality?: ObservationQuality };

function listObservationCells({ x, y, h, epochs, measured_at, quality }: Observation): string[] {
  return [
    ...[x, y, h].map(formatMeters),
    String(epochs),
    String(quality?.satellite_count ?? MISSING_VALUE),
    quality?.hdop?.toFixed(1) ?? MISSING_VALUE,
    formatDateTimeWithSeconds(measured_at),
  ];
}

function listPointRows(point: SurveyPoint): string[][] {
  const { name, sets } = point;
  if (sets === undefined) return [[name, '1セットのみ', ...listObservationCells(point)]];
  const { axes, isWithinTolerance } = compareSets(sets);
  const differences = [0, 1, 2].map((index) =>
    axes[index] ? formatSigned(axes[index].differenceMm / 1000, 3) : MISSING_VALUE,
  );
  const judgement = `${formatJudgement(isWithinTolerance)}（水平 ${sets.horizontal_tolerance_mm}・高さ ${sets.vertical_tolerance_mm} mm）`;
  return [
    [name, '第1セット', ...listObservationCells(sets.first)],
    ['', '第2セット', ...listObservationCells(sets.second)],
    ['', 'セット間較差', ...differences, '', '', '', judgement],
    ['', '採用値', ...[point.x, point.y, point.h].map(formatMeters)],
  ];
}

function describeCorrections({ observation, reduction, tin_correction }: SurveyPoint): string {
  const corrections = [
    observation?.source === 'phone' && '端末の測位',
    reduction?.epoch_correction && `元期へ補正（${reduction.epoch_correction.name}）`,
    reduction?.height_datum_offset !== undefined &&
      `基準面補正 ${formatMeters(reduction.height_datum_offset)}`,
    tin_correction && `TIN補正 ${formatSigned(tin_correction.offset, 3)}`,
  ];
  return corrections.filter(Boolean).join('、') || 'なし';
}

const ACCURACY_BASIS_LABELS = { gst: 'GST', estimate: '推定' };

function buildConditionTable(points: SurveyPoint[], labels: PointLabels): SheetTable {
  return {
    type: 'table',
    title: '観測条件',
    columns: [
      { title: '点名', kind: 'name' },
      { title: '測位', kind: 'text' },
      ...['アンテナ高', 'ジオイド高', 'σ水平', 'σ鉛直'].map((title) => ({ title })),
      { title: 'σの根拠', kind: 'text' },
      { title: '補正', kind: 'remark' },
    ],
    rows: points.map((point) => [
      point.name,
      labels.fixes[point.fix],
      ...[point.observation?.antenna_height, point.reduction?.geoid_height, point.sigma_h, point.sigma_v].map(
        formatMeters,
      ),
      point.quality?.accuracy_basis ? ACCURACY_BASIS_LABELS[point.quality.accuracy_basis] : MISSING_VALUE,
      describeCorrections(point),
    ]),
  };
}

export function isMeasuredPoint({ fix }: SurveyPoint): boolean {
  return fix !== 'manual';
}

/** 観測記録: each set of each point measured by GNSS, in order of time. */
export function buildObservationSheet(points: readonly SurveyPoint[], labels: PointLabels): Sheet {
  const ascendingPoints = [...points].sort((left, right) => left.measured_at - right.measured_at);
  return {
    title: '観測記録',
    warning: formatFitWarning(points),
    blocks: [
      {
        type: 'table',
        title: '観測値',
        columns: [
          { title: '点名', kind: 'name' },
          { title: '区分', kind: 'text' },
          ...['X座標', 'Y座標', '標高', 'エポック', '衛星', 'HDOP'].map((title) => ({ title })),
          { title: '観測日時・判定（許容範囲）', kind: 'text' },
        ],
        rows: ascendingPoints.flatMap(listPointRows),
      },
      buildConditionTable(ascendingPoints, labels),
      {
        type: 'notes',
        lines: [
          '単位は m。セット間較差は第2セット − 第1セット、採用値は両セットの平均。TIN補正は採用値と1セットのみの標高に含み、各セットには含まない。衛星数と HDOP は観測中の最も悪い値。',
        ],
      },
    ],
  };
}
