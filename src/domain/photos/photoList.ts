import dayjs from 'dayjs';
import type { Photo } from '@/types/records/photo';

/** The first and the last day, each as the timestamp of its start in the device's time zone. */
export interface DayRange {
  firstDay?: number;
  lastDay?: number;
}

export interface PhotoFilter extends DayRange {
  sectionId?: string;
  processId?: string;
  hasNoLocation?: boolean;
}

export const PERIODS = ['all', 'today', 'thisWeek', 'lastWeek', 'thisMonth'] as const;
export type Period = (typeof PERIODS)[number];

/** A week starts on Monday. */
export function getPeriodRange(period: Period, now: number): DayRange {
  if (period === 'all') return { firstDay: undefined, lastDay: undefined };
  const today = dayjs(now).startOf('day');
  const monday = today.subtract((today.day() + 6) % 7, 'day');
  const [first, last] = {
    today: [today, today],
    thisWeek: [monday, monday.add(6, 'day')],
    lastWeek: [monday.subtract(7, 'day'), monday.subtract(1, 'day')],
    thisMonth: [today.startOf('month'), today.endOf('month').startOf('day')],
  }[period];
  return { firstDay: first.valueOf(), lastDay: last.valueOf() };
}

export function countActiveFilters({
  sectionId,
  processId,
  firstDay,
  lastDay,
  hasNoLocation,
}: PhotoFilter): number {
  return [sectionId, processId, firstDay ?? lastDay, hasNoLocation].filter(Boolean).length;
}

export function sortOldestFirst(photos: readonly Photo[]): Photo[] {
  return [...photos].sort((left, right) => left.taken_at - right.taken_at || (left.id < right.id ? -1 : 1));
}

/** Newest first. */
export function filterPhotos(photos: readonly Photo[], filter: PhotoFilter): Photo[] {
  const { sectionId, processId, hasNoLocation, firstDay = -Infinity, lastDay } = filter;
  const end = lastDay === undefined ? Infinity : dayjs(lastDay).add(1, 'day').valueOf();
  const matches = photos.filter(
    (photo) =>
      (sectionId === undefined || photo.section_id === sectionId) &&
      (processId === undefined || photo.process_id === processId) &&
      (!hasNoLocation || photo.lat === undefined) &&
      photo.taken_at >= firstDay &&
      photo.taken_at < end,
  );
  return sortOldestFirst(matches).reverse();
}

export interface PhotoDay {
  /** The timestamp of the day's start. */
  day: number;
  photos: Photo[];
}

export function groupByDay(newestFirst: readonly Photo[]): PhotoDay[] {
  const days: PhotoDay[] = [];
  for (const photo of newestFirst) {
    const current = days.at(-1);
    if (current && photo.taken_at >= current.day) current.photos.push(photo);
    else days.push({ day: dayjs(photo.taken_at).startOf('day').valueOf(), photos: [photo] });
  }
  return days;
}

/** A heading lists all photos of its day; a row of tiles lists its own. */
export interface GridRow extends PhotoDay {
  type: 'heading' | 'tiles';
  key: string;
}

export function buildGridRows(newestFirst: readonly Photo[], columnCount: number): GridRow[] {
  return groupByDay(newestFirst).flatMap(({ day, photos }): GridRow[] => [
    { type: 'heading', key: String(day), day, photos },
    ...Array.from({ length: Math.ceil(photos.length / columnCount) }, (_, index): GridRow => ({
      type: 'tiles',
      key: `${day}/${index}`,
      day,
      photos: photos.slice(index * columnCount, (index + 1) * columnCount),
    })),
  ]);
}
