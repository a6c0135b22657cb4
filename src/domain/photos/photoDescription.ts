import type { Photo, PhotoLocation, PhotoView } from '@/types/records/photo';
import { formatDate, formatDateTimeWithSeconds } from '../text/dates';
import type { PhotoPosition } from './photoPosition';

// The index and the ledger are handed to Japanese offices, so their text is Japanese in either language of the app.

/** 原本 or 編集済み */
export type PhotoVariant = 'original' | 'edited';

/** A photo with its references resolved. A name is absent when its record has been deleted. */
export interface PhotoDescription {
  photo: Photo;
  position?: PhotoPosition;
  sectionName?: string;
  processName?: string;
  pointName?: string;
  /** The uploader, who stays the same when the record is transferred. */
  photographerName: string;
}

export const VIEW_LABELS: Record<PhotoView, string> = { close: '近景', wide: '遠景' };

const SOURCE_LABELS: Record<PhotoLocation['source'], string> = {
  receiver: 'GNSS受信機',
  phone: '端末の位置情報',
  exif: '写真のEXIF',
};
const FIX_LABELS = { fix: 'Fix', float: 'Float', dgps: 'DGPS', single: 'Single' };

export function formatPositionSource({ location }: Photo): string {
  if (!location) return '位置情報なし';
  return SOURCE_LABELS[location.source] + (location.fix ? ` ${FIX_LABELS[location.fix]}` : '');
}

/** Undefined for an added file that has no time of its own. */
export function formatTakenAt({ taken_at, is_time_unknown }: Photo): string | undefined {
  return is_time_unknown ? undefined : formatDateTimeWithSeconds(taken_at);
}

/** The first and the last day on which `photos` were taken; empty when none has a known time. */
export function formatPeriod(photos: readonly Photo[]): string {
  const times = photos.filter((photo) => !photo.is_time_unknown).map(({ taken_at }) => taken_at);
  const limits = times.length > 0 ? [Math.min(...times), Math.max(...times)] : [];
  return [...new Set(limits.map((time) => formatDate(time)))].join(' – ');
}

export function formatEdits({ rotation, crop }: Photo, variant: PhotoVariant): string {
  const edits = [rotation !== 0 && `回転 ${rotation}°`, crop && 'トリミング'].filter(Boolean);
  return variant === 'edited' && edits.length > 0 ? `編集済み（${edits.join('、')}）` : '原本';
}
