import { useState } from 'react';
import type { Rectangle, Size } from '@/domain/media/imageGeometry';
import { addRotation, applyCropRatio, FULL_CROP, rotateCrop, rotateSize } from '@/domain/photos/photoEdits';
import type { Photo } from '@/types/records/photo';

const ASPECT_RATIOS = { free: undefined, '4:3': 4 / 3, '1:1': 1 };
type Aspect = keyof typeof ASPECT_RATIOS;
export const ASPECTS = Object.keys(ASPECT_RATIOS) as Aspect[];

interface DraftState {
  rotation: Photo['rotation'];
  /** On the rotated picture. */
  crop: Rectangle;
  aspect: Aspect;
}

interface EditDraft extends DraftState {
  rotatedSize: Size;
  /** The quotient that the crop's fractional width and height keep. */
  cropRatio: number | undefined;
  isChanged: boolean;
  rotateBy: (degrees: 90 | 270) => void;
  setCrop: (crop: Rectangle) => void;
  selectAspect: (aspect: Aspect) => void;
  resetEdits: () => void;
}

export function useEditDraft(photo: Photo): EditDraft {
  const [changedState, setState] = useState<DraftState>();
  const state = changedState ?? {
    rotation: photo.rotation,
    crop: rotateCrop(photo.crop ?? FULL_CROP, photo.rotation),
    aspect: 'free' as const,
  };
  const rotatedSize = rotateSize(photo, state.rotation);

  function getCropRatio(aspect: Aspect): number | undefined {
    const ratio = ASPECT_RATIOS[aspect];
    return ratio && (ratio * rotatedSize.height) / rotatedSize.width;
  }

  return {
    ...state,
    rotatedSize,
    cropRatio: getCropRatio(state.aspect),
    isChanged: changedState !== undefined,
    rotateBy: (degrees) =>
      setState({
        rotation: addRotation(state.rotation, degrees),
        crop: rotateCrop(state.crop, degrees),
        // The crop rotates with the picture, which turns 4:3 into 3:4.
        aspect: state.aspect === '4:3' ? 'free' : state.aspect,
      }),
    setCrop: (crop) => setState({ ...state, crop }),
    selectAspect(aspect) {
      const ratio = getCropRatio(aspect);
      setState({
        ...state,
        aspect,
        crop: ratio === undefined ? state.crop : applyCropRatio(state.crop, ratio),
      });
    },
    resetEdits: () => setState({ rotation: 0, crop: FULL_CROP, aspect: 'free' }),
  };
}
