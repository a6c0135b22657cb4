import { useCallback, useMemo, useState } from 'react';
import {
  type DuplicatePoint,
  type DuplicatePolicy,
  findDuplicates,
  listSurveyPoints,
  proposeDuplicatePolicy,
} from '@/domain/exchange/importPoints';
import {
  buildImportPreview,
  type ImportChoices,
  type ImportPreview,
  type ImportSettings,
  resolveImportSettings,
} from '@/domain/exchange/importPreview';
import type { ImportSite } from '@/domain/exchange/proposePlacement';
import {
  resolveSourceDrawings,
  type Source,
  type SourceDrawing,
  type TableSettings,
} from '@/domain/exchange/readSource';
import { useCanChange } from '../directory/useDirectory';
import { useCoordinateSettings } from '../measurement/useCoordinateSettings';
import { useSitePointsGetter } from '../points/useSitePointsGetter';
import { useSectionRecords, useSiteRecords } from '../records/useRecords';
import { useOpenSite } from '../site/useOpenSite';
import { useTaskValue } from '../useTaskValue';

export interface ImportReview {
  site: ImportSite;
  sources: SourceDrawing[];
  settings: ImportSettings | undefined;
  preview: ImportPreview | undefined;
  /** False while `settings` and `preview` still describe earlier choices. */
  isCurrent: boolean;
  progress: number | undefined;
  error: unknown;
  choices: ImportChoices;
  updateChoices: (patch: ImportChoices) => void;
  tableSettings: TableSettings;
  setTableSettings: (settings: TableSettings) => void;
  duplicates: DuplicatePoint[];
  policy: DuplicatePolicy;
  setPolicy: (policy: DuplicatePolicy) => void;
}

/** The user's choices for `source`, and the preview that follows from them. */
export function useImportReview(source: Source): ImportReview {
  const zone = useOpenSite().site.plane_zone;
  const isLocalFrame = useCoordinateSettings().settings.frame === 'local';
  // A snapshot, so that a colleague's new point cannot change the proposal under the user's hand.
  const [positions] = useState(useSitePointsGetter());
  const [backgrounds] = useState(useSiteRecords('backgrounds'));
  const site = useMemo(
    () => ({ zone, isLocalFrame, positions, backgroundBounds: backgrounds.map(({ bounds }) => bounds) }),
    [zone, isLocalFrame, positions, backgrounds],
  );
  const sectionPoints = useSectionRecords('points');
  const [tableSettings, setTableSettings] = useState<TableSettings>({});
  const [choices, setChoices] = useState<ImportChoices>({});
  const canChange = useCanChange();
  const [policy, setPolicy] = useState<DuplicatePolicy>();

  const reading = useTaskValue(
    useCallback(() => resolveSourceDrawings(source, tableSettings), [source, tableSettings]),
  );
  const sources = reading.value;
  const resolving = useTaskValue(
    useCallback(() => sources && resolveImportSettings(sources, site, choices), [sources, site, choices]),
  );
  const settings = resolving.value;
  const previewing = useTaskValue(
    useCallback(() => settings && buildImportPreview(settings, site, choices), [settings, site, choices]),
  );

  const error = reading.error ?? resolving.error ?? previewing.error;
  const preview = error === undefined ? previewing.latestValue : undefined;
  const isSectionImport = resolving.latestValue?.destination === 'section';
  const duplicates = useMemo(
    () =>
      preview && isSectionImport
        ? findDuplicates(listSurveyPoints(preview.drawing.entities), sectionPoints)
        : [],
    [preview, isSectionImport, sectionPoints],
  );

  function updateChoices(patch: ImportChoices): void {
    // Layers and lots belong to one drawing: choosing them fixes the drawing, and another drawing starts afresh.
    const drawingIndex = resolving.latestValue?.placement.drawingIndex;
    setChoices(patch.drawingIndex === undefined ? { drawingIndex, ...choices, ...patch } : patch);
  }

  return {
    site,
    sources: reading.latestValue ?? [],
    settings: reading.error === undefined ? resolving.latestValue : undefined,
    preview,
    isCurrent: previewing.value !== undefined,
    progress: reading.progress ?? resolving.progress ?? previewing.progress,
    error,
    choices,
    updateChoices,
    tableSettings,
    setTableSettings,
    duplicates,
    policy: policy ?? proposeDuplicatePolicy(duplicates, canChange),
    setPolicy,
  };
}
