import { useCallback, useMemo, useState } from 'react';
import type { Drawing } from '@/domain/cad/drawing';
import { buildExportContent, type ExportContent } from '@/domain/exchange/exportDrawing';
import type { Task } from '@/domain/task';
import { useSectionRecords, useSiteRecords } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { type StoredDrawing, useDrawingLoader, useStoredDrawings } from './useStoredDrawings';

export type ExportScope = 'section' | 'site';

export interface ExportSelection {
  /** Its identity changes with the records and choices. */
  createContentTask: () => Promise<Task<ExportContent>>;
  isEmpty: boolean;
  storedDrawings: (StoredDrawing & { isIncluded: boolean })[];
  setDrawingIncluded: (id: string, isIncluded: boolean) => void;
  /** By the id of a stored drawing, or SURVEY_SOURCE_ID. */
  excludedLayers: ReadonlyMap<string, ReadonlySet<string>>;
  setExcludedLayers: (sourceId: string, layers: ReadonlySet<string>) => void;
}

/** The chosen layers of the survey and of the stored drawings, as one drawing. Parcel backgrounds start excluded. */
export function useExportContent(scope: ExportScope): ExportSelection {
  const sectionId = useOpenSite().section.id;
  const points = { section: useSectionRecords('points'), site: useSiteRecords('points') }[scope];
  const features = { section: useSectionRecords('features'), site: useSiteRecords('features') }[scope];
  const siteDrawings = useStoredDrawings();
  const loadDrawing = useDrawingLoader();
  const [inclusions, setInclusions] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [excludedLayers, setExcludedLayers] = useState<ExportSelection['excludedLayers']>(new Map());

  const storedDrawings = useMemo(
    () =>
      siteDrawings
        .filter((stored) => scope === 'site' || stored.isParcelMap || stored.scope.section_id === sectionId)
        .map((stored) => ({ ...stored, isIncluded: inclusions.get(stored.id) ?? !stored.isParcelMap })),
    [siteDrawings, scope, sectionId, inclusions],
  );
  const createContentTask = useCallback(async () => {
    const drawings = new Map<string, Drawing>();
    for (const stored of storedDrawings)
      if (stored.isIncluded) drawings.set(stored.id, await loadDrawing(stored));
    return buildExportContent({ points, features, drawings }, excludedLayers);
  }, [points, features, storedDrawings, loadDrawing, excludedLayers]);

  return {
    createContentTask,
    isEmpty: points.length === 0 && storedDrawings.length === 0,
    storedDrawings,
    setDrawingIncluded: (id, isIncluded) => setInclusions(new Map(inclusions).set(id, isIncluded)),
    excludedLayers,
    setExcludedLayers: (sourceId, layers) => setExcludedLayers(new Map(excludedLayers).set(sourceId, layers)),
  };
}
