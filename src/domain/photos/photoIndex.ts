import type { CoordinateSystem } from '@/types/sync';
import { getPlaneZone } from '../geodesy/planeZones';
import { DEGREE_DECIMAL_COUNT, formatFixed } from '../text/numbers';
import { type SpreadsheetCell, toTextCell } from '../text/spreadsheet';
import {
  formatEdits,
  formatPositionSource,
  formatTakenAt,
  type PhotoDescription,
  type PhotoVariant,
  VIEW_LABELS,
} from './photoDescription';
import { formatCoordinate } from './photoPosition';

export const PHOTO_INDEX_FILE_NAME = '写真一覧.csv';

export interface IndexEntry extends PhotoDescription {
  /** Absent when the photo could not be exported. */
  fileName?: string;
}

function formatOptional(value: number | undefined, decimalCount: number): string | undefined {
  return value === undefined ? undefined : formatFixed(value, decimalCount);
}

export function listIndexRows(
  entries: readonly IndexEntry[],
  variant: PhotoVariant,
  { frame, zone }: CoordinateSystem,
): SpreadsheetCell[][] {
  const systemLabel = frame === 'local' ? '任意座標' : `平面直角座標系 第${getPlaneZone(zone).numeral}系`;
  const columns: [title: string, getCell: (entry: IndexEntry, index: number) => SpreadsheetCell][] = [
    ['番号', (_, index) => index + 1],
    ['ファイル名', ({ fileName }) => fileName ?? '（取得できませんでした）'],
    ['タイトル', ({ photo }) => toTextCell(photo.title)],
    ['撮影日時', ({ photo }) => formatTakenAt(photo)],
    ['工区', ({ sectionName = '' }) => toTextCell(sectionName)],
    ['工程', ({ processName = '' }) => toTextCell(processName)],
    ['測点', ({ pointName = '' }) => toTextCell(pointName)],
    ['近景・遠景', ({ photo }) => photo.view && VIEW_LABELS[photo.view]],
    ['緯度', ({ photo }) => formatOptional(photo.lat, DEGREE_DECIMAL_COUNT)],
    ['経度', ({ photo }) => formatOptional(photo.lon, DEGREE_DECIMAL_COUNT)],
    ['X座標', ({ position }) => position && formatCoordinate(position, 'x')],
    ['Y座標', ({ position }) => position && formatCoordinate(position, 'y')],
    ['標高', ({ position }) => formatOptional(position?.h, 3)],
    ['座標系', ({ position }) => position && systemLabel + (position.isApproximate ? '（概略）' : '')],
    ['測位', ({ photo }) => formatPositionSource(photo)],
    ['水平精度(m)', ({ photo }) => formatOptional(photo.location?.sigma_h, 3)],
    ['方位(度)', ({ photo }) => formatOptional(photo.heading, 0)],
    ['登録者', ({ photographerName }) => toTextCell(photographerName)],
    ['区分', ({ photo }) => formatEdits(photo, variant)],
    ['元のファイル名', ({ photo }) => photo.file_name],
    ['原本のSHA-256', ({ photo }) => photo.sha256],
  ];
  return [
    columns.map(([title]) => title),
    ...entries.map((entry, index) => columns.map(([, getCell]) => getCell(entry, index))),
  ];
}
