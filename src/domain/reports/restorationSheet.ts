import {
  type Finding,
  FIT_METHODS,
  type FitMethod,
  type FitSummary,
  type RestorationJob,
} from '@/types/records/restorationJob';
import type { FitStatus } from '@/types/records/surveyPoint';
import { computeVectorLength } from '../geometry/vector';
import {
  computeRotationDegrees,
  computeScale,
  computeScalePpm,
  exceedsTolerance,
} from '../restoration/helmert';
import type { RestorationIndex } from '../restoration/RestorationIndex';
import { compareDistances, computeCentroidShift } from '../restoration/solution';
import { buildRestorationSketch } from '../sketch/sketches';
import { formatDms } from '../text/angles';
import { formatDateTime } from '../text/dates';
import { formatFixed, formatMeters, formatSigned } from '../text/numbers';
import {
  FIT_STATUS_LABELS,
  formatJudgement,
  formatNameList,
  type Sheet,
  type SheetBlock,
  type SheetTable,
} from './sheet';

const METHOD_LABELS: Record<FitMethod, string> = { helmert: 'ヘルマート変換', fixed_scale: '縮尺固定' };

const STATUS_WARNINGS: Record<FitStatus, string> = {
  passed: '',
  unverified: '判定：未検証　この準拠点では変換の正しさを確認できない（所見を参照）。復元座標は参考値。',
  failed: '判定：不合格　準拠点が図面と整合しない。この復元座標で境界標を設置しないこと。',
};

function describeFinding({ code, names, distance_mm = 0 }: Finding): string {
  const nameList = names.join('、');
  const descriptions: Record<Finding['code'], string> = {
    swapped_axes: '図面の X と Y が入れ替わっている疑いがある。',
    moved_marker: `${nameList} は他の準拠点から求めた位置と ${Math.round(distance_mm)} mm 異なり、移動した疑いがある。`,
    ambiguous_marker: `${nameList} のいずれかが移動しているが、この配置では特定できない。`,
    excessive_residual: `${nameList} の残差が許容値を超える。`,
    clustered_pairs: '準拠点がすべて 1 m 以内にある。',
    two_pairs: '準拠点が 2 点のため、境界標の移動を点検できない。',
    weak_geometry: `${nameList} が許容値の 5 倍動いても、残差が許容値を超えない配置である。`,
    collinear_pairs: '準拠点が一直線上にあり、図面の反転（X・Y の入れ替わり）を検出できない。',
    excessive_scale: '縮尺の差が測量誤差の範囲を超える。図面の単位または準拠点の対応が誤っている疑いがある。',
    scale_or_marker: `図面の縮尺誤差と ${nameList} の移動とを区別できない。`,
    uniform_scale: '図面に一様な縮尺誤差がある。',
    extrapolated: `${nameList} は準拠点から遠く、誤差半径が大きい。`,
  };
  return `・${descriptions[code]}`;
}

const PARAMETER_ROWS: [label: string, format: (fit: FitSummary) => string][] = [
  // With U+2212, the CSV needs no apostrophe to keep a negative angle from being read as a formula.
  ['回転角（右回り）', ({ params }) => formatDms(computeRotationDegrees(params)).replace('-', '−')],
  [
    '縮尺',
    ({ params }) => `${computeScale(params).toFixed(8)}（${formatSigned(computeScalePpm(params), 0)} ppm）`,
  ],
  ['a', ({ params }) => formatFixed(params.a, 12)],
  ['b', ({ params }) => formatFixed(params.b, 12)],
  ['tx (m)', ({ params }) => formatFixed(params.tx, 4)],
  ['ty (m)', ({ params }) => formatFixed(params.ty, 4)],
  ['RMS (mm)', ({ rms_mm }) => rms_mm.toFixed(1)],
  ['判定', ({ validation_status }) => FIT_STATUS_LABELS[validation_status]],
];

function buildParameterTable({ method, fits }: RestorationJob): SheetTable {
  return {
    type: 'table',
    title: '変換係数　X = a・x − b・y + tx、Y = b・x + a・y + ty',
    columns: [
      { title: '項目', kind: 'name' },
      ...FIT_METHODS.map((fitMethod) => ({
        title: `${METHOD_LABELS[fitMethod]}（${fitMethod === method ? '採用' : '参考'}）`,
      })),
    ],
    rows: PARAMETER_ROWS.map(([label, format]) => [
      label,
      ...FIT_METHODS.map((fitMethod) => format(fits[fitMethod])),
    ]),
  };
}

