import type { Background } from '@/types/records/background';

/** Within the texture size of every supported GPU, and the largest square canvas of iOS. */
export const MAX_EDGE_PIXELS = 4096;

export type ImageBackgroundType = Exclude<Background['type'], 'parcel'>;
export type ImageBackground = Background & Required<Pick<Background, 'storage_path' | 'corners'>>;

function isImageBackground(background: Background): background is ImageBackground {
  return background.storage_path !== undefined && background.corners !== undefined;
}

function computeBoundsArea({ bounds }: Background): number {
  return (bounds.max_x - bounds.min_x) * (bounds.max_y - bounds.min_y);
}

/** In drawing order: site plans below orthomosaics, a detail plan above a wider one, a new flight above an old one. */
export function listImageBackgrounds(backgrounds: readonly Background[]): ImageBackground[] {
  const images = backgrounds
    .filter(isImageBackground)
    .sort((left, right) => left.updated_at - right.updated_at);
  const plans = images
    .filter(({ type }) => type !== 'ortho')
    .sort((left, right) => computeBoundsArea(right) - computeBoundsArea(left));
  return [...plans, ...images.filter(({ type }) => type === 'ortho')];
}

/** A parcel map is shown as a stored drawing. */
export function getBackgroundLayerId({ id, type }: Background): string {
  return `${type === 'parcel' ? 'drawing' : 'image'}-${id}`;
}
