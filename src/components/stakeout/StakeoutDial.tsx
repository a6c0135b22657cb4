import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { type Guidance, NEAR_DISTANCE_MM, STAKE_TOLERANCE_MM } from '@/domain/stakeout/guidance';
import { brandColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/metrics';

// In a view box of 128 units around the origin.
const TARGET_RADIUS = 44;
const ARROW_PATH = 'M0 -44L29 -4H11V40H-11V-4H-29Z';
const CROSSHAIR_PATH = `M-${TARGET_RADIUS} 0H${TARGET_RADIUS}M0 -${TARGET_RADIUS}V${TARGET_RADIUS}`;
const RING_DISTANCES_MM = [100, NEAR_DISTANCE_MM];
const LINEAR_RANGE_MM = 7;

/** Logarithmic, so that one dial shows both the last metre and the last millimetres without changing its scale. */
function computeDialRadius(distanceMm: number): number {
  return (
    (TARGET_RADIUS * Math.log1p(distanceMm / LINEAR_RANGE_MM)) /
    Math.log1p(NEAR_DISTANCE_MM / LINEAR_RANGE_MM)
  );
}

interface StakeoutDialProps {
  guidance: Guidance;
  /** Of the device, in degrees clockwise from grid north. North is up without it. */
  heading: number | undefined;
  isOnTarget: boolean;
  size: number;
}

/** An arrow from afar. Within a metre, a target with the pole as a dot. */
export function StakeoutDial({
  guidance: { bearing, distanceMm, proximity },
  heading = 0,
  isOnTarget,
  size,
}: StakeoutDialProps): ReactElement {
  const { t } = useTranslation('stakeout');
  const ringColor = isOnTarget ? brandColors.green : brandColors.paleBlue;
  return (
    <View accessible role="img" aria-label={t('dial')} testID={`stakeout-dial-${proximity}`}>
      <Svg width={size} height={size} viewBox="-64 -64 128 128">
        <Circle
          r={62}
          fill={brandColors.navy}
          stroke={isOnTarget ? brandColors.green : brandColors.teal}
          strokeWidth={isOnTarget ? 4 : 1}
        />
        <G transform={`rotate(${-heading})`}>
          <SvgText
            y={-48}
            textAnchor="middle"
            fontSize={13}
            fontFamily={fontFamilies.numericBold}
            fill={brandColors.white}
          >
            N
          </SvgText>
          {proximity === 'far' ? (
            <Path d={ARROW_PATH} transform={`rotate(${bearing})`} fill={brandColors.amber} />
          ) : (
            <>
              <Path d={CROSSHAIR_PATH} stroke={ringColor} />
              {RING_DISTANCES_MM.map((ringMm) => (
                <Circle key={ringMm} r={computeDialRadius(ringMm)} fill="none" stroke={ringColor} />
              ))}
              <Circle
                r={computeDialRadius(STAKE_TOLERANCE_MM)}
                fill={isOnTarget ? brandColors.green : 'none'}
                stroke={brandColors.white}
                strokeWidth={2}
              />
              <Circle
                r={6}
                cy={computeDialRadius(distanceMm)}
                transform={`rotate(${bearing})`}
                fill={brandColors.marker}
                stroke={brandColors.white}
                strokeWidth={1.5}
              />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
