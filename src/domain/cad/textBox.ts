import type { PlanePosition } from '@/types/primitives';
import { RADIANS_PER_DEGREE } from '../geometry/plane';
import { countCp932Bytes } from '../text/encoding';
import type { TextEntity } from './drawing';
import { getFirstLine } from './textLines';

interface TextDistances {
  toCenter: number;
  /** 0 inside the box. */
  toBox: number;
}

/** From `position` to the first line of `entity`, whose half-width characters are half as wide as high. */
export function measureTextDistances(entity: TextEntity, position: PlanePosition): TextDistances {
  const { height, anchor = 1 } = entity;
  const width = (height * countCp932Bytes(getFirstLine(entity))) / 2;
  const cosine = Math.cos(entity.angle * RADIANS_PER_DEGREE);
  const sine = Math.sin(entity.angle * RADIANS_PER_DEGREE);
  const north = position.x - entity.x;
  const east = position.y - entity.y;
  const along = Math.abs(east * cosine + north * sine + ((((anchor - 1) % 3) - 1) * width) / 2);
  const across = Math.abs(north * cosine - east * sine + ((Math.floor((anchor - 1) / 3) - 1) * height) / 2);
  return {
    toCenter: Math.hypot(along, across),
    toBox: Math.hypot(Math.max(0, along - width / 2), Math.max(0, across - height / 2)),
  };
}
