import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import type { DrawingEntity } from '../cad/drawing';
import { computeExtent, isPlanExtent } from '../cad/drawingBounds';
import { getVertex, type Vertex } from '../cad/vertices';
import { sampleEvenly } from '../collections';
import { computeBounds } from '../geometry/plane';
import { clampValue } from '../math';
import { checkSiteDistance, type SiteDistanceWarning } from '../measurement/siteDistance';
import type { Task } from '../task';
import { inferUnit } from './inferUnit';
import { type Placement, placePosition } from './placeDrawing';
import type { LengthUnit, SourceDrawing } from './readSource';

/** The destination of an import. */
export interface ImportSite {
  /** Absent when converting a file without a site. */
  zone?: number;
  isLocalFrame: boolean;
  /** Positions known to be on the site, such as its points. */
  positions: readonly PlanePosition[];
  /** Of its parcel maps and images. They guide the proposal while there are no `positions`, and cause no warning. */
  backgroundBounds?: readonly PlaneBounds[];
}

/** What the user has chosen; the rest is proposed. */
export type PlacementChoices = Partial<Placement>;

export interface PlacementProposal {
  placement: Placement;
  /** Neither the file nor the site tells the unit, or they disagree. */
  isUnitAmbiguous: boolean;
}

const SAMPLE_COUNT = 200;

export function samplePositions(entities: readonly DrawingEntity[]): Vertex[] {
  return sampleEvenly(entities, SAMPLE_COUNT).flatMap<Vertex>((entity) =>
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

function isOnSite(
  source: SourceDrawing,
  positions: Vertex[],
  placement: Placement,
  site: ImportSite,
): boolean {
  if (!isInSiteFrame(source, site)) return false;
  if (placement.isAxisSwapped && isAuthoritative(source)) return false;
  const placedPositions = positions.flatMap(
    (position) => placePosition(position, placement, site.zone) ?? [],
  );
  if (site.positions.length > 0) return placedPositions.length > 0 && !checkPlacement(placedPositions, site);
  return placedPositions.some((position) =>
    site.backgroundBounds?.some(({ min_x, min_y, max_x, max_y }) => {
      const nearest = { x: clampValue(position.x, min_x, max_x), y: clampValue(position.y, min_y, max_y) };
      return !checkPlacement([position], { ...site, positions: [nearest] });
    }),
  );
}

/**
 * Completes `choices` with the first drawing, unit and axis order that lands on the site's positions. When none
 * does, or the site has none, it is the format's own convention in the likelier unit.
 */
export function* proposePlacement(
  sources: SourceDrawing[],
  site: ImportSite,
  choices: PlacementChoices = {},
): Task<PlacementProposal> {
  let fallback: PlacementProposal | undefined;
  for (const isAxisSwapped of choices.isAxisSwapped === undefined ? [false, true] : [choices.isAxisSwapped]) {
    for (const drawingIndex of choices.drawingIndex === undefined ? sources.keys() : [choices.drawingIndex]) {
      const source = sources[drawingIndex];
      const positions = samplePositions(source.drawing.entities);
      const extent = computeExtent(computeBounds(positions)!);
      const sourceZone = choices.sourceZone ?? source.declaredZone ?? site.zone;
      const { unit: likelyUnit, isConclusive } =
        choices.unit && !source.isUnitDeclared
          ? { unit: choices.unit, isConclusive: true }
          : inferUnit(source, positions);
      const otherUnits: LengthUnit[] =
        choices.unit || source.isUnitDeclared ? [] : [likelyUnit === 'm' ? 'mm' : 'm'];
      const placements = [likelyUnit, ...otherUnits].map((unit) => ({
        drawingIndex,
        unit,
        isAxisSwapped,
        sourceZone,
      }));
      fallback ??= { placement: placements[0], isUnitAmbiguous: !isConclusive };
      if (site.positions.length === 0 && !site.backgroundBounds?.length) return fallback;
      const [placement, alternative] = placements.filter(
        (candidate) =>
          (candidate === fallback?.placement || isPlanExtent(extent, candidate.unit)) &&
          isOnSite(source, positions, candidate, site),
      );
      if (placement) {
        return {
          placement,
          isUnitAmbiguous: placement.unit !== likelyUnit || (!isConclusive && alternative !== undefined),
        };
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
