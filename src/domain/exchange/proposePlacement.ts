import type { PlanePosition } from '@/types/primitives';
import type { DrawingEntity } from '../cad/drawing';
import { computeExtent } from '../cad/drawingBounds';
import { getVertex } from '../cad/vertices';
import { sampleEvenly } from '../collections';
import { computeBounds, computeDistance } from '../geometry/plane';
import { computeMedian } from '../math';
import { checkSiteDistance, type SiteDistanceWarning } from '../measurement/siteDistance';
import type { Task } from '../task';
import { MAX_PLANE_COORDINATE_METERS, type Placement, placePosition } from './placeDrawing';
import type { LengthUnit, SourceDrawing } from './readSource';

/** The destination of an import. */
export interface ImportSite {
  /** Absent when converting a file without a site. */
  zone?: number;
  isLocalFrame: boolean;
  /** Positions known to be on the site, such as its points. */
  positions: readonly PlanePosition[];
}

/** What the user has chosen; the rest is proposed. */
export type PlacementChoices = Partial<Placement>;

const SAMPLE_COUNT = 200;
/** A smaller drawing is a sheet or a detail, or it has been read in too small a unit. */
const MIN_PLAN_EXTENT_METERS = 2;
/** 10 m or 10 km: a stated unit of millimetres is believed from this extent, since templates state it by default. */
const MIN_HINTED_MILLIMETER_EXTENT = 10_000;
/** 2.5 mm lettering at 1:40 in millimetres. In metres it would be that of a map at 1:40,000. */
const MIN_MILLIMETER_TEXT_HEIGHT = 100;
/** In median distances from the drawing's centre. */
const OUTLIER_DISTANCE_FACTOR = 20;

export function samplePositions(entities: readonly DrawingEntity[]): PlanePosition[] {
  return sampleEvenly(entities, SAMPLE_COUNT).flatMap<PlanePosition>((entity) =>
    'vertices' in entity
      ? [0, Math.floor(entity.vertices.length / 6)].map((index) => getVertex(entity.vertices, index))
      : entity,
  );
}

/** Undefined when any of `positions` is on the site or, for a site without positions, inside its zone. */
export function checkPlacement(
  positions: readonly PlanePosition[],
  site: ImportSite,
): SiteDistanceWarning | undefined {
  const { zone } = site;
  if (zone === undefined) return undefined;
  const sitePositions = sampleEvenly(site.positions, SAMPLE_COUNT);
  let nearest: SiteDistanceWarning | undefined;
  for (const position of positions) {
    const warning = checkSiteDistance(position, zone, sitePositions);
    if (!warning) return undefined;
    if (!nearest || warning.distanceMeters < nearest.distanceMeters) nearest = warning;
  }
  return nearest;
}

/** The Ministry of Justice's files are never read with other axes or another zone than they state. */
export function isAuthoritative({ format }: SourceDrawing): boolean {
  return format === 'mojxml';
}

function isPlanExtent(extent: number, unit: LengthUnit): boolean {
  return extent === 0 || extent >= MIN_PLAN_EXTENT_METERS * (unit === 'mm' ? 1000 : 1);
}

/** The extent without outliers, such as a title block or a stray entity at the origin. */
function computeCoreExtent(positions: PlanePosition[]): number {
  const center = {
    x: computeMedian(positions.map(({ x }) => x)),
    y: computeMedian(positions.map(({ y }) => y)),
  };
  const distances = positions.map((position) => computeDistance(position, center));
  const maxDistance = OUTLIER_DISTANCE_FACTOR * computeMedian(distances);
  return computeExtent(computeBounds(positions.filter((_, index) => distances[index] <= maxDistance))!);
}

/** The likelier unit first. */
function rankUnits(
  { isUnitDeclared, unitHint, medianTextHeight = 0 }: SourceDrawing,
  positions: PlanePosition[],
  extent: number,
): LengthUnit[] {
  if (isUnitDeclared) return ['m'];
  const remoteCount = positions.filter(({ x, y }) => Math.hypot(x, y) > MAX_PLANE_COORDINATE_METERS).length;
  const isMillimeter =
    remoteCount * 2 > positions.length
      ? isPlanExtent(extent, 'mm') || unitHint === 'mm'
      : (medianTextHeight >= MIN_MILLIMETER_TEXT_HEIGHT &&
          isPlanExtent(computeCoreExtent(positions), 'mm')) ||
        (unitHint === 'mm' && computeCoreExtent(positions) >= MIN_HINTED_MILLIMETER_EXTENT);
  return isMillimeter ? ['mm', 'm'] : ['m', 'mm'];
}

/**
 * Completes `choices` with the first drawing, unit and axis order that lands on the site's positions. When none
 * does, or the site has none, it is the format's own convention in the likelier unit.
 */
export function* proposePlacement(
  sources: SourceDrawing[],
  site: ImportSite,
  choices: PlacementChoices = {},
): Task<Placement> {
  let fallback: Placement | undefined;
  for (const isAxisSwapped of choices.isAxisSwapped === undefined ? [false, true] : [choices.isAxisSwapped]) {
    for (const drawingIndex of choices.drawingIndex === undefined ? sources.keys() : [choices.drawingIndex]) {
      const source = sources[drawingIndex];
      const positions = samplePositions(source.drawing.entities);
      const extent = computeExtent(computeBounds(positions)!);
      const sourceZone = choices.sourceZone ?? source.declaredZone ?? site.zone;
      const units =
        choices.unit && !source.isUnitDeclared ? [choices.unit] : rankUnits(source, positions, extent);
      for (const unit of units) {
        const placement = { drawingIndex, unit, isAxisSwapped, sourceZone };
        const isCandidate = fallback === undefined || isPlanExtent(extent, unit);
        fallback ??= placement;
        if (site.positions.length === 0) return fallback;
        if (!isCandidate || !isInSiteFrame(source, site) || (isAxisSwapped && isAuthoritative(source)))
          continue;
        const placedPositions = positions.flatMap(
          (position) => placePosition(position, placement, site.zone) ?? [],
        );
        if (placedPositions.length > 0 && !checkPlacement(placedPositions, site)) return placement;
      }
      yield drawingIndex / sources.length;
    }
  }
  return fallback!;
}

/**
 * Tokyo Datum differs from JGD by about 400 m, and 任意座標系 by any amount, so neither is placed on the map. The
 * exception is a local site's own export, which carries the label 任意座標系.
 */
export function isInSiteFrame(source: SourceDrawing, site: ImportSite): boolean {
  if (source.declaredDatum === 'arbitrary') return site.isLocalFrame && !isAuthoritative(source);
  return source.declaredDatum !== 'tokyo';
}
