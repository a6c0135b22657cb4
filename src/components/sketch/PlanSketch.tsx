import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { layoutSketch } from '@/domain/sketch/layoutSketch';
import type { Sketch, SketchElement } from '@/domain/sketch/sketch';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePalette } from '@/theme/usePalette';

const HEIGHTS = { phone: 300, tablet: 360, desktop: 420 };
const FONT_SIZE = 13;
/** A browser draws SVG text in a serif face by default; a phone uses its system font. */
const FONT_FAMILY = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' });

function renderElement({ tag, attributes, text }: SketchElement, index: number): ReactElement {
  if (tag === 'path') return <Path key={index} {...attributes} />;
  if (tag === 'circle') return <Circle key={index} {...attributes} />;
  return (
    <SvgText key={index} fontFamily={FONT_FAMILY} {...attributes}>
      {text}
    </SvgText>
  );
}

/** Draws `sketch` at the largest scale that fits the available width. `label` is its accessible name. */
export function PlanSketch({ sketch, label }: { sketch: Sketch; label: string }): ReactElement {
  const colors = usePalette();
  const height = HEIGHTS[useLayoutSize()];
  const [frame, handleLayout] = useMeasuredSize();
  const width = frame?.width ?? 0;
  return (
    <View accessible role="img" aria-label={label} style={{ height }} onLayout={handleLayout}>
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {layoutSketch(sketch, { width, height, fontSize: FONT_SIZE, colors }).map(renderElement)}
        </Svg>
      )}
    </View>
  );
}
