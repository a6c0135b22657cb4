import { type PlaneBounds, planeBoundsSchema } from '@/types/primitives';
import { AppError } from '../AppError';
import type { Diagnostic, Drawing, PolylineEntity } from '../cad/drawing';
import { computeDrawingBounds, computeExtent } from '../cad/drawingBounds';
import type { SiteDistanceWarning } from '../measurement/siteDistance';
import { scaleProgress, type Task } from '../task';
import { formatFixed } from '../text/numbers';
import { isParcelMap, isSxf } from './detectFormat';
import { countEntities, countEntitiesByLayer, type EntityCounts } from './entityCounts';
import { placeEntities, type Placement } from './placeDrawing';
import {
  checkPlacement,
  type ImportSite,
  isInSiteFrame,
  type PlacementChoices,
  proposePlacement,
  samplePositions,
} from './proposePlacement';
import { isSheet, type SourceDrawing } from './readSource';
import { selectEntities, selectLots } from './selectEntities';

export type ImportDestination = 'section' | 'parcelBackground' | 'coordinateSet';

export interface ImportChoices extends PlacementChoices {
  destination?: ImportDestination;
  excludedLayers?: ReadonlySet<string>;
  /** Parcels of the chosen drawing. When there are any, only they and their corners are imported. */
  lots?: readonly PolylineEntity[];
}

/** The user's choices, completed with proposals. */
export interface ImportSettings {
  source: SourceDrawing;
  placement: Placement;
  /** Present while the unit of `placement` is a guess, which the user has to replace by a choice. */
  unitQuestion?: Diagnostic;
  destination: ImportDestination;
  availableDestinations: ImportDestination[];
  /** An SXF sheet, which holds only the frame, does not count. */
  otherDrawingCount: number;
  /** Of the whole source drawing. */
  layerCounts: Map<string, number>;
}

/** What confirming the import would store. */
export interface ImportPreview {
  /** In metres: in the site's zone or, for a coordinate set, in the file's own system. */
  drawing: Drawing;
  bounds: PlaneBounds;
  counts: EntityCounts;
  distanceWarning?: SiteDistanceWarning;
  /** From `bounds` to the nearest position of the site. Absent without one, and for a coordinate set. */
  siteGapMeters?: number;
  diagnostics: Diagnostic[];
}

/** Tokyo Datum's plane coordinates differ from JGD's by about 400 m, less the size of the drawing. */
const TOKYO_DATUM_GAP_METERS = { min: 250, max: 600 };
const MAX_PAPER_SIZE_METERS = 2;
const PLAUSIBLE_EXTENT_METERS = { min: 1, max: 10_000 };

/** Japan lies within 20° to 46° north and 122° to 154° east, and no plan is smaller than 1 m. */
function areBoundsInDegrees(bounds: PlaneBounds): boolean {
  const latitude = Math.min(bounds.min_x, bounds.min_y);
  const longitude = Math.max(bounds.min_x, bounds.min_y);
  const extent = computeExtent(bounds);
  return extent > 0 && extent < 1 && latitude > 20 && latitude < 46 && longitude > 122 && longitude < 154;
}

/** A viewport that a CAD program saves as a partial drawing is at paper size too. */
function hasPaperCoordinates(source: SourceDrawing, bounds: PlaneBounds): boolean {
  const fitsPaper = Object.values(bounds).every((value) => Math.abs(value) < MAX_PAPER_SIZE_METERS);
  return isSheet(source) || (isSxf(source.format) && fitsPaper);
}

function listDestinations(source: SourceDrawing, site: ImportSite): ImportDestination[] {
  if (!isInSiteFrame(source, site)) return ['coordinateSet'];
  return isParcelMap(source.format) ? ['parcelBackground', 'coordinateSet'] : ['section', 'coordinateSet'];
}

function* buildUnitQuestion({ drawing }: SourceDrawing): Task<Diagnostic> {
  const extent = Math.round(computeExtent((yield* computeDrawingBounds(drawing.entities))!));
  return { code: 'cad:ambiguousUnit', parameters: { meterExtent: extent, millimeterExtent: extent / 1000 } };
}

