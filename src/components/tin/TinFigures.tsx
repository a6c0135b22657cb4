import { type ReactElement, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { formatMeters } from '@/domain/text/numbers';
import { computeSurfaceRange, type Surface } from '@/domain/tin/surfaceFaces';
import { buildTinSurface } from '@/domain/tin/tinSurface';
import { useMapSettings } from '@/hooks/map/useMapSettings';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Column, Row, Text } from '../ui';

/** The size of a surface, and the legend of its shading. */
export function SurfaceFigures({ surface }: { surface: Surface }): ReactElement {
  const { t } = useTranslation('tin');
  const gradientId = useId();
  const { heightRamp } = useMapSettings().colors;
  const { vertices, faces } = surface;
  const { minHeight, maxHeight } = useMemo(() => computeSurfaceRange(surface), [surface]);
  return (
    <Column gap="xs">
      <Text variant="secondary" color="mutedText">
        {t('size', { pointCount: vertices.length / 3, triangleCount: faces.length / 3 })}
      </Text>
      <Svg width="100%" height={12} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId}>
            {heightRamp.map((color, index) => (
              <Stop key={color} offset={index / (heightRamp.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" rx={4} fill={`url(#${gradientId})`} />
      </Svg>
      {minHeight <= maxHeight && (
        <Row justify="space-between">
          <Text variant="numeric">H {formatMeters(minHeight)}</Text>
          <Text variant="numeric">H {formatMeters(maxHeight)}</Text>
        </Row>
      )}
    </Column>
  );
}

export function TinFigures({ points }: { points: SurveyPoint[] }): ReactElement {
  const surface = useMemo(() => buildTinSurface(points), [points]);
  return <SurfaceFigures surface={surface} />;
}
