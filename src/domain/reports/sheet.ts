import type { FitStatus, MarkerType, PointKind, SurveyPoint } from '@/types/records/surveyPoint';
import type { PointSource } from '../measurement/pointSource';
import { getPointFitStatus } from '../parcel/lot';
import type { Sketch } from '../sketch/sketch';
import { abbreviateList } from '../text/abbreviation';
import { sortByName } from '../text/search';
import type { ReportField } from './reportPage';

export const SHEET_KINDS = ['coordinates', 'area', 'restoration', 'observations', 'staking'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

interface SheetColumn {
  title: string;
  /** A `name` stays text in a spreadsheet even when it looks like a date or number. `text` wraps only at spaces. Default: number. */
  kind?: 'name' | 'text' | 'remark' | 'number';
}

export interface SheetTable {
  type: 'table';
  title?: string;
  columns: SheetColumn[];
  rows: string[][];
  /** Below the rows, with each value in the last column. */
  totals?: ReportField[];
}

export type SheetBlock =
  | SheetTable
  | { type: 'fields'; title?: string; rows: ReportField[][] }
  | { type: 'notes'; title?: string; lines: string[] }
  | { type: 'figure'; title?: string; sketch: Sketch; legend?: string };

/** The content of one sheet, which is rendered as a page, as CSV and as the preview. */
export interface Sheet {
  title: string;
  /** Present when the sheet shows outdated coordinates, or those of a restoration that did not pass. */
  warning?: string;
  blocks: SheetBlock[];
}

/** See `annotatePoints`. */
export type SheetPoint = SurveyPoint & { remark?: string; isOutdated?: boolean };

/** The app's Japanese names for the values of a point's fields. */
export interface PointLabels {
  kinds: Record<PointKind, string>;
  fixes: Record<PointSource, string>;
  markerTypes: Record<MarkerType, string>;
}

export const FIT_STATUS_LABELS: Record<FitStatus, string> = {
  passed: '合格',
  unverified: '未検証',
  failed: '不合格',
};

export function formatJudgement(isWithinTolerance: boolean): string {
  return isWithinTolerance ? '範囲内' : '超過';
}

/** For a remarks column. Empty for a position that comes from no restoration. */
export function formatFitRemark(status: FitStatus | undefined): string {
  return status === undefined ? '' : `復元計算（${FIT_STATUS_LABELS[status]}）に基づく`;
}

const MAX_LISTED_NAME_COUNT = 10;

export function formatNameList(names: readonly string[]): string {
  return abbreviateList([...new Set(names)], MAX_LISTED_NAME_COUNT, {
    separator: '、',
    omissionMark: ' ほか',
  });
}

/** Names the points that are outdated or come from a failed or unverified restoration, if any. */
export function formatFitWarning(points: readonly SheetPoint[]): string | undefined {
  function describePoints(description: string, isAffected: (point: SheetPoint) => unknown): string {
    const names = sortByName(points.filter(isAffected)).map(({ name }) => name);
    return names.length === 0 ? '' : `${description}を含む：${formatNameList(names)}。`;
  }
  const sentences = [
    describePoints('計算のもとが変更された後、更新していない点', ({ isOutdated }) => isOutdated),
    ...(['failed', 'unverified'] as const).map((status) =>
      describePoints(
        `判定が「${FIT_STATUS_LABELS[status]}」の復元計算による点`,
        (point) => getPointFitStatus(point) === status,
      ),
    ),
  ];
  return sentences.join('') || undefined;
}
