import { expect, it } from 'vitest';
import { mapColors } from '@/theme/mapColors';
import type { Label } from '../canvas/LabelLayout';
import { Viewport } from '../Viewport';
import { EntityPainter } from './EntityPainter';
import type { RenderFrame } from './LayerRenderer';

it.each([
  [2, ['12-3', 'F0', 'F1']],
  [2_000, ['12-3']],
])('labels a lot that is drawn after %i named points', (pointCount, expectedTexts) => {
  const texts: string[] = [];
  const painter = new EntityPainter({
    context: new Proxy({}, { get: () => () => undefined }),
    viewport: new Viewport({ x: 0, y: 0 }, 10, 400, 400),
    colors: mapColors.light,
    labels: { addLabel: ({ text }: Label) => texts.push(text) },
    options: { opacity: 1 },
  } as unknown as RenderFrame);
  for (let index = 0; index < pointCount; index += 1)
    painter.drawEntity({ type: 'point', layer: '', name: `F${index}`, x: index / 100, y: 0 }, 0);
  const vertices = [0, 0, NaN, 10, 0, NaN, 10, 10, NaN];
  painter.drawEntity(
    { type: 'polyline', layer: '', role: 'parcel', name: '12-3', isClosed: true, vertices },
    100,
  );
  painter.finishFrame();
  expect(texts).toEqual(expectedTexts);
});