function buildPairTable(
  { control_pairs, tolerance_mm }: RestorationJob,
  index: RestorationIndex,
): SheetTable {
  return {
    type: 'table',
    title: '準拠点と残差（実測 − 変換後）',
    columns: [
      { title: '図面点名', kind: 'name' },
      ...['図面 x (m)', '図面 y (m)'].map((title) => ({ title })),
      { title: '実測点名', kind: 'name' },
      ...['実測 X (m)', '実測 Y (m)', 'ΔX (mm)', 'ΔY (mm)', '残差 (mm)'].map((title) => ({ title })),
      { title: '判定', kind: 'text' },
    ],
    rows: control_pairs.map(
      ({ recorded_id, recorded, measured_id, measured_name, measured, residual, is_included }) => [
        recorded_id,
        ...[recorded.x, recorded.y].map(formatMeters),
        index.findPoint(measured_id)?.name ?? measured_name,
        ...[measured.x, measured.y].map(formatMeters),
        ...[residual.x, residual.y].map((component) => formatSigned(component * 1000, 1)),
        (computeVectorLength(residual) * 1000).toFixed(1),
        is_included ? formatJudgement(!exceedsTolerance(residual, tolerance_mm / 1000)) : '除外',
      ],
    ),
  };
}

function buildRestoredPointTable(job: RestorationJob, index: RestorationIndex): SheetTable {
  const designs = index.listDesigns(job);
  return {
    type: 'table',
    title: '復元点',
    columns: [
      { title: '図面点名', kind: 'name' },
      ...['図面 x (m)', '図面 y (m)'].map((title) => ({ title })),
      { title: '復元点名', kind: 'name' },
      ...['復元 X (m)', '復元 Y (m)', '95% 誤差半径 (mm)'].map((title) => ({ title })),
    ],
    rows: job.stakeout_points.map(({ name, recorded, x, y, radius_mm }, cornerIndex) => [
      name,
      ...[recorded.x, recorded.y].map(formatMeters),
      designs[cornerIndex].name,
      ...[x, y].map(formatMeters),
      String(Math.ceil(radius_mm)),
    ]),
  };
}

function formatJobWarning(
  { id, validation_status }: RestorationJob,
  index: RestorationIndex,
): string | undefined {
  const stateWarnings = {
    current: '',
    changed: `計算の後に変更または削除された点がある：${formatNameList(index.getChangedNames(id))}。再計算すること。`,
    superseded: '旧版　この図面には、より新しい復元計算がある。',
  };
  return stateWarnings[index.getJobState(id)] + STATUS_WARNINGS[validation_status] || undefined;
}

function buildDistanceTable(job: RestorationJob): SheetTable {
  return {
    type: 'table',
    title: '点間距離の比較',
    columns: [
      { title: '自', kind: 'name' },
      { title: '至', kind: 'name' },
      ...['図面 (m)', '実測 (m)', '差 (mm)'].map((title) => ({ title })),
      { title: '備考', kind: 'text' },
    ],
    rows: compareDistances(job).map(({ from, to, recordedDistance, measuredDistance, differenceMm }) => [
      from.recorded_id,
      to.recorded_id,
      ...[recordedDistance, measuredDistance].map(formatMeters),
      formatSigned(differenceMm, 0),
      from.is_included && to.is_included ? '' : '除外点を含む',
    ]),
  };
}

/** 復元計算書. Every number is the job's own copy; the names of points are the section's current ones. */
export function buildRestorationSheet(job: RestorationJob, index: RestorationIndex): Sheet {
  const shift = computeCentroidShift(job);
  const findingBlocks: SheetBlock[] =
    job.findings.length > 0
      ? [{ type: 'notes', title: '所見', lines: job.findings.map(describeFinding) }]
      : [];
  return {
    title: '復元計算書',
    warning: formatJobWarning(job, index),
    blocks: [
      {
        type: 'fields',
        rows: [
          [
            ['旧図面', job.name],
            ['計算日時', formatDateTime(job.created_at)],
          ],
          [
            ['変換方法', METHOD_LABELS[job.method]],
            ['重心の移動量', `X ${formatSigned(shift.x, 3)} m、Y ${formatSigned(shift.y, 3)} m`],
          ],
          [
            ['総合判定', FIT_STATUS_LABELS[job.validation_status]],
            ['残差の許容値', `${job.tolerance_mm} mm`],
          ],
        ],
      },
      ...findingBlocks,
      buildPairTable(job, index),
      buildRestoredPointTable(job, index),
      {
        type: 'figure',
        sketch: buildRestorationSketch(job),
        legend: '● 準拠点　○ 復元点　→ 残差（右下の尺度で拡大）　点名は図面点名',
      },
      buildParameterTable(job),
      buildDistanceTable(job),
      {
        type: 'notes',
        lines: [
          '「合格」は、残差がすべて許容値以内で、どの準拠点が許容値の 5 倍動いても検出できることを示す。筆界の位置を法的に確定するものではない。',
          '誤差半径は変換の不確かさによるもので、その点の図面座標自体の誤差を含まない。',
        ],
      },
    ],
  };
}
