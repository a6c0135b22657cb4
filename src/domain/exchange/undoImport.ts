import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { CadImport } from '@/types/records/cadImport';
import type { CoordinateSet } from '@/types/records/coordinateSet';
import type { Feature } from '@/types/records/feature';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import type { RecordChange } from '@/types/records/tables';

import type { Vertex } from '../cad/vertices';
import type { OwnedRecord } from '../records/changeRules';
import { buildDelete, buildUpdate } from '../records/recordChanges';

export interface ReplacedPoint {
  /** The whole record, with its observation. */
  previous: SurveyPoint;
  replacement: Vertex;
}

/** The records of the import's section. */
export interface SectionRecords {
  points: readonly SurveyPoint[];
  features: readonly Feature[];
  coordinateSets: readonly CoordinateSet[];
}

export interface ImportUndo {
  changes: RecordChange[];
  deletedPointCount: number;
  deletedFeatureCount: number;
  /** Points of the import that stay, because another feature uses them or a colleague owns them. */
  keptPointCount: number;
  restoredPointCount: number;
}

/** No bytes for no points. */
export function encodeReplacedPoints(points: ReplacedPoint[]): Uint8Array {
  return points.length === 0 ? new Uint8Array() : deflateSync(strToU8(JSON.stringify(points)));
}

export function decodeReplacedPoints(bytes: Uint8Array): ReplacedPoint[] {
  return bytes.length === 0 ? [] : (JSON.parse(strFromU8(inflateSync(bytes))) as ReplacedPoint[]);
}

export function splitChunkIds({ chunk_ids, undo_chunk_count = 0 }: CadImport): {
  drawingChunkIds: string[];
  undoChunkIds: string[];
} {
  const drawingChunkCount = chunk_ids.length - undo_chunk_count;
  return {
    drawingChunkIds: chunk_ids.slice(0, drawingChunkCount),
    undoChunkIds: chunk_ids.slice(drawingChunkCount),
  };
}

/** Deletes what `record` added, and restores each point that it replaced unless that point has moved since. */
export function buildImportUndo(
  record: CadImport,
  replacedPoints: ReplacedPoint[],
  section: SectionRecords,
  canChange: (record: OwnedRecord) => boolean,
): ImportUndo {
  const isDeletable = (candidate: Feature | CoordinateSet): boolean =>
    candidate.import_id === record.id && canChange(candidate);
  const features = section.features.filter(isDeletable);
  const usedIds = new Set(
    section.features.flatMap((feature) => (isDeletable(feature) ? [] : feature.vertex_ids)),
  );
  const points = section.points.filter(({ import_id }) => import_id === record.id);
  const deletedPoints = points.filter((point) => canChange(point) && !usedIds.has(point.id));

  const pointsById = new Map(section.points.map((point) => [point.id, point]));
  const restorations = replacedPoints.filter(({ previous, replacement: { x, y, h } }) => {
    const current = pointsById.get(previous.id);
    return current?.x === x && current.y === y && current.h === h && canChange(current);
  });

  return {
    changes: [
      ...restorations.map(({ previous }) => buildUpdate('points', previous, {})),
      ...features.map((feature) => buildDelete('features', feature)),
      ...deletedPoints.map((point) => buildDelete('points', point)),
      ...section.coordinateSets.filter(isDeletable).map((plan) => buildDelete('coordinate_sets', plan)),
      buildDelete('imports', record),
    ],
    deletedPointCount: deletedPoints.length,
    deletedFeatureCount: features.length,
    keptPointCount: points.length - deletedPoints.length,
    restoredPointCount: restorations.length,
  };
}
