import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import type { PositionedEpoch } from '@/domain/measurement/acceptance';
import { computeOffsetsFromMean } from '@/domain/measurement/epochStatistics';
import { brandColors } from '@/theme/colors';
import { usePalette } from '@/theme/usePalette';
import { Column, Text } from '../ui';

const SIZE = 120;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - 5;
const MIN_RANGE_MM = 10;
const MAX_DOT_COUNT = 120;

/** The latest epochs around the mean, north up. The range doubles until all fit. */
export function ScatterPlot({ epochs }: { epochs: readonly PositionedEpoch[] }): ReactElement {
  const { t } = useTranslation('measure');
  const palette = usePalette();
  const offsets = computeOffsetsFromMean(epochs).slice(-MAX_DOT_COUNT);
  const maxOffsetMm = Math.max(
    MIN_RANGE_MM,
    ...offsets.map(({ north, east }) => Math.hypot(north, east) * 1000),
  );
  const rangeMm = MIN_RANGE_MM * 2 ** Math.ceil(Math.log2(maxOffsetMm / MIN_RANGE_MM));
  const pixelsPerMeter = (RING_RADIUS * 1000) / rangeMm;
  return (
    <Column
      accessible
      role="img"
      aria-label={t('observing.scatterPlot', { radius: rangeMm })}
      gap="none"
      align="center"
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS} fill={palette.surface} stroke={palette.inputBorder} />
        <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS / 2} fill="none" stroke={palette.border} />
        <Path d={`M0 ${CENTER}H${SIZE}M${CENTER} 0V${SIZE}`} stroke={palette.border} />
        {offsets.map(({ north, east }, index) => (
          <Circle
            key={index}
            cx={CENTER + east * pixelsPerMeter}
            cy={CENTER - north * pixelsPerMeter}
            r={index === offsets.length - 1 ? 5 : 3}
            fill={index === offsets.length - 1 ? brandColors.marker : palette.accent}
          />
        ))}
      </Svg>
      <Text variant="caption" color="mutedText">
        ±{rangeMm} mm
      </Text>
    </Column>
  );
}
