import type { PhotoEdits } from '@/types/records/photo';
import { clampValue } from '../math';
import { fitSize, type Rectangle, type Size } from '../media/imageGeometry';

// A crop is in fractions of the picture. Its `ratio` is the quotient of its fractional width and height.

type Rotation = PhotoEdits['rotation'];

export const FULL_CROP: Rectangle = { left: 0, top: 0, width: 1, height: 1 };
const MIN_CROP_FRACTION = 0.1;
/** Less than a pixel of any photo. */
const FRACTION_TOLERANCE = 1e-5;

/** The sides of the crop that meet at a corner: -1 is left or top. */
export interface CropCorner {
  signX: -1 | 1;
  signY: -1 | 1;
}

export function hasEdits({ rotation, crop }: PhotoEdits): boolean {
  return rotation !== 0 || crop !== undefined;
}

export function addRotation(rotation: number, degrees: number): Rotation {
  return ((rotation + degrees + 360) % 360) as Rotation;
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The same area after the picture has been rotated clockwise. */
export function rotateCrop(crop: Rectangle, rotation: Rotation): Rectangle {
  if (rotation === 0) return crop;
  const { left, top, width, height } = crop;
  return rotateCrop(
    { left: 1 - top - height, top: left, width: height, height: width },
    addRotation(rotation, -90),
  );
}

/** The stored form of `displayedCrop`, which was drawn on the rotated picture. */
export function buildEdits(rotation: Rotation, displayedCrop: Rectangle): PhotoEdits {
  const crop = rotateCrop(displayedCrop, addRotation(0, -rotation));
  if (Math.min(crop.width, crop.height) > 1 - FRACTION_TOLERANCE) return { rotation, crop: undefined };
  const [left, top, width, height] = [crop.left, crop.top, crop.width, crop.height].map((value) =>
    clampValue(value, 0, 1),
  );
  return { rotation, crop: { left, top, width, height } };
}

/** In whole pixels, at least one, and inside the picture. */
export function convertCropToPixels(crop: Rectangle, size: Size): Rectangle {
  const width = Math.max(1, Math.round(crop.width * size.width));
  const height = Math.max(1, Math.round(crop.height * size.height));
  return {
    left: Math.min(Math.round(crop.left * size.width), size.width - width),
    top: Math.min(Math.round(crop.top * size.height), size.height - height),
    width,
    height,
  };
}

export function getEditedSize(size: Size, { rotation, crop = FULL_CROP }: PhotoEdits): Size {
  return rotateSize(convertCropToPixels(crop, size), rotation);
}

export function moveCrop(crop: Rectangle, deltaX: number, deltaY: number): Rectangle {
  return {
    ...crop,
    left: clampValue(crop.left + deltaX, 0, 1 - crop.width),
    top: clampValue(crop.top + deltaY, 0, 1 - crop.height),
  };
}

/** Drags `corner` while the opposite corner stays fixed. */
export function resizeCrop(
  crop: Rectangle,
  { signX, signY }: CropCorner,
  delta: { x: number; y: number },
  ratio: number | undefined,
): Rectangle {
  const anchorX = signX > 0 ? crop.left : crop.left + crop.width;
  const anchorY = signY > 0 ? crop.top : crop.top + crop.height;
  const maxWidth = signX > 0 ? 1 - anchorX : anchorX;
  const maxHeight = signY > 0 ? 1 - anchorY : anchorY;
  let width = clampValue(crop.width + signX * delta.x, MIN_CROP_FRACTION, maxWidth);
  let height = clampValue(crop.height + signY * delta.y, MIN_CROP_FRACTION, maxHeight);
  if (ratio !== undefined) {
    width = Math.min((width + height * ratio) / 2, maxWidth, maxHeight * ratio);
    height = width / ratio;
  }
  return {
    left: signX > 0 ? anchorX : anchorX - width,
    top: signY > 0 ? anchorY : anchorY - height,
    width,
    height,
  };
}

/** Keeps the centre and, as far as the picture allows, the area, so that changing between ratios does not shrink it. */
export function applyCropRatio(crop: Rectangle, ratio: number): Rectangle {
  const maxWidth = Math.min(1, Math.sqrt(crop.width * crop.height * ratio));
  const size = fitSize({ width: ratio, height: 1 }, { width: maxWidth, height: 1 });
  return moveCrop({ ...crop, ...size }, (crop.width - size.width) / 2, (crop.height - size.height) / 2);
}
