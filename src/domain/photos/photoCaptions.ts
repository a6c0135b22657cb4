import { type PhotoCaption, photoCaptionSchema } from '@/types/records/photo';

const CAPTION_KEYS = photoCaptionSchema.keyof().options;

function pickFields(
  caption: PhotoCaption,
  isPicked: (key: keyof PhotoCaption) => boolean,
): Partial<PhotoCaption> {
  return Object.fromEntries(CAPTION_KEYS.filter(isPicked).map((key) => [key, caption[key]]));
}

/** A field in which the captions differ is empty. */
export function getSharedCaption([first, ...others]: readonly PhotoCaption[]): PhotoCaption {
  return { title: '', ...pickFields(first, (key) => others.every((other) => other[key] === first[key])) };
}

export function diffCaptions(previous: PhotoCaption, next: PhotoCaption): Partial<PhotoCaption> {
  return pickFields(next, (key) => next[key] !== previous[key]);
}
