import proj4 from 'proj4';
import type { DecodedImage } from '@/types/filePageProtocol';
import type { RasterCorners } from '@/types/mapContent';
import type { PlanePosition } from '@/types/primitives';
import type { CoordinateFrame } from '@/types/records/coordinateSettings';
import { AppError } from '../AppError';
import { type CoordinateSystem, findCoordinateSystem } from '../geodesy/epsgCodes';
import { projectToGeographic, projectToPlane } from '../geodesy/planeProjection';
import { computeDistance } from '../geometry/plane';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  interpolatePosition,
  rotateRight,
  subtractVectors,
} from '../geometry/vector';
import { checkSiteDistance } from '../measurement/siteDistance';
import type { Size } from '../media/imageGeometry';

/** Fractions of an image's width and height, from its outer upper left corner. */
export interface ImagePosition {
  left: number;
  top: number;
}

export interface KnownPoint {
  imagePosition: ImagePosition;
  position: PlanePosition;
}

type PositionMapper = (imagePosition: ImagePosition) => PlanePosition;

const CORNER_POSITIONS: readonly ImagePosition[] = [
  { left: 0, top: 0 },
  { left: 1, top: 0 },
  { left: 1, top: 1 },
  { left: 0, top: 1 },
];
/** Corner indexes of the sides, and of the diagonal along which the map splits an image into two triangles. */
const TRIANGLE_EDGES = [
  [0, 1],
  [1, 2],
  [2, 3],
  [3, 0],
  [1, 3],
];
const MAX_WARP_ERROR_PIXELS = 0.5;
/** Of the image's diagonal. A shorter baseline magnifies a picking error more than 20 times at the far corner. */
const MIN_BASELINE_FRACTION = 0.05;
const MIN_BASELINE_METERS = 0.1;

function requireSupportedSystem(epsgCode: number): CoordinateSystem {
  const system = findCoordinateSystem(epsgCode);
  if (!system) throw new AppError('backgrounds:unsupportedSystem', { epsgCode });
  if (system.datum === 'Tokyo') throw new AppError('backgrounds:tokyoDatum');
  return system;
}

/**
 * Whether `system` alone establishes that an image is in the site's `frame`. JGD2000, WGS 84 and a local frame are
 * up to 6 m from JGD2011, and software often labels JGD2011 coordinates as one of them, so no shift can be assumed.
 */
export function isSiteDatum({ datum }: CoordinateSystem, frame: CoordinateFrame): boolean {
  return datum === 'JGD2011' && frame === 'jgd';
}

/** Applies no datum shift. Returns NaN for coordinates outside the domain of `system`. */
function convertToPlane(
  { projection, zone }: CoordinateSystem,
  east: number,
  north: number,
  siteZone: number,
): PlanePosition {
  if (projection === 'plane' && zone === siteZone) return { x: north, y: east };
  try {
    if (projection === 'plane')
      return projectToPlane(siteZone, projectToGeographic(zone, { x: north, y: east }));
    const definition = projection === 'utm' ? `+proj=utm +zone=${zone} +ellps=GRS80` : 'EPSG:3857';
    const [lon, lat] = projection === 'geographic' ? [east, north] : proj4(definition).inverse([east, north]);
    if (Math.abs(lon) <= 180 && Math.abs(lat) <= 90) return projectToPlane(siteZone, { lat, lon });
  } catch {
    // proj4 throws for a non-finite intermediate value.
  }
  return { x: NaN, y: NaN };
}

function mapCorners(mapPosition: PositionMapper, siteZone: number): RasterCorners {
  const [upperLeft, upperRight, lowerRight, lowerLeft] = CORNER_POSITIONS.map(mapPosition);
  const corners = [upperLeft, upperRight, lowerRight, lowerLeft] as const;
  if (corners.some((corner) => checkSiteDistance(corner, siteZone, [])))
    throw new AppError('backgrounds:outsideZone', { zone: siteZone });
  return corners;
}

/** Metres per pixel. */
export function computeResolution([upperLeft, upperRight]: RasterCorners, { width }: Size): number {
  return computeDistance(upperLeft, upperRight) / width;
}

/** Refuses an image that four corners cannot place to half a pixel, which takes several kilometres. */
export function placeByGeoreference(
  { transform, epsgCode, size, sourceSize }: Omit<DecodedImage, 'dataUri'>,
  siteZone: number,
): RasterCorners {
  if (!transform || epsgCode === undefined) throw new AppError('backgrounds:noGeoreference');
  const system = requireSupportedSystem(epsgCode);
  const mapPosition: PositionMapper = ({ left, top }) => {
    const [column, row] = [left * sourceSize.width, top * sourceSize.height];
    const east = transform.originEast + column * transform.eastPerColumn + row * transform.eastPerRow;
    const north = transform.originNorth + column * transform.northPerColumn + row * transform.northPerRow;
    return convertToPlane(system, east, north, siteZone);
  };
  const corners = mapCorners(mapPosition, siteZone);
  if (!Number.isFinite(locateInImage(corners, corners[2]).left))
    throw new AppError('backgrounds:noGeoreference');
  const toleranceMeters = MAX_WARP_ERROR_PIXELS * computeResolution(corners, size);
  for (const [fromIndex, toIndex] of TRIANGLE_EDGES) {
    const [from, to] = [CORNER_POSITIONS[fromIndex], CORNER_POSITIONS[toIndex]];
    const midpoint = mapPosition({ left: (from.left + to.left) / 2, top: (from.top + to.top) / 2 });
    if (
      computeDistance(midpoint, interpolatePosition(corners[fromIndex], corners[toIndex], 0.5)) >
      toleranceMeters
    )
      throw new AppError('backgrounds:extentTooLarge', { zone: siteZone });
  }
  return corners;
}

/** The similarity transform (shift, rotation and one scale) through both points. */
export function placeByKnownPoints(
  first: KnownPoint,
  second: KnownPoint,
  size: Size,
  siteZone: number,
): RasterCorners {
  const getPixelOffset: PositionMapper = ({ left, top }) => ({
    x: (first.imagePosition.top - top) * size.height,
    y: (left - first.imagePosition.left) * size.width,
  });
  const imageBaseline = getPixelOffset(second.imagePosition);
  const squaredLength = computeDotProduct(imageBaseline, imageBaseline);
  if (Math.sqrt(squaredLength) < MIN_BASELINE_FRACTION * Math.hypot(size.width, size.height))
    throw new AppError('backgrounds:marksTooClose');
  if (computeDistance(first.position, second.position) < MIN_BASELINE_METERS)
    throw new AppError('backgrounds:sameCoordinates');
  const groundBaseline = subtractVectors(second.position, first.position);
  return mapCorners((imagePosition) => {
    const offset = getPixelOffset(imagePosition);
    const along = computeDotProduct(imageBaseline, offset) / squaredLength;
    const right = computeCrossProduct(imageBaseline, offset) / squaredLength;
    return addScaledVector(
      addScaledVector(first.position, groundBaseline, along),
      rotateRight(groundBaseline),
      right,
    );
  }, siteZone);
}

export function locateInImage(
  [upperLeft, upperRight, , lowerLeft]: RasterCorners,
  position: PlanePosition,
): ImagePosition {
  const [across, down, offset] = [upperRight, lowerLeft, position].map((to) =>
    subtractVectors(to, upperLeft),
  );
  const area = computeCrossProduct(across, down);
  return { left: computeCrossProduct(offset, down) / area, top: computeCrossProduct(across, offset) / area };
}

export function isInsideImage({ left, top }: ImagePosition): boolean {
  return left >= 0 && left <= 1 && top >= 0 && top <= 1;
}
