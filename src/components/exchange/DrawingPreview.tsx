import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import type { Drawing } from '@/domain/cad/drawing';
import { buildPreviewPaths } from '@/domain/exchange/previewPaths';
import { formatFixed } from '@/domain/text/numbers';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook, usePalette } from '@/theme/usePalette';
import type { PlaneBounds, PlanePosition } from '@/types/primitives';
import { Icon, Row, Text } from '../ui';

interface DrawingPreviewProps {
  drawing: Drawing;
  bounds: PlaneBounds;
  /** Drawn as rings, for orientation. */
  sitePositions?: readonly PlanePosition[];
}

const HEIGHTS = { phone: 220, tablet: 280, desktop: 360 };
const MAX_SPARSE_POINT_COUNT = 200;

function formatExtent(meters: number): string {
  return `${formatFixed(meters, meters < 10 ? 3 : 1)} m`;
}

export function DrawingPreview({ drawing, bounds, sitePositions }: DrawingPreviewProps): ReactElement {
  const { t } = useTranslation('cad');
  const palette = usePalette();
  const styles = useStyles();
  const height = HEIGHTS[useLayoutSize()];
  const [frame, handleLayout] = useMeasuredSize();
  const width = frame?.width ?? 0;
  const paths = useMemo(
    () =>
      width > 0
        ? buildPreviewPaths(drawing.entities, bounds, { width, height }, sitePositions ?? [])
        : undefined,
    [drawing, bounds, width, height, sitePositions],
  );
  const size = t('preview.size', {
    width: formatExtent(bounds.max_y - bounds.min_y),
    height: formatExtent(bounds.max_x - bounds.min_x),
  });
  const dotSize = paths && paths.pointCount > MAX_SPARSE_POINT_COUNT ? 1.5 : 6;
  return (
    <View style={styles.frame} testID="drawing-preview">
      <View accessible role="img" aria-label={t('preview.label')} style={{ height }} onLayout={handleLayout}>
        {paths && (
          <Svg
            width={width}
            height={height}
            style={styles.canvas}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path
              d={paths.faces}
              stroke={palette.inputBorder}
              strokeWidth={paths.areFacesSparse ? 6 : 0.5}
              strokeOpacity={paths.areFacesSparse ? 0.5 : 1}
            />
            <Path d={paths.sitePoints} stroke={palette.inputBorder} strokeWidth={12} />
            <Path d={paths.sitePoints} stroke={palette.background} strokeWidth={9} />
            <Path
              d={paths.lines}
              stroke={palette.text}
              strokeWidth={drawing.entities.length > MAX_SPARSE_POINT_COUNT ? 0.6 : 1.5}
            />
            <Path d={paths.points} stroke={palette.accent} strokeWidth={dotSize} />
            {paths.labels.map(({ text, left, top }, index) => (
              <SvgText
                key={index}
                x={left}
                y={top - 9}
                textAnchor="middle"
                fontSize={11}
                fontFamily="sans-serif"
                fill={palette.accent}
              >
                {text}
              </SvgText>
            ))}
          </Svg>
        )}
      </View>
      <Row canWrap gap="xs" justify="space-between" style={styles.legend}>
        <Row gap="xs">
          <Icon name="navigation" size={14} color="mutedText" />
          <Text variant="caption" color="mutedText">
            {size}
          </Text>
        </Row>
        {paths?.sitePoints ? (
          <Text variant="caption" color="mutedText">
            {t('preview.sitePoints')}
          </Text>
        ) : null}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  canvas: { position: 'absolute' },
  legend: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: palette.mutedSurface,
  },
}));
