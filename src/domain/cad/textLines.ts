import { RADIANS_PER_DEGREE } from '../geometry/plane';
import type { TextEntity } from './drawing';
import { findLineEnd } from './findLineEnd';

/** AutoCAD's default distance between MTEXT baselines, in text heights. */
const LINE_SPACING = 5 / 3;

export function getFirstLine({ text }: TextEntity): string {
  return text.slice(0, findLineEnd(text, 0));
}

/** One positioned entity per non-blank line, for formats whose text has a single line. */
export function splitTextLines(entity: TextEntity): TextEntity[] {
  const lines = entity.text.split('\n');
  if (lines.length === 1) return [entity];
  const anchorRow = Math.floor(((entity.anchor ?? 1) - 1) / 3);
  const anchorLineIndex = ((lines.length - 1) * (2 - anchorRow)) / 2;
  const radians = entity.angle * RADIANS_PER_DEGREE;
  return lines
    .map((text, index) => {
      const rise = (anchorLineIndex - index) * entity.height * LINE_SPACING;
      return {
        ...entity,
        text,
        x: entity.x + rise * Math.cos(radians),
        y: entity.y - rise * Math.sin(radians),
      };
    })
    .filter(({ text }) => text.trim() !== '');
}
