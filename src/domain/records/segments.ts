import type { RecordVersion } from '@/types/sync';
import { measureJsonBytes } from './recordFields';

/**
 * A part of one table's cache. With the segments before it, it holds every change with a revision in
 * (`from`, `to`]. Segments merge in any order, since the highest revision of a record wins.
 */
export interface Segment {
  from: number;
  to: number;
  versions: RecordVersion[];
}

const MAX_SEGMENT_BYTES = 800_000;
const MAX_SMALL_SEGMENT_COUNT = 32;
const SMALL_SEGMENT_VERSION_COUNT = 200;

/** The revision up to which `segments` extend `cursor` without a gap. */
export function advanceCursor(cursor: number, segments: readonly Segment[]): number {
  return [...segments]
    .sort((left, right) => left.from - right.from)
    .reduce((revision, { from, to }) => (from <= revision ? Math.max(revision, to) : revision), cursor);
}

/** Splits `segment` into parts that each fit one storage value. */
export function splitSegment({ from, to, versions }: Segment): Segment[] {
  const parts: Segment[] = [{ from, to, versions: [] }];
  let byteCount = 0;
  for (const version of [...versions].sort((left, right) => left.revision - right.revision)) {
    const versionBytes = measureJsonBytes(version);
    if (byteCount + versionBytes > MAX_SEGMENT_BYTES) {
      const boundary = Math.max(from, Math.min(to, version.revision - 1));
      parts[parts.length - 1].to = boundary;
      parts.push({ from: boundary, to, versions: [] });
      byteCount = 0;
    }
    parts[parts.length - 1].versions.push(version);
    byteCount += versionBytes;
  }
  return parts;
}

/**
 * Chooses stored segments to rewrite as one: all of them once most versions are obsolete, otherwise the small ones
 * once they are many. `recordCount` includes tombstones.
 */
export function planCompaction<Stored extends Segment>(
  segments: Stored[],
  recordCount: number,
): { obsolete: Stored[]; merged: Segment } | undefined {
  const versionCount = segments.reduce((count, { versions }) => count + versions.length, 0);
  const isMostlyObsolete = versionCount > 1.5 * recordCount + SMALL_SEGMENT_VERSION_COUNT;
  const small = segments.filter(({ versions }) => versions.length < SMALL_SEGMENT_VERSION_COUNT);
  if (!isMostlyObsolete && small.length <= MAX_SMALL_SEGMENT_COUNT) return undefined;
  const obsolete = isMostlyObsolete ? segments : small;
  const ascending = obsolete
    .flatMap(({ versions }) => versions)
    .sort((left, right) => left.revision - right.revision);
  const latest = new Map(ascending.map((version) => [version.id, version]));
  const to = advanceCursor(0, segments);
  const from = obsolete.reduce(
    (lowest, part) => (part.to > part.from ? Math.min(lowest, part.from) : lowest),
    to,
  );
  return { obsolete, merged: { from, to, versions: [...latest.values()] } };
}