export function* resolveImportSettings(
  sources: SourceDrawing[],
  site: ImportSite,
  choices: ImportChoices,
): Task<ImportSettings> {
  // An old plan has its own system, so where its numbers would land says nothing about its unit or axes.
  const referenceSite =
    choices.destination === 'coordinateSet' ? { ...site, positions: [], backgroundBounds: [] } : site;
  const { placement, isUnitAmbiguous } = yield* scaleProgress(
    proposePlacement(sources, referenceSite, choices),
    0,
    0.5,
  );
  const source = sources[placement.drawingIndex];
  const availableDestinations = listDestinations(source, site);
  const destination =
    availableDestinations.find((candidate) => candidate === choices.destination) ?? availableDestinations[0];
  if (destination === 'coordinateSet') placement.sourceZone = undefined;
  const layerCounts = yield* scaleProgress(countEntitiesByLayer(source.drawing.entities), 0.5, 0.9);
  const unitQuestion = isUnitAmbiguous ? yield* scaleProgress(buildUnitQuestion(source), 0.9, 1) : undefined;
  const otherDrawingCount = sources.filter((other) => other !== source && !isSheet(other)).length;
  return {
    source,
    placement,
    unitQuestion,
    destination,
    availableDestinations,
    otherDrawingCount,
    layerCounts,
  };
}

function computeSiteGap(
  { min_x, min_y, max_x, max_y }: PlaneBounds,
  { positions }: ImportSite,
): number | undefined {
  if (positions.length === 0) return undefined;
  return positions.reduce(
    (gap, { x, y }) =>
      Math.min(gap, Math.hypot(Math.max(min_x - x, 0, x - max_x), Math.max(min_y - y, 0, y - max_y))),
    Infinity,
  );
}

function listDiagnostics(
  { source, destination, otherDrawingCount, unitQuestion }: ImportSettings,
  site: ImportSite,
  bounds: PlaneBounds,
): Diagnostic[] {
  const diagnostics = [...source.diagnostics];
  if (hasPaperCoordinates(source, bounds)) diagnostics.push({ code: 'cad:sheetCoordinates' });
  if (otherDrawingCount > 0)
    diagnostics.push({ code: 'cad:otherDrawings', parameters: { count: otherDrawingCount } });
  const extent = computeExtent(bounds);
  if (
    !source.isUnitDeclared &&
    !unitQuestion &&
    extent > 0 &&
    (extent < PLAUSIBLE_EXTENT_METERS.min || extent > PLAUSIBLE_EXTENT_METERS.max)
  ) {
    diagnostics.push({ code: 'cad:implausibleExtent', parameters: { extent: formatFixed(extent, 3) } });
  }
  if (site.isLocalFrame && destination !== 'coordinateSet' && source.declaredDatum) {
    diagnostics.push({
      code: source.declaredDatum === 'jgd' ? 'cad:jgdOnLocalSite' : 'cad:arbitraryOnLocalSite',
    });
  }
  return diagnostics;
}

export function* buildImportPreview(
  settings: ImportSettings,
  site: ImportSite,
  { excludedLayers, lots }: ImportChoices,
): Task<ImportPreview> {
  const { source, placement, destination } = settings;
  let { entities } = source.drawing;
  if (lots?.length) entities = yield* scaleProgress(selectLots(entities, lots), 0, 0.1);
  if (excludedLayers?.size) {
    entities = yield* scaleProgress(
      selectEntities(entities, ({ layer }) => !excludedLayers.has(layer)),
      0.1,
      0.2,
    );
  }
  entities = yield* scaleProgress(placeEntities(entities, placement, site.zone), 0.2, 0.8);
  const bounds = yield* scaleProgress(computeDrawingBounds(entities), 0.8, 0.9);
  if (!bounds) throw new AppError('cad:noLayers');
  if (!planeBoundsSchema.safeParse(bounds).success) throw new AppError('cad:coordinatesOutOfRange');
  if (!source.declaredDatum && areBoundsInDegrees(bounds)) throw new AppError('cad:geographicCoordinates');
  const diagnostics = listDiagnostics(settings, site, bounds);
  const siteGapMeters = destination === 'coordinateSet' ? undefined : computeSiteGap(bounds, site);
  const { min, max } = TOKYO_DATUM_GAP_METERS;
  if (!source.declaredDatum && siteGapMeters !== undefined && siteGapMeters > min && siteGapMeters < max) {
    diagnostics.unshift({ code: 'cad:possibleTokyoDatum' });
  }
  return {
    drawing: { ...source.drawing, entities },
    bounds,
    siteGapMeters,
    counts: yield* scaleProgress(countEntities(entities), 0.9, 1),
    distanceWarning:
      destination === 'coordinateSet' ? undefined : checkPlacement(samplePositions(entities), site),
    diagnostics,
  };
}
